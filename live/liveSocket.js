import { serverMessageSchema } from '../api/generated/schemas';

/** The server sends a heartbeat at least every 4 s. */
export const MESSAGE_TIMEOUT_MS = 10_000;
export const MAX_RECONNECT_DELAY_MS = 3000;
export const CLOSE_CODES = { unauthorized: 4401, notCheckedIn: 4404 };

const FIRST_RECONNECT_DELAY_MS = 500;

// The jitter spreads the reconnections of a whole class after a server restart.
function computeReconnectDelay(failureCount) {
  const maxDelayMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

/** Returns undefined for a malformed message, and for a type that a newer server added. */
function parseMessage(text) {
  try {
    return serverMessageSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/**
 * Keeps a WebSocket to `url` open until `close`, or until the server closes it with one of CLOSE_CODES,
 * which `onRefusal` receives. It counts as connected from the first message, because the server also
 * completes the handshake of a socket that it refuses.
 */
export function openLiveSocket({ WebSocket, url, getToken, onMessage, onConnectionChange, onRefusal }) {
  let attempt = null;
  let isConnected = false;
  let isClosed = false;
  let failureCount = 0;
  let timeoutId;

  function startTimeout(callback, delayMs) {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(callback, delayMs);
  }

  function setConnected(nextIsConnected) {
    if (isConnected === nextIsConnected) return;
    isConnected = nextIsConnected;
    onConnectionChange(isConnected);
  }

  // It does not wait for the close event, which a dead connection can deliver minutes late.
  function disconnect() {
    const socket = attempt?.socket;
    attempt = null;
    clearTimeout(timeoutId);
    socket?.close();
    setConnected(false);
  }

  function scheduleReconnect() {
    disconnect();
    startTimeout(connect, computeReconnectDelay(failureCount));
    failureCount += 1;
  }

  function close() {
    isClosed = true;
    disconnect();
  }

  function handleMessage({ data }) {
    startTimeout(scheduleReconnect, MESSAGE_TIMEOUT_MS);
    failureCount = 0;
    setConnected(true);
    const message = parseMessage(data);
    if (message) onMessage(message);
  }

  function handleClose({ code }) {
    if (!Object.values(CLOSE_CODES).includes(code)) return scheduleReconnect();
    close();
    onRefusal(code);
  }

  async function connect() {
    const currentAttempt = { socket: null };
    attempt = currentAttempt;
    startTimeout(scheduleReconnect, MESSAGE_TIMEOUT_MS);

    // The keychain is unreadable until the phone's first unlock.
    const token = await getToken().catch(() => null);
    if (attempt !== currentAttempt) return;
    if (!token) return scheduleReconnect();

    const socket = new WebSocket(url, ['bearer', token]);
    // Android ignores `close` during the handshake, and would leave a replaced socket open.
    socket.onopen = () => attempt !== currentAttempt && socket.close();
    socket.onmessage = (event) => attempt === currentAttempt && handleMessage(event);
    socket.onclose = (event) => attempt === currentAttempt && handleClose(event);
    currentAttempt.socket = socket;
  }

  connect();

  return {
    /** Drops `message` while disconnected. */
    send(message) {
      if (isConnected) attempt.socket.send(JSON.stringify(message));
    },

    /** Replaces the socket even if it looks connected: it may have died while the app was suspended. */
    reconnectNow() {
      if (isClosed) return;
      disconnect();
      failureCount = 0;
      connect();
    },

    close,
  };
}
