import { Session } from '../../models/index.js';
import { InvalidInputError } from '../../utils/errors.js';
import { InvalidTokenError } from './authentication.js';
import { runWithMemberLock } from './memberLocks.js';
import { hashPassword, replacePassword, verifyPassword } from './passwords.js';
import { ACCOUNT_LIMITS, clearAttempts, consumeAttempt } from './rateLimits.js';

/** Replaces the password of `session.member` and ends the member's other sessions. */
export async function changePassword(session, { currentPassword, newPassword }) {
  const { member } = session;
  await consumeAttempt(ACCOUNT_LIMITS.passwordChange, member.email);
  if (!(await verifyPassword(await member.getCredential(), currentPassword))) {
    throw new InvalidInputError({ currentPassword: 'Your current password is incorrect.' });
  }
  const passwordHash = await hashPassword(newPassword);
  await runWithMemberLock(member.id, async (lockedMember, transaction) => {
    // A reset that committed during the hashing has ended this session, and must not be overwritten.
    if (!(await Session.findByPk(session.id, { transaction }))) throw new InvalidTokenError();
    await replacePassword(lockedMember, { passwordHash, keptSessionId: session.id }, transaction);
  });
  await clearAttempts(ACCOUNT_LIMITS.passwordChange, member.email);
}
