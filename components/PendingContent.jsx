import { getErrorMessage } from '../api/errors';
import { useIsOffline } from '../hooks/useIsOffline';
import { Banner } from './Banner';
import { SkeletonList } from './Skeleton';
import { StateView } from './StateView';

/** Stands in for a screen's content while its `query` has no data: placeholders, or the failure with a retry. */
export function PendingContent({ query, heights, label, onRetry = query.refetch }) {
  const isOffline = useIsOffline();
  if (!query.isError) return <SkeletonList heights={heights} label={`Loading ${label}`} />;
  if (isOffline) return <StateView kind="offline" onAction={onRetry} />;
  return <StateView kind="error" message={getErrorMessage(query.error)} onAction={onRetry} />;
}

/** The same for one section of a screen whose other content has loaded. */
export function PendingSection({ isError, heights, label, onRetry }) {
  const isOffline = useIsOffline();
  if (!isError) return <SkeletonList heights={heights} label={`Loading ${label}`} />;
  return (
    <Banner
      tone="warning"
      icon={isOffline ? 'cloud-offline' : 'alert-circle'}
      title={isOffline ? `Go online to see ${label}` : `Couldn't load ${label}`}
      actionLabel="Try again"
      onAction={onRetry}
    />
  );
}
