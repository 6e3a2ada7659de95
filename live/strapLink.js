import { parseHeartRateMeasurement } from '../utils/heartRateMeasurement';
import { BATTERY_LEVEL, HEART_RATE_MEASUREMENT } from './strapProfile';

export const STALE_TIMEOUT_MS = 5000;
export const SILENCE_TIMEOUT_MS = 15_000;
const RECONNECT_DELAYS_MS = [1000, 2000, 4000, 8000, 15_000];
const MAX_BATTERY_LEVEL = 100;

/**
 * Keeps one strap connected until `close` is called. The status is 'connected' only while packets
 * arrive, and 'signalLost' otherwise. No callback fires after `close`.
 */
export function openStrapLink({ bluetooth, deviceId, onStatusChange, onHeartRate, onBatteryLevel }) {
  let status = 'connecting';
  let isClosed = false;
  let failureCount = 0;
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
    const delayMs = RECONNECT_DELAYS_MS[Math.min(failureCount, RECONNECT_DELAYS_MS.length - 1)];
    failureCount += 1;
    reconnectTimer = setTimeout(connect, delayMs);
    setStatus('signalLost');
  }

  async function connect() {
    reconnectTimer = null;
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
