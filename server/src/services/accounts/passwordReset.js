import { addHours } from 'date-fns';
import { Op } from 'sequelize';
import { runInTransaction } from '../../database/connection.js';
import { enqueueJob } from '../../database/jobQueue.js';
import { Member, PasswordReset } from '../../models/index.js';
import { generateToken, hashToken } from '../../utils/tokens.js';
import { findLockedMember } from '../lockMembers.js';
import { normalizeEmail } from './memberFields.js';
import { composePasswordResetMail } from './passwordResetMail.js';
import { hashPassword, replacePassword } from './passwords.js';
import { ACCOUNT_LIMITS, clearAttempts, consumeAttempt } from './rateLimits.js';

const LINK_LIFETIME_HOURS = 1;
// With the queue's exponential backoff, the last attempt is about 80 minutes after the first.
const MAX_SEND_ATTEMPTS = 9;
const UNSENT_LIFETIME_HOURS = 2;

/** Queues a reset mail if `typedEmail` has an account. The caller cannot tell whether it has. */
export async function requestPasswordReset(typedEmail) {
  const email = normalizeEmail(typedEmail);
  await consumeAttempt(ACCOUNT_LIMITS.resetMail, email);
  await runInTransaction(async (transaction) => {
    const member = await Member.findOne({ where: { email }, lock: transaction.LOCK.KEY_SHARE, transaction });
    if (!member) return;
    const { id } = await PasswordReset.create(
      { memberId: member.id, expiresAt: addHours(new Date(), UNSENT_LIFETIME_HOURS) },
      { transaction },
    );
    await enqueueJob(
      'sendPasswordResetMail',
      { passwordResetId: id },
      { jobKey: `sendPasswordResetMail:${id}`, maxAttempts: MAX_SEND_ATTEMPTS, transaction },
    );
  });
}

function findUnexpiredReset(where, transaction) {
  return PasswordReset.findOne({
    where: { ...where, expiresAt: { [Op.gt]: new Date() } },
    include: { model: Member, as: 'member' },
    transaction,
  });
}

/** Generates the token only now, so that its plain form exists nowhere but in the mail. */
export async function sendPasswordResetMail(passwordResetId, { mailer, publicUrl }) {
  const passwordReset = await findUnexpiredReset({ id: passwordResetId });
  if (!passwordReset) return;
  const token = generateToken();
  await passwordReset.update({
    tokenHash: hashToken(token),
    expiresAt: addHours(new Date(), LINK_LIFETIME_HOURS),
  });
  await mailer.sendMail(
    composePasswordResetMail(passwordReset.member.email, `${publicUrl}/auth/reset?token=${token}`),
  );
}

/** Returns the member whom `token` was sent to, or null if the token is unknown, used or expired. */
export async function findMemberByResetToken(token, transaction) {
  const passwordReset = await findUnexpiredReset({ tokenHash: hashToken(token) }, transaction);
  return passwordReset?.member ?? null;
}

/** Uses up `token`, replaces the password and ends all sessions. Returns false if the token is no longer valid. */
export async function resetPassword(member, { token, password }) {
  const passwordHash = await hashPassword(password);
  const isReset = await runInTransaction(async (transaction) => {
    await findLockedMember(member.id, transaction);
    if (!(await findMemberByResetToken(token, transaction))) return false;
    await replacePassword(member, { passwordHash }, transaction);
    return true;
  });
  // The failed attempts that led to the reset must not block the new password.
  if (isReset) await clearAttempts(ACCOUNT_LIMITS.signIn, member.email);
  return isReset;
}

export function deleteExpiredPasswordResets() {
  return PasswordReset.destroy({ where: { expiresAt: { [Op.lte]: new Date() } } });
}
