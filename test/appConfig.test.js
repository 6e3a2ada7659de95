import { spawnSync } from 'node:child_process';

import createAppConfig from '../app.config';

function loadAppConfig(environment) {
  jest.replaceProperty(process, 'env', environment);
  return createAppConfig();
}

function runExpo(commandArguments, environment) {
  const env = { ...process.env, EXPO_NO_TELEMETRY: '1', ...environment };
  return spawnSync('npx', ['expo', ...commandArguments], { env, encoding: 'utf8' });
}

afterEach(() => jest.restoreAllMocks());

describe('API_URL', () => {
  it.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://'])(
    'is refused in a release when it is %j',
    (apiUrl) => {
      expect(() => loadAppConfig({ NODE_ENV: 'production', API_URL: apiUrl })).toThrow('https:// address');
    },
  );

  it('fails expo export when it is plain HTTP', () => {
    const { status, stderr } = runExpo(['export', '--platform', 'ios'], {
      API_URL: 'http://api.example.com',
    });

    expect(status).toBe(1);
    expect(stderr).toContain('https:// address');
  });

  it('reaches the app without a trailing slash', () => {
    const config = loadAppConfig({ NODE_ENV: 'production', API_URL: 'https://api.example.com/' });

    expect(config.extra.apiUrl).toBe('https://api.example.com');
  });

  it('may be plain HTTP in development', () => {
    const config = loadAppConfig({ NODE_ENV: 'development', API_URL: 'http://192.168.1.20:4000' });

    expect(config.extra.apiUrl).toBe('http://192.168.1.20:4000');
  });
});

describe('native configuration', () => {
  let infoPlist;
  let manifest;

  beforeAll(() => {
    const { stdout } = runExpo(['config', '--type', 'introspect', '--json']);
    const { ios, android } = JSON.parse(stdout)._internal.modResults;
    infoPlist = ios.infoPlist;
    manifest = android.manifest.manifest;
  });

  it('declares only the iOS usage descriptions that the app needs', () => {
    const descriptions = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(descriptions)).toEqual({
      NSBluetoothAlwaysUsageDescription: expect.stringMatching(/^Pedalume /),
      NSCalendarsUsageDescription: expect.stringMatching(/^Pedalume /),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Pedalume /),
      // expo-dev-client removes this one from release builds.
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher /),
    });
  });

  it('runs in the background on iOS only as a Bluetooth central', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['bluetooth-central']);
  });

  it('declares only the Android permissions that the app needs', () => {
    const names = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(names.sort()).toEqual([
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  it('limits both location permissions to Android 11 and lower', () => {
    expect(manifest['uses-permission-sdk-23'].map(({ $ }) => $['android:maxSdkVersion'])).toEqual([
      '30',
      '30',
    ]);
  });
});
