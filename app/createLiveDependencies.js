import { putPrivacy } from '../api/privacy';
import { queryKeys } from '../hooks/queryKeys';
import { upcomingBookingsKey } from '../hooks/useUpcomingBookings';
import { createPairedSensorStorage } from '../live/pairedSensorStorage';
import { createRideConnection } from '../live/rideConnection';
import { deleteSampleQueue } from '../live/sampleQueue';
import { createStrapConnection } from '../live/strapConnection';
import { selectIsOffline } from '../stores/connectivityStore';
import { createLiveStore, selectClassId } from '../stores/liveStore';
import { createPrivacyStore } from '../stores/privacyStore';
import { createStrapStore } from '../stores/strapStore';
import { isFinalState } from '../utils/activeBooking';

const selectOpenClassId = (state) => (isFinalState(state.classState) ? undefined : selectClassId(state));

/**
 * Builds the stores and connections of the live class. The connections belong to the signed-in member and
 * follow the live store, so a ride records whichever screen is open.
 */
export function createLiveDependencies({
  services,
  apiClient,
  serverClock,
  queryClient,
  sessionStore,
  connectivityStore,
  onError,
}) {
  const liveStore = createLiveStore({ serverClock });
  const strapStore = createStrapStore();
  const privacyStore = createPrivacyStore({ savePrivacy });
  let strap = null;
  let rideConnection = null;
  let lastQueueWrite = Promise.resolve();

  const invalidateQuery = (queryKey) => queryClient.invalidateQueries({ queryKey });

  async function applyPrivacy(privacy) {
    // A refresh that began before the change would restore the old values.
    await queryClient.cancelQueries({ queryKey: queryKeys.privacy });
    queryClient.setQueryData(queryKeys.privacy, privacy);
    // The photo's URL is replaced when its visibility changes, and past leaderboards follow the settings.
    [queryKeys.me, queryKeys.studio, queryKeys.results].forEach(invalidateQuery);
  }

  async function savePrivacy(changes) {
    try {
      await applyPrivacy(await putPrivacy(apiClient, changes));
    } catch (error) {
      // A request that timed out may still have been applied.
      invalidateQuery(queryKeys.privacy);
      throw error;
    }
  }

  function handleMessage(message) {
    if (message.type === 'privacyApplied') applyPrivacy(message.privacy);
    else liveStore.getState().applyMessage(message);
  }

  function handleUpload(classId) {
    // The server computes a finished class's result again after a late upload.
    if (classId !== selectOpenClassId(liveStore.getState())) invalidateQuery(queryKeys.results);
  }

  function handleHeartRate(hr) {
    strapStore.setState({ hr });
    if (hr !== null) rideConnection.recordHeartRate(hr);
  }

  function handleRideChange(state, previousState) {
    const openClassId = selectOpenClassId(state);
    if (openClassId !== selectOpenClassId(previousState)) {
      if (openClassId) rideConnection.joinClass(state.booking.classSession);
      else rideConnection.leaveClass();
    }
    if (previousState.classState && state.classState && state.classState !== previousState.classState) {
      handleClassStateChange(state);
    }
  }

  function handleClassStateChange({ classState, booking }) {
    // Until the refresh arrives, the cached booking would open the ended ride again.
    if (isFinalState(classState)) {
      queryClient.setQueryData(upcomingBookingsKey, (bookings) =>
        bookings?.filter(({ id }) => id !== booking.id),
      );
    }
    [queryKeys.bookings, queryKeys.classes].forEach(invalidateQuery);
  }

  function connectMember(memberId) {
    rideConnection = createRideConnection({
      services,
      apiClient,
      serverClock,
      memberId,
      getToken: () => sessionStore.getState().getToken(),
      onMessage: handleMessage,
      onConnectionChange: (isConnected) => liveStore.setState({ isConnected }),
      onRefusal: () => invalidateQuery(queryKeys.bookings),
      onUnauthorized: () => sessionStore.getState().handleRevocation(),
      onUpload: handleUpload,
      onError,
    });
    strap = createStrapConnection({
      ...services,
      memberId,
      onStateChange: (state) => strapStore.setState(state),
      onHeartRate: handleHeartRate,
      onError,
    });
    rideConnection.uploadBacklog();
    strap.start().catch(onError);
  }

  function disconnectMember() {
    if (!rideConnection) return;
    liveStore.getState().closeRide();
    privacyStore.getState().discardChanges();
    strap.stop();
    lastQueueWrite = rideConnection.stop();
    strap = null;
    rideConnection = null;
  }

  function handleSessionChange({ member }, previousState) {
    if (member?.id === previousState.member?.id) return;
    disconnectMember();
    if (member) connectMember(member.id);
  }

  function handleConnectivityChange(state, previousState) {
    const hasNetworkReturned = state.hasNetwork && !previousState.hasNetwork;
    const hasServerReturned = selectIsOffline(previousState) && !selectIsOffline(state);
    if (hasNetworkReturned || (hasServerReturned && !liveStore.getState().isConnected)) {
      rideConnection?.reconnectNow();
    }
  }

  /** Returns the function that stops everything. */
  function startLive() {
    const cleanups = [
      disconnectMember,
      sessionStore.subscribe(handleSessionChange),
      liveStore.subscribe((state, previousState) => rideConnection && handleRideChange(state, previousState)),
      connectivityStore.subscribe(handleConnectivityChange),
      services.appLifecycle.subscribe((isForeground) => isForeground && rideConnection?.reconnectNow()),
    ];
    return () => cleanups.forEach((cleanup) => cleanup());
  }

  /** Removes the queued samples and the pairing of a member whose account has been erased. */
  async function eraseRideData(memberId) {
    if (memberId === sessionStore.getState().member?.id) disconnectMember();
    await lastQueueWrite;
    await deleteSampleQueue(services.keyValueStorage, memberId).catch(onError);
    await createPairedSensorStorage(services.keyValueStorage, memberId).remove().catch(onError);
  }

  return {
    liveStore,
    strapStore,
    privacyStore,
    strapActions: {
      scan: () => strap?.scan().catch(onError),
      stopScan: () => strap?.stopScan(),
      pair: (deviceId) => strap?.pair(deviceId),
      forget: () => strap?.forget().catch(onError),
    },
    uploadBacklog: async () => rideConnection?.uploadBacklog(),
    eraseRideData,
    startLive,
  };
}
