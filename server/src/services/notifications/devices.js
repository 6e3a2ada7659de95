import { runInTransaction, selectRows } from '../../database/connection.js';
import { Session } from '../../models/index.js';

export async function clearDeviceToken(where, transaction) {
  await Session.update({ devicePlatform: null, deviceToken: null }, { where, transaction });
}

/** Moves the token from any other session, so that a phone gets only the pushes of the member now signed in on it. */
export function registerDevice({ sessionId, platform, token }) {
  return runInTransaction(async (transaction) => {
    // A new token has no row to lock, and two simultaneous registrations would violate its unique constraint.
    await selectRows('SELECT pg_advisory_xact_lock(hashtext($token))', { token }, { transaction });
    await clearDeviceToken({ deviceToken: token }, transaction);
    await Session.update(
      { devicePlatform: platform, deviceToken: token },
      { where: { id: sessionId }, transaction },
    );
  });
}
