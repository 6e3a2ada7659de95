import { Member, Session, Studio } from '../../models/index.js';
import { generateToken, hashToken } from '../../utils/tokens.js';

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

export function findStudioByApiKey(apiKey) {
  return Studio.findOne({ where: { apiKeyHash: hashToken(apiKey) } });
}
