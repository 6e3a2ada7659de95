import { useIsOffline } from '../../hooks/useIsOffline';
import { formatSpot } from '../../utils/classText';
import { ListGroup, ListRow } from '../ListRow';
import { SkeletonList } from '../Skeleton';

const PLACEHOLDER_HEIGHTS = [320];

/** Stands in for the bike map while a class is known only from a list. It still names the member's bike. */
export function MissingBikeMap({ query, booking }) {
  const isOffline = useIsOffline();
  if (!isOffline && !query.error) return <SkeletonList heights={PLACEHOLDER_HEIGHTS} label="Loading bikes" />;
  return (
    <ListGroup>
      <ListRow
        icon="bicycle"
        title={formatSpot(booking) ?? 'Bikes'}
        subtitle={
          isOffline ? 'The bike map loads once you reconnect.' : "The bike map didn't load. Tap to try again."
        }
        onPress={isOffline ? undefined : () => query.refetch()}
      />
    </ListGroup>
  );
}
