import { createServer } from './createServer.js';
import { disconnectDatabase } from './database/connection.js';
import { startJobRunner } from './jobs/startJobRunner.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;

/**
 * Serves requests and runs jobs until SIGINT or SIGTERM, then finishes the work in flight and exits.
 *
 * @param dependencies Those of createServer, plus `mailer` and `pushSender`.
 */
export async function runProcess(dependencies) {
  const { logger, pushSender } = dependencies;
  const server = await createServer(dependencies);
  const jobRunner = await startJobRunner(dependencies);
  logger.info({ port: server.port }, 'Listening');

  // The handlers stay registered, because a terminal and a parent process may each deliver the signal.
  const signalPromise = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  signalPromise.then(async (signal) => {
    logger.info({ signal }, 'Shutting down');
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
    await Promise.all([server.stop(), jobRunner.stop()]);
    await Promise.all([pushSender.close(), disconnectDatabase()]);
    process.exit(0);
  });
  return server;
}
