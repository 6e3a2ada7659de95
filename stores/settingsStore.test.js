import { startDependencies } from '../test/startDependencies';

it('keeps the appearance after a sign-out and a restart', async () => {
  const { settingsStore, sessionStore } = await startDependencies();
  settingsStore.getState().setAppearance('light');
  await sessionStore.getState().signOut();

  const restartedApp = await startDependencies({ member: null });

  expect(restartedApp.settingsStore.getState().appearance).toBe('light');
});
