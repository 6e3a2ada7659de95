import { useStudioTime } from '../../hooks/useStudioTime';
import {
  canCheckIn,
  canOpenLive,
  getClassStatus,
  isBeforeBookingWindow,
  isOver,
  isWaitlistFull,
} from '../../utils/classStatus';
import { formatCountdown, formatSpot } from '../../utils/classText';
import { Banner } from '../Banner';

function getStartedNotice(classSession, now) {
  const { booking, resultId } = classSession;
  if (resultId) return null;
  if (booking?.status === 'noShow') {
    return {
      tone: 'warning',
      icon: 'alert-circle',
      title: "You didn't check in",
      message: 'Rode it anyway? Ask at the front desk.',
    };
  }
  if (isOver(classSession, now)) return { tone: 'neutral', icon: 'flag', title: 'This class has ended' };
  if (booking?.status === 'booked') {
    return {
      tone: 'warning',
      icon: 'alert-circle',
      title: 'Check-in is closed',
      message: 'Ask at the front desk. They can still check you in.',
    };
  }
  return { tone: 'neutral', icon: 'bicycle', title: 'This class has started' };
}

function getNotice(classSession, now, studioTime) {
  const { booking, bookingOpensAt, checkInOpensAt } = classSession;
  const status = getClassStatus(classSession, now);
  const success = { tone: 'success', icon: 'checkmark-circle' };

  if (status === 'cancelled')
    return { tone: 'danger', icon: 'close-circle', title: 'The studio cancelled this class' };
  if (canOpenLive(classSession, now)) return { ...success, title: 'Checked in', detail: formatSpot(booking) };
  if (canCheckIn(classSession, now) || status === 'waitlisted') return null;
  if (status === 'started') return getStartedNotice(classSession, now);
  if (status === 'booked') {
    return {
      ...success,
      title: 'Booked',
      message: `Check-in opens at ${studioTime.formatTime(checkInOpensAt)}.`,
      detail: formatSpot(booking),
    };
  }
  if (isBeforeBookingWindow(classSession, now)) {
    return {
      icon: 'time',
      title: 'Booking opens',
      message: studioTime.formatDayAndTime(bookingOpensAt, now),
      detail: `in ${formatCountdown(bookingOpensAt, now)}`,
    };
  }
  if (status === 'full' && isWaitlistFull(classSession)) {
    return {
      tone: 'warning',
      icon: 'people',
      title: 'Class is full',
      message: 'So is the waitlist. Check back later.',
    };
  }
  return null;
}

/** Where the member stands with a class, when its buttons do not say so. */
export function ClassNotice({ classSession, now }) {
  const notice = getNotice(classSession, now, useStudioTime());
  return notice ? <Banner {...notice} /> : null;
}
