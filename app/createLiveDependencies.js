import { putPrivacy } from '../api/privacy';
import { queryKeys } from '../hooks/queryKeys';
import { createPairedSensorStorage } from '../live/pairedSensorStorage';
import { createStrapConnection } from '../live/strapConnection';
import { createPrivacyStore } from '../stores/privacyStore';
import { createStrapStore } from '../stores/strapStore';

/** Builds the stores and connections of the live class. The connections belong to the signed-in member. */
export function createLiveDependencies({ services, apiClient, queryClient, sessionStore, onError }) {
  const strapStore = createStrapStore();
  const privacyStore = createPrivacyStore({ savePrivacy });
  let strap = null;

  async function savePrivacy(changes) {
    const privacy = await putPrivacy(apiClient, changes);
    await queryClient.cancelQueries({ queryKey: queryKeys.privacy });
    queryClient.setQueryData(queryKeys.privacy, privacy);
    queryClient.invalidateQueries({ queryKey: queryKeys.me });
  }

  function switchMember(memberId) {
    strap?.stop();
    strap = null;
    privacyStore.getState().discardChanges();
    if (!memberId) return;
    strap = createStrapConnection({
      ...services,
      memberId,
      onStateChange: (state) => strapStore.setState(state),
      onHeartRate: (hr) => strapStore.setState({ hr }),
    });
    strap.start().catch(onError);
  }

  function startLive() {
    const unsubscribe = sessionStore.subscribe(({ member }, previousState) => {
      if (member?.id !== previousState.member?.id) switchMember(member?.id);
    });
    return () => {
      unsubscribe();
      switchMember(null);
    };
  }

  return {
    strapStore,
    privacyStore,
    strapActions: {
      scan: () => strap?.scan().catch(onError),
      stopScan: () => strap?.stopScan(),
      pair: (deviceId) => strap?.pair(deviceId),
      forget: () => strap?.forget().catch(onError),
    },
    eraseRideData: (memberId) =>
      createPairedSensorStorage(services.keyValueStorage, memberId).remove().catch(onError),
    startLive,
  };
}
