import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import { appLifecycle } from './appLifecycle';
import { createBluetooth } from './bluetooth';
import { calendar } from './calendar';
import { createCrashReporter } from './crashReporter';
import { device } from './device';
import { fileSharing } from './fileSharing';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { createNetwork } from './network';
import { photoPicker } from './photoPicker';
import { createPushNotifications } from './pushNotifications';
import { createSplashScreen } from './splashScreen';
import { tokenStorage } from './tokenStorage';

export function createNativeServices() {
  const { apiUrl, isCrashlyticsEnabled } = Constants.expoConfig.extra;
  if (!apiUrl) throw new Error('extra.apiUrl is missing: set API_URL when you build or serve the app');

  return {
    // First, so that it records a failure of the other adapters.
    crashReporter: createCrashReporter({ isCrashlyticsEnabled }),
    apiUrl,
    fetch: globalThis.fetch,
    WebSocket: globalThis.WebSocket,
    keyValueStorage: AsyncStorage,
    tokenStorage,
    network: createNetwork(),
    appLifecycle,
    device,
    haptics,
    keepAwake,
    splashScreen: createSplashScreen(),
    calendar,
    fileSharing,
    photoPicker,
    pushNotifications: createPushNotifications(),
    bluetooth: createBluetooth(),
  };
}
