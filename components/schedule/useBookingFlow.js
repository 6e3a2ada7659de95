import { useState } from 'react';

import { useDependencies } from '../../context/DependenciesContext';
import { useBookClass } from '../../hooks/useBookingMutations';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useUpcomingBookings } from '../../hooks/useUpcomingBookings';
import { findOverlappingClasses, selectBookedClasses } from '../../utils/bookedClasses';
import { isWaitlisted } from '../../utils/classStatus';
import { useToast } from '../Toast';
import { useErrorToast } from '../useErrorToast';

function createConfirmationToast(classSession, booking) {
  return isWaitlisted(booking)
    ? {
        message: `Class is full. You're on the waitlist at position ${booking.waitlistPos}.`,
        tone: 'warning',
      }
    : { message: `You're booked for ${classSession.name}.` };
}

/** Books a class, after a confirmation if it overlaps another. Render `<OverlapSheet {...overlapSheetProps} />`. */
export function useBookingFlow() {
  const { serverClock, services } = useDependencies();
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();
  const { requestPermissionOnce } = useNotificationPermission();
  const { data: cachedBookings, refetch: refetchBookings } = useUpcomingBookings();
  const { mutateAsync: sendBooking } = useBookClass();
  const [pendingClasses, setPendingClasses] = useState([]);
  const [overlap, setOverlap] = useState(null);

  async function bookClass(classSession) {
    setPendingClasses((classes) => [...classes, classSession]);
    try {
      const booking = await sendBooking({ classId: classSession.id });
      services.haptics.signalSuccess();
      showToast(createConfirmationToast(classSession, booking));
      requestPermissionOnce().catch(services.crashReporter.recordError);
    } catch (error) {
      showErrorToast(error);
    } finally {
      setPendingClasses((classes) => classes.filter((pendingClass) => pendingClass !== classSession));
    }
  }

  async function requestBooking(classSession) {
    const upcomingBookings = cachedBookings ?? (await refetchBookings()).data ?? [];
    const bookedClasses = [
      ...selectBookedClasses(upcomingBookings, serverClock.getTime()),
      ...pendingClasses,
    ];
    const overlappingClasses = findOverlappingClasses(classSession, bookedClasses);
    if (overlappingClasses.length > 0) setOverlap({ classSession, overlappingClasses });
    else await bookClass(classSession);
  }

  function confirmOverlap(classSession) {
    setOverlap(null);
    bookClass(classSession);
  }

  return {
    requestBooking,
    isBookingPending: (classId) => pendingClasses.some(({ id }) => id === classId),
    overlapSheetProps: { overlap, onConfirm: confirmOverlap, onClose: () => setOverlap(null) },
  };
}
