import { View } from 'react-native';

import { LAYOUT, RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useServerTime } from '../../hooks/useServerTime';
import { useStudioTime } from '../../hooks/useStudioTime';
import { findNextClass } from '../../utils/bookedClasses';
import { canCheckIn, canOpenLive, isUpcoming, isWaitlisted } from '../../utils/classStatus';
import { formatSpot, formatStart, joinParts } from '../../utils/classText';
import { formatRelativeTime } from '../../utils/format';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';

function formatEyebrow(classSession, now, studioTime) {
  const { startAt, booking } = classSession;
  if (!isUpcoming(classSession, now)) return formatStart(classSession, now);
  const isToday = studioTime.getDayKey(startAt) === studioTime.getDayKey(now);
  const isImminent = isToday || now >= Date.parse(classSession.checkInOpensAt);
  const timing = isImminent ? formatRelativeTime(startAt, now) : studioTime.formatDay(startAt, now);
  if (isWaitlisted(booking)) return joinParts('Waitlist', timing);
  return joinParts(booking.status === 'checkedIn' ? 'Checked in' : 'Next up', timing);
}

/** The most pressing of `bookedClasses`, which must not be empty, with its next step. */
export function NextClassCard({ bookedClasses, onOpenClass, onCheckIn, onOpenLive, onOpenBookings }) {
  const styles = useStyles();
  const now = useServerTime();
  const studioTime = useStudioTime();
  const classSession = findNextClass(bookedClasses, now);
  const { id, name, startAt, instructor, booking } = classSession;
  const eyebrow = formatEyebrow(classSession, now, studioTime);
  const details = joinParts(studioTime.formatTime(startAt), instructor.name, formatSpot(booking));
  const isCheckInOpen = canCheckIn(classSession, now);
  const isLiveOpen = canOpenLive(classSession, now);
  const isStacked = useIsNarrow() && (isCheckInOpen || isLiveOpen);
  const buttonProps = { variant: 'inverse', size: 'medium', style: isStacked && styles.stackedButton };

  return (
    <Card tone="accent" style={styles.card}>
      <View style={isStacked ? styles.column : styles.row}>
        <PressableScale
          aria-label={`${eyebrow}: ${name}, ${details}`}
          onPress={() => onOpenClass(id)}
          style={[styles.summary, !isStacked && styles.stretched]}
        >
          <View style={styles.stretched}>
            <AppText variant="eyebrow" color="onAccentSecondary" compact>
              {eyebrow}
            </AppText>
            <AppText variant="subtitle" color="onAccent">
              {name}
            </AppText>
            <AppText variant="footnote" weight="medium" color="onAccent">
              {details}
            </AppText>
          </View>
          {isCheckInOpen || isLiveOpen ? null : <Icon name="chevron-forward" color="onAccent" />}
        </PressableScale>
        {isCheckInOpen ? (
          <Button label="Check In" icon="qr-code" {...buttonProps} onPress={() => onCheckIn(id)} />
        ) : null}
        {isLiveOpen ? <Button label="Go to Live" icon="pulse" {...buttonProps} onPress={onOpenLive} /> : null}
      </View>
      {bookedClasses.length > 1 ? (
        <PressableScale onPress={onOpenBookings} pressedScale={1} style={styles.link}>
          <AppText variant="footnote" weight="semibold" color="onAccent">
            See all {bookedClasses.length} bookings
          </AppText>
          <Icon name="arrow-forward" size={16} color="onAccent" />
        </PressableScale>
      ) : null}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingRight: LAYOUT.cardPadding },
  column: { paddingRight: LAYOUT.cardPadding },
  stackedButton: { marginLeft: LAYOUT.cardPadding, marginBottom: LAYOUT.cardPadding },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: LAYOUT.cardPadding,
    paddingLeft: LAYOUT.cardPadding,
  },
  stretched: { flex: 1 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: LAYOUT.touchTarget,
    paddingHorizontal: LAYOUT.cardPadding,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    backgroundColor: colors.accentShade,
  },
}));
