import { roundEnergy } from '../utils/ranking.js';

function serializeWeek({ weekStart, classCount, energy, avgPowerW }) {
  return {
    weekStart,
    classCount,
    energy: roundEnergy(energy),
    avgPowerW: avgPowerW === null ? null : Math.round(avgPowerW),
  };
}

function serializeDay({ date, classCount, energy }) {
  return { date, classCount, energy: roundEnergy(energy) };
}

function serializePersonalBest({ classType, resultId, localDate, energy }) {
  return { classType, resultId, localDate, energy };
}

export function serializeHistorySummary(summary) {
  return {
    today: summary.today,
    classCount: summary.classCount,
    totalEnergy: summary.totalEnergy,
    streakWeekCount: summary.streakWeekCount,
    weeks: summary.weeks.map(serializeWeek),
    days: summary.days.map(serializeDay),
    months: summary.months.map(({ month, classCount }) => ({ month, classCount })),
    personalBests: summary.personalBests.map(serializePersonalBest),
  };
}
