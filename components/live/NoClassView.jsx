import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useServerTime } from '../../hooks/useServerTime';
import { useSheet } from '../../hooks/useSheet';
import { useStudioTime } from '../../hooks/useStudioTime';
import { useUpcomingBookings } from '../../hooks/useUpcomingBookings';
import { findNextBooking, hasCheckInOpened } from '../../utils/activeBooking';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { CheckInSheet } from '../schedule/CheckInSheet';
import { Screen } from '../Screen';
import { SkeletonList } from '../Skeleton';
import { StateView } from '../StateView';
import { SetupRows } from './SetupRows';

const CLOCK_INTERVAL_MS = 10_000;

function NextBookingCard({ booking, now }) {
  const navigation = useNavigation();
  const checkInSheet = useSheet();
  const { formatDayAndTime, formatTime } = useStudioTime();
  const { id: classId, name, startAt, checkInOpensAt } = booking.classSession;
  const canCheckIn = hasCheckInOpened(booking, now);
  return (
    <Card tone="accent" style={styles.nextBooking}>
      <View style={styles.texts}>
        <AppText variant="eyebrow" color="onAccentSecondary" compact>
          Next · {formatDayAndTime(startAt, now)}
        </AppText>
        <AppText variant="subtitle" color="onAccent">
          {name}
        </AppText>
        <AppText variant="callout" color="onAccentSecondary">
          {canCheckIn ? 'Check-in is open' : `Check-in opens at ${formatTime(checkInOpensAt)}`}
        </AppText>
      </View>
      <Button
        label={canCheckIn ? 'Check In' : 'View'}
        variant="inverse"
        size="medium"
        onPress={canCheckIn ? checkInSheet.open : () => navigation.navigate('ClassDetail', { classId })}
      />
      <CheckInSheet sheet={checkInSheet} classId={classId} />
    </Card>
  );
}

export function NoClassView() {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const now = useServerTime(CLOCK_INTERVAL_MS);
  const { data: bookings, isPending, isError, refetch } = useUpcomingBookings();
  const nextBooking = findNextBooking(bookings ?? [], now);

  // Staff can check a member in at the desk, also after the member's own window has closed.
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );

  if (isPending) {
    return (
      <Screen title="Live" eyebrow="">
        <SkeletonList heights={[240, 102]} label="Looking for your class" />
      </Screen>
    );
  }
  return (
    <Screen title="Live" eyebrow="No class right now" isOffline={isOffline} onRefresh={refetch}>
      {isError && !isOffline ? (
        <Banner
          tone="danger"
          icon="alert-circle"
          title="Your bookings didn't load"
          actionLabel="Retry"
          onAction={refetch}
        />
      ) : null}
      <StateView
        icon="pulse"
        title="Check in to a class to see live data."
        style={styles.prompt}
        actionLabel="Find a class"
        onAction={nextBooking ? undefined : () => navigation.navigate('Schedule')}
      />
      {nextBooking ? <NextBookingCard booking={nextBooking} now={now} /> : null}
      <SetupRows />
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: SPACING.xxl + SPACING.lg },
  nextBooking: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xxs },
});
