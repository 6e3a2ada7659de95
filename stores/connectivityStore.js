import { createStore } from 'zustand';

export const HEALTH_CHECK_INTERVAL_MS = 3000;

export function selectIsOffline({ hasNetwork, isServerReachable }) {
  return !hasNetwork || !isServerReachable;
}

export function createConnectivityStore() {
  return createStore(() => ({ hasNetwork: true, isServerReachable: true }));
}

/**
 * Copies the network's state into `store` and calls `checkHealth` repeatedly while the server is
 * unreachable, so that the app recovers without a tap. Returns the function that stops both.
 */
export function monitorConnectivity(store, { network, checkHealth }) {
  let intervalId;

  const unsubscribeFromStore = store.subscribe((state, previousState) => {
    if (state.hasNetwork && !state.isServerReachable) {
      intervalId ??= setInterval(checkHealth, HEALTH_CHECK_INTERVAL_MS);
      if (!previousState.hasNetwork) checkHealth();
    } else {
      clearInterval(intervalId);
      intervalId = undefined;
    }
  });
  const unsubscribeFromNetwork = network.subscribe((hasNetwork) => store.setState({ hasNetwork }));

  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromStore();
    clearInterval(intervalId);
  };
}
