import { createPrivacyStore } from './privacyStore';

const NETWORK_ERROR = new Error('The request timed out');

it('holds a change as pending until the server confirms it', async () => {
  const { getState } = createPrivacyStore({ savePrivacy: async () => {} });
  const request = getState().updatePrivacy({ incognito: true });
  expect(getState().pendingChanges).toEqual({ incognito: true });
  expect(await request).toBe(true);
  expect(getState().pendingChanges).toBeNull();
});

it('keeps a failed change for a retry', async () => {
  const { getState } = createPrivacyStore({ savePrivacy: () => Promise.reject(NETWORK_ERROR) });
  expect(await getState().updatePrivacy({ incognito: true })).toBe(false);
  expect(getState().failure).toEqual({ changes: { incognito: true }, error: NETWORK_ERROR });
});

it('repeats a change that fails while a later one is waiting', async () => {
  const savePrivacy = jest.fn().mockRejectedValueOnce(NETWORK_ERROR);
  const { getState } = createPrivacyStore({ savePrivacy });
  getState().updatePrivacy({ showPhoto: false });
  await Promise.resolve();
  await getState().updatePrivacy({ showRealName: false });
  expect(savePrivacy.mock.calls).toEqual([
    [{ showPhoto: false }],
    [{ showPhoto: false, showRealName: false }],
  ]);
});

it('does not send a discarded change', async () => {
  const savePrivacy = jest.fn();
  const { getState } = createPrivacyStore({ savePrivacy });
  const request = getState().updatePrivacy({ showRealName: true });
  getState().discardChanges();
  await request;
  expect(savePrivacy).not.toHaveBeenCalled();
});
