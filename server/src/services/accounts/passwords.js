import argon2 from 'argon2';
import { Op } from 'sequelize';
import { publishSessionsEnded } from '../../database/events.js';
import { Credential, PasswordReset, Session } from '../../models/index.js';

// OWASP's recommended argon2id parameters. The library's defaults take 64 MiB and 4 threads per hash, which
// would stall the live feed while a whole class signs in.
const ARGON2_OPTIONS = { type: argon2.argon2id, memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

// Keyboards differ in how they encode an accented letter.
function normalizePassword(password) {
  return password.normalize('NFKC');
}

export function hashPassword(password) {
  return argon2.hash(normalizePassword(password), ARGON2_OPTIONS);
}

/** Without a `credential` it does the same work, so that the response time does not reveal an unknown address. */
export async function verifyPassword(credential, password) {
  if (credential?.passwordHash) return argon2.verify(credential.passwordHash, normalizePassword(password));
  await hashPassword(password);
  return false;
}

/** Stores `passwordHash`, invalidates the member's reset links and ends every session but `keptSessionId`. */
export async function replacePassword(member, { passwordHash, keptSessionId = null }, transaction) {
  await Credential.update({ passwordHash }, { where: { id: member.authUid }, transaction });
  await PasswordReset.destroy({ where: { memberId: member.id }, transaction });
  await Session.destroy({ where: { memberId: member.id, id: { [Op.ne]: keptSessionId } }, transaction });
  await publishSessionsEnded(member.id, transaction);
}
