import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import { createFakeServices } from '../dev/fakes/createFakeServices';
import { createNativeServices } from './createNativeServices';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-calendar/legacy', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0' } }));
jest.mock('expo-haptics');
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-keep-awake');
jest.mock('expo-localization');
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-splash-screen');

let services;

function listMembers(servicesByName) {
  return Object.entries(servicesByName).flatMap(([name, service]) =>
    typeof service === 'object' ? Object.keys(service).map((member) => `${name}.${member}`) : name,
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  Constants.expoConfig.extra = { apiUrl: 'https://api.example.com', isCrashlyticsEnabled: false };
  services = createNativeServices();
});

it('throws when apiUrl is missing', () => {
  Constants.expoConfig.extra.apiUrl = undefined;

  expect(createNativeServices).toThrow('set API_URL');
});

it('has a fake for every member of every service', () => {
  expect(listMembers(createFakeServices())).toEqual(expect.arrayContaining(listMembers(services)));
});

it('keeps the splash screen until hide is called', () => {
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as isOnline %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  services.network.subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

it('reads the network state again on a return to the foreground', () => {
  AppState.addEventListener.mock.lastCall[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it('reports foreground and background but not inactive', () => {
  const listener = jest.fn();
  services.appLifecycle.subscribe(listener);

  ['inactive', 'background', 'active'].forEach((state) => AppState.addEventListener.mock.lastCall[1](state));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('reads the current clock format and time zone', () => {
  getCalendars.mockReturnValue([{ uses24hourClock: true, timeZone: 'Europe/Lisbon' }]);

  expect(services.device).toMatchObject({ uses24HourClock: true, timezone: 'Europe/Lisbon' });
});

it('resolves a haptic signal that the phone cannot play', async () => {
  Haptics.notificationAsync.mockRejectedValue(new Error('No haptic engine'));

  await expect(services.haptics.signalSuccess()).resolves.toBeUndefined();
});

it('releases the keep-awake lock that it acquired', async () => {
  activateKeepAwakeAsync.mockResolvedValue();
  deactivateKeepAwake.mockResolvedValue();

  await services.keepAwake.activate();
  await services.keepAwake.deactivate();

  expect(deactivateKeepAwake.mock.lastCall).toEqual(activateKeepAwakeAsync.mock.lastCall);
});
