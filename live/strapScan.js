import { HEART_RATE_MEASUREMENT } from './strapProfile';

export const SCAN_DURATION_MS = 15_000;
const DEFAULT_SENSOR_NAME = 'Heart rate strap';

/**
 * Scans for heart-rate straps for SCAN_DURATION_MS and returns the function that stops it.
 * Sensors stay in discovery order, so a row never moves while the member reaches for it.
 * `onEnd` receives 'scanComplete', 'nothingFound', 'locationOff' or 'scanFailed'.
 */
export function startStrapScan({ bluetooth, onSensorsChange, onEnd }) {
  const sensorsById = new Map();

  function addSensor({ deviceId, name, rssi }) {
    // The name can arrive in a later packet (the scan response) than the first advertisement.
    const knownSensor = sensorsById.get(deviceId);
    if (knownSensor && (!name || name === knownSensor.name)) return;
    sensorsById.set(deviceId, { deviceId, name: name || DEFAULT_SENSOR_NAME, rssi });
    onSensorsChange([...sensorsById.values()]);
  }

  const timer = setTimeout(
    () => onEnd(sensorsById.size > 0 ? 'scanComplete' : 'nothingFound'),
    SCAN_DURATION_MS,
  );
  const stopRadioScan = bluetooth.startScan({
    serviceUuid: HEART_RATE_MEASUREMENT.serviceUuid,
    onDevice: addSensor,
    onError: (error) => onEnd(error.code === 'locationOff' ? 'locationOff' : 'scanFailed'),
  });

  return () => {
    clearTimeout(timer);
    stopRadioScan();
  };
}
