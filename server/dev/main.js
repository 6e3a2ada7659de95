import { parseConfig, readEnvironment } from '../src/config.js';
import { connectDatabase } from '../src/database/connection.js';
import { migrateDatabase } from '../src/database/migrations.js';
import { createLogger } from '../src/logger.js';
import { runProcess } from '../src/runProcess.js';
import { createMailer } from '../src/transports/mailer.js';
import { runCommand } from '../src/utils/runCommand.js';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './databases.js';
import { TEST_LOGINS, TEST_PASSWORD } from './seed/people.js';
import { seedDatabase } from './seed/seedDatabase.js';
import { MAIN_STUDIO } from './seed/studios.js';
import { startSimulator } from './simulator/startSimulator.js';
import { createFakePushSender, previewMiddleware, startMailSink } from './standIns.js';

const INSTRUCTIONS = [
  `Test logins (password ${TEST_PASSWORD})`,
  ...TEST_LOGINS.map(({ member, description }) => `  ${member.email.padEnd(20)}${description}`),
  `Join code       ${MAIN_STUDIO.joinCode} (${MAIN_STUDIO.name})`,
  `Studio API key  ${MAIN_STUDIO.apiKey}`,
  'To ride now, book Drop-in Climb and check in. "npm run simulator" lists the commands that control the class.',
].join('\n');

await runCommand(async () => {
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await connectDatabase(databaseUrl);
  await migrateDatabase(databaseUrl);
  await seedDatabase();

  const environment = readEnvironment();
  const mailSink = await startMailSink((mail) =>
    console.log(`[mail to ${mail.to.text}] ${mail.subject}\n${mail.text}`),
  );
  const config = parseConfig({
    HOST: '0.0.0.0',
    PUBLIC_URL: `http://localhost:${environment.PORT || 4000}`,
    LOG_LEVEL: 'warn',
    ...environment,
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailSink.smtpUrl,
    MAIL_FROM: 'Pedalume <hello@pedalume.example>',
  });
  const { port } = await runProcess({
    config,
    logger: createLogger(config.logLevel),
    mailer: createMailer(config),
    pushSender: createFakePushSender((device, { title, body }) => console.log(`[push] ${title}: ${body}`)),
    extraMiddleware: previewMiddleware,
  });
  await startSimulator(`http://127.0.0.1:${port}`);

  // The root's dev command prints the instructions after Expo's own output.
  if (process.send) process.send({ port, instructions: INSTRUCTIONS });
  else console.log(`API  ${config.publicUrl}\n${INSTRUCTIONS}`);
});
