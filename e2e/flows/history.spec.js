import { readFile } from 'node:fs/promises';
import { subDays, subMinutes } from 'date-fns';
import { createTestBooking, createTestClass, createTestMember } from '../../server/test/support/factories.js';
import { createTestResult, createTestResults } from '../../server/test/support/resultFactories.js';
import { installAirplaneMode } from '../support/airplaneMode.js';
import { getRideCard, openHistory } from '../support/rides.js';
import { expect, test } from '../support/test.js';

const PAGE_SIZE = 30;
const PERSISTED_PAGE_COUNT = 3;

const getDaysAgo = (dayCount) => subDays(new Date(), dayCount);

async function downloadFile(page, buttonName) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  const download = await downloadEvent;
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

function getStoredResultCount(page) {
  return page.evaluate(() => {
    const queries = JSON.parse(localStorage.getItem('pedalume:v1:queryCache'))?.clientState.queries ?? [];
    const listQuery = queries.find(({ queryKey }) => queryKey.join() === 'results,list');
    return listQuery?.state.data.pages.flatMap(({ items }) => items).length;
  });
}

test('a finished class appears with its energy, rank, zones and personal best', async ({
  openApp,
  studio,
}) => {
  const member = await createTestMember({ studio, maxHr: 190 });
  const rival = await createTestMember({ studio, displayName: 'Lena K' });
  await createTestResult({ member, studio, className: 'Earlier Climb', date: getDaysAgo(7), energy: 10 });
  const page = await openHistory(openApp, member);
  await expect(getRideCard(page, 'Earlier Climb')).toBeVisible();
  await page.getByRole('tab', { name: 'Profile' }).click();

  // The phone never learns of this booking, so only History's own refresh can find the result.
  const classSession = await createTestClass({ studio, startAt: subMinutes(new Date(), 2) });
  for (const rider of [member, rival]) await createTestBooking({ classSession, member: rider });
  await studio.client.setClassState(classSession.id, 'live', 120);
  const samples = Array.from({ length: 60 }, (_, t) => [
    { memberId: member.id, t, powerW: 200, hr: 160, energy: (t + 1) * 0.2 },
    { memberId: rival.id, t, powerW: 300, energy: (t + 1) * 0.3 },
  ]).flat();
  await studio.client.sendSamples(classSession.id, samples);
  await studio.client.setClassState(classSession.id, 'finished');
  await page.getByRole('tab', { name: 'History' }).click();

  const rideCard = getRideCard(page, 'Power Climb');
  await expect(rideCard).toHaveAccessibleName(/2nd of 2, 12 kilojoules, personal best$/);
  await expect(rideCard.getByLabel('Heart rate zones: zone 4 100%')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Climb best: 12 kJ, achieved' })).toBeVisible();
  await rideCard.click();
  await expect(page.getByText('New personal best by 2 kJ')).toBeVisible();
  await expect(page.getByLabel('Rank 1, Lena K, 18 kilojoules')).toBeVisible();
});

test('scrolling reaches the oldest ride and stores only the first pages', async ({ openApp, studio }) => {
  const member = await createTestMember({ studio });
  const rideCount = PAGE_SIZE * PERSISTED_PAGE_COUNT + 1;
  const rides = Array.from({ length: rideCount }, (_, index) => ({
    className: index === 0 ? 'First Ever Ride' : 'Power Climb',
    date: getDaysAgo(rideCount - index),
  }));
  await createTestResults({ member, studio }, rides);
  const page = await openHistory(openApp, member);

  await expect(async () => {
    await page.getByTestId('history-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(getRideCard(page, 'First Ever Ride')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 45_000 });

  await expect.poll(() => getStoredResultCount(page)).toBe(PAGE_SIZE * PERSISTED_PAGE_COUNT);
});

test('excluding a ride returns the personal best to the earlier ride', async ({ openApp, studio }) => {
  const member = await createTestMember({ studio });
  await createTestResults({ member, studio }, [
    { date: getDaysAgo(7), energy: 400 },
    { date: getDaysAgo(1), energy: 2900, className: 'Faulty Bike' },
  ]);
  const page = await openHistory(openApp, member);

  await getRideCard(page, 'Faulty Bike').click();
  await page.getByRole('switch', { name: 'Exclude from personal bests' }).click();
  await expect(page.getByText('Excluded from bests')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(getRideCard(page, 'Faulty Bike')).toHaveAccessibleName(
    /kilojoules, excluded from personal bests$/,
  );
  await page.getByRole('radio', { name: 'Personal bests' }).click();
  await expect(page.getByRole('button', { name: /^Climb best, 400 kilojoules/ })).toBeVisible();
});

test('the history is shared as CSV and a ride as FIT', async ({ openApp, studio }) => {
  const member = await createTestMember({ studio });
  const result = await createTestResult({ member, studio });
  const page = await openHistory(openApp, member);

  const csvFile = await downloadFile(page, 'Export history as CSV');
  expect(csvFile.fileName).toBe('pedalume-history.csv');
  expect(csvFile.bytes.toString()).toContain('Power Climb');

  await getRideCard(page, 'Power Climb').click();
  const fitFile = await downloadFile(page, 'Export ride as FIT');
  expect(fitFile.fileName).toBe(`pedalume-ride-${result.localDate}.fit`);
  expect(fitFile.bytes.toString('ascii', 8, 12)).toBe('.FIT');
});

test('dragging across the weekly chart shows an earlier week', async ({ openApp, studio }) => {
  const member = await createTestMember({ studio });
  await createTestResult({ member, studio });
  const page = await openHistory(openApp, member);
  const { x, y, width, height } = await page.getByRole('img', { name: /^Weekly energy/ }).boundingBox();

  await page.mouse.move(x + width * 0.8, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.3, y + height / 2, { steps: 10 });
  await expect(page.getByText(/^Week of .* · no classes$/)).toBeVisible();

  await page.mouse.up();
  await expect(page.getByText(/^This week so far/)).toBeVisible();
});

test("History and a ride's totals show offline after a cold start", async ({ openApp, studio, backend }) => {
  const member = await createTestMember({ studio });
  await createTestResult({ member, studio });
  const page = await openApp({ member });
  const setAirplaneMode = await installAirplaneMode(page, backend);
  await page.getByRole('tab', { name: 'History' }).click();
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('pedalume:v1:queryCache')))
    .toContain('streakWeekCount');
  await expect.poll(() => getStoredResultCount(page)).toBe(1);

  await setAirplaneMode(true);
  await page.reload();
  await page.getByRole('tab', { name: 'History' }).click();

  await expect(page.getByRole('heading', { name: 'History' }).locator('..')).toContainText('Offline');
  await getRideCard(page, 'Power Climb').click();
  await expect(page.getByText('of 1 rider')).toBeVisible();
  await expect(page.getByText('Go online to see the charts')).toBeVisible();
});
