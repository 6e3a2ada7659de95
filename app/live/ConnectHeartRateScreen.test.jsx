import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../test/renderScreen';
import { ConnectHeartRateScreen } from './ConnectHeartRateScreen';

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(2000);
}

async function scanForStraps(prepareBluetooth) {
  const context = await renderScreen(ConnectHeartRateScreen);
  prepareBluetooth?.(context.services.bluetooth);
  await pressButton('Scan for straps');
  return context;
}

async function pairStrap(prepareBluetooth) {
  const context = await scanForStraps(prepareBluetooth);
  await pressButton(/^Polar H10/);
  return context;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));

it("shows a paired strap's heart rate, zone and battery", async () => {
  await pairStrap((bluetooth) => {
    bluetooth.setBpm(140);
    bluetooth.setBatteryLevel(82);
  });
  ['Connected', '140', 'Zone 3 · Moderate', 'Battery 82%'].forEach((text) =>
    expect(screen.getByText(text)).toBeOnTheScreen(),
  );
});

it('warns of a low battery', async () => {
  await pairStrap((bluetooth) => bluetooth.setBatteryLevel(9));
  expect(screen.getByText('Strap battery is low')).toBeOnTheScreen();
});

it('clears the heart rate when the signal is lost', async () => {
  const { services } = await pairStrap((bluetooth) => bluetooth.setBpm(140));
  await act(async () => services.bluetooth.loseSignal());
  expect(screen.getByText('Signal lost')).toBeOnTheScreen();
  expect(screen.queryByText('140')).toBeNull();
});

it('forgets the strap after a confirmation', async () => {
  const { strapStore } = await pairStrap();
  await pressButton('Forget this strap');
  await pressButton('Forget strap');
  expect(strapStore.getState().pairedSensor).toBeNull();
});

it('links to the settings when permission is denied', async () => {
  const { services } = await scanForStraps((bluetooth) => bluetooth.setPromptResult('denied'));
  await pressButton('Open Settings');
  expect(services.device.openSettingsCount).toBe(1);
});

it.each([
  ['Bluetooth is off', (bluetooth) => bluetooth.setState('poweredOff')],
  ["Straps aren't supported", (bluetooth) => bluetooth.setState('unsupported')],
  ['Turn on Location to scan', (bluetooth) => bluetooth.setLocationEnabled(false)],
  ['No straps found', (bluetooth) => bluetooth.setStraps([])],
])('explains "%s"', async (title, prepareBluetooth) => {
  await scanForStraps(prepareBluetooth);
  await advanceTime(15_000);
  expect(screen.getByText(title)).toBeOnTheScreen();
});

it('finds straps on a second scan after the first has failed', async () => {
  await scanForStraps((bluetooth) => {
    jest.spyOn(bluetooth, 'startScan').mockImplementationOnce(({ onError }) => {
      const timeoutId = setTimeout(() => onError({ code: 'failed' }));
      return () => clearTimeout(timeoutId);
    });
  });
  expect(screen.getByText("The scan didn't start")).toBeOnTheScreen();

  await pressButton('Scan again');
  expect(screen.getByRole('button', { name: /^Polar H10/ })).toBeOnTheScreen();
});

it('pairs a strap on a second tap after the first has failed', async () => {
  const { services } = await scanForStraps();
  services.bluetooth.loseSignal();
  await pressButton(/^Polar H10/);
  expect(screen.getByText("That strap didn't connect")).toBeOnTheScreen();

  services.bluetooth.restoreSignal();
  await pressButton(/^Polar H10/);
  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

it('stops scanning when the screen closes', async () => {
  const { navigation, strapStore } = await scanForStraps();
  await act(async () => navigation.goBack());
  expect(strapStore.getState().status).toBe('idle');
});
