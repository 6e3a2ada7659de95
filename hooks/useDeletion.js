import { useMutation } from '@tanstack/react-query';

import { requestDeletion, withdrawDeletion } from '../api/account';
import { useDependencies } from '../context/DependenciesContext';
import { useSetMember } from './useMember';

/** The mutation that requests erasure. Without a home studio it is immediate, so the phone erases its data too. */
export function useRequestDeletion() {
  const { apiClient, sessionStore, eraseRideData } = useDependencies();
  const setMember = useSetMember();
  return useMutation({
    async mutationFn() {
      const member = await requestDeletion(apiClient);
      if (member.homeStudioId) setMember(member);
      else await Promise.all([sessionStore.getState().signOut(), eraseRideData(member.id)]);
      return member;
    },
  });
}

export function useWithdrawDeletion() {
  const { apiClient } = useDependencies();
  const setMember = useSetMember();
  return useMutation({ mutationFn: () => withdrawDeletion(apiClient), onSuccess: setMember });
}
