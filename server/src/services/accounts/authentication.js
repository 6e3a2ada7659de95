import { runInTransaction } from '../../database/connection.js';
import { publishSessionsEnded } from '../../database/events.js';
import { runLiveStatement } from '../../database/livePool.js';
import { Member, Session } from '../../models/index.js';
import { createBatchQueue } from '../../utils/createBatchQueue.js';
import { UnauthorizedError } from '../../utils/errors.js';
import { generateToken, hashToken } from '../../utils/tokens.js';

const SELECT_STUDIO_ID = { name: 'selectStudioId', text: 'SELECT id FROM studios WHERE api_key_hash = $1' };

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

async function findSessionsByTokenHashes(queueKey, tokenHashes) {
  const include = { model: Member, as: 'member' };
  const rows = await Session.findAll({ where: { tokenHash: tokenHashes }, include, raw: true, nest: true });
  const rowsByTokenHash = new Map(rows.map((row) => [row.tokenHash, row]));
  // Each request gets its own instances, since two requests may carry one token and change its member.
  return tokenHashes.map((tokenHash) => {
    const row = rowsByTokenHash.get(tokenHash);
    if (!row) return null;
    const session = Session.build({ ...row }, { isNewRecord: false, raw: true });
    session.member = Member.build({ ...row.member }, { isNewRecord: false, raw: true });
    return session;
  });
}

// Simultaneous lookups share one query, so that a rush of requests does not queue for the whole pool.
const enqueueSessionLookup = createBatchQueue(findSessionsByTokenHashes);

/** Returns the session with its `member`, or null. */
export function findSessionByToken(token) {
  return enqueueSessionLookup('sessions', hashToken(token));
}

/** Returns null for an unknown key. Runs on the live pool, since every sample batch waits for it. */
export async function findStudioIdByApiKey(apiKey) {
  const [row] = await runLiveStatement(SELECT_STUDIO_ID, [hashToken(apiKey)]);
  return row?.id ?? null;
}
