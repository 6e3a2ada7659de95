import { parseHeartRateMeasurement } from '../utils/heartRateMeasurement';
import { BATTERY_LEVEL, HEART_RATE_MEASUREMENT } from './strapProfile';

export const STALE_TIMEOUT_MS = 5000;
export const SILENCE_TIMEOUT_MS = 15_000;
// From the start of one connection attempt to the start of the next.
const RECONNECT_INTERVALS_MS = [1000, 2000, 4000, 8000, 15_000];
const MAX_BATTERY_LEVEL = 100;

/**
 * Keeps one strap connected until `close` is called. The status is 'connected' only while packets
 * arrive, and 'signalLost' otherwise. No callback fires after `close`.
 */
export function openStrapLink({ bluetooth, deviceId, onStatusChange, onHeartRate, onBatteryLevel }) {
  let status = 'connecting';
  let isClosed = false;
  let failureCount = 0;
  let attemptStartedAtMs = null;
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
    if (isClosed) return;

    const intervalMs = RECONNECT_INTERVALS_MS[failureCount] ?? RECONNECT_INTERVALS_MS.at(-1);
    const delayMs = attemptStartedAtMs + intervalMs - Date.now();
    failureCount += 1;
    // A locked phone delivers Bluetooth events but may run no timer, so an attempt that is due starts without one.
    if (delayMs > 0) reconnectTimer = setTimeout(connect, delayMs);
    else connect();
  }

  async function connect() {
    reconnectTimer = null;
    attemptStartedAtMs = Date.now();
    try {
      await bluetooth.connect(deviceId);
    } catch {
      if (!isClosed) handleFailure();
      return;
    }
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
    /** Ends a pending backoff delay; does nothing while connected or connecting. */
    reconnectNow() {
      if (reconnectTimer === null) return;
      clearTimeout(reconnectTimer);
      connect();
    },
    close() {
      isClosed = true;
      releaseConnection();
    },
  };
}
