import { Op } from 'sequelize';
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
    // A second update of this session's row would check its foreign key, and so deadlock with a holder of the
    // member's lock that deletes the session.
    await clearDeviceToken({ deviceToken: token, id: { [Op.ne]: sessionId } }, transaction);
    await Session.update(
      { devicePlatform: platform, deviceToken: token },
      { where: { id: sessionId }, transaction },
    );
  });
}
