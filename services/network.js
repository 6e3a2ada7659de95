import NetInfo from '@react-native-community/netinfo';

import { appLifecycle } from './appLifecycle';

export function createNetwork() {
  // The default reachability probe calls a Google host and says nothing about our own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS sends no event for a change in the background, and a stale "offline" would block every request.
  appLifecycle.subscribe((isForeground) => isForeground && NetInfo.refresh());
  return {
    /** Also delivers the current state. An unknown state (null) counts as online, so requests are tried. */
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
