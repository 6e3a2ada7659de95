import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { getPrivacy } from '../api/privacy';
import { useDependencies } from '../context/DependenciesContext';
import { queryKeys } from './queryKeys';

/**
 * `privacy` holds only what the server has confirmed, and is undefined until it loads. The other fields,
 * `pendingChanges`, `failure`, `updatePrivacy` and `discardChanges`, are those of the privacy store.
 */
export function usePrivacy() {
  const { apiClient, privacyStore } = useDependencies();
  const { data, isError, refetch } = useQuery({
    queryKey: queryKeys.privacy,
    queryFn: () => getPrivacy(apiClient),
    meta: { persist: true },
  });
  return { privacy: data, isError, refetch, ...useStore(privacyStore) };
}
