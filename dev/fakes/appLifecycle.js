import { AppState } from 'react-native';

import { createEmitter } from './createEmitter';

export function createFakeAppLifecycle() {
  const changes = createEmitter();
  AppState.addEventListener('change', (appState) => changes.emit(appState !== 'background'));
  return { subscribe: changes.subscribe, setForeground: changes.emit };
}
