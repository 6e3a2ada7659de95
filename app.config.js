const fs = require('node:fs');
const path = require('node:path');

const { androidConfigFile, iosConfigFile, isCrashlyticsEnabled } = require('./firebase.config');
const { version } = require('./package.json');

const BACKGROUND_COLOR = '#0B0E12';
const ACCENT_COLOR = '#5AA9FF';

const readApplicationId = () => process.env.APPLICATION_ID || 'com.pedalume.app';

const readPrivacyPolicy = () => fs.readFileSync(path.join(__dirname, 'PRIVACY_POLICY.md'), 'utf8');

function readApiUrl() {
  const apiUrl = process.env.API_URL?.trim().replace(/\/+$/, '');
  const isHttpsUrl = URL.canParse(apiUrl) && apiUrl.startsWith('https://');
  // Expo sets NODE_ENV to "production" whenever it creates a release bundle, in Xcode and Gradle too.
  if (process.env.NODE_ENV === 'production' && !isHttpsUrl) {
    throw new Error(`A release needs API_URL to be an https:// address; received ${JSON.stringify(apiUrl)}`);
  }
  return apiUrl;
}

const firebasePlugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

// A function, because Expo caches this module before it sets NODE_ENV and loads .env.
module.exports = () => ({
  name: 'Pedalume',
  slug: 'pedalume',
  scheme: 'pedalume',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  backgroundColor: BACKGROUND_COLOR,
  ios: {
    bundleIdentifier: readApplicationId(),
    googleServicesFile: iosConfigFile,
    // Plain HTTP reaches only the local network, where the development server is.
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: readApplicationId(),
    googleServicesFile: androidConfigFile,
    // The cache and the sample queue hold health values.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // Libraries and the project template declare these; the system's dialogs and pickers need none.
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: ACCENT_COLOR, defaultChannel: 'classes' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-calendar',
      {
        calendarPermission: 'Pedalume adds the classes you choose to your calendar.',
        // Only iOS 16 needs access for the add-event dialog; this pair omits both of iOS 17's keys.
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: false,
        remindersPermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Pedalume uses the photo you choose as your profile picture.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'react-native-ble-plx',
      {
        bluetoothAlwaysPermission:
          'Pedalume connects to your heart rate strap to show and record your heart rate in class.',
        modes: ['central'],
        neverForLocation: true,
      },
    ],
    ...(isCrashlyticsEnabled ? firebasePlugins : []),
  ],
  extra: { apiUrl: readApiUrl(), isCrashlyticsEnabled, privacyPolicy: readPrivacyPolicy() },
});
