import { act, waitFor } from '@testing-library/react-native';

import { createMember } from '../test/factories';
import { renderAppHook } from '../test/renderScreen';
import { useMember, useMemberRefresh, useSetMember } from './useMember';

function useRefreshedMember() {
  useMemberRefresh();
  return { member: useMember(), setMember: useSetMember() };
}

it("replaces the stored member with the server's", async () => {
  const member = createMember();

  const { result } = await renderAppHook(useRefreshedMember, {
    member,
    routes: { 'GET /me': { ...member, displayName: 'Renamed' } },
  });

  await waitFor(() => expect(result.current.member.displayName).toBe('Renamed'));
});

it("keeps a mutation's member when an earlier refresh resolves after it", async () => {
  const member = createMember();
  let resolveRefresh;
  const { result, serverClock } = await renderAppHook(useRefreshedMember, {
    member,
    routes: { 'GET /me': () => new Promise((resolve) => (resolveRefresh = resolve)) },
  });
  await waitFor(() => expect(resolveRefresh).toBeDefined());
  const synchronize = jest.spyOn(serverClock, 'synchronize');

  await act(async () => result.current.setMember({ ...member, displayName: 'Saved' }));
  resolveRefresh(member);
  await waitFor(() => expect(synchronize).toHaveBeenCalled());

  expect(result.current.member.displayName).toBe('Saved');
});
