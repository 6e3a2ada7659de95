import { OPEN_STATUSES } from '../../models/Booking.js';
import { Studio } from '../../models/index.js';
import { ApiError } from '../../utils/errors.js';
import { InvalidTokenError } from '../accounts/authentication.js';
import { runWithBookingLocks } from '../accounts/memberLocks.js';
import { ACCOUNT_LIMITS, consumeAttempt, refundAttempt } from '../accounts/rateLimits.js';
import { cancelUpcomingBookings } from '../booking/cancelUpcomingBookings.js';

function normalizeJoinCode(typedCode) {
  return typedCode
    .normalize('NFKC')
    .replace(/[\s\p{Dash}]/gu, '')
    .toUpperCase();
}

async function getStudioByJoinCode(member, { joinCode, studioId }) {
  await consumeAttempt(ACCOUNT_LIMITS.joinCode, member.email);
  const studio = await Studio.findOne({
    where: { joinCode: normalizeJoinCode(joinCode), ...(studioId && { id: studioId }) },
  });
  if (!studio) {
    const reason = `That code doesn't match ${studioId ? 'this' : 'any'} studio. Check it with the front desk.`;
    throw new ApiError(404, 'not_found', reason, { joinCode: reason });
  }
  // Clearing the count instead would let one known code pay for unlimited guesses.
  await refundAttempt(ACCOUNT_LIMITS.joinCode, member.email);
  return studio;
}

/** Sets the home studio, and cancels the member's upcoming bookings at the previous one. Returns the member. */
export async function joinStudio(member, { joinCode, studioId }) {
  const studio = await getStudioByJoinCode(member, { joinCode, studioId });
  const bookingFilter = { memberId: member.id, status: OPEN_STATUSES };
  return runWithBookingLocks(bookingFilter, async (lockedMember, transaction) => {
    if (!lockedMember) throw new InvalidTokenError();
    const previousStudioId = lockedMember.homeStudioId;
    if (previousStudioId && previousStudioId !== studio.id) {
      await cancelUpcomingBookings({ memberId: member.id, studioId: previousStudioId }, transaction);
    }
    return lockedMember.update({ homeStudioId: studio.id }, { transaction });
  });
}
