import { UniqueConstraintError } from 'sequelize';
import { runInTransaction } from '../../database/connection.js';
import { Credential, Member, PrivacySettings } from '../../models/index.js';
import { ApiError } from '../../utils/errors.js';
import { createSession } from './authentication.js';
import { normalizeEmail, validateMemberFields } from './memberFields.js';
import { hashPassword } from './passwords.js';

const EMAIL_TAKEN_REASON = 'An account with this email already exists.';

/** Creates an account and its first session. Returns `{ member, token }`. */
export async function registerMember({ email, password, fullName, displayName }) {
  validateMemberFields({ email, fullName, displayName });
  const passwordHash = await hashPassword(password);
  try {
    return await runInTransaction(async (transaction) => {
      const credential = await Credential.create({ passwordHash }, { transaction });
      const member = await Member.create(
        { authUid: credential.id, email: normalizeEmail(email), fullName, displayName },
        { transaction },
      );
      await PrivacySettings.create({ memberId: member.id }, { transaction });
      return { member, token: await createSession(member, transaction) };
    });
  } catch (error) {
    if (!(error instanceof UniqueConstraintError)) throw error;
    throw new ApiError(409, 'email_taken', EMAIL_TAKEN_REASON, { email: EMAIL_TAKEN_REASON });
  }
}
