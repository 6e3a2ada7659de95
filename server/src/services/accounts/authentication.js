import { runInTransaction } from '../../database/connection.js';
import { publishSessionsEnded } from '../../database/events.js';
import { runLiveStatement } from '../../database/livePool.js';
import { Member, Session, Studio } from '../../models/index.js';
import { UnauthorizedError } from '../../utils/errors.js';
import { generateToken, hashToken } from '../../utils/tokens.js';

const SELECT_STUDIO_BY_API_KEY = {
  name: 'selectStudioByApiKey',
  text: `SELECT id, name, city, timezone, has_numbered_bikes AS "hasNumberedBikes"
         FROM studios WHERE api_key_hash = $1`,
};

export class InvalidTokenError extends UnauthorizedError {
  constructor() {
    super('invalid_token', 'Please sign in again.');
  }
}

/** Returns the new session's token, which is stored only as a hash. */
export async function createSession(member, transaction) {
  const token = generateToken();
  await Session.create({ memberId: member.id, tokenHash: hashToken(token) }, { transaction });
  return token;
}

/** Deletes the session with its device token, and closes its sockets. */
export function endSession(session) {
  return runInTransaction(async (transaction) => {
    await session.destroy({ transaction });
    await publishSessionsEnded(session.memberId, transaction);
  });
}

/** Returns the session with its `member`, or null. */
export function findSessionByToken(token) {
  return Session.findOne({
    where: { tokenHash: hashToken(token) },
    include: { model: Member, as: 'member' },
  });
}

/** Runs on the live pool, since every sample batch waits for it. */
export async function findStudioByApiKey(apiKey) {
  const [row] = await runLiveStatement(SELECT_STUDIO_BY_API_KEY, [hashToken(apiKey)]);
  return row ? Studio.build(row, { isNewRecord: false, raw: true }) : null;
}
