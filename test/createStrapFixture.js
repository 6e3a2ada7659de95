import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeAppLifecycle } from '../dev/fakes/appLifecycle';
import { createFakeBluetooth, FAKE_STRAPS } from '../dev/fakes/bluetooth';
import { createStrapConnection } from '../live/strapConnection';

export const [FIRST_STRAP, SECOND_STRAP] = FAKE_STRAPS;

export const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

/** Starts a strap connection over the Bluetooth fake. Requires Jest's fake timers. */
export async function createStrapFixture({ memberId = 'member-1', bluetooth = createFakeBluetooth() } = {}) {
  const appLifecycle = createFakeAppLifecycle();
  const heartRates = [];
  const states = [];
  const errors = [];
  const strap = createStrapConnection({
    bluetooth,
    keyValueStorage: AsyncStorage,
    appLifecycle,
    memberId,
    onStateChange: (state) => states.push(state),
    onHeartRate: (bpm) => heartRates.push(bpm),
    onError: (error) => errors.push(error),
  });
  await strap.start();

  async function scanForStraps() {
    await strap.scan();
    await advanceTime(500);
  }

  async function pairStrap({ deviceId } = FIRST_STRAP) {
    await scanForStraps();
    strap.pair(deviceId);
    await advanceTime(1500);
  }

  const getStatus = () => strap.getState().status;

  return { strap, bluetooth, appLifecycle, heartRates, states, errors, getStatus, scanForStraps, pairStrap };
}
