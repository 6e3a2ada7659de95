import { subDays, subMinutes } from 'date-fns';
import { ONE_RIDE_MEMBER, REGULAR_MEMBER } from '../../server/dev/seed/people.js';
import { Instructor } from '../../server/src/models/index.js';
import {
  createTestBooking,
  createTestClass,
  createTestMember,
  createTestStudio,
} from '../../server/test/support/factories.js';
import { createTestResult, createTestResults } from '../../server/test/support/resultFactories.js';
import { installAirplaneMode } from '../support/airplaneMode.js';
import { captureScreen } from '../support/captureScreen.js';
import { createScriptedResult, getRideCard, openHistory } from '../support/rides.js';
import { expect, test } from '../support/test.js';

const LONG_CLASS_NAME = 'Saturday Morning Mountain Pass Endurance Challenge';

const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });
const goBack = (page) => page.getByRole('button', { name: 'Back', exact: true }).click();

async function captureFrom(page, locator, name) {
  await scrollToTop(locator);
  await captureScreen(page, name);
}

test('History with a year of rides', async ({ openApp }) => {
  const page = await openHistory(openApp, REGULAR_MEMBER);
  await expect(page.getByRole('button', { name: 'See all' })).toBeVisible();
  await captureScreen(page, 'history');

  await page.getByRole('radio', { name: 'Avg power' }).click();
  await page.getByRole('radio', { name: '52 weeks' }).click();
  await page.getByRole('radio', { name: 'Activity' }).click();
  await captureScreen(page, 'history-year-power');
  await captureFrom(page, getHeading(page, 'Milestones'), 'history-activity');
  await page.getByRole('radio', { name: 'Personal bests' }).click();
  await captureFrom(page, getHeading(page, 'Milestones'), 'history-bests');
  await page.getByRole('radio', { name: 'Classes' }).click();
  await captureFrom(page, page.getByRole('radio', { name: 'Classes' }), 'history-classes');
});

test('Milestones and Studio with a year of rides', async ({ openApp }) => {
  const page = await openHistory(openApp, REGULAR_MEMBER);
  await page.getByRole('button', { name: 'See all' }).click();
  await captureScreen(page, 'milestones');
  await goBack(page);
  await page.getByRole('button', { name: 'Your studio' }).click();
  await captureScreen(page, 'studio');
  await captureFrom(page, getHeading(page, 'Instructors'), 'studio-instructors');
});

test('Session Detail of a personal best', async ({ openApp }) => {
  const page = await openHistory(openApp, REGULAR_MEMBER);
  await page
    .getByRole('button', { name: /best: .*achieved/ })
    .first()
    .click();
  await expect(getHeading(page, 'Power')).toBeVisible();
  await captureScreen(page, 'session-detail');
  await captureFrom(page, getHeading(page, 'Heart rate zones'), 'session-detail-charts');
  await captureFrom(page, getHeading(page, 'Earned on this ride'), 'session-detail-leaderboard');
});

test('one ride, in imperial units', async ({ openApp }) => {
  const page = await openHistory(openApp, ONE_RIDE_MEMBER);
  await expect(getRideCard(page, '')).toBeVisible();
  await captureScreen(page, 'history-one-ride');
  await page.getByRole('radio', { name: 'Avg power' }).click();
  await page.getByRole('radio', { name: 'Activity' }).click();
  await captureScreen(page, 'history-one-ride-power');
  await page.getByRole('radio', { name: 'Classes' }).click();
  await getRideCard(page, '').click();
  await captureScreen(page, 'session-detail-imperial');
});

test('a new member', async ({ openApp, studio }) => {
  const page = await openHistory(openApp, await createTestMember({ studio }));
  await captureScreen(page, 'history-empty');
  await page.getByRole('button', { name: 'Your studio' }).click();
  await captureScreen(page, 'studio-empty');
});

test('rides with missing data', async ({ openApp, studio }) => {
  const member = await createTestMember({ studio });
  const isInGap = (t) => t < 200 || (t > 1100 && t < 1400);
  await createScriptedResult({
    member,
    studio,
    className: 'Dropouts',
    mapSample: (sample) => !isInGap(sample.t) && { ...sample, distanceKm: null, hr: null },
  });
  await createTestResults({ member, studio }, [
    { className: 'Silent Bike', date: subDays(new Date(), 2), samples: [] },
    { className: 'Totals Only', date: subDays(new Date(), 16), energy: 520, isExcludedFromBests: true },
  ]);
  const page = await openHistory(openApp, member);
  await page.getByRole('radio', { name: '4 weeks' }).click();
  await captureScreen(page, 'history-missing-data');
  for (const [className, name] of [
    ['Dropouts', 'session-detail-gaps'],
    ['Silent Bike', 'session-detail-no-bike-data'],
    ['Totals Only', 'session-detail-totals-only'],
  ]) {
    await getRideCard(page, className).click();
    await captureScreen(page, name);
    await goBack(page);
  }
});

test('long names and large numbers', async ({ openApp }) => {
  const studio = await createTestStudio({ name: 'The Royal Borough Indoor Cycling and Wellness Collective' });
  const member = await createTestMember({ studio, birthYear: 1990, displayName: 'WolfeschlegelsteinWW' });
  const instructor = await Instructor.create({
    studioId: studio.id,
    name: 'Maximiliane Featherstonehaugh-Cholmondeley',
  });
  const ride = {
    member,
    studio,
    instructorId: instructor.id,
    className: LONG_CLASS_NAME,
    classType: 'High Intensity Endurance',
  };
  await createTestResult({ ...ride, date: subDays(new Date(), 20), energy: 1400, durationMin: 180 });
  await createScriptedResult({ ...ride, daysAgo: 0, thresholdPowerW: 1400, rank: 128, riders: 480 });
  await createTestResult({ ...ride, date: subDays(new Date(), 8), classType: 'Marathon', energy: 98_765 });

  const page = await openHistory(openApp, member);
  await captureScreen(page, 'history-long');
  await getRideCard(page, LONG_CLASS_NAME).first().click();
  await captureScreen(page, 'session-detail-long');
  await captureFrom(page, getHeading(page, 'Vs previous best'), 'session-detail-long-comparison');
  await goBack(page);
  await page.getByRole('button', { name: 'Your studio' }).click();
  await captureScreen(page, 'studio-long');
});

test('a personal best at the end of a class', async ({ openApp, studio }) => {
  const member = await createTestMember({ studio, birthYear: 1990 });
  await createScriptedResult({ member, studio, daysAgo: 7 });
  const classSession = await createTestClass({ studio, startAt: subMinutes(new Date(), 40) });
  await createTestBooking({ classSession, member });
  await studio.client.setClassState(classSession.id, 'live', 2400);
  await studio.client.sendSamples(classSession.id, [
    { memberId: member.id, t: 2399, powerW: 230, energy: 512 },
  ]);
  const page = await openApp({ member });
  await page.getByRole('tab', { name: /^Live/ }).click();
  await expect(page.getByText('512').first()).toBeVisible();

  await studio.client.setClassState(classSession.id, 'finished');

  await expect(page.getByText('Your best yet!')).toBeVisible();
  await captureScreen(page, 'session-detail-celebration');
});

test('offline', async ({ openApp, backend }) => {
  const page = await openApp({ member: REGULAR_MEMBER });
  const setAirplaneMode = await installAirplaneMode(page, backend);
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByRole('button', { name: 'See all' })).toBeVisible();
  await expect(getRideCard(page, '').first()).toBeVisible();
  await setAirplaneMode(true);
  await captureScreen(page, 'history-offline');
  await getRideCard(page, '').first().click();
  await captureScreen(page, 'session-detail-offline');
  await goBack(page);
  await page.getByRole('button', { name: 'Your studio' }).click();
  await captureScreen(page, 'studio-offline');
});

test('loading and error', async ({ openApp }) => {
  const page = await openApp({ member: REGULAR_MEMBER });
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(/\/me\/(history|results|milestones)/, async (route) => {
    await failure;
    await route.fulfill({ status: 500, json: {}, headers: { 'Access-Control-Allow-Origin': '*' } });
  });
  await page.getByRole('tab', { name: 'History' }).click();
  await captureScreen(page, 'history-loading');
  failRequests();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'history-error');
});
