import { getErrorMessage } from '../../api/errors';
import { useServerTime } from '../../hooks/useServerTime';
import { useStudioTime } from '../../hooks/useStudioTime';
import { useUpcomingBookings } from '../../hooks/useUpcomingBookings';
import { isUpcoming } from '../../utils/classStatus';
import { formatCount } from '../../utils/format';
import { ConfirmSheet } from '../ConfirmSheet';
import { ListGroup, ListRow } from '../ListRow';
import { SkeletonList } from '../Skeleton';

const CLOCK_INTERVAL_MS = 30_000;

function describeConsequence(bookings) {
  if (!bookings) return 'Your history comes with you.';
  if (bookings.length === 0) return 'Your history comes with you, and you have no upcoming bookings to lose.';
  const bookingCount = formatCount(bookings.length, 'upcoming booking', 'upcoming bookings');
  return `Your history comes with you, but this cancels ${bookingCount}.`;
}

/** Lists the bookings that leaving `homeStudio` cancels. It confirms only a list that was fetched on opening. */
export function ChangeStudioSheet({ homeStudio, ...sheetProps }) {
  const now = useServerTime(CLOCK_INTERVAL_MS);
  const { formatDayAndTime } = useStudioTime();
  const { data, error, isFetching, refetch } = useUpcomingBookings({
    enabled: sheetProps.visible,
    staleTime: 0,
  });
  const hasFailed = Boolean(error) && !isFetching;
  const bookings =
    error || isFetching ? undefined : data?.filter(({ classSession }) => isUpcoming(classSession, now));

  return (
    <ConfirmSheet
      {...sheetProps}
      title={`Leave ${homeStudio.name}?`}
      message={describeConsequence(bookings)}
      confirmLabel="Change studio"
      cancelLabel="Stay"
      isDestructive={bookings?.length > 0}
      loading={isFetching}
      {...(hasFailed && { error: getErrorMessage(error), confirmLabel: 'Try again', onConfirm: refetch })}
    >
      {isFetching ? <SkeletonList heights={[66]} label="Loading your bookings" /> : null}
      {bookings?.length > 0 ? (
        <ListGroup>
          {bookings.map(({ id, status, classSession }) => (
            <ListRow
              key={id}
              icon="calendar-outline"
              title={classSession.name}
              subtitle={formatDayAndTime(classSession.startAt, now)}
              value={status === 'waitlisted' ? 'Waitlist' : 'Booked'}
            />
          ))}
        </ListGroup>
      ) : null}
    </ConfirmSheet>
  );
}
