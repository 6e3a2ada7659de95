import escapeHtml from 'escape-html';

const SUBJECT = 'Reset your Pedalume password';
const INSTRUCTION = 'Open this link to choose a new password for Pedalume. It works once, for 1 hour.';
const DISCLAIMER = "If you didn't ask for this, ignore this email. Your password stays as it is.";

/** The mail holds no name: anyone can register any address, and must not get to write to its owner. */
export function composePasswordResetMail(email, resetUrl) {
  return {
    to: { address: email },
    subject: SUBJECT,
    text: [INSTRUCTION, resetUrl, DISCLAIMER].join('\n\n'),
    html: `<div style="max-width:440px;margin:0 auto;padding:32px 20px;font:16px/1.5 Inter,system-ui,sans-serif">
  <h1 style="margin:0 0 12px;font-size:24px">${SUBJECT}</h1>
  <p>${INSTRUCTION}</p>
  <p style="margin:28px 0">
    <a href="${escapeHtml(resetUrl)}" style="display:inline-block;padding:14px 24px;border-radius:14px;background:#0064d2;color:#ffffff;font-weight:600;text-decoration:none">Choose a new password</a>
  </p>
  <p style="font-size:14px">${DISCLAIMER}</p>
</div>`,
  };
}
