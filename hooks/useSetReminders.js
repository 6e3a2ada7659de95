import { useMutation } from '@tanstack/react-query';

import { setRemindersEnabled } from '../api/notifications';
import { useDependencies } from '../context/DependenciesContext';
import { useSetMember } from './useMember';

/** Variables: the new value of `remindersEnabled`. */
export function useSetReminders() {
  const { apiClient } = useDependencies();
  const setMember = useSetMember();
  return useMutation({
    mutationFn: (remindersEnabled) => setRemindersEnabled(apiClient, remindersEnabled),
    onSuccess: (member) => setMember(member),
  });
}
