import { AppState } from 'react-native';

export const appLifecycle = {
  /** iOS's 'inactive' (a system prompt, Control Center) leaves the app on screen and is not reported. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'inactive') listener(appState === 'active');
    });
    return () => subscription.remove();
  },
};
