import { selectRows } from '../../database/connection.js';
import { Studio } from '../../models/index.js';
import { addCalendarDays, getCalendarDate, getWeekStart } from '../../utils/calendarDates.js';
import { roundEnergy } from '../../utils/ranking.js';
import { listPersonalBests } from './personalBests.js';

const WEEK_COUNT = 52;

function listWeekTotals(memberId) {
  return selectRows(
    `SELECT local_date - (date_part('isodow', local_date)::integer - 1) AS "weekStart",
       count(*)::integer AS "classCount", sum(energy) AS energy,
       sum(avg_power_w * power_seconds)::float / nullif(sum(power_seconds), 0) AS "avgPowerW"
     FROM session_results WHERE member_id = $memberId GROUP BY 1`,
    { memberId },
  );
}

function listDayTotals(memberId, { from, to }) {
  return selectRows(
    `SELECT local_date AS date, count(*)::integer AS "classCount", sum(energy) AS energy
     FROM session_results WHERE member_id = $memberId AND local_date >= $from AND local_date < $to
     GROUP BY 1 ORDER BY 1`,
    { memberId, from, to },
  );
}

function listMonthTotals(memberId) {
  return selectRows(
    `SELECT to_char(date_trunc('month', local_date::timestamp), 'YYYY-MM') AS month, count(*)::integer AS "classCount"
     FROM session_results WHERE member_id = $memberId
     GROUP BY date_trunc('month', local_date::timestamp) ORDER BY 1 DESC`,
    { memberId },
  );
}

/** The current week extends the streak once it has a ride, and cannot break it before it ends. */
function countStreakWeeks(totalsByWeekStart, currentWeekStart) {
  let weekCount = totalsByWeekStart.has(currentWeekStart) ? 1 : 0;
  let weekStart = addCalendarDays(currentWeekStart, -7);
  while (totalsByWeekStart.has(weekStart)) {
    weekCount += 1;
    weekStart = addCalendarDays(weekStart, -7);
  }
  return weekCount;
}

function listRecentWeeks(totalsByWeekStart, firstWeekStart) {
  return Array.from({ length: WEEK_COUNT }, (_, weekIndex) => {
    const weekStart = addCalendarDays(firstWeekStart, 7 * weekIndex);
    return totalsByWeekStart.get(weekStart) ?? { weekStart, classCount: 0, energy: 0, avgPowerW: null };
  });
}

export async function getHistorySummary(member) {
  const homeStudio = await Studio.findByPk(member.homeStudioId);
  const today = getCalendarDate(new Date(), homeStudio?.timezone ?? 'UTC');
  const currentWeekStart = getWeekStart(today);
  const firstWeekStart = addCalendarDays(currentWeekStart, -7 * (WEEK_COUNT - 1));

  const [weekTotals, days, months, personalBests] = await Promise.all([
    listWeekTotals(member.id),
    listDayTotals(member.id, { from: firstWeekStart, to: addCalendarDays(currentWeekStart, 7) }),
    listMonthTotals(member.id),
    listPersonalBests(member.id),
  ]);
  const totalsByWeekStart = new Map(weekTotals.map((week) => [week.weekStart, week]));
  return {
    today,
    classCount: weekTotals.reduce((sum, week) => sum + week.classCount, 0),
    totalEnergy: roundEnergy(weekTotals.reduce((sum, week) => sum + week.energy, 0)),
    streakWeekCount: countStreakWeeks(totalsByWeekStart, currentWeekStart),
    weeks: listRecentWeeks(totalsByWeekStart, firstWeekStart),
    days,
    months,
    personalBests,
  };
}
