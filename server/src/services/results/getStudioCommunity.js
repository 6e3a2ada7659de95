import { addDays } from 'date-fns';
import { Op } from 'sequelize';
import { ClassSession, Instructor, SessionResult, Studio } from '../../models/index.js';
import { getCalendarDate } from '../../utils/calendarDates.js';
import { NotFoundError } from '../../utils/errors.js';
import { getMonthlyLeaderboard } from './leaderboards.js';

const UPCOMING_DAY_COUNT = 7;

async function countByInstructor(model, where) {
  const rows = await model.count({ where, attributes: ['instructorId'], group: ['instructorId'] });
  return new Map(rows.map(({ instructorId, count }) => [instructorId, count]));
}

async function listInstructors({ memberId, studioId }) {
  const now = new Date();
  const startAt = { [Op.gte]: now, [Op.lt]: addDays(now, UPCOMING_DAY_COUNT) };
  const [instructors, upcomingClassCounts, rideCounts] = await Promise.all([
    Instructor.findAll({ where: { studioId }, order: ['name', 'id'] }),
    countByInstructor(ClassSession, { studioId, state: 'scheduled', startAt }),
    countByInstructor(SessionResult, { memberId }),
  ]);
  return instructors.map((instructor) => ({
    instructor,
    upcomingClassCount: upcomingClassCounts.get(instructor.id) ?? 0,
    rideCount: rideCounts.get(instructor.id) ?? 0,
  }));
}

export async function getStudioCommunity(member) {
  const studio = await Studio.findByPk(member.homeStudioId);
  if (!studio) throw new NotFoundError('Studio');
  const month = getCalendarDate(new Date(), studio.timezone).slice(0, 'yyyy-MM'.length);
  const [instructors, leaderboard] = await Promise.all([
    listInstructors({ memberId: member.id, studioId: studio.id }),
    getMonthlyLeaderboard({ memberId: member.id, studioId: studio.id, month }),
  ]);
  return { studio, instructors, month, ...leaderboard };
}
