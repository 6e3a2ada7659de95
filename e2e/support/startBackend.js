import { createTemporaryDatabase, dropDatabase } from '../../server/dev/databases.js';
import { seedDatabase } from '../../server/dev/seed/seedDatabase.js';
import { createFakePushSender, previewMiddleware, startMailSink } from '../../server/dev/standIns.js';
import { parseConfig } from '../../server/src/config.js';
import { createServer } from '../../server/src/createServer.js';
import { connectDatabase, disconnectDatabase } from '../../server/src/database/connection.js';
import { startJobRunner } from '../../server/src/jobs/startJobRunner.js';
import { createLogger } from '../../server/src/logger.js';
import { createMailer } from '../../server/src/transports/mailer.js';

const FIRST_PORT = Number(process.env.E2E_PORT || 4100);

/** Starts the real server and job runner in this process, on a database of their own. */
export async function startBackend({ workerIndex, isSeeded }) {
  const databaseUrl = await createTemporaryDatabase(process.env.E2E_TEMPLATE_URL);
  await connectDatabase(databaseUrl);
  if (isSeeded) await seedDatabase();

  const mails = [];
  const pushes = [];
  const mailSink = await startMailSink((mail) => mails.push(mail));
  const port = FIRST_PORT + workerIndex;
  const config = parseConfig({
    DATABASE_URL: databaseUrl,
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    SMTP_URL: mailSink.smtpUrl,
    MAIL_FROM: 'Pedalume <hello@pedalume.example>',
  });
  const dependencies = {
    config,
    logger: createLogger('error'),
    mailer: createMailer(config),
    pushSender: createFakePushSender((device, notification) => pushes.push({ device, notification })),
    extraMiddleware: previewMiddleware,
    validateResponses: true,
  };
  const server = await createServer(dependencies);
  const jobRunner = await startJobRunner(dependencies);

  async function stop() {
    await Promise.all([server.stop(), jobRunner.stop(), mailSink.stop()]);
    await disconnectDatabase();
    await dropDatabase(databaseUrl);
  }
  return { apiUrl: config.publicUrl, mails, pushes, stop };
}
