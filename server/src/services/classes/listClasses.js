import { addHours } from 'date-fns';
import { Op } from 'sequelize';
import { Booking, ClassSession, Instructor } from '../../models/index.js';
import { InvalidInputError, NotFoundError } from '../../utils/errors.js';
import { countWaitlistEntries } from '../booking/waitlist.js';

const MAX_RANGE_DAYS = 31;
// The extra hour admits 31 local days that include the end of daylight-saving time.
const MAX_RANGE_HOURS = MAX_RANGE_DAYS * 24 + 1;

/** Returns `{ classSession, waitlistCount, booking }` per class, `booking` being the member's latest or null. */
export async function createScheduleEntries(classSessions, memberId) {
  const classIds = classSessions.map(({ id }) => id);
  const [waitlistCounts, bookings] = await Promise.all([
    countWaitlistEntries(classIds),
    Booking.findAll({ where: { memberId, classId: classIds }, order: [['createdAt', 'DESC']] }),
  ]);
  return classSessions.map((classSession) => {
    const classBookings = bookings.filter(({ classId }) => classId === classSession.id);
    return {
      classSession,
      waitlistCount: waitlistCounts.get(classSession.id) ?? 0,
      // The active booking is the latest whatever createdAt says, since server clocks may differ.
      booking: classBookings.find(({ status }) => status !== 'cancelled') ?? classBookings[0] ?? null,
    };
  });
}

export async function listClasses({ member, studioId = member.homeStudioId, from, to }) {
  if (to < from || to > addHours(from, MAX_RANGE_HOURS)) {
    throw new InvalidInputError({ to: `to must be 0 to ${MAX_RANGE_DAYS} days after from` });
  }
  if (!studioId || studioId.toLowerCase() !== member.homeStudioId) throw new NotFoundError('Studio');
  const classSessions = await ClassSession.findAll({
    where: { studioId, startAt: { [Op.gte]: from, [Op.lt]: to } },
    order: ['startAt', 'room', 'id'],
  });
  // An include would build the same few instructors again for every class.
  const [instructors, entries] = await Promise.all([
    Instructor.findAll({ where: { studioId }, raw: true }),
    createScheduleEntries(classSessions, member.id),
  ]);
  for (const classSession of classSessions) {
    classSession.instructor = instructors.find(({ id }) => id === classSession.instructorId);
  }
  return entries;
}
