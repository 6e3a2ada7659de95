import { focusManager, onlineManager } from '@tanstack/react-query';

import { createApiClient } from '../api/client';
import { createQueryCache } from '../api/queryCache';
import { createServerClock } from '../api/serverClock';
import { createSessionRevoker } from '../api/sessionRevoker';
import { createConnectivityStore, monitorConnectivity, selectIsOffline } from '../stores/connectivityStore';
import { createSessionStore } from '../stores/sessionStore';
import { createSettingsStore } from '../stores/settingsStore';
import { createLiveDependencies } from './createLiveDependencies';

/** Builds and wires the app's long-lived objects. Nothing runs until `start` and `restore` are called. */
export function createDependencies(services) {
  const { apiUrl, fetch, keyValueStorage, tokenStorage, network, appLifecycle, crashReporter } = services;
  const { pushNotifications, fileSharing } = services;
  const onError = (error) => {
    crashReporter.recordError(error);
  };

  const serverClock = createServerClock({ keyValueStorage, onError });
  const queryCache = createQueryCache({ keyValueStorage, appVersion: services.device.appVersion });
  const settingsStore = createSettingsStore({ keyValueStorage });
  const connectivityStore = createConnectivityStore();
  const sessionStore = createSessionStore({
    tokenStorage,
    keyValueStorage,
    onSignOut: () =>
      Promise.all([queryCache.clear(), pushNotifications.dismissAll(), fileSharing.deleteSharedFiles()]),
    onError,
  });
  const apiClient = createApiClient({
    apiUrl,
    fetch,
    crashReporter,
    serverClock,
    getToken: () => sessionStore.getState().getToken(),
    hasNetwork: () => connectivityStore.getState().hasNetwork,
    onUnauthorized: () => sessionStore.getState().handleRevocation(),
    onReachabilityChange: (isServerReachable) => connectivityStore.setState({ isServerReachable }),
  });
  const sessionRevoker = createSessionRevoker({ apiClient, tokenStorage, onError });
  const { startLive, ...liveDependencies } = createLiveDependencies({
    services,
    apiClient,
    serverClock,
    queryClient: queryCache.queryClient,
    sessionStore,
    connectivityStore,
    onError,
  });

  /** Subscribes to the native services, and returns the function that unsubscribes. */
  function start() {
    onlineManager.setOnline(true);
    const cleanups = [
      connectivityStore.subscribe((state) => onlineManager.setOnline(!selectIsOffline(state))),
      monitorConnectivity(connectivityStore, { network, checkHealth: apiClient.checkHealth }),
      appLifecycle.subscribe((isForeground) => focusManager.setFocused(isForeground)),
      onlineManager.subscribe((isOnline) => isOnline && sessionRevoker.flush()),
      focusManager.subscribe((isFocused) => isFocused && sessionRevoker.flush()),
      queryCache.startPersisting(),
      startLive(),
    ];
    return () => cleanups.forEach((cleanup) => cleanup());
  }

  /** Loads the stored state. The session is last, since its status lets the first screen render. */
  async function restore() {
    await Promise.all([
      serverClock.restore().catch(onError),
      queryCache.restore().catch(onError),
      settingsStore.persist.rehydrate(),
    ]);
    await sessionStore.getState().restore();
    sessionRevoker.flush();
  }

  return {
    services,
    apiClient,
    serverClock,
    queryClient: queryCache.queryClient,
    sessionStore,
    sessionRevoker,
    settingsStore,
    connectivityStore,
    ...liveDependencies,
    start,
    restore,
  };
}
