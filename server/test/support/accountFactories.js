import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { createSession } from '../../src/services/accounts/authentication.js';
import { registerMember } from '../../src/services/accounts/registerMember.js';

export const TEST_PASSWORD = 'correct horse battery';

/** Returns a RegisterRequest with an unused address. */
export function buildRegistration(fields = {}) {
  return {
    email: `${randomUUID()}@example.com`,
    password: TEST_PASSWORD,
    fullName: 'Sam Rivera',
    displayName: 'SamR',
    ...fields,
  };
}

/** Returns a signed-in Member with its session `token`, whose password is TEST_PASSWORD unless given. */
export async function registerTestMember(fields) {
  const { member, token } = await registerMember(buildRegistration(fields));
  return Object.assign(member, { token });
}

/** Returns a caller for createClient that is the same member on another phone. */
export async function createSecondSession(member) {
  return { token: await createSession(member) };
}

/** Returns a sharp pipeline of a plain image. */
export function createTestImage({ width = 600, height = 600, background = 'blue' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } });
}
