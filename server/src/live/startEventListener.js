import pg from 'pg';
import { EVENT_CHANNEL } from '../database/events.js';

const RECONNECT_DELAY_MS = 250;
const PROBE_INTERVAL_MS = 2000;
const TIMEOUT_MS = 5000;

/**
 * Passes the events of database/events.js to `onEvent`, and reconnects until it is stopped. Events are lost while
 * `isListening()` is false, and `onDisconnect` is called when such a gap begins.
 */
export async function startEventListener({ databaseUrl, logger, onEvent, onDisconnect }) {
  let listeningClient = null;
  let isStopped = false;

  async function connect() {
    const client = new pg.Client({
      connectionString: databaseUrl,
      application_name: 'pedalume-listener',
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    client.on('error', (error) => handleConnectionLoss(client, error));
    client.on('notification', ({ payload }) => onEvent(JSON.parse(payload)));
    try {
      await client.connect();
      await client.query(`LISTEN ${EVENT_CHANNEL}`);
    } catch (error) {
      client.end();
      throw error;
    }
    if (isStopped) await client.end();
    else listeningClient = client;
  }

  function scheduleReconnect() {
    setTimeout(() => {
      if (isStopped) return;
      connect().then(() => logger.info('Restored the LISTEN connection'), scheduleReconnect);
    }, RECONNECT_DELAY_MS);
  }

  function handleConnectionLoss(client, error) {
    if (client !== listeningClient) return;
    logger.error({ err: error }, 'Lost the LISTEN connection');
    listeningClient = null;
    client.end();
    onDisconnect();
    scheduleReconnect();
  }

  // A connection that only listens never learns that its peer has vanished.
  function probeConnection() {
    const client = listeningClient;
    client?.query('SELECT 1').catch((error) => handleConnectionLoss(client, error));
  }

  await connect();
  const probeInterval = setInterval(probeConnection, PROBE_INTERVAL_MS);

  return {
    isListening: () => listeningClient !== null,
    async stop() {
      const client = listeningClient;
      listeningClient = null;
      isStopped = true;
      clearInterval(probeInterval);
      await client?.end();
    },
  };
}
