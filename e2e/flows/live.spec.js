import { extendWithClassFixture, getTile, openLiveTab, pairStrap } from '../support/liveClass.js';
import { test as base, expect } from '../support/test.js';

const test = extendWithClassFixture(base);

const TILE_LABELS = ['Power', 'Heart rate', 'Cadence', 'Energy', 'Calories', 'Speed', 'Distance'];
const RIDER = { displayName: 'SamR', maxHr: 190 };
const READING_PATTERN = /^[\w ]+: \d/;

async function expectTiles(page, labels, pattern) {
  for (const label of labels) await expect(getTile(page, label)).toHaveAttribute('aria-label', pattern);
}

async function swipeToLeaderboard(page) {
  await getTile(page, 'Cadence').hover();
  const { y, height } = await getTile(page, 'Cadence').boundingBox();
  await page.mouse.down();
  await page.mouse.move(10, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

async function expectPower(page, { powerW }) {
  await expect(getTile(page, 'Power')).toHaveAttribute('aria-label', new RegExp(`^Power: ${powerW} W`));
}

test('all seven tiles fit a small phone and follow each sample once the class goes live', async ({
  openApp,
  createClass,
}) => {
  const { members, rides, start, sendSeconds } = await createClass({ riders: [RIDER] });
  const page = await openLiveTab(
    await openApp({ member: members[0], viewport: { width: 360, height: 640 } }),
  );
  await expect(page.getByText('Starting any moment')).toBeVisible();

  await start();
  for (const sample of rides[0].slice(0, 3)) {
    await sendSeconds(1);
    await expectPower(page, sample);
  }

  await expectTiles(page, TILE_LABELS, READING_PATTERN);
  for (const label of TILE_LABELS) await expect(getTile(page, label)).toBeInViewport({ ratio: 0.99 });
});

test('all seven tiles fit a small phone at 130% text', async ({ openApp, createClass }) => {
  const { members, start } = await createClass({ riders: [RIDER] });
  await start();

  const page = await openLiveTab(
    await openApp({
      member: members[0],
      viewport: { width: 360, height: 640 },
      isMobile: true,
      fontScale: 1.3,
    }),
  );

  await expect(page.getByText('Power', { exact: true })).toHaveCSS('font-size', '14.3px');
  for (const label of TILE_LABELS) await expect(getTile(page, label)).toBeInViewport({ ratio: 0.99 });
});

test('a stopped feed blanks all but the strap and shows Reconnecting until it resumes', async ({
  openApp,
  createClass,
}) => {
  const riddenClass = await createClass({ riders: [RIDER], elapsedSeconds: 30 });
  await riddenClass.start();
  riddenClass.resumeFeed();
  const page = await openLiveTab(await openApp({ member: riddenClass.members[0] }));
  await pairStrap(page);
  await expectTiles(page, TILE_LABELS, READING_PATTERN);

  await riddenClass.pauseFeed();
  await expect(page.getByText('Reconnecting')).toBeVisible();
  await expectTiles(
    page,
    TILE_LABELS.filter((label) => label !== 'Heart rate'),
    /: —/,
  );
  await expectTiles(page, ['Heart rate'], READING_PATTERN);

  riddenClass.resumeFeed();
  await expectTiles(page, TILE_LABELS, READING_PATTERN);
  await expect(page.getByText('Reconnecting')).toBeHidden();
});

test('Incognito hides a rider from another leaderboard and keeps their own rank', async ({
  openApp,
  createClass,
}) => {
  const { members, start } = await createClass({
    riders: [
      { ...RIDER, thresholdPowerW: 150 },
      { displayName: 'Lena K', thresholdPowerW: 300 },
    ],
    elapsedSeconds: 60,
  });
  await start();
  const ownPage = await openLiveTab(await openApp({ member: members[0] }));
  const otherPage = await openLiveTab(await openApp({ member: members[1] }));
  await swipeToLeaderboard(otherPage);
  await expect(otherPage.getByLabel(/^Rank 2, SamR/)).toBeInViewport();

  await ownPage.getByRole('button', { name: /^Privacy/ }).click();
  await ownPage.getByRole('switch', { name: 'Incognito' }).click();

  await expect(otherPage.getByLabel(/^Rank 2, Incognito/)).toBeInViewport({ timeout: 5000 });
  await expect(otherPage.getByText('SamR')).toHaveCount(0);
  await ownPage.getByRole('button', { name: 'Back' }).click();
  await ownPage.getByRole('radio', { name: 'Leaderboard' }).click();
  await expect(ownPage.getByLabel(/^Rank 2, You, .* behind 1st/)).toBeInViewport();
});

test('denied Bluetooth is explained with a settings link while studio metrics continue', async ({
  openApp,
  createClass,
}) => {
  const { members, rides, start, sendSeconds } = await createClass({ riders: [RIDER], elapsedSeconds: 30 });
  await start();
  const page = await openLiveTab(await openApp({ member: members[0] }));
  await page.evaluate(() => globalThis.pedalumeServices.bluetooth.setPromptResult('denied'));

  await page.getByRole('button', { name: /^Heart rate strap/ }).click();
  await page.getByRole('button', { name: 'Scan for straps' }).click();
  await expect(page.getByText('Allow Bluetooth access')).toBeVisible();
  await page.getByRole('button', { name: 'Open Settings' }).click();
  expect(await page.evaluate(() => globalThis.pedalumeServices.device.openSettingsCount)).toBe(1);

  await page.getByRole('button', { name: 'Back' }).click();
  await sendSeconds(1);
  await expectPower(page, rides[0][30]);
});

test('reopening the app mid-class returns to the ride with the averages of the whole class', async ({
  openApp,
  createClass,
}) => {
  const { members, rides, start, sendSeconds } = await createClass({ riders: [RIDER], elapsedSeconds: 600 });
  await start();
  const page = await openLiveTab(await openApp({ member: members[0] }));
  await expect(getTile(page, 'Power')).toBeVisible();

  // The query cache is written to storage at most once a second.
  await page.waitForFunction(() => Object.values(localStorage).some((value) => value.includes('checkedIn')));

  await sendSeconds(300);
  await page.reload();

  await expect(page.getByRole('tab', { name: 'Live' })).toContainText(/10:\d\d/);
  const powers = rides[0].slice(0, 900).map((sample) => sample.powerW);
  const averageW = Math.round(powers.reduce((sum, powerW) => sum + powerW) / powers.length);
  await expect(getTile(page, 'Power')).toContainText(`avg ${averageW} · max ${Math.max(...powers)}`);
  await expect(getTile(page, 'Power')).toBeInViewport();
});

test('the end of the class opens its summary from another tab', async ({ openApp, createClass }) => {
  const { members, start, resumeFeed, end } = await createClass({ riders: [RIDER], elapsedSeconds: 120 });
  await start();
  resumeFeed();
  const page = await openLiveTab(await openApp({ member: members[0] }));
  await expectTiles(page, ['Power'], READING_PATTERN);
  await page.getByRole('tab', { name: 'Profile' }).click();

  await end('finished');

  await expect(page.getByRole('heading', { name: 'Power Climb' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await openLiveTab(page);
  await expect(page.getByText('Check in to a class to see live data.')).toBeVisible();
});
