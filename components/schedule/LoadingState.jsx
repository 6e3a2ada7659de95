import { getErrorMessage } from '../../api/errors';
import { useIsOffline } from '../../hooks/useIsOffline';
import { SkeletonList } from '../Skeleton';
import { StateView } from '../StateView';

/** What a query without data shows: placeholders of the given `heights`, or the reason with a retry. */
export function LoadingState({ query, heights, label }) {
  const isOffline = useIsOffline();
  if (isOffline) return <StateView kind="offline" onAction={query.refetch} />;
  if (!query.error) return <SkeletonList heights={heights} label={label} />;
  return <StateView kind="error" message={getErrorMessage(query.error)} onAction={query.refetch} />;
}
