import { serializeTimestamp } from './values.js';

export function serializeBooking(booking) {
  return {
    id: booking.id,
    classId: booking.classId,
    memberId: booking.memberId,
    bikeNumber: booking.bikeNumber ?? null,
    status: booking.status,
    waitlistPos: booking.waitlistPos ?? null,
    waitlistExpiresAt: serializeTimestamp(booking.waitlistExpiresAt),
    createdAt: serializeTimestamp(booking.createdAt),
    checkedInAt: serializeTimestamp(booking.checkedInAt),
  };
}

export function serializeStudioBooking(booking) {
  return { ...serializeBooking(booking), fullName: booking.member.fullName };
}
