import { useEffect } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { getErrorMessage } from '../../api/errors';
import { RADIUS, SPACING } from '../../constants/theme';
import { useDependencies } from '../../context/DependenciesContext';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { useCheckIn } from '../../hooks/useBookingMutations';
import { useClassDetail } from '../../hooks/useClassDetail';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useServerTime } from '../../hooks/useServerTime';
import { useStudioTime } from '../../hooks/useStudioTime';
import { canCheckIn } from '../../utils/classStatus';
import { formatSpot, formatStart, joinParts } from '../../utils/classText';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { OfflineNotice } from './OfflineNotice';

const SCAN_POLL_INTERVAL_MS = 2000;
const CHECKED_IN_TITLE = "You're checked in";
const MAX_QR_CODE_SIZE = 208;
const QR_CODE_HEIGHT_RATIO = 0.27;

function BookingCode({ bookingId }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const size = Math.min(MAX_QR_CODE_SIZE, Math.floor(useWindowDimensions().height * QR_CODE_HEIGHT_RATIO));
  return (
    <View accessible role="img" aria-label="Check-in QR code" style={styles.code}>
      <QRCode
        value={bookingId}
        size={size}
        color={colors.qrForeground}
        backgroundColor={colors.qrBackground}
      />
    </View>
  );
}

function CheckInButton({ bookingId }) {
  const { haptics } = useDependencies().services;
  const isOffline = useIsOffline();
  const { mutate, isPending, error } = useCheckIn();
  return (
    <>
      {isOffline ? <OfflineNotice message="The desk can still scan this code." /> : null}
      {error && !isOffline ? (
        <Banner tone="danger" icon="alert-circle" title={getErrorMessage(error)} />
      ) : null}
      <Button
        label="Check in from my phone"
        loading={isPending}
        disabled={isOffline}
        onPress={() => mutate({ bookingId }, { onError: haptics.signalFailure })}
      />
    </>
  );
}

function CheckInConfirmation({ classSession }) {
  const styles = useStyles();
  const { haptics } = useDependencies().services;
  const { room, booking } = classSession;

  useEffect(() => {
    haptics.signalSuccess();
    // A scan at the desk replaces the sheet's content without any action of the member.
    AccessibilityInfo.announceForAccessibility(CHECKED_IN_TITLE);
  }, [haptics]);

  return (
    <View role="status" style={styles.confirmation}>
      <View style={styles.disc}>
        <Icon name="checkmark" size={52} color="success" />
      </View>
      <AppText variant="subtitle" align="center">
        {joinParts(formatSpot(booking), room)}
      </AppText>
    </View>
  );
}

function describeUnavailableCheckIn({ state, booking, checkInOpensAt }, now) {
  if (state === 'cancelled') return 'The studio cancelled this class.';
  if (booking?.status === 'cancelled') return 'This booking was cancelled.';
  if (now < Date.parse(checkInOpensAt)) return 'The class has moved to a later time.';
  return 'Ask at the front desk. They can still check you in.';
}

/**
 * The booking's QR code and the in-app check-in; `sheet` is the result of `useSheet`. While visible it polls, to
 * notice a scan at the desk.
 */
export function CheckInSheet({ sheet, classId, onOpenLive }) {
  const { props: sheetProps } = sheet;
  const { visible, onClose } = sheetProps;
  const now = useServerTime();
  const { formatTime } = useStudioTime();
  const { classSession } = useClassDetail(classId, {
    enabled: visible,
    refetchInterval: SCAN_POLL_INTERVAL_MS,
  });
  if (!classSession) return <Sheet {...sheetProps} visible={false} />;

  const { booking, checkInClosesAt } = classSession;
  if (booking?.checkedInAt && booking.status !== 'cancelled') {
    return (
      <Sheet
        {...sheetProps}
        eyebrow={formatStart(classSession, now)}
        title={CHECKED_IN_TITLE}
        footer={
          <>
            <Button label="Go to Live" icon="pulse" onPress={() => sheet.close(onOpenLive)} />
            <Button label="Done" variant="secondary" onPress={onClose} />
          </>
        }
      >
        <CheckInConfirmation classSession={classSession} />
      </Sheet>
    );
  }

  if (!canCheckIn(classSession, now)) {
    return (
      <Sheet
        {...sheetProps}
        title="Check-in is closed"
        message={describeUnavailableCheckIn(classSession, now)}
        footer={<Button label="Done" variant="secondary" onPress={onClose} />}
      />
    );
  }

  return (
    <Sheet
      {...sheetProps}
      eyebrow={joinParts(formatStart(classSession, now), formatSpot(booking))}
      title="Scan at the front desk"
      footer={<CheckInButton bookingId={booking.id} />}
    >
      <BookingCode bookingId={booking.id} />
      <AppText variant="footnote" color="textSecondary" align="center">
        Check-in closes at {formatTime(checkInClosesAt)}
      </AppText>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  // The padding is the quiet zone that a scanner needs.
  code: {
    alignSelf: 'center',
    padding: SPACING.xl,
    borderRadius: RADIUS.sheet,
    borderWidth: isDark ? 0 : 1,
    borderColor: colors.track,
    backgroundColor: colors.qrBackground,
  },
  confirmation: { alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.sm },
  disc: { padding: SPACING.xl, borderRadius: RADIUS.pill, backgroundColor: colors.successTint },
}));
