import { addMinutes } from 'date-fns';
import { SIMULATED_RIDERS } from '../../server/dev/seed/people.js';
import { createTestBooking, createTestClass, createTestMember } from '../../server/test/support/factories.js';
import { captureScreen } from '../support/captureScreen.js';
import { extendWithClassFixture, getTile, openLiveTab, pairStrap } from '../support/liveClass.js';
import { test as base, expect } from '../support/test.js';

const test = extendWithClassFixture(base);

const ELAPSED_SECONDS = 27 * 60 + 30;
const LONG_CLASS_NAME = 'Saturday Morning Endurance Marathon with Live DJ';
const OTHER_RIDERS = SIMULATED_RIDERS.slice(0, 23).map(
  ({ fullName, displayName, thresholdPowerW, privacy }) => ({
    fullName,
    displayName,
    thresholdPowerW,
    privacy,
  }),
);

const setBluetooth = (page, method, ...parameters) =>
  page.evaluate(
    ([name, values]) => globalThis.pedalumeServices.bluetooth[name](...values),
    [method, parameters],
  );
const respondWithError = (route) =>
  route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } });
const pressButton = (page, name) => page.getByRole('button', { name }).click();

async function captureWithText(page, text, name) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, name);
}

async function createMemberWithBestRide(createClass) {
  const earlierClass = await createClass({
    riders: [{ birthYear: 1995, thresholdPowerW: 170 }],
    elapsedSeconds: 2700,
    startAt: addMinutes(new Date(), -180),
  });
  await earlierClass.start();
  await earlierClass.end('finished');
  return Object.assign(earlierClass.members[0], { thresholdPowerW: 215 });
}

test('Live without a class', async ({ openApp, studio }) => {
  const member = await createTestMember({ studio, birthYear: 1995 });
  const page = await openLiveTab(await openApp({ member }));
  await captureWithText(page, 'Find a class', 'live-no-class');

  const classSession = await createTestClass({ studio, startAt: addMinutes(new Date(), 20) });
  await createTestBooking({ classSession, member, status: 'booked' });
  await page.getByRole('tab', { name: 'History' }).click();
  await openLiveTab(page);
  await captureWithText(page, 'Check-in is open', 'live-next-booking');
  await pressButton(page, 'Check In');
  await captureWithText(page, 'Check in from my phone', 'live-check-in');
});

test('Live when the bookings fail to load', async ({ openApp, studio }) => {
  const page = await openApp({ member: await createTestMember({ studio }) });
  await page.route('**/me/bookings', respondWithError);
  await openLiveTab(page);
  await captureWithText(page, "Your bookings didn't load", 'live-error');
});

test('Live before the start, and cancelled', async ({ openApp, createClass }) => {
  const member = await createMemberWithBestRide(createClass);
  const { end } = await createClass({ riders: [member], startAt: addMinutes(new Date(), 13) });
  const page = await openLiveTab(await openApp({ member }));
  await pairStrap(page);
  await captureWithText(page, 'Starts in', 'live-waiting');

  await end('cancelled');
  await captureWithText(page, 'Find another class', 'live-cancelled');
});

test('Live during a class', async ({ openApp, createClass }) => {
  const member = await createMemberWithBestRide(createClass);
  const riddenClass = await createClass({
    riders: [...OTHER_RIDERS.slice(0, 11), member, ...OTHER_RIDERS.slice(11)],
    elapsedSeconds: ELAPSED_SECONDS,
  });
  await riddenClass.start();
  riddenClass.resumeFeed();
  const page = await openLiveTab(await openApp({ member }));
  await pairStrap(page);
  await setBluetooth(page, 'setBpm', 158);
  await captureWithText(page, 'On pace for a personal best', 'live-riding');

  await page.getByRole('radio', { name: 'Leaderboard' }).click();
  await captureScreen(page, 'live-leaderboard');

  await page.getByRole('radio', { name: 'Metrics' }).click();
  await riddenClass.pauseFeed();
  await setBluetooth(page, 'loseSignal');
  await captureWithText(page, 'Reconnecting', 'live-reconnecting');

  await page.route('**/progress', () => {});
  await riddenClass.end('finished');
  await captureWithText(page, 'Class complete', 'live-finished');
});

test('Live with long names, large numbers and 200 riders', async ({ openApp, studio, createClass }) => {
  const riders = Array.from({ length: 200 }, (value, index) => ({
    fullName: 'Maximiliana Featherstonehaugh-Cholmondeley',
    displayName: `${['Wolfgang Amadeus', '山田 はなこ 🚴', 'Jo'][index % 3]} ${index + 1}`,
    privacy: { showRealName: index % 4 === 1 },
    units: 'imperial',
  }));
  const { classSession, members } = await createClass({
    riders,
    name: LONG_CLASS_NAME,
    durationMin: 120,
    capacity: 200,
    elapsedSeconds: 6000,
  });
  const page = await openLiveTab(await openApp({ member: members[187] }));
  await captureWithText(page, 'Starting any moment', 'live-waiting-long');

  await studio.client.setClassState(classSession.id, 'live', 6000);
  await captureWithText(page, 'No bike data yet', 'live-no-bike-data');
  await page.getByRole('radio', { name: 'Leaderboard' }).click();
  await captureScreen(page, 'live-leaderboard-empty');

  const readings = {
    calories: 2410,
    powerW: 1488,
    hr: 204,
    cadenceRpm: 148,
    speedKmh: 88.8,
    distanceKm: 168.8,
  };
  const sendSecond = (t) =>
    studio.client.sendSamples(
      classSession.id,
      members.map(({ id }, index) => ({ ...readings, memberId: id, t, energy: 2888 - index * 4 })),
    );
  await sendSecond(6000);
  await captureScreen(page, 'live-leaderboard-long');
  await page.getByRole('radio', { name: 'Metrics' }).click();
  await sendSecond(6001);
  await expect(getTile(page, 'Power')).toContainText('1488');
  await captureScreen(page, 'live-riding-long');
});

test('Connect Heart Rate', async ({ openApp, studio }) => {
  const page = await openLiveTab(
    await openApp({ member: await createTestMember({ studio, birthYear: 1995 }) }),
  );
  await pressButton(page, /^Heart rate strap/);
  await captureWithText(page, 'Scan for straps', 'strap-idle');

  await setBluetooth(page, 'setPromptResult', 'denied');
  await pressButton(page, 'Scan for straps');
  await captureWithText(page, 'Open Settings', 'strap-permission-denied');

  await setBluetooth(page, 'setPermission', 'granted');
  await setBluetooth(page, 'setState', 'poweredOff');
  await page.evaluate(() => globalThis.pedalumeServices.appLifecycle.setForeground(true));
  await captureWithText(page, 'Bluetooth is off', 'strap-bluetooth-off');

  await setBluetooth(page, 'setState', 'unsupported');
  await captureWithText(page, "aren't supported", 'strap-unsupported');

  await setBluetooth(page, 'setLocationEnabled', false);
  await setBluetooth(page, 'setState', 'poweredOn');
  await captureWithText(page, 'Turn on Location', 'strap-location-off');

  await setBluetooth(page, 'setLocationEnabled', true);
  await pressButton(page, 'Scan again');
  await captureWithText(page, 'TICKR', 'strap-found');

  await pressButton(page, /^Polar H10/);
  await setBluetooth(page, 'setBpm', 124);
  await captureWithText(page, 'Battery', 'strap-connected');

  await setBluetooth(page, 'loseSignal');
  await captureWithText(page, "We'll keep trying", 'strap-signal-lost');

  await setBluetooth(page, 'setBatteryLevel', 9);
  await setBluetooth(page, 'restoreSignal');
  await captureWithText(page, 'battery is low', 'strap-battery-low');

  await pressButton(page, 'Forget this strap');
  await captureWithText(page, 'Forget this strap?', 'strap-forget');

  await pressButton(page, 'Forget strap');
  await setBluetooth(page, 'setStraps', []);
  await pressButton(page, 'Scan for straps');
  await captureWithText(page, 'Looking for straps', 'strap-scanning');
  await captureWithText(page, 'No straps found', 'strap-nothing-found');
});

test('Connect Heart Rate when a pairing or a scan fails', async ({ openApp, studio }) => {
  const page = await openLiveTab(await openApp({ member: await createTestMember({ studio }) }));
  await pressButton(page, /^Heart rate strap/);
  await pressButton(page, 'Scan for straps');
  await expect(page.getByText('TICKR')).toBeVisible();
  await setBluetooth(page, 'loseSignal');
  await pressButton(page, /^Polar H10/);
  await captureWithText(page, "That strap didn't connect", 'strap-pairing-failed');

  await page.evaluate(() => {
    globalThis.pedalumeServices.bluetooth.startScan = ({ onError }) => {
      const timeoutId = setTimeout(() => onError({ code: 'failed' }));
      return () => clearTimeout(timeoutId);
    };
  });
  await pressButton(page, 'Scan again');
  await captureWithText(page, "The scan didn't start", 'strap-scan-failed');
});

test('Privacy', async ({ openApp, studio }) => {
  const member = await createTestMember({
    studio,
    fullName: 'Maximiliana Featherstonehaugh-Cholmondeley',
    privacy: { showMetricsOnScreen: true },
  });
  const page = await openLiveTab(await openApp({ member }));
  await pressButton(page, /^Privacy/);
  await captureWithText(page, 'What others see', 'privacy');

  await page.getByRole('switch', { name: 'Show real name' }).click();
  await captureWithText(page, 'Maximiliana', 'privacy-long-name');

  await page.route('**/me/privacy', (route) => route.abort());
  await page.getByRole('switch', { name: 'Incognito' }).click();
  await captureWithText(page, 'not applied', 'privacy-not-applied');

  await page.unroute('**/me/privacy');
  await pressButton(page, 'Retry');
  await expect(page.getByRole('switch', { name: 'Incognito' })).toBeChecked();
  await captureScreen(page, 'privacy-incognito');
});

test('Privacy while it loads and fails', async ({ openApp, studio }) => {
  const page = await openApp({ member: await createTestMember({ studio }) });
  const pendingRoutes = [];
  await page.route('**/me/privacy', (route) => pendingRoutes.push(route));
  await openLiveTab(page);
  await pressButton(page, /^Privacy/);
  await captureScreen(page, 'privacy-loading');

  await Promise.all(pendingRoutes.map(respondWithError));
  await captureWithText(page, "That didn't load", 'privacy-error');
});
