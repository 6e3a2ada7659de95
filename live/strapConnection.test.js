import AsyncStorage from '@react-native-async-storage/async-storage';

import { createStorageKey } from '../constants/storageKeys';
import { createFakeBluetooth } from '../dev/fakes/bluetooth';
import { advanceTime, createStrapFixture, FIRST_STRAP, SECOND_STRAP } from '../test/createStrapFixture';
import { INITIAL_STRAP_STATE } from './strapConnection';

let fixture;

async function restartApp(options) {
  fixture.strap.stop();
  fixture = await createStrapFixture(options);
  await advanceTime(1500);
}

beforeEach(async () => {
  jest.useFakeTimers();
  fixture = await createStrapFixture();
});

afterEach(() => {
  fixture.strap.stop();
  jest.useRealTimers();
});

describe('pairing', () => {
  it('connects to the chosen strap and reads its battery level', async () => {
    fixture.bluetooth.setBatteryLevel(64);

    await fixture.pairStrap(SECOND_STRAP);

    expect(fixture.states.at(-1)).toMatchObject({
      status: 'connected',
      pairedSensor: { deviceId: SECOND_STRAP.deviceId, name: SECOND_STRAP.name },
      batteryLevel: 64,
    });
  });

  it.each([null, 255])('connects without a battery level when the strap reports %s', async (level) => {
    fixture.bluetooth.setBatteryLevel(level);

    await fixture.pairStrap();

    expect(fixture.strap.getState()).toMatchObject({ status: 'connected', batteryLevel: null });
  });

  it('reports a pairing that cannot be stored', async () => {
    const storageError = new Error('The disk is full');
    AsyncStorage.setItem.mockRejectedValueOnce(storageError);

    await fixture.pairStrap();

    expect(fixture.errors).toEqual([storageError]);
  });

  it('replaces the previous strap', async () => {
    await fixture.pairStrap(FIRST_STRAP);

    await fixture.pairStrap(SECOND_STRAP);

    expect(fixture.bluetooth.connectedDeviceId).toBe(SECOND_STRAP.deviceId);
  });

  it('returns to the previous strap when the new one is unreachable', async () => {
    await fixture.pairStrap(FIRST_STRAP);
    await fixture.scanForStraps();
    fixture.bluetooth.setStraps([FIRST_STRAP]);

    fixture.strap.pair(SECOND_STRAP.deviceId);
    await advanceTime(2000);

    expect(fixture.getStatus()).toBe('pairingFailed');
    expect(fixture.bluetooth.connectedDeviceId).toBe(FIRST_STRAP.deviceId);
  });

  it('reports no pairing failure after stopScan', async () => {
    await fixture.scanForStraps();
    fixture.bluetooth.loseSignal();
    fixture.strap.pair(FIRST_STRAP.deviceId);

    fixture.strap.stopScan();
    await advanceTime(2000);

    expect(fixture.getStatus()).toBe('idle');
  });

  it('disconnects a strap that is forgotten while it connects', async () => {
    await fixture.scanForStraps();
    fixture.strap.pair(FIRST_STRAP.deviceId);

    await fixture.strap.forget();
    await advanceTime(2000);

    expect(fixture.bluetooth.connectedDeviceId).toBeNull();
  });
});

describe('app start', () => {
  it('reconnects to the paired strap', async () => {
    await fixture.pairStrap(SECOND_STRAP);

    await restartApp();

    expect(fixture.bluetooth.connectedDeviceId).toBe(SECOND_STRAP.deviceId);
  });

  it('does not reconnect to a forgotten strap', async () => {
    await fixture.pairStrap();
    await fixture.strap.forget();

    await restartApp();

    expect(fixture.strap.getState()).toEqual(INITIAL_STRAP_STATE);
  });

  it("does not show a member another member's strap", async () => {
    await fixture.pairStrap();

    await restartApp({ memberId: 'member-2' });

    expect(fixture.strap.getState()).toEqual(INITIAL_STRAP_STATE);
  });

  it('treats a corrupt record as no pairing', async () => {
    await AsyncStorage.setItem(createStorageKey('pairedSensor:member-1'), '{"deviceId":');

    await restartApp();

    expect(fixture.strap.getState()).toEqual(INITIAL_STRAP_STATE);
  });

  it('does not use the radio without a paired strap, which would prompt on iOS', async () => {
    const bluetooth = createFakeBluetooth();
    const subscribeToState = jest.spyOn(bluetooth, 'subscribeToState');

    await restartApp({ bluetooth });
    fixture.appLifecycle.setForeground(true);
    await advanceTime(1000);

    expect(subscribeToState).not.toHaveBeenCalled();
  });

  it('reports a revoked permission without prompting', async () => {
    await fixture.pairStrap();
    const bluetooth = createFakeBluetooth();
    bluetooth.setPermission('denied');

    await restartApp({ bluetooth });

    expect(fixture.getStatus()).toBe('permissionDenied');
    expect(bluetooth.permissionRequestCount).toBe(0);
  });
});

describe('stop', () => {
  it('clears the published state and heart rate', async () => {
    await fixture.pairStrap();

    fixture.strap.stop();

    expect(fixture.states.at(-1)).toEqual(INITIAL_STRAP_STATE);
    expect(fixture.heartRates.at(-1)).toBeNull();
  });

  it('cancels a pending reconnection', async () => {
    await fixture.pairStrap();
    fixture.bluetooth.loseSignal();

    fixture.strap.stop();
    fixture.bluetooth.restoreSignal();
    await advanceTime(60_000);

    expect(fixture.bluetooth.connectedDeviceId).toBeNull();
  });
});
