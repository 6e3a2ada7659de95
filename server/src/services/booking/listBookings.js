import { subDays } from 'date-fns';
import { Op } from 'sequelize';
import { OPEN_STATUSES } from '../../models/Booking.js';
import { Booking, ClassSession, Instructor, Member } from '../../models/index.js';
import { NotFoundError } from '../../utils/errors.js';
import { countWaitlistEntries } from './waitlist.js';

/** Returns `{ classSession, waitlistCount, booking }` for each open booking of a live or unended class. */
export async function listUpcomingBookings(memberId) {
  const now = new Date();
  const recentBookings = await Booking.findAll({
    where: { memberId, status: OPEN_STATUSES },
    include: {
      model: ClassSession,
      as: 'classSession',
      // No class lasts a day. The bound excludes old classes that the studio never started, whose bookings stay open.
      where: { [Op.or]: [{ state: 'live' }, { startAt: { [Op.gt]: subDays(now, 1) } }] },
      include: { model: Instructor, as: 'instructor' },
    },
    order: [['classSession', 'startAt'], 'classId'],
  });
  const bookings = recentBookings.filter(
    ({ classSession }) => classSession.state === 'live' || now < classSession.endAt,
  );
  const waitlistCounts = await countWaitlistEntries(bookings.map(({ classId }) => classId));
  return bookings.map((booking) => ({
    classSession: booking.classSession,
    waitlistCount: waitlistCounts.get(booking.classId) ?? 0,
    booking,
  }));
}

/** Returns the bookings that are not cancelled, each with its `member`: spots first, then the waitlist in order. */
export async function listClassBookings({ studioId, classId }) {
  const classCount = await ClassSession.count({ where: { id: classId, studioId } });
  if (classCount === 0) throw new NotFoundError('Class');
  return Booking.findAll({
    where: { classId, status: { [Op.ne]: 'cancelled' } },
    include: { model: Member, as: 'member', attributes: ['fullName'] },
    order: [['waitlistPos', 'ASC NULLS FIRST'], 'createdAt', 'id'],
  });
}
