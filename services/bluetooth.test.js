import { PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, BleManager } from 'react-native-ble-plx';

import { createBluetooth } from './bluetooth';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));

let manager;

function emulateAndroid({ apiLevel, promptResult }) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (names) => Object.fromEntries(names.map((name) => [name, promptResult])));
}

function subscribeToMeasurements() {
  const callbacks = { onValue: jest.fn(), onError: jest.fn() };
  const unsubscribe = createBluetooth().subscribeToCharacteristic({ deviceId: 'A', ...callbacks });
  return { ...callbacks, unsubscribe, emit: manager.monitorCharacteristicForDevice.mock.lastCall[3] };
}

beforeEach(() => {
  manager = {
    onStateChange: jest.fn(),
    startDeviceScan: jest.fn().mockResolvedValue(),
    connectToDevice: jest.fn(),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(),
    cancelDeviceConnection: jest.fn().mockRejectedValue(new Error('Device is not connected')),
    monitorCharacteristicForDevice: jest.fn(() => ({ remove: jest.fn() })),
  };
  BleManager.mockReset().mockImplementation(() => manager);
});

afterEach(() => jest.restoreAllMocks());

describe('permission', () => {
  it('is checked on iOS without creating the manager', async () => {
    await createBluetooth().hasPermission();

    expect(BleManager).not.toHaveBeenCalled();
  });

  it.each([
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
  ])('is requested at Android API level %i as %j', async (apiLevel, expectedPermissions) => {
    emulateAndroid({ apiLevel, promptResult: 'granted' });

    expect(await createBluetooth().requestPermission()).toBe(true);
    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(expectedPermissions);
  });

  it('is denied when Android answers never_ask_again', async () => {
    emulateAndroid({ apiLevel: 34, promptResult: 'never_ask_again' });

    expect(await createBluetooth().requestPermission()).toBe(false);
  });
});

it.each([
  ['PoweredOn', 'poweredOn'],
  ['PoweredOff', 'poweredOff'],
  ['Unauthorized', 'unauthorized'],
  ['Unsupported', 'unsupported'],
  ['Resetting', 'unknown'],
])('reports the current state %s as %s', (nativeState, expectedState) => {
  const listener = jest.fn();
  manager.onStateChange.mockImplementation(
    (onState, emitsCurrentState) => emitsCurrentState && onState(nativeState),
  );

  createBluetooth().subscribeToState(listener);

  expect(listener).toHaveBeenCalledWith(expectedState);
});

describe('startScan', () => {
  it('prefers the advertised name to the cached one', () => {
    const onDevice = jest.fn();
    createBluetooth().startScan({ serviceUuid: '180d', onDevice });

    manager.startDeviceScan.mock.lastCall[2](null, { id: 'A', name: 'Old', localName: 'H10', rssi: -60 });

    expect(onDevice).toHaveBeenCalledWith({ deviceId: 'A', name: 'H10', rssi: -60 });
  });

  it('reports disabled location services as locationOff', () => {
    const onError = jest.fn();
    createBluetooth().startScan({ serviceUuid: '180d', onError });

    manager.startDeviceScan.mock.lastCall[2]({ errorCode: BleErrorCode.LocationServicesDisabled }, null);

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'locationOff' }));
  });
});

describe('connect', () => {
  it('times out after 10 s by default', async () => {
    await createBluetooth().connect('A');

    expect(manager.connectToDevice).toHaveBeenCalledWith('A', { timeout: 10_000 });
  });

  it('has no timeout with autoConnect', async () => {
    await createBluetooth().connect('A', { autoConnect: true });

    expect(manager.connectToDevice).toHaveBeenCalledWith('A', { autoConnect: true });
  });
});

it('discovers services on every connection', async () => {
  const bluetooth = createBluetooth();

  await bluetooth.connect('A');
  await bluetooth.connect('A');

  expect(manager.discoverAllServicesAndCharacteristicsForDevice).toHaveBeenCalledTimes(2);
});

it('resolves disconnect for a device that is not connected', async () => {
  await expect(createBluetooth().disconnect('A')).resolves.toBeUndefined();
});

it('decodes a base64 notification to bytes', () => {
  const { emit, onValue } = subscribeToMeasurements();

  emit(null, { value: 'AJY=' });

  expect(onValue).toHaveBeenCalledWith(Uint8Array.of(0, 150));
});

it('ignores the cancellation error that follows unsubscribing', () => {
  const { emit, onError, unsubscribe } = subscribeToMeasurements();

  unsubscribe();
  emit({ errorCode: BleErrorCode.OperationCancelled }, null);

  expect(onError).not.toHaveBeenCalled();
});
