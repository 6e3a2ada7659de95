import { runLiveStatement } from '../../database/livePool.js';
import { Member, Session, Studio } from '../../models/index.js';
import { generateToken, hashToken } from '../../utils/tokens.js';

const SELECT_STUDIO_BY_API_KEY = {
  name: 'selectStudioByApiKey',
  text: `SELECT id, name, city, timezone, has_numbered_bikes AS "hasNumberedBikes"
         FROM studios WHERE api_key_hash = $1`,
};

/** Returns the new session's token, which is stored only as a hash. */
export async function createSession(member, transaction) {
  const token = generateToken();
  await Session.create({ memberId: member.id, tokenHash: hashToken(token) }, { transaction });
  return token;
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
