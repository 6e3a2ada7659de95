import { createEmitter } from './createEmitter';

const PERMISSION_KEY = 'fake:notificationPermission';
const DEVICE_TOKEN_KEY = 'fake:deviceToken';
const COLD_START_TAP_KEY = 'fake:coldStartTap';

/** 64 hexadecimal digits, the format of an APNs token. */
function generateDeviceToken() {
  return Array.from({ length: 64 }, () => Math.floor(Math.random() * 16).toString(16)).join('');
}

export function createFakePushNotifications({ keyValueStorage, platform }) {
  const tokenChanges = createEmitter();
  const taps = createEmitter();
  const arrivals = createEmitter();
  let promptResult = 'granted';
  let coldStartDelivery = null;

  const getPermission = async () => (await keyValueStorage.getItem(PERMISSION_KEY)) ?? 'undetermined';
  const setPermission = (permission) => keyValueStorage.setItem(PERMISSION_KEY, permission);

  async function storeNewDeviceToken() {
    const token = generateDeviceToken();
    await keyValueStorage.setItem(DEVICE_TOKEN_KEY, token);
    return token;
  }

  async function deliverColdStartTap() {
    const storedTap = await keyValueStorage.getItem(COLD_START_TAP_KEY);
    if (storedTap === null) return;
    await keyValueStorage.removeItem(COLD_START_TAP_KEY);
    taps.emit(JSON.parse(storedTap));
  }

  return {
    getPermission,
    async requestPermission() {
      if ((await getPermission()) === 'undetermined') await setPermission(promptResult);
      return getPermission();
    },
    async getDeviceToken() {
      const token = (await keyValueStorage.getItem(DEVICE_TOKEN_KEY)) ?? (await storeNewDeviceToken());
      return { platform, token };
    },
    subscribeToTokenChanges: tokenChanges.subscribe,
    subscribeToTaps(listener) {
      coldStartDelivery ??= deliverColdStartTap();
      return taps.subscribe(listener);
    },
    subscribeToArrivals: arrivals.subscribe,
    dismissAll: () => keyValueStorage.removeItem(COLD_START_TAP_KEY),

    /** Acts as a change in the phone's settings. */
    setPermission,
    /** Sets the member's answer to the system prompt: 'granted' or 'denied'. */
    setPromptResult(result) {
      promptResult = result;
    },
    async rotateDeviceToken() {
      tokenChanges.emit({ platform, token: await storeNewDeviceToken() });
    },
    simulateArrival: arrivals.emit,
    simulateTap: taps.emit,
    /** Stores `tap` for the next app start. */
    simulateColdStartTap: (tap) => keyValueStorage.setItem(COLD_START_TAP_KEY, JSON.stringify(tap)),
  };
}
