import { deleteExpiredPasswordResets, sendPasswordResetMail } from '../services/accounts/passwordReset.js';
import { deleteExpiredAttempts } from '../services/accounts/rateLimits.js';

export function createAccountJobs({ config, mailer }) {
  return {
    tasks: {
      sendPasswordResetMail: ({ passwordResetId }) =>
        sendPasswordResetMail(passwordResetId, { mailer, publicUrl: config.publicUrl }),
      deleteExpiredAccountRecords: async () => {
        await deleteExpiredPasswordResets();
        await deleteExpiredAttempts();
      },
    },
    cronItems: [{ task: 'deleteExpiredAccountRecords', match: '17 * * * *' }],
  };
}
