import { createPairedSensorStorage } from './pairedSensorStorage';
import { openStrapLink } from './strapLink';
import { startStrapScan } from './strapScan';

/**
 * `status` is 'idle' (no strap, no scan) or one of:
 * - Bluetooth unavailable: 'permissionDenied', 'bluetoothOff', 'unsupported'
 * - between `scan` and `stopScan`: 'scanning', 'scanComplete', 'nothingFound', 'locationOff',
 *   'scanFailed', 'pairingFailed'
 * - a chosen or paired strap: 'connecting', 'connected', 'signalLost'
 */
export const INITIAL_STRAP_STATE = {
  status: 'idle',
  pairedSensor: null,
  pairingSensor: null,
  discoveredSensors: [],
  batteryLevel: null,
};

const STATUS_BY_RADIO_STATE = {
  poweredOff: 'bluetoothOff',
  unauthorized: 'permissionDenied',
  unsupported: 'unsupported',
};

/**
 * The heart-rate strap of one signed-in member. `onHeartRate` receives the bpm of each packet, and
 * null once when the reading stops. Only `scan` can show the system's permission prompt.
 */
export function createStrapConnection({
  bluetooth,
  keyValueStorage,
  appLifecycle,
  memberId,
  onStateChange,
  onHeartRate,
  onError,
}) {
  const storage = createPairedSensorStorage(keyValueStorage, memberId);
  let state = INITIAL_STRAP_STATE;
  let isStopped = false;
  let isForeground = true;
  let isPermitted = null;
  let radioState = 'unknown';
  let scanStatus = null;
  let linkStatus = 'connecting';
  let hasReading = false;
  let link = null;
  let stopActiveScan = null;
  let unsubscribeFromRadio = null;
  let unsubscribeFromLifecycle = null;

  const getTargetSensor = () => state.pairingSensor ?? state.pairedSensor;
  const isBluetoothNeeded = () => scanStatus !== null || getTargetSensor() !== null;

  function computeStatus() {
    if (!isBluetoothNeeded()) return 'idle';
    if (isPermitted === false) return 'permissionDenied';
    return STATUS_BY_RADIO_STATE[radioState] ?? scanStatus ?? linkStatus;
  }

  /** Applies `changes`, starts or stops the scan and the link to match, and publishes the state. */
  function update(changes) {
    if (isStopped) return;
    state = { ...state, ...changes };
    const isRadioReady = isPermitted && radioState === 'poweredOn';
    setScanActive(isRadioReady && scanStatus === 'scanning');
    setLinkedDevice(isRadioReady ? getTargetSensor()?.deviceId : undefined);
    state = { ...state, status: computeStatus() };
    onStateChange(state);
  }

  function setScanStatus(nextScanStatus, changes) {
    scanStatus = nextScanStatus;
    update(changes);
  }

  function setScanActive(isActive) {
    if (isActive) {
      stopActiveScan ??= startStrapScan({
        bluetooth,
        onSensorsChange: (discoveredSensors) => update({ discoveredSensors }),
        onEnd: setScanStatus,
      });
    } else {
      stopActiveScan?.();
      stopActiveScan = null;
    }
  }

  function setLinkedDevice(deviceId) {
    if (link?.deviceId === deviceId) return;
    link?.close();
    link = null;
    linkStatus = 'connecting';
    state = { ...state, batteryLevel: null };
    publishHeartRate(null);
    if (deviceId === undefined) return;
    link = openStrapLink({
      bluetooth,
      deviceId,
      getIsForeground: () => isForeground,
      onStatusChange: handleLinkStatus,
      onHeartRate: publishHeartRate,
      onBatteryLevel: (batteryLevel) => update({ batteryLevel }),
    });
  }

  function publishHeartRate(bpm) {
    if (bpm === null && !hasReading) return;
    hasReading = bpm !== null;
    onHeartRate(bpm);
  }

  function savePairedSensor({ deviceId, name }) {
    const pairedSensor = { deviceId, name, lastSeen: new Date().toISOString() };
    storage.save(pairedSensor).catch(onError);
    update({ pairedSensor, pairingSensor: null });
  }

  function handleLinkStatus(nextLinkStatus) {
    const wasConnected = linkStatus === 'connected';
    linkStatus = nextLinkStatus;
    if (linkStatus === 'signalLost') publishHeartRate(null);

    if (linkStatus === 'connected' || wasConnected) savePairedSensor(getTargetSensor());
    else if (state.pairingSensor) handlePairingFailure();
    else update();
  }

  function handlePairingFailure() {
    // After `stopScan` nothing would clear 'pairingFailed', and it would hide the previous strap's status.
    const isScanStopped = state.discoveredSensors.length === 0;
    setScanStatus(isScanStopped ? null : 'pairingFailed', { pairingSensor: null });
  }

  function applyPermission(isGranted) {
    if (isStopped) return;
    isPermitted = isGranted;
    // On iOS the first use of the radio shows the prompt, so it waits until a scan or a strap needs it.
    if (isGranted) {
      unsubscribeFromRadio ??= bluetooth.subscribeToState((nextRadioState) => {
        radioState = nextRadioState;
        update();
      });
    }
    update();
  }

  async function handleForegroundChange(nextIsForeground) {
    isForeground = nextIsForeground;
    // In the background a backoff timer may never fire, and in the foreground the member may have put the strap on.
    link?.reconnectNow();
    if (!isForeground || !isBluetoothNeeded()) return;
    // The member may be returning from the phone's settings.
    if (scanStatus === 'locationOff') scanStatus = 'scanning';
    applyPermission(await bluetooth.hasPermission());
  }

  return {
    getState: () => state,

    /** Restores the member's pairing and connects to that strap. Call it once. */
    async start() {
      unsubscribeFromLifecycle = appLifecycle.subscribe(handleForegroundChange);
      const pairedSensor = await storage.load();
      if (pairedSensor === null) return;
      update({ pairedSensor });
      applyPermission(await bluetooth.hasPermission());
    },

    /** Disconnects for good, at sign-out. The pairing stays stored for this member. */
    stop() {
      unsubscribeFromLifecycle?.();
      unsubscribeFromRadio?.();
      setScanStatus(null, INITIAL_STRAP_STATE);
      isStopped = true;
    },

    async scan() {
      setScanActive(false);
      setScanStatus('scanning', { discoveredSensors: [], pairingSensor: null });
      applyPermission(await bluetooth.requestPermission());
    },

    stopScan: () => setScanStatus(null, { discoveredSensors: [] }),

    /** Connects to a discovered strap. It replaces the stored pairing once its first packet arrives. */
    pair(deviceId) {
      const pairingSensor = state.discoveredSensors.find((sensor) => sensor.deviceId === deviceId);
      if (!pairingSensor) throw new Error(`deviceId ${deviceId} is not in discoveredSensors`);
      const isAlreadyPaired = deviceId === state.pairedSensor?.deviceId;
      setScanStatus(null, { pairingSensor: isAlreadyPaired ? null : pairingSensor });
      link?.reconnectNow();
    },

    forget() {
      update({ pairedSensor: null, pairingSensor: null });
      return storage.remove();
    },
  };
}
