import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppRegistry } from 'react-native';

import { firstRunScreens, signedOutScreens, studioSelectionScreens } from './app/auth/screens';
import { ClassDetailScreen } from './app/booking/ClassDetailScreen';
import { memberScreens } from './app/navigation/RootNavigator';
import { createBookingRoutes, createClass, createNotification, NOW } from './test/bookingFactories';
import { createMember, createStudio } from './test/factories';
import { createFakeApi } from './test/fakeApi';
import { fillFields, pressButton } from './test/formSteps';
import { createPrivacySettings } from './test/liveFactories';
import {
  createHistorySummary,
  createMilestone,
  createResultDetail,
  createStandings,
} from './test/resultFactories';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-calendar/legacy', () => ({}));
jest.mock('expo-constants', () => {
  const config = require('./app.config')();
  const extra = { ...config.extra, apiUrl: 'https://api.pedalume.test', isCrashlyticsEnabled: false };
  return { expoConfig: { ...config, extra } };
});
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ uses24hourClock: false, timeZone: 'America/New_York' }],
}));
jest.mock('expo-notifications', () => {
  const addListener = () => ({ remove() {} });
  return {
    AndroidImportance: {},
    addNotificationReceivedListener: addListener,
    addNotificationResponseReceivedListener: addListener,
    addPushTokenListener: addListener,
    clearLastNotificationResponse: jest.fn(),
    getDevicePushTokenAsync: async () => ({
      type: require('react-native').Platform.OS,
      data: 'device-token',
    }),
    getLastNotificationResponse: jest.fn(),
    getPermissionsAsync: async () => ({ status: 'granted' }),
    dismissAllNotificationsAsync: async () => {},
    setNotificationChannelAsync: async () => {},
    setNotificationHandler() {},
  };
});
jest.mock('expo-secure-store', () => require('./test/secureStoreMock'));

const SETTLING_TIME_MS = 500;

const member = createMember();
const memberWithoutStudio = createMember({ id: member.id, homeStudio: null });
const studio = createStudio({ name: 'Harbour Spin' });
const bookedClass = createClass({ startsInMinutes: 20, booking: { bikeNumber: 4 } });
const result = createResultDetail();
const standings = createStandings({ riderCount: 12, ownRank: 3 });

const PARAMS_BY_ROUTE = {
  ClassDetail: { classId: bookedClass.id },
  SessionDetail: { resultId: result.id },
  StudioCode: { studio },
};

const api = createFakeApi({
  ...createBookingRoutes([bookedClass, createClass({ name: 'Tempo' })]),
  'GET /classes/:id/leaderboard': { items: standings },
  'GET /me/history': createHistorySummary({ weeklyEnergies: [400, 479] }),
  'GET /me/milestones': {
    items: [createMilestone()],
    upcoming: [{ kind: 'classes', threshold: 100, progress: 60 }],
  },
  'GET /me/notifications': { items: [createNotification({ readAt: NOW })], nextCursor: null, unreadCount: 0 },
  'GET /me/privacy': createPrivacySettings(),
  'GET /me/results': { items: [result], nextCursor: null },
  'GET /me/studio': { studio, instructors: [], month: '2027-01', riderCount: 12, entries: standings },
  'GET /results/:id': result,
  'GET /studios': { items: [studio] },
  'POST /auth/logout': undefined,
  'POST /me/studio': member,
});

let Root;
let consoleSpies;

async function settleApp() {
  // Each pass lets the requests that the previous render started finish.
  for (let pass = 0; pass < 3; pass += 1) await act(() => jest.advanceTimersByTimeAsync(SETTLING_TIME_MS));
}

async function launchApp() {
  await renderAsync(<Root />);
  await settleApp();
}

async function launchAndSignIn(signedInMember) {
  api.setRoutes({
    'POST /auth/login': { token: 'token', member: signedInMember },
    'GET /me': signedInMember,
  });
  await launchApp();
  await fillFields({ Email: signedInMember.email, Password: 'my password' });
  await pressButton('Sign in');
  await settleApp();
}

async function launchFirstRun() {
  await launchAndSignIn(memberWithoutStudio);
  await fillFields({ 'Join code': 'AB12CD' });
  await pressButton('Join studio');
  await settleApp();
}

// Only a phone throws for text that is not inside a Text.
function listBareTexts() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && type !== 'Text').flatMap(
    ({ children }) => children.filter((child) => typeof child === 'string'),
  );
}

/** Console output, bare text, and content that is still loading or has failed to load. */
function listProblems() {
  return [
    ...consoleSpies.flatMap(({ mock }) => mock.calls),
    ...listBareTexts(),
    ...screen.queryAllByLabelText(/^Loading/).map(({ props }) => props['aria-label']),
    ...screen.queryAllByText('Try again').map(({ props }) => props.children),
  ];
}

beforeAll(() => {
  globalThis.fetch = api.fetch;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('./index');
  Root = registerComponent.mock.lastCall[1]();
});

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  consoleSpies = ['error', 'warn'].map((method) => jest.spyOn(console, method));
});

afterEach(() => {
  jest.useRealTimers();
  consoleSpies.forEach((spy) => spy.mockRestore());
});

describe.each([
  { state: 'signed out', screens: signedOutScreens, launch: launchApp },
  {
    state: 'without a studio',
    screens: studioSelectionScreens,
    launch: () => launchAndSignIn(memberWithoutStudio),
  },
  { state: 'on the first run', screens: firstRunScreens, launch: launchFirstRun },
  { state: 'with a studio', screens: memberScreens, launch: () => launchAndSignIn(member) },
])('$state', ({ screens, launch }) => {
  it.each(screens)('loads $name without an error', async ({ name, component }) => {
    await launch();
    const { navigation } = screen.UNSAFE_getByType(screens[0].component).props;

    await act(async () => navigation.navigate(name, PARAMS_BY_ROUTE[name]));
    await settleApp();

    expect(screen.UNSAFE_queryAllByType(component)).toHaveLength(1);
    expect(listProblems()).toEqual([]);
  });
});

it.each(['Live', 'History', 'Profile'])('loads the %s tab without an error', async (name) => {
  await launchAndSignIn(member);

  await fireEventAsync.press(screen.getByRole('tab', { name }));
  await settleApp();

  expect(screen.getByRole('tab', { name })).toBeSelected();
  expect(listProblems()).toEqual([]);
});

it('signs out with every tab mounted, without an error', async () => {
  await launchAndSignIn(member);
  for (const name of ['Live', 'History', 'Profile'])
    await fireEventAsync.press(screen.getByRole('tab', { name }));

  await pressButton('Sign out');
  await pressButton('Sign out');
  await settleApp();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(listProblems()).toEqual([]);
});

it('opens the class of the notification that started the app', async () => {
  await launchAndSignIn(member);
  await screen.unmountAsync();
  const request = { identifier: 'request-1', content: { data: { classId: bookedClass.id } } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });

  await launchApp();

  expect(screen.UNSAFE_getByType(ClassDetailScreen).props.route.params).toEqual({ classId: bookedClass.id });
  expect(listProblems()).toEqual([]);
});
