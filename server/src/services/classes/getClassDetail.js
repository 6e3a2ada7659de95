import { ClassSession, Instructor, SessionResult, Studio } from '../../models/index.js';
import { NotFoundError } from '../../utils/errors.js';
import { getBikeMap } from '../booking/bikes.js';
import { getWaitlistOdds } from '../booking/waitlistOdds.js';
import { findPersonalBest } from '../results/personalBests.js';
import { createScheduleEntries } from './listClasses.js';

/** Returns the waitlist position that the member holds or would get by booking, or null if there is none. */
function getProspectiveWaitlistPos({ classSession, waitlistCount, booking }) {
  if (!classSession.isUpcoming) return null;
  if (booking && booking.status !== 'cancelled') return booking.waitlistPos;
  const isWaitlistFull = waitlistCount >= (classSession.waitlistCapacity ?? Infinity);
  return classSession.freeSpotCount > 0 || isWaitlistFull ? null : waitlistCount + 1;
}

export async function getClassDetail({ member, classId }) {
  const classSession = await ClassSession.findOne({
    where: { id: classId, studioId: member.homeStudioId },
    include: [
      { model: Instructor, as: 'instructor' },
      { model: Studio, as: 'studio' },
    ],
  });
  if (!classSession) throw new NotFoundError('Class');
  const { studio, classType, instructorId } = classSession;
  const memberId = member.id;

  const [[entry], bikeMap, personalBest, ridesWithInstructorCount, result] = await Promise.all([
    createScheduleEntries([classSession], memberId),
    studio.hasNumberedBikes ? getBikeMap(classSession) : null,
    findPersonalBest({ memberId, classType }),
    SessionResult.count({ where: { memberId, instructorId } }),
    SessionResult.findOne({ attributes: ['id'], where: { memberId, classId } }),
  ]);
  const waitlistPos = getProspectiveWaitlistPos(entry);
  const waitlistOdds = waitlistPos && (await getWaitlistOdds(classSession, studio.timezone, waitlistPos));
  return { ...entry, bikeMap, waitlistOdds, personalBest, ridesWithInstructorCount, result };
}
