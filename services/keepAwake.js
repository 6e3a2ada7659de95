import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'liveClass';

// Android rejects both calls while the app has no activity, when there is no screen to keep on.
export const keepAwake = {
  activate: () => activateKeepAwakeAsync(TAG).catch(() => {}),
  deactivate: () => deactivateKeepAwake(TAG).catch(() => {}),
};
