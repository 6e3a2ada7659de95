import { createEmitter } from './createEmitter';

const PACKET_INTERVAL_MS = 1000;
const RADIO_LATENCY_MS = 400;
const RR_INTERVAL_FLAG = 0x10;

export const FAKE_STRAPS = [
  { deviceId: 'fake-strap-1', name: 'Polar H10 8C4F21', rssi: -52 },
  { deviceId: 'fake-strap-2', name: 'TICKR 5E7A', rssi: -78 },
];

const waitForRadio = () => new Promise((resolve) => setTimeout(resolve, RADIO_LATENCY_MS));
const createBluetoothError = (code) => Object.assign(new Error(`Bluetooth failure: ${code}`), { code });

/** Flags, bpm and one RR interval in 1/1024 s, little-endian. */
function encodeMeasurement(bpm) {
  const rrInterval = bpm > 0 ? Math.round((60 * 1024) / bpm) : 0;
  return Uint8Array.of(RR_INTERVAL_FLAG, bpm, rrInterval & 0xff, rrInterval >> 8);
}

const computeDriftingBpm = (packetIndex) => Math.round(142 + 16 * Math.sin(packetIndex / 20));

/** Implements the interface of services/bluetooth.js and emits raw Heart Rate Measurement packets. */
export function createFakeBluetooth() {
  const stateChanges = createEmitter();
  const disconnections = createEmitter();
  let radioState = 'poweredOn';
  let permission = 'undetermined';
  let promptResult = 'granted';
  let isLocationEnabled = true;
  let straps = FAKE_STRAPS;
  let isSilent = false;
  let fixedBpm = null;
  let batteryLevel = 82;
  let autoConnectRequest = null;

  const isReachable = (deviceId) =>
    radioState === 'poweredOn' && straps.some((strap) => strap.deviceId === deviceId);

  function waitUntilReachable(deviceId) {
    return new Promise((resolve, reject) => {
      autoConnectRequest = { deviceId, resolve, reject };
    });
  }

  function dropConnection() {
    const deviceId = bluetooth.connectedDeviceId;
    bluetooth.connectedDeviceId = null;
    if (deviceId !== null) disconnections.emit(deviceId);
  }

  function setStraps(nextStraps) {
    straps = nextStraps;
    if (!straps.some((strap) => strap.deviceId === bluetooth.connectedDeviceId)) dropConnection();
    if (autoConnectRequest && isReachable(autoConnectRequest.deviceId)) autoConnectRequest.resolve();
  }

  const bluetooth = {
    // A new fake is an app restart, and a pairing that outlived it implies an earlier grant.
    hasPermission: async () => permission !== 'denied',
    async requestPermission() {
      bluetooth.permissionRequestCount += 1;
      if (permission === 'undetermined') permission = promptResult;
      return permission === 'granted';
    },
    subscribeToState(listener) {
      const unsubscribe = stateChanges.subscribe(listener);
      Promise.resolve().then(() => stateChanges.emit(radioState));
      return unsubscribe;
    },
    startScan({ onDevice, onError }) {
      const timer = setInterval(() => {
        if (isLocationEnabled) straps.forEach((strap) => onDevice(strap));
        else onError(createBluetoothError('locationOff'));
      }, RADIO_LATENCY_MS);
      bluetooth.isScanning = true;
      return () => {
        clearInterval(timer);
        bluetooth.isScanning = false;
      };
    },
    async connect(deviceId, { autoConnect = false } = {}) {
      await (autoConnect && !isReachable(deviceId) ? waitUntilReachable(deviceId) : waitForRadio());
      if (!isReachable(deviceId)) throw createBluetoothError('failed');
      bluetooth.connectedDeviceId = deviceId;
    },
    async disconnect(deviceId) {
      if (autoConnectRequest?.deviceId === deviceId)
        autoConnectRequest.reject(createBluetoothError('failed'));
      if (bluetooth.connectedDeviceId === deviceId) dropConnection();
    },
    subscribeToDisconnection(deviceId, listener) {
      return disconnections.subscribe((disconnectedDeviceId) => {
        if (disconnectedDeviceId === deviceId) listener();
      });
    },
    subscribeToCharacteristic({ deviceId, onValue }) {
      let packetIndex = 0;
      const timer = setInterval(() => {
        packetIndex += 1;
        if (bluetooth.connectedDeviceId !== deviceId || isSilent) return;
        onValue(encodeMeasurement(fixedBpm ?? computeDriftingBpm(packetIndex)));
      }, PACKET_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    async readCharacteristic() {
      if (batteryLevel === null) throw createBluetoothError('failed');
      return Uint8Array.of(batteryLevel);
    },

    connectedDeviceId: null,
    isScanning: false,
    permissionRequestCount: 0,
    /** @param {'poweredOn' | 'poweredOff' | 'unauthorized' | 'unsupported'} state */
    setState(state) {
      radioState = state;
      stateChanges.emit(state);
      if (state !== 'poweredOn') dropConnection();
    },
    /** Acts as a change in the phone's settings: 'granted', 'denied' or 'undetermined'. */
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    /** Sets the member's answer to the system prompt: 'granted' or 'denied'. */
    setPromptResult(result) {
      promptResult = result;
    },
    setLocationEnabled(isEnabled) {
      isLocationEnabled = isEnabled;
    },
    /** Sets the straps in range; `[]` makes a scan find nothing. */
    setStraps,
    loseSignal: () => setStraps([]),
    restoreSignal: () => setStraps(FAKE_STRAPS),
    /** A silent strap stays connected and sends no packets. */
    setSilent(nextIsSilent) {
      isSilent = nextIsSilent;
    },
    /** 0 is a strap without skin contact; null restores the drifting value. */
    setBpm(bpm) {
      fixedBpm = bpm;
    },
    /** null is a strap without the Battery service. */
    setBatteryLevel(level) {
      batteryLevel = level;
    },
  };
  return bluetooth;
}
