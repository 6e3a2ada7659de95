import { parseConfig, readEnvironment } from './config.js';
import { connectDatabase } from './database/connection.js';
import { assertMigrated } from './database/migrations.js';
import { createLogger } from './logger.js';
import { runProcess } from './runProcess.js';
import { createMailer } from './transports/mailer.js';
import { createPushSender } from './transports/pushSender.js';
import { runCommand } from './utils/runCommand.js';

await runCommand(async () => {
  const config = parseConfig(readEnvironment());
  await connectDatabase(config.databaseUrl);
  await assertMigrated();
  await runProcess({
    config,
    logger: createLogger(config.logLevel),
    mailer: createMailer(config),
    pushSender: createPushSender(config),
  });
});
