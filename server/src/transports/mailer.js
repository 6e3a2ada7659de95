import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 15_000;

// A server's refusal quotes the recipient's address, and the job queue stores and logs an error's message.
function throwWithoutAddress(error) {
  if (!error.responseCode) throw error;
  throw new Error(`SMTP server answered ${error.command} with ${error.responseCode} (${error.code})`);
}

export function createMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: mailFrom },
  );
  return { sendMail: (message) => transport.sendMail(message).catch(throwWithoutAddress) };
}
