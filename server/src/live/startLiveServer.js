import { once } from 'node:events';
import { WebSocketServer } from 'ws';
import { ChannelRegistry } from './ChannelRegistry.js';
import { CLOSE_REASONS } from './closeReasons.js';
import { AUTH_SUBPROTOCOL, createRiderAuthenticator } from './createRiderAuthenticator.js';
import { createStrapSampleWriter } from './createStrapSampleWriter.js';
import { RiderConnection } from './RiderConnection.js';
import { startEventListener } from './startEventListener.js';

const MAX_MESSAGE_BYTES = 1024;
const CLOSE_TIMEOUT_MS = 2000;
const TIMEOUT_CHECK_INTERVAL_MS = 500;

/** Serves the WebSocket `/live` on `httpServer`. docs/live-protocol.md describes the protocol. */
export async function startLiveServer(httpServer, { config, logger }) {
  const registry = new ChannelRegistry({ config, logger });
  const authenticateRider = createRiderAuthenticator(logger);
  const strapSampleWriter = createStrapSampleWriter(logger);
  const eventListener = await startEventListener({
    databaseUrl: config.databaseUrl,
    logger,
    onEvent: (event) => registry.handleEvent(event),
    onDisconnect: () => registry.reset(),
  });
  const webSocketServer = new WebSocketServer({
    noServer: true,
    path: '/live',
    maxPayload: MAX_MESSAGE_BYTES,
    // RiderConnection answers only the pings that its rate limit admits.
    autoPong: false,
    closeTimeout: CLOSE_TIMEOUT_MS,
    handleProtocols: (protocols) => protocols.has(AUTH_SUBPROTOCOL) && AUTH_SUBPROTOCOL,
  });
  const timeoutInterval = setInterval(() => registry.checkTimeouts(), TIMEOUT_CHECK_INTERVAL_MS);

  function logSocketError(error) {
    logger.debug({ err: error }, 'A live socket failed');
  }

  // A refusal also completes the handshake, because a client can read a close code but not an HTTP status.
  async function handleUpgrade(request, tcpSocket, head) {
    tcpSocket.on('error', logSocketError);
    const { sessionEventCount } = registry;
    const { rider, closeReason } = eventListener.isListening() ? await authenticateRider(request) : {};

    webSocketServer.handleUpgrade(request, tcpSocket, head, (webSocket) => {
      webSocket.on('error', logSocketError);
      if (!rider || !eventListener.isListening()) {
        const { code, text } = closeReason ?? CLOSE_REASONS.unavailable;
        return webSocket.close(code, text);
      }
      const onStrapSample = strapSampleWriter.write;
      const connection = new RiderConnection({ webSocket, tcpSocket, rider, onStrapSample });
      webSocket.on('close', registry.addConnection(connection));
      if (registry.sessionEventCount !== sessionEventCount) registry.closeEndedSessions([connection]);
    });
  }

  httpServer.on('upgrade', handleUpgrade);

  return {
    async stop() {
      clearInterval(timeoutInterval);
      const closePromise = once(webSocketServer, 'close');
      webSocketServer.close();
      registry.reset();
      await Promise.all([eventListener.stop(), strapSampleWriter.waitUntilIdle(), closePromise]);
    },
  };
}
