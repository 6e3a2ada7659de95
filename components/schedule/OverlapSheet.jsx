import { useStudioTime } from '../../hooks/useStudioTime';
import { getSpotsLeft } from '../../utils/classStatus';
import { formatSpot, joinParts } from '../../utils/classText';
import { ConfirmSheet } from '../ConfirmSheet';
import { ListGroup, ListRow } from '../ListRow';

/** `overlap` is `{ classSession, overlappingClasses }`, or null while the sheet is hidden. */
export function OverlapSheet({ overlap, onConfirm, onClose }) {
  const { formatTimeRange } = useStudioTime();
  if (!overlap) return <ConfirmSheet visible={false} onClose={onClose} />;

  const { classSession, overlappingClasses } = overlap;
  return (
    <ConfirmSheet
      visible
      title="These classes overlap"
      message={`${classSession.name} runs ${formatTimeRange(classSession.startAt, classSession.endAt)}, when you already have:`}
      confirmLabel={getSpotsLeft(classSession) > 0 ? 'Book anyway' : 'Join waitlist anyway'}
      cancelLabel="Not now"
      onConfirm={() => onConfirm(classSession)}
      onClose={onClose}
    >
      <ListGroup>
        {overlappingClasses.map(({ id, name, startAt, endAt, room, booking }) => (
          <ListRow
            key={id}
            icon="time-outline"
            title={name}
            subtitle={joinParts(formatTimeRange(startAt, endAt), room, formatSpot(booking))}
          />
        ))}
      </ListGroup>
    </ConfirmSheet>
  );
}
