import { formatCount, formatNumber } from './format';
import { formatDayKey } from './studioTime';

const MIN_COMPARED_WEEK_COUNT = 2;
const WEEK_LABEL_COUNT = 4;

/** Keyed by the field of a week's total. Energy accumulates during a week; average power does not. */
export const WEEKLY_METRICS = {
  energy: { label: 'Energy', name: 'Weekly energy', unit: 'kJ', isCumulative: true },
  avgPowerW: { label: 'Avg power', name: 'Weekly average power', unit: 'W', isCumulative: false },
};

function getAverage(weeks, metric) {
  const values = weeks.map((week) => week[metric]).filter((value) => value !== null);
  return values.length === 0 ? null : values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** The week of the first ride is left out, since the member may have joined on its last day. */
function listWeeksAfterFirstRide({ weeks, classCount }) {
  const hasEarlierRides = weeks.reduce((sum, week) => sum + week.classCount, 0) < classCount;
  if (hasEarlierRides) return weeks;
  return classCount === 0 ? [] : weeks.slice(weeks.findIndex((week) => week.classCount > 0) + 1);
}

/**
 * Compares the later half of the last `weekCount` full weeks with the earlier half. The unfinished current week
 * is left out. Returns null when there is too little to compare.
 */
export function computeTrend(summary, metric, weekCount) {
  const fullWeeks = listWeeksAfterFirstRide(summary).slice(0, -1).slice(-weekCount);
  const comparedWeekCount = Math.floor(fullWeeks.length / 2);
  if (comparedWeekCount < MIN_COMPARED_WEEK_COUNT) return null;

  const average = getAverage(fullWeeks.slice(-comparedWeekCount), metric);
  const earlierAverage = getAverage(fullWeeks.slice(-2 * comparedWeekCount, -comparedWeekCount), metric);
  if (average === null || !earlierAverage) return null;
  return {
    percentChange: Math.round((average / earlierAverage - 1) * 100),
    average,
    earlierAverage,
    comparedWeekCount,
    spanWeekCount: Math.min(weekCount, fullWeeks.length + 1),
  };
}

export function describeTrend(trend, metric) {
  if (!trend) return 'Your trend shows after four full weeks of riding.';
  const { percentChange, average, earlierAverage, comparedWeekCount } = trend;
  const averageText = `${formatNumber(average)} ${WEEKLY_METRICS[metric].unit}`;
  const direction = percentChange > 0 ? 'up' : 'down';
  const change = percentChange === 0 ? 'as before' : `${direction} from ${formatNumber(earlierAverage)}`;
  return `Last ${comparedWeekCount} full weeks averaged ${averageText}, ${change}.`;
}

/** The chart's text alternative. */
export function describeWeeks(weeks, metric) {
  const { name, unit } = WEEKLY_METRICS[metric];
  const title = `${name} over ${formatCount(weeks.length, 'week')}`;
  const riddenWeeks = weeks.filter((week) => week.classCount > 0 && week[metric] !== null);
  if (riddenWeeks.length === 0) return `${title}: no data`;
  const bestWeek = riddenWeeks.reduce((best, week) => (week[metric] > best[metric] ? week : best));
  const bestText = `${formatNumber(bestWeek[metric])} ${unit} in the week of ${formatDayKey(bestWeek.weekStart, 'd MMMM')}`;
  return `${title}: highest ${bestText}, ${formatCount(riddenWeeks.length, 'week')} with data`;
}

export function createWeekLabels(weeks) {
  const lastIndex = weeks.length - 1;
  const pattern = weeks.length > 26 ? 'MMM ’yy' : 'd MMM';
  return Array.from({ length: WEEK_LABEL_COUNT }, (_, labelIndex) => {
    const index = Math.round((labelIndex * lastIndex) / (WEEK_LABEL_COUNT - 1));
    return { fraction: index / lastIndex, label: formatDayKey(weeks[index].weekStart, pattern) };
  });
}
