import { StyleSheet, View } from 'react-native';

import { LAYOUT, SPACING } from '../../constants/theme';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useStudioTime } from '../../hooks/useStudioTime';
import { getClassStatus, getSpotsLeft, isBeforeBookingWindow } from '../../utils/classStatus';
import { formatSpot, joinParts } from '../../utils/classText';
import { formatRelativeTime } from '../../utils/format';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { PressableScale } from '../PressableScale';
import { ProgressBar } from '../ProgressBar';

export const CLASS_ROW_HEIGHT = 82;

const STATUS_CHIPS = {
  cancelled: { label: 'Cancelled', tone: 'danger' },
  started: { label: 'Started' },
  booked: { label: 'Booked', tone: 'success', icon: 'checkmark' },
  waitlisted: { label: 'Waitlist', tone: 'warning' },
  full: { label: 'Full' },
  available: { label: 'Book', icon: 'time-outline' },
};

function StartTime({ classSession, color, isInline }) {
  const { time, period } = useStudioTime().getTimeParts(classSession.startAt);
  const columnStyle = period ? styles.timeWithPeriod : styles.time;
  return (
    <View style={isInline ? styles.inlineTime : columnStyle}>
      <AppText variant="headline" color={color} tabular compact>
        {time}
        {period ? (
          <AppText variant="micro" weight="semibold" color={color} compact>{` ${period}`}</AppText>
        ) : null}
      </AppText>
      <AppText variant="caption" color="textSecondary" compact>
        {classSession.durationMin} min
      </AppText>
    </View>
  );
}

function Occupancy({ classSession, isInactive, note }) {
  const { bookedCount, capacity } = classSession;
  const activeColor = getSpotsLeft(classSession) === 0 ? 'warning' : 'accent';
  return (
    <View style={styles.occupancy}>
      <ProgressBar
        progress={bookedCount / capacity}
        color={isInactive ? 'muted' : activeColor}
        style={styles.bar}
      />
      <AppText variant="caption" color="textSecondary" tabular compact>
        {bookedCount}/{capacity}
      </AppText>
      {note ? (
        <AppText variant="caption" weight="medium" compact style={styles.note}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

/** One class in a list. With `onBook`, the chip of a bookable class is a button. `showsSpot` adds the bike or position. */
export function ClassRow({ classSession, now, onPress, onBook, isBookingPending, isOffline, showsSpot }) {
  const { name, instructor, room, startAt, durationMin, bookedCount, capacity, bookingOpensAt } =
    classSession;
  const startTime = useStudioTime().formatTime(startAt);
  const isNarrow = useIsNarrow();
  // Between the time and the chip, a long name would wrap to one word per line. Class Detail shows it in full.
  const lineLimit = isNarrow ? undefined : 2;
  const status = getClassStatus(classSession, now);
  const isInactive = status === 'started' || status === 'cancelled';
  const color = isInactive ? 'textSecondary' : 'text';
  const isOpeningLater = status === 'available' && isBeforeBookingWindow(classSession, now);
  const isBookable = Boolean(onBook) && status === 'available' && !isOpeningLater;
  const openingNote = isOpeningLater ? `Opens ${formatRelativeTime(bookingOpensAt, now)}` : null;
  const note = showsSpot ? formatSpot(classSession.booking) : openingNote;
  const spokenParts = [name, startTime, `${durationMin} minutes`, instructor.name, room];
  const spokenStatus = [
    `${bookedCount} of ${capacity} spots taken`,
    note,
    status !== 'available' && STATUS_CHIPS[status].label,
  ];

  return (
    <Card style={styles.card}>
      <PressableScale
        aria-label={[...spokenParts, ...spokenStatus].filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.summary}
      >
        {isNarrow ? null : <StartTime classSession={classSession} color={color} />}
        <View style={styles.texts}>
          {isNarrow ? <StartTime classSession={classSession} color={color} isInline /> : null}
          <AppText
            variant="rowTitle"
            color={color}
            numberOfLines={lineLimit}
            style={status === 'cancelled' && styles.struckThrough}
          >
            {name}
          </AppText>
          <AppText variant="footnote" color="textSecondary" numberOfLines={lineLimit}>
            {joinParts(instructor.name, room)}
          </AppText>
          <Occupancy classSession={classSession} isInactive={isInactive} note={note} />
        </View>
        {isBookable ? null : <Chip {...STATUS_CHIPS[status]} />}
      </PressableScale>
      {isBookable ? (
        <Chip
          label="Book"
          tone="primary"
          aria-label={`Book ${name} at ${startTime}`}
          loading={isBookingPending}
          disabled={isOffline}
          onPress={onBook}
          style={styles.bookButton}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: LAYOUT.cardPadding },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: CLASS_ROW_HEIGHT,
    paddingVertical: 10,
    paddingLeft: LAYOUT.cardPadding,
  },
  time: { minWidth: 54, gap: SPACING.xxs },
  timeWithPeriod: { minWidth: 73, gap: SPACING.xxs },
  inlineTime: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  texts: { flex: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
  occupancy: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xxs,
    marginTop: 6,
  },
  bar: { width: 60 },
  note: { width: '100%' },
  bookButton: { minWidth: 68, marginLeft: SPACING.sm },
});
