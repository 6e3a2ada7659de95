import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';

import { createMember } from '../test/factories';
import { pressButton } from '../test/formSteps';
import { createTestServices, startDependencies } from '../test/startDependencies';
import { App } from './App';

let consoleErrorSpy;

beforeEach(() => {
  jest.useFakeTimers();
  // React logs the render error that each test provokes.
  consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => {
  jest.useRealTimers();
  consoleErrorSpy.mockRestore();
});

async function provokeRenderError() {
  const member = createMember();
  await startDependencies({ member });
  const { services } = createTestServices({ routes: { 'GET /me': member } });
  await renderAsync(<App services={services} />);
  const profileTab = await screen.findByRole('tab', { name: 'Profile' });
  // Profile displays the version, and an object is not a valid React child.
  services.device.appVersion = {};
  await fireEventAsync.press(profileTab);
  return services;
}

it('reports a render error', async () => {
  const { crashReporter } = await provokeRenderError();

  const messages = crashReporter.recordedErrors.map(({ error }) => error.message);
  expect(messages).toContainEqual(expect.stringContaining('not valid as a React child'));
});

it('returns from the recovery screen to Schedule, still signed in', async () => {
  await provokeRenderError();

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Schedule' })).toBeSelected();
});
