import { once } from 'node:events';
import http from 'node:http';
import { startLiveServer } from './live/startLiveServer.js';
import { createApp } from './routes/createApp.js';

// Longer than the 60 s after which common proxies drop an idle connection, so that they never reuse a closed one.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
// Every rider may reconnect at once, and TCP retries a connection that overflows the backlog only after 1 s, 3 s, 7 s.
const LISTEN_BACKLOG = 8192;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Waits for requests in flight, and closes each kept-alive connection as it becomes idle. */
async function closeHttpServer(httpServer) {
  const interval = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await once(httpServer.close(), 'close');
  clearInterval(interval);
}

/**
 * Starts the HTTP and WebSocket server on the connected database.
 *
 * @param dependencies `{ config, logger, extraMiddleware?, validateResponses? }`
 */
export async function createServer(dependencies) {
  const { config } = dependencies;
  const httpServer = http.createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS });
  const liveServer = await startLiveServer(httpServer, dependencies);
  // Loading the contract blocks the event loop, so it must not overlap the live server's connection timeout.
  httpServer.on('request', createApp(dependencies));
  await once(httpServer.listen(config.port, config.host, LISTEN_BACKLOG), 'listening');
  return {
    port: httpServer.address().port,
    stop: () => Promise.all([closeHttpServer(httpServer), liveServer.stop()]),
  };
}
