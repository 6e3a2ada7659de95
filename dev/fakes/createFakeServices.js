import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeAppLifecycle } from './appLifecycle';
import { createFakeBluetooth } from './bluetooth';
import { createFakeCalendar } from './calendar';
import { createFakeCrashReporter } from './crashReporter';
import { createFakeDevice } from './device';
import { createFakeFileSharing } from './fileSharing';
import { createFakeHaptics } from './haptics';
import { createFakeKeepAwake } from './keepAwake';
import { createFakeNetwork } from './network';
import { createFakePhotoPicker } from './photoPicker';
import { createFakePushNotifications } from './pushNotifications';
import { createFakeSplashScreen } from './splashScreen';
import { createFakeTokenStorage } from './tokenStorage';

/**
 * Builds the `services` object from fakes. The token and the notification state live in
 * `keyValueStorage`, so a second call with the same storage behaves like an app restart.
 */
export function createFakeServices({
  apiUrl,
  keyValueStorage = AsyncStorage,
  // A browser's fetch throws "Illegal invocation" when it is called as a method of `services`.
  fetch = (...parameters) => globalThis.fetch(...parameters),
  WebSocket = globalThis.WebSocket,
} = {}) {
  const device = createFakeDevice();
  return {
    apiUrl,
    fetch,
    WebSocket,
    keyValueStorage,
    tokenStorage: createFakeTokenStorage(keyValueStorage),
    network: createFakeNetwork(),
    appLifecycle: createFakeAppLifecycle(),
    device,
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    splashScreen: createFakeSplashScreen(),
    calendar: createFakeCalendar(),
    fileSharing: createFakeFileSharing(),
    photoPicker: createFakePhotoPicker(),
    crashReporter: createFakeCrashReporter(),
    pushNotifications: createFakePushNotifications({ keyValueStorage, platform: device.platform }),
    bluetooth: createFakeBluetooth(),
  };
}
