import { createMemberClient } from '../../server/dev/apiClients.js';
import { createTestClass, createTestMember } from '../../server/test/support/factories.js';
import { test as base } from './test.js';

export { expect } from './test.js';

export const MINUTE_MS = 60_000;
export const DAY_MINUTES = 24 * 60;

export function getTimeInMinutes(minuteCount) {
  return new Date(Date.now() + minuteCount * MINUTE_MS);
}

/** Returns a fixed-offset time zone in which the current hour is 12. The Etc zones have an inverted sign. */
function getMiddayTimezone() {
  const offsetHours = 12 - new Date().getUTCHours();
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

export const test = base.extend({
  /** A studio at midday, so that a class in the next hours is on today's schedule whenever the test runs. */
  studio: async ({ studio }, use) => {
    await use(await studio.update({ timezone: getMiddayTimezone() }));
  },

  /** `createMember(attributes?)` returns a member of `studio` with an API `client`. */
  createMember: async ({ backend, studio }, use) => {
    await use(async (attributes) => {
      const member = await createTestMember({ studio, ...attributes });
      return Object.assign(member, { client: createMemberClient(backend.apiUrl, member.token) });
    });
  },

  member: async ({ createMember }, use) => use(await createMember()),

  /** `createClass({ startsInMinutes?, ...attributes })` returns a class of `studio`. */
  createClass: async ({ studio }, use) => {
    await use(({ startsInMinutes = 180, ...attributes } = {}) =>
      createTestClass({ studio, startAt: getTimeInMinutes(startsInMinutes), ...attributes }),
    );
  },

  /** `openSchedule(contextOptions?)` opens the app as `member`, on a phone in the studio's time zone. */
  openSchedule: async ({ openApp, studio, member }, use) => {
    await use((contextOptions) => openApp({ member, timezoneId: studio.timezone, ...contextOptions }));
  },
});

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getClassRow(page, className = 'Power Climb') {
  return page.getByRole('button', { name: new RegExp(`^${className},`) });
}

export function getBookChip(page, className = 'Power Climb') {
  return page.getByRole('button', { name: `Book ${className} at` });
}
