import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import {
  canCheckIn,
  canOpenLive,
  getClassStatus,
  isBeforeBookingWindow,
  isWaitlistFull,
} from '../../utils/classStatus';
import { Button } from '../Button';
import { ClassNotice } from './ClassNotice';
import { OfflineNotice } from './OfflineNotice';

function getMainButton({ classSession, now, isOffline, isBookingPending, handlers }) {
  if (classSession.resultId)
    return { label: 'See your result', icon: 'stats-chart', onPress: handlers.onOpenResult };
  if (canOpenLive(classSession, now))
    return { label: 'Go to Live', icon: 'pulse', onPress: handlers.onOpenLive };
  // The QR code needs no connection.
  if (canCheckIn(classSession, now))
    return { label: 'Check In', icon: 'qr-code', onPress: handlers.onCheckIn };

  const status = getClassStatus(classSession, now);
  if (status === 'booked' || status === 'waitlisted') return null;
  if (status === 'started' || status === 'cancelled') {
    return { label: 'Find another class', variant: 'secondary', onPress: handlers.onOpenSchedule };
  }
  return {
    label: status === 'full' ? 'Join Waitlist' : 'Book',
    loading: isBookingPending,
    disabled:
      isOffline ||
      isBeforeBookingWindow(classSession, now) ||
      (status === 'full' && isWaitlistFull(classSession)),
    onPress: handlers.onBook,
  };
}

/** The footer of Class Detail: the member's standing and the actions that are possible at `now`. */
export function ClassActions({ classSession, now, isBookingPending, onCancel, ...handlers }) {
  const isOffline = useIsOffline();
  const status = getClassStatus(classSession, now);
  const mainButton = getMainButton({ classSession, now, isOffline, isBookingPending, handlers });
  const canCancel = status === 'booked' || status === 'waitlisted';
  const hasDisabledAction = isOffline && status !== 'started' && status !== 'cancelled';

  return (
    <>
      <ClassNotice classSession={classSession} now={now} />
      {hasDisabledAction ? <OfflineNotice /> : null}
      <View style={styles.row}>
        {canCancel ? (
          <Button
            label={status === 'waitlisted' ? 'Leave Waitlist' : 'Cancel'}
            variant="destructive"
            disabled={isOffline}
            onPress={onCancel}
            style={mainButton ? styles.sideButton : styles.mainButton}
          />
        ) : null}
        {mainButton ? <Button {...mainButton} style={styles.mainButton} /> : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  sideButton: { minWidth: 110 },
  mainButton: { flex: 1 },
});
