import { addSeconds } from 'date-fns';
import { createScriptedRide } from '../../server/dev/simulator/scriptedRide.js';
import { createTestBooking, createTestClass, createTestMember } from '../../server/test/support/factories.js';

const MAX_BATCH_SIZE = 5000;
const FEED_INTERVAL_MS = 1000;

/**
 * Creates a class whose start was `elapsedSeconds` ago and checks `riders` in. A rider is a Member, or the attributes
 * of a new one, with an optional `thresholdPowerW`. Returns the members and the studio's controls for the class.
 */
export async function createRiddenClass({ studio, riders, elapsedSeconds = 0, ...attributes }) {
  const startAt = addSeconds(new Date(), -elapsedSeconds);
  const classSession = await createTestClass({ studio, startAt, ...attributes });
  const members = [];
  const rides = [];
  for (const [index, rider] of riders.entries()) {
    const { thresholdPowerW = 200, ...memberAttributes } = rider;
    const member = rider.token ? rider : await createTestMember({ studio, ...memberAttributes });
    await createTestBooking({ classSession, member, bikeNumber: index + 1 });
    members.push(member);
    rides.push(createScriptedRide(classSession, { memberId: member.id, thresholdPowerW }));
  }

  let nextT = 0;
  let intervalId;
  let lastRequest = Promise.resolve();

  /** Sends the scripted samples of every rider for the next `secondCount` seconds. */
  async function sendSeconds(secondCount) {
    const samples = rides.flatMap((ride) => ride.slice(nextT, nextT + secondCount));
    nextT += secondCount;
    while (samples.length > 0) {
      await studio.client.sendSamples(classSession.id, samples.splice(0, MAX_BATCH_SIZE));
    }
  }

  async function pauseFeed() {
    clearInterval(intervalId);
    await lastRequest;
  }

  return {
    classSession,
    members,
    rides,
    sendSeconds,
    pauseFeed,
    resumeFeed() {
      intervalId = setInterval(() => {
        lastRequest = sendSeconds(1);
      }, FEED_INTERVAL_MS);
    },
    /** Makes the class live, with the samples of the seconds that have already elapsed. */
    async start() {
      await studio.client.setClassState(classSession.id, 'live', elapsedSeconds);
      await sendSeconds(elapsedSeconds);
    },
    async end(state) {
      await pauseFeed();
      await studio.client.setClassState(classSession.id, state);
    },
  };
}

/** Extends a Playwright `test` with `createClass(options)`: createRiddenClass in `studio`, stopped after the test. */
export function extendWithClassFixture(test) {
  return test.extend({
    createClass: async ({ studio }, use) => {
      const riddenClasses = [];
      await use(async (options) => {
        riddenClasses.push(await createRiddenClass({ studio, ...options }));
        return riddenClasses.at(-1);
      });
      await Promise.all(riddenClasses.map((riddenClass) => riddenClass.pauseFeed()));
    },
  });
}

export async function openLiveTab(page) {
  await page.getByRole('tab', { name: 'Live' }).click();
  return page;
}

/** Returns the tile whose accessible name starts with `label`, such as "Power". */
export function getTile(page, label) {
  return page.getByLabel(new RegExp(`^${label}: `));
}

/** From Live, pairs the fake strap and returns to Live. */
export async function pairStrap(page) {
  await page.getByRole('button', { name: /^Heart rate strap/ }).click();
  await page.getByRole('button', { name: 'Scan for straps' }).click();
  await page.getByRole('button', { name: /^Polar H10/ }).click();
  await page.getByText('Connected', { exact: true }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
}
