import { PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, BleManager, State } from 'react-native-ble-plx';

const CONNECTION_TIMEOUT_MS = 10_000;
const ANDROID_12_API_LEVEL = 31;

const RADIO_STATES = {
  [State.PoweredOn]: 'poweredOn',
  [State.PoweredOff]: 'poweredOff',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
};

/** iOS has none: it prompts when the manager is created and reports a refusal as 'unauthorized'. */
function getRuntimePermissions() {
  if (Platform.OS !== 'android') return [];
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } = PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

async function hasPermission() {
  const grants = await Promise.all(getRuntimePermissions().map((name) => PermissionsAndroid.check(name)));
  return grants.every(Boolean);
}

async function requestPermission() {
  if (await hasPermission()) return true;
  const results = await PermissionsAndroid.requestMultiple(getRuntimePermissions());
  return Object.values(results).every((result) => result === PermissionsAndroid.RESULTS.GRANTED);
}

function convertScanError(cause) {
  const code = cause.errorCode === BleErrorCode.LocationServicesDisabled ? 'locationOff' : 'failed';
  return Object.assign(new Error(`Bluetooth scan failed with errorCode ${cause.errorCode}`), { code });
}

function decodeValue(characteristic) {
  return Uint8Array.from(atob(characteristic.value ?? ''), (character) => character.charCodeAt(0));
}

// Stopping a scan or a connection that has already ended rejects, and the outcome is the intended one.
const ignoreRejection = (promise) => promise.catch(() => {});

export function createBluetooth() {
  let manager = null;
  // Lazy, because creating the manager shows the permission prompt on iOS.
  const getManager = () => (manager ??= new BleManager());

  return {
    hasPermission,
    requestPermission,

    /** Also delivers the current state, asynchronously. */
    subscribeToState(listener) {
      const subscription = getManager().onStateChange(
        (state) => listener(RADIO_STATES[state] ?? 'unknown'),
        true,
      );
      return () => subscription.remove();
    },

    /** Requires the state 'poweredOn'. Returns the function that stops the scan. */
    startScan({ serviceUuid, onDevice, onError }) {
      getManager()
        .startDeviceScan([serviceUuid], { allowDuplicates: false }, (error, device) => {
          if (error) onError(convertScanError(error));
          else onDevice({ deviceId: device.id, name: device.localName ?? device.name, rssi: device.rssi });
        })
        .catch((error) => onError(convertScanError(error)));
      return () => ignoreRejection(getManager().stopDeviceScan());
    },

    /**
     * With `autoConnect` there is no timeout: the system keeps the request, at low power, until the device is in
     * range. Android needs the option for that and connects more slowly with it; iOS ignores it.
     */
    async connect(deviceId, { autoConnect = false } = {}) {
      const options = autoConnect ? { autoConnect } : { timeout: CONNECTION_TIMEOUT_MS };
      await getManager().connectToDevice(deviceId, options);
      // Discovered services do not outlive a connection.
      await getManager().discoverAllServicesAndCharacteristicsForDevice(deviceId);
    },

    /** Also cancels a pending `connect`, which then rejects. Never rejects itself. */
    disconnect: (deviceId) => ignoreRejection(getManager().cancelDeviceConnection(deviceId)),

    subscribeToDisconnection(deviceId, listener) {
      const subscription = getManager().onDeviceDisconnected(deviceId, () => listener());
      return () => subscription.remove();
    },

    subscribeToCharacteristic({ deviceId, serviceUuid, characteristicUuid, onValue, onError }) {
      let isSubscribed = true;
      const subscription = getManager().monitorCharacteristicForDevice(
        deviceId,
        serviceUuid,
        characteristicUuid,
        (error, characteristic) => {
          // The library still calls the listener after `remove`, with an OperationCancelled error.
          if (!isSubscribed) return;
          if (error) onError(error);
          else onValue(decodeValue(characteristic));
        },
      );
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },

    async readCharacteristic({ deviceId, serviceUuid, characteristicUuid }) {
      return decodeValue(
        await getManager().readCharacteristicForDevice(deviceId, serviceUuid, characteristicUuid),
      );
    },
  };
}
