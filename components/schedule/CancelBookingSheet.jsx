import { getErrorMessage, OFFLINE_MESSAGE } from '../../api/errors';
import { useDependencies } from '../../context/DependenciesContext';
import { useCancelBooking } from '../../hooks/useBookingMutations';
import { useIsOffline } from '../../hooks/useIsOffline';
import { isWaitlisted } from '../../utils/classStatus';
import { ConfirmSheet } from '../ConfirmSheet';
import { useToast } from '../Toast';

function getTexts({ name, booking, waitlistCount }) {
  if (isWaitlisted(booking)) {
    return {
      title: 'Leave the waitlist?',
      message: `You'll give up position ${booking.waitlistPos} for ${name}.`,
      confirmLabel: 'Leave waitlist',
      cancelLabel: 'Stay on it',
      confirmation: 'You left the waitlist.',
    };
  }
  return {
    title: 'Cancel your booking?',
    message: `Your spot in ${name} ${waitlistCount > 0 ? 'goes to the next rider on the waitlist' : 'will be released'}.`,
    confirmLabel: 'Cancel booking',
    cancelLabel: 'Keep my spot',
    confirmation: 'Booking cancelled.',
  };
}

export function CancelBookingSheet({ visible, classSession, onClose }) {
  const { haptics } = useDependencies().services;
  const { showToast } = useToast();
  const isOffline = useIsOffline();
  const { mutate, reset, isPending, error } = useCancelBooking();
  const { confirmation, ...texts } = getTexts(classSession);
  const errorMessage = error && getErrorMessage(error);

  function handleCancelled() {
    haptics.signalConfirmation();
    onClose();
    showToast({ message: confirmation, tone: 'accent' });
  }

  return (
    <ConfirmSheet
      {...texts}
      visible={visible}
      isDestructive
      loading={isPending}
      disabled={isOffline}
      error={isOffline ? OFFLINE_MESSAGE : errorMessage}
      onConfirm={() =>
        mutate(
          { bookingId: classSession.booking.id },
          { onSuccess: handleCancelled, onError: haptics.signalFailure },
        )
      }
      onClose={onClose}
      onHidden={reset}
    />
  );
}
