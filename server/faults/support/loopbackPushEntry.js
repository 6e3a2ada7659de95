// src/main.js has no setting for the push services' addresses. This entry runs the same process and the same
// transports, with every APNs, FCM and OAuth request sent to the mocks on loopback.
import { parseConfig } from '../../src/config.js';
import { connectDatabase } from '../../src/database/connection.js';
import { createLogger } from '../../src/logger.js';
import { runProcess } from '../../src/runProcess.js';
import { createMailer } from '../../src/transports/mailer.js';
import { createPushSender } from '../../src/transports/pushSender.js';
import { createLoopbackApnsOptions, createLoopbackFcmOptions } from '../../test/support/pushCredentials.js';
import { PORTS } from './ports.js';

const config = parseConfig(process.env);
const pushSender = createPushSender(config, {
  apnsOptions: createLoopbackApnsOptions(PORTS.apns, process.env.MOCK_APNS_CERTIFICATE),
  fcmOptions: createLoopbackFcmOptions(PORTS.fcm),
});

await connectDatabase(config.databaseUrl);
await runProcess({ config, pushSender, logger: createLogger(config.logLevel), mailer: createMailer(config) });
