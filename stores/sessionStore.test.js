import AsyncStorage from '@react-native-async-storage/async-storage';

import { createMember } from '../test/factories';
import { startDependencies, TOKEN } from '../test/startDependencies';

async function restartApp(services) {
  const { sessionStore } = await startDependencies({ member: null, services });
  return sessionStore.getState();
}

function createKeychain(getToken) {
  return { getToken, deleteToken: jest.fn(async () => {}), getTokensToRevoke: async () => [] };
}

describe('restore', () => {
  it('is signed out on the first launch', async () => {
    expect((await restartApp()).status).toBe('signedOut');
  });

  it('resumes the session with the latest member', async () => {
    const { sessionStore, member } = await startDependencies();
    const updatedMember = { ...member, units: 'imperial' };
    sessionStore.getState().setMember(updatedMember);

    expect(await restartApp()).toMatchObject({ status: 'signedIn', token: TOKEN, member: updatedMember });
  });

  it('deletes a token that survived a reinstall', async () => {
    const tokenStorage = createKeychain(async () => TOKEN);

    await restartApp({ tokenStorage });

    expect(tokenStorage.deleteToken).toHaveBeenCalled();
  });

  it('is signed out when a backup restored the member without the token', async () => {
    await startDependencies();

    const { status } = await restartApp({ tokenStorage: createKeychain(async () => null) });

    expect(status).toBe('signedOut');
  });

  it('reads the token later when the keychain was unreadable at launch', async () => {
    await startDependencies();
    const readKeychain = jest.fn().mockRejectedValueOnce(new Error('locked')).mockResolvedValue(TOKEN);

    const { getToken } = await restartApp({ tokenStorage: createKeychain(readKeychain) });

    expect(await getToken()).toBe(TOKEN);
  });
});

describe('signOut', () => {
  it('removes the token and the member from storage', async () => {
    const { sessionStore, member } = await startDependencies();

    await sessionStore.getState().signOut();

    const storedText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    expect(storedText).not.toMatch(new RegExp(`${TOKEN}|${member.id}`));
  });

  it('empties the query cache', async () => {
    const { sessionStore, queryClient } = await startDependencies();
    queryClient.setQueryData(['results'], [{ energy: 412 }]);

    await sessionStore.getState().signOut();

    expect(queryClient.getQueryData(['results'])).toBeUndefined();
  });

  it("dismisses the member's delivered notifications", async () => {
    const { sessionStore, services } = await startDependencies();
    const dismissAll = jest.spyOn(services.pushNotifications, 'dismissAll');

    await sessionStore.getState().signOut();

    expect(dismissAll).toHaveBeenCalledTimes(1);
  });

  it("deletes the member's exported file", async () => {
    const { sessionStore, services } = await startDependencies();
    await services.fileSharing.shareFile({ fileName: 'pedalume-data.json' });

    await sessionStore.getState().signOut();

    expect(services.fileSharing.lastFile).toBeNull();
  });

  it('keeps other stored values', async () => {
    const { sessionStore } = await startDependencies();
    await AsyncStorage.setItem('unsentSamples', '[150]');

    await sessionStore.getState().signOut();

    expect(await AsyncStorage.getItem('unsentSamples')).toBe('[150]');
  });
});

it("ignores another member's record", async () => {
  const { sessionStore, member } = await startDependencies();

  sessionStore.getState().setMember(createMember());

  expect(sessionStore.getState().member).toBe(member);
});
