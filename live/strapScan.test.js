import { advanceTime, createStrapFixture, FIRST_STRAP, SECOND_STRAP } from '../test/createStrapFixture';
import { SCAN_DURATION_MS } from './strapScan';

let fixture;

beforeEach(async () => {
  jest.useFakeTimers();
  fixture = await createStrapFixture();
});

afterEach(() => {
  fixture.strap.stop();
  jest.useRealTimers();
});

describe('scanning for straps', () => {
  it('lists each strap in range once', async () => {
    await fixture.scanForStraps();
    await advanceTime(3000);

    expect(fixture.states.at(-1)).toMatchObject({
      status: 'scanning',
      discoveredSensors: [FIRST_STRAP, SECOND_STRAP],
    });
  });

  it('takes a name that arrives after the first advertisement', async () => {
    fixture.bluetooth.setStraps([{ ...FIRST_STRAP, name: null }]);
    await fixture.scanForStraps();
    expect(fixture.strap.getState().discoveredSensors[0].name).toBe('Heart rate strap');

    fixture.bluetooth.setStraps([FIRST_STRAP]);
    await advanceTime(500);

    expect(fixture.strap.getState().discoveredSensors).toEqual([FIRST_STRAP]);
  });

  it('stops the radio scan at the timeout', async () => {
    await fixture.scanForStraps();
    await advanceTime(SCAN_DURATION_MS);

    expect(fixture.getStatus()).toBe('scanComplete');
    expect(fixture.bluetooth.isScanning).toBe(false);
  });

  it('stops the radio scan on stopScan', async () => {
    await fixture.scanForStraps();

    fixture.strap.stopScan();

    expect(fixture.getStatus()).toBe('idle');
    expect(fixture.bluetooth.isScanning).toBe(false);
  });

  it('starts no radio scan when stopScan is called during the permission prompt', async () => {
    fixture.strap.scan();
    fixture.strap.stopScan();
    await advanceTime(500);

    expect(fixture.bluetooth.isScanning).toBe(false);
  });

  it('reports nothingFound when no strap is in range', async () => {
    fixture.bluetooth.setStraps([]);

    await fixture.scanForStraps();
    await advanceTime(SCAN_DURATION_MS);

    expect(fixture.getStatus()).toBe('nothingFound');
  });
});

describe.each([
  {
    expectedStatus: 'permissionDenied',
    disable: (bluetooth) => bluetooth.setPromptResult('denied'),
    enable: (bluetooth) => bluetooth.setPermission('granted'),
  },
  {
    expectedStatus: 'permissionDenied',
    disable: (bluetooth) => bluetooth.setState('unauthorized'),
    enable: (bluetooth) => bluetooth.setState('poweredOn'),
  },
  {
    expectedStatus: 'bluetoothOff',
    disable: (bluetooth) => bluetooth.setState('poweredOff'),
    enable: (bluetooth) => bluetooth.setState('poweredOn'),
  },
  {
    expectedStatus: 'locationOff',
    disable: (bluetooth) => bluetooth.setLocationEnabled(false),
    enable: (bluetooth) => bluetooth.setLocationEnabled(true),
  },
])('a scan that the phone blocks (case %#)', ({ expectedStatus, disable, enable }) => {
  beforeEach(async () => {
    disable(fixture.bluetooth);
    await fixture.scanForStraps();
  });

  it(`reports ${expectedStatus}`, () => {
    expect(fixture.getStatus()).toBe(expectedStatus);
    expect(fixture.bluetooth.isScanning).toBe(false);
  });

  it('resumes when the member returns from the settings', async () => {
    enable(fixture.bluetooth);
    fixture.appLifecycle.setForeground(true);
    await advanceTime(500);

    expect(fixture.strap.getState().discoveredSensors).toHaveLength(2);
  });
});

it('reports unsupported on a phone without Bluetooth LE', async () => {
  fixture.bluetooth.setState('unsupported');

  await fixture.scanForStraps();

  expect(fixture.getStatus()).toBe('unsupported');
});
