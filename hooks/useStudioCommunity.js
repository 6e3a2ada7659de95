import { useQuery } from '@tanstack/react-query';

import { getStudioCommunity } from '../api/results';
import { useDependencies } from '../context/DependenciesContext';
import { queryKeys } from './queryKeys';
import { useMember } from './useMember';

/** Not persisted: a stored leaderboard would keep naming a rider who has since gone incognito. */
export function useStudioCommunity() {
  const { apiClient } = useDependencies();
  return useQuery({
    queryKey: [...queryKeys.studio, 'community', useMember().homeStudioId],
    queryFn: () => getStudioCommunity(apiClient),
    staleTime: 0,
  });
}
