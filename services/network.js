import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // The default reachability probe calls a Google host and says nothing about our own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    /** Also delivers the current state. An unknown state (null) counts as online, so requests are tried. */
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
