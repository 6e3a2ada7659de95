import { parseHeartRateMeasurement } from '../utils/heartRateMeasurement';
import { BATTERY_LEVEL, HEART_RATE_MEASUREMENT } from './strapProfile';

export const STALE_TIMEOUT_MS = 5000;
export const SILENCE_TIMEOUT_MS = 15_000;
// From the start of one connection attempt to the start of the next.
const RECONNECT_INTERVALS_MS = [1000, 2000, 4000, 8000, 15_000];
const [MIN_RECONNECT_INTERVAL_MS] = RECONNECT_INTERVALS_MS;
const MAX_BATTERY_LEVEL = 100;

/**
 * Keeps one strap connected until `close` is called. The status is 'connected' only while packets
 * arrive, and 'signalLost' otherwise. No callback fires after `close`.
 */
export function openStrapLink({
  bluetooth,
  deviceId,
  getIsForeground,
  onStatusChange,
  onHeartRate,
  onBatteryLevel,
}) {
  let status = 'connecting';
  let isClosed = false;
  let failureCount = 0;
  let attemptStartedAtMs = null;
  let isAutoConnecting = false;
  let subscriptions = [];
  let staleTimer = null;
  let silenceTimer = null;
  let reconnectTimer = null;

  function setStatus(nextStatus) {
    if (status === nextStatus) return;
    status = nextStatus;
    onStatusChange(status);
  }

  function restartSilenceTimer() {
    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(handleFailure, SILENCE_TIMEOUT_MS);
  }

  function handlePacket(bytes) {
    failureCount = 0;
    clearTimeout(staleTimer);
    staleTimer = setTimeout(() => setStatus('signalLost'), STALE_TIMEOUT_MS);
    restartSilenceTimer();
    setStatus('connected');
    if (!isClosed) onHeartRate(parseHeartRateMeasurement(bytes));
  }

  async function readBatteryLevel() {
    // The Battery service is optional, so a failed read is no connection failure.
    const [level] = await bluetooth.readCharacteristic({ deviceId, ...BATTERY_LEVEL }).catch(() => []);
    if (!isClosed && level <= MAX_BATTERY_LEVEL) onBatteryLevel(level);
  }

  function releaseConnection() {
    [staleTimer, silenceTimer, reconnectTimer].forEach((timer) => clearTimeout(timer));
    subscriptions.forEach((unsubscribe) => unsubscribe());
    subscriptions = [];
    bluetooth.disconnect(deviceId);
  }

  function handleFailure() {
    releaseConnection();
    setStatus('signalLost');
    if (!isClosed) scheduleReconnection();
  }

  /**
   * In the background the phone delivers Bluetooth events but may run no timer. So an attempt that is due starts
   * without one, and an `autoConnect` request replaces the backoff delay.
   */
  function scheduleReconnection() {
    const intervalMs = RECONNECT_INTERVALS_MS[failureCount] ?? RECONNECT_INTERVALS_MS.at(-1);
    const elapsedMs = Date.now() - attemptStartedAtMs;
    // Repeating a request that the system rejects immediately would be a busy loop.
    const isAutoConnectRejected = isAutoConnecting && elapsedMs < MIN_RECONNECT_INTERVAL_MS;
    failureCount += 1;

    if (elapsedMs >= intervalMs) connect();
    else if (!getIsForeground() && !isAutoConnectRejected) connect({ autoConnect: true });
    else reconnectTimer = setTimeout(() => connect(), intervalMs - elapsedMs);
  }

  async function connect({ autoConnect = false } = {}) {
    reconnectTimer = null;
    attemptStartedAtMs = Date.now();
    isAutoConnecting = autoConnect;
    try {
      await bluetooth.connect(deviceId, { autoConnect });
    } catch {
      if (!isClosed) handleFailure();
      return;
    }
    isAutoConnecting = false;
    if (isClosed) {
      bluetooth.disconnect(deviceId);
      return;
    }
    subscriptions = [
      bluetooth.subscribeToDisconnection(deviceId, handleFailure),
      bluetooth.subscribeToCharacteristic({
        deviceId,
        ...HEART_RATE_MEASUREMENT,
        onValue: handlePacket,
        onError: handleFailure,
      }),
    ];
    restartSilenceTimer();
    readBatteryLevel();
  }

  connect();

  return {
    deviceId,
    /** Replaces a backoff delay or an `autoConnect` request with a direct attempt, and otherwise does nothing. */
    reconnectNow() {
      if (reconnectTimer !== null) {
        clearTimeout(reconnectTimer);
        connect();
      } else if (isAutoConnecting) {
        // The cancelled request rejects, and `handleFailure` starts the next attempt.
        failureCount = 0;
        bluetooth.disconnect(deviceId);
      }
    },
    close() {
      isClosed = true;
      releaseConnection();
    },
  };
}
