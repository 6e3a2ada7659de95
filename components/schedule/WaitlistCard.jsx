import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useSetWaitlistDeadline } from '../../hooks/useBookingMutations';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSheet } from '../../hooks/useSheet';
import { useStudioTime } from '../../hooks/useStudioTime';
import { isWaitlisted } from '../../utils/classStatus';
import { formatNumber } from '../../utils/format';
import { listDeadlineOptions } from '../../utils/waitlistDeadlines';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ListGroup, ListRow } from '../ListRow';
import { OptionSheet } from '../OptionSheet';
import { SectionHeader } from '../SectionHeader';
import { useErrorToast } from '../useErrorToast';

function WaitlistOdds({ position, promotedCount, classCount }) {
  const styles = useStyles();
  return (
    <View style={styles.odds}>
      <View aria-hidden style={styles.segments}>
        {Array.from({ length: classCount }, (_, index) => (
          <View key={index} style={[styles.segment, index < promotedCount && styles.promotedSegment]} />
        ))}
      </View>
      <AppText variant="callout">
        Position {position} got in {promotedCount} of the last {classCount} times
      </AppText>
    </View>
  );
}

function WaitlistDeadline({ classSession, now }) {
  const studioTime = useStudioTime();
  const isOffline = useIsOffline();
  const showErrorToast = useErrorToast();
  const { mutate, isPending } = useSetWaitlistDeadline();
  const sheet = useSheet();
  const { id: bookingId, waitlistExpiresAt } = classSession.booking;
  const deadline = waitlistExpiresAt
    ? studioTime.formatDayAndTime(waitlistExpiresAt, now)
    : 'When class starts';

  return (
    <ListGroup>
      <ListRow
        icon="hourglass-outline"
        title="Take me off if I'm not in"
        subtitle={isPending ? 'Saving…' : deadline}
        disabled={isOffline || isPending}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title="Take me off if I'm not in"
        message="After this time we won't book you, so you can make other plans."
        options={sheet.props.visible ? listDeadlineOptions(classSession, now, studioTime) : []}
        value={waitlistExpiresAt}
        onSelect={(value) => mutate({ bookingId, waitlistExpiresAt: value }, { onError: showErrorToast })}
      />
    </ListGroup>
  );
}

/** The member's waitlist position, or the one that joining would give, with its odds and deadline. */
export function WaitlistCard({ classSession, now }) {
  const styles = useStyles();
  const { booking, waitlistCount, waitlistOdds } = classSession;
  const isOnWaitlist = isWaitlisted(booking);
  const position = isOnWaitlist ? booking.waitlistPos : waitlistCount + 1;

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <SectionHeader
          title="Waitlist"
          detail={waitlistCount > 0 ? `${formatNumber(waitlistCount)} waiting` : 'Nobody waiting'}
        />
        <AppText variant="subtitle">
          {isOnWaitlist ? "You're at" : "You'd be at"} position {formatNumber(position)}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          We book you as soon as it&apos;s your turn.
        </AppText>
      </View>
      {isOnWaitlist ? <WaitlistDeadline classSession={classSession} now={now} /> : null}
      {/* The odds arrive after the rest, so they go last, where they move no control. */}
      {waitlistOdds?.position === position ? <WaitlistOdds {...waitlistOdds} /> : null}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACING.md },
  heading: { gap: SPACING.xs },
  odds: { gap: SPACING.sm },
  segments: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.track },
  promotedSegment: { backgroundColor: colors.success },
}));
