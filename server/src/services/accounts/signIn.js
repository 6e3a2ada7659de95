import { runInTransaction } from '../../database/connection.js';
import { Credential, Member } from '../../models/index.js';
import { UnauthorizedError } from '../../utils/errors.js';
import { createSession } from './authentication.js';
import { normalizeEmail } from './memberFields.js';
import { verifyPassword } from './passwords.js';
import { ACCOUNT_LIMITS, clearAttempts, consumeAttempt } from './rateLimits.js';

/** Returns null if the password was replaced or the member erased while the password was being verified. */
function createSessionIfPasswordUnchanged(member) {
  return runInTransaction(async (transaction) => {
    const lock = transaction.LOCK.KEY_SHARE;
    const lockedMember = await Member.findByPk(member.id, { lock, transaction });
    const credential = await lockedMember?.getCredential({ transaction });
    if (credential?.passwordHash !== member.credential.passwordHash) return null;
    return createSession(member, transaction);
  });
}

/** Returns `{ member, token }`. An unknown address and a wrong password are refused alike. */
export async function signIn({ email: typedEmail, password }) {
  const email = normalizeEmail(typedEmail);
  await consumeAttempt(ACCOUNT_LIMITS.signIn, email);
  const member = await Member.findOne({ where: { email }, include: { model: Credential, as: 'credential' } });
  const isCorrect = await verifyPassword(member?.credential, password);
  const token = isCorrect && (await createSessionIfPasswordUnchanged(member));
  if (!token) throw new UnauthorizedError('invalid_credentials', 'Email or password is incorrect.');
  await clearAttempts(ACCOUNT_LIMITS.signIn, email);
  return { member, token };
}
