import { advanceTime, createStrapFixture, FIRST_STRAP, SECOND_STRAP } from '../test/createStrapFixture';
import { SILENCE_TIMEOUT_MS, STALE_TIMEOUT_MS } from './strapLink';

let fixture;

beforeEach(async () => {
  jest.useFakeTimers();
  fixture = await createStrapFixture();
  fixture.bluetooth.setBpm(150);
  await fixture.pairStrap();
});

afterEach(() => {
  fixture.strap.stop();
  jest.useRealTimers();
});

describe('heart rate', () => {
  it('is delivered for each packet', async () => {
    fixture.bluetooth.setBpm(152);
    await advanceTime(2000);

    expect(fixture.heartRates).toEqual([150, 152, 152]);
  });

  it('is cleared once while a connected strap sends 0 bpm', async () => {
    fixture.bluetooth.setBpm(0);
    await advanceTime(10_000);

    expect(fixture.heartRates).toEqual([150, null]);
    expect(fixture.getStatus()).toBe('connected');
  });

  it('goes stale when the strap is silent', async () => {
    fixture.bluetooth.setSilent(true);
    await advanceTime(STALE_TIMEOUT_MS);

    expect(fixture.heartRates).toEqual([150, null]);
    expect(fixture.getStatus()).toBe('signalLost');
  });

  it('is cleared at once when the strap disconnects', () => {
    fixture.bluetooth.loseSignal();

    expect(fixture.heartRates).toEqual([150, null]);
  });

  it('is cleared at once when Bluetooth is turned off', () => {
    fixture.bluetooth.setState('poweredOff');

    expect(fixture.heartRates).toEqual([150, null]);
    expect(fixture.getStatus()).toBe('bluetoothOff');
  });
});

describe('reconnection', () => {
  it('resumes the heart rate when the strap is in range again', async () => {
    fixture.bluetooth.loseSignal();
    await advanceTime(2000);
    fixture.bluetooth.restoreSignal();
    await advanceTime(2000);

    expect(fixture.heartRates).toEqual([150, null, 150]);
  });

  it('ignores another strap in range', async () => {
    fixture.bluetooth.setStraps([SECOND_STRAP]);
    await advanceTime(60_000);

    expect(fixture.bluetooth.connectedDeviceId).toBeNull();
  });

  it('starts at once, and then doubles the delay between attempts up to 15 s', async () => {
    const attemptTimes = [Date.now()];
    jest.spyOn(fixture.bluetooth, 'connect').mockImplementation(async () => {
      attemptTimes.push(Date.now());
      throw new Error('Out of range');
    });

    fixture.bluetooth.loseSignal();
    await advanceTime(45_000);

    const delaysMs = attemptTimes.slice(1).map((time, index) => time - attemptTimes[index]);
    expect(delaysMs).toEqual([0, 2000, 4000, 8000, 15_000, 15_000]);
  });

  it('repeats an attempt that timed out while no timer runs', async () => {
    const connect = jest.spyOn(fixture.bluetooth, 'connect').mockImplementationOnce(async () => {
      jest.setSystemTime(Date.now() + 10_000);
      throw new Error('Connection timeout');
    });

    fixture.bluetooth.loseSignal();
    await advanceTime(0);

    expect(connect).toHaveBeenCalledTimes(2);
  });

  it('skips the delay when the app returns to the foreground', async () => {
    fixture.bluetooth.loseSignal();
    await advanceTime(20_000);
    fixture.bluetooth.restoreSignal();

    fixture.appLifecycle.setForeground(true);
    await advanceTime(1500);

    expect(fixture.getStatus()).toBe('connected');
  });

  it('replaces a connection that stays silent', async () => {
    const connect = jest.spyOn(fixture.bluetooth, 'connect');

    fixture.bluetooth.setSilent(true);
    await advanceTime(SILENCE_TIMEOUT_MS + 1000);

    expect(connect).toHaveBeenCalledTimes(1);
  });

  it('starts when Bluetooth is turned on again', async () => {
    fixture.bluetooth.setState('poweredOff');
    fixture.bluetooth.setState('poweredOn');
    await advanceTime(1500);

    expect(fixture.getStatus()).toBe('connected');
  });

  it('records the time of the loss as lastSeen', async () => {
    await advanceTime(60_000);
    const lossTime = new Date().toISOString();

    fixture.bluetooth.loseSignal();
    await advanceTime(60_000);

    expect(fixture.strap.getState().pairedSensor.lastSeen).toBe(lossTime);
  });
});

describe('reconnection in the background', () => {
  async function loseSignalInBackground() {
    fixture.appLifecycle.setForeground(false);
    fixture.bluetooth.loseSignal();
    await advanceTime(60_000);
  }

  it('depends on no timer', async () => {
    await loseSignalInBackground();

    expect(jest.getTimerCount()).toBe(0);
  });

  it('resumes the heart rate after 30 minutes out of range', async () => {
    await loseSignalInBackground();
    await advanceTime(30 * 60_000);

    fixture.bluetooth.restoreSignal();
    await advanceTime(1000);

    expect(fixture.heartRates).toEqual([150, null, 150]);
  });

  it('replaces a backoff timer that was started in the foreground', async () => {
    fixture.bluetooth.loseSignal();
    await advanceTime(20_000);

    fixture.appLifecycle.setForeground(false);
    await advanceTime(1000);

    expect(jest.getTimerCount()).toBe(0);
  });

  it('does not repeat an autoConnect request that is rejected immediately', async () => {
    const connect = jest.spyOn(fixture.bluetooth, 'connect').mockRejectedValue(new Error('GATT error'));
    fixture.appLifecycle.setForeground(false);

    fixture.bluetooth.loseSignal();
    await advanceTime(0);

    expect(connect.mock.calls.map(([, options]) => options.autoConnect)).toEqual([false, true]);
  });

  it('changes to a direct attempt in the foreground', async () => {
    await loseSignalInBackground();
    const connect = jest.spyOn(fixture.bluetooth, 'connect');

    fixture.appLifecycle.setForeground(true);
    await advanceTime(0);

    expect(connect.mock.calls).toEqual([[FIRST_STRAP.deviceId, { autoConnect: false }]]);
  });

  it('ends when the strap is forgotten', async () => {
    await loseSignalInBackground();

    await fixture.strap.forget();
    fixture.bluetooth.restoreSignal();
    await advanceTime(2000);

    expect(fixture.bluetooth.connectedDeviceId).toBeNull();
  });
});
