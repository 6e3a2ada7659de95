import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { getPrivacy } from '../api/privacy';
import { useDependencies } from '../context/DependenciesContext';
import { queryKeys } from './queryKeys';

/**
 * `privacy` holds only what the server has confirmed, and is undefined until it loads. The fields
 * `pendingChanges`, `failure`, `updatePrivacy` and `discardChanges` are those of the privacy store.
 */
export function usePrivacy() {
  const { apiClient, privacyStore } = useDependencies();
  const { data, isError, error, refetch } = useQuery({
    queryKey: queryKeys.privacy,
    queryFn: () => getPrivacy(apiClient),
    meta: { persist: true },
  });
  const { failure, ...storeState } = useStore(privacyStore);
  // A request can be applied although its response is lost.
  const isUnapplied =
    failure && Object.entries(failure.changes).some(([name, value]) => data?.[name] !== value);
  return { ...storeState, privacy: data, isError, error, refetch, failure: isUnapplied ? failure : null };
}
