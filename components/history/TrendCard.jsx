import { useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useDependencies } from '../../context/DependenciesContext';
import { useServerTime } from '../../hooks/useServerTime';
import { useStudioTime } from '../../hooks/useStudioTime';
import { formatNumber } from '../../utils/format';
import { formatClassCount } from '../../utils/resultText';
import { formatDayKey, getWeekStartKey } from '../../utils/studioTime';
import {
  computeTrend,
  createWeekLabels,
  describeTrend,
  describeWeeks,
  WEEKLY_METRICS,
} from '../../utils/weeklyTrend';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { MetricValue } from '../MetricValue';
import { SegmentedControl } from '../SegmentedControl';
import { LineChart } from './LineChart';

const METRIC_OPTIONS = Object.entries(WEEKLY_METRICS).map(([value, { label }]) => ({ value, label }));
const RANGE_OPTIONS = [4, 12, 52].map((value) => ({
  value,
  label: `${value}W`,
  accessibilityLabel: `${value} weeks`,
}));

function TrendChip({ trend: { percentChange, spanWeekCount } }) {
  if (percentChange === 0) return <Chip label={`Steady for ${spanWeekCount} weeks`} />;
  return (
    <Chip
      label={`${formatNumber(Math.abs(percentChange))}% in ${spanWeekCount} weeks`}
      icon={percentChange > 0 ? 'arrow-up' : 'arrow-down'}
      tone={percentChange > 0 ? 'success' : 'neutral'}
    />
  );
}

/** The scrubbed week's index, with a haptic tick for each week that the finger enters. */
function useSelectedWeek() {
  const { haptics } = useDependencies().services;
  const [selectedIndex, setSelectedIndex] = useState(null);
  const lastIndex = useRef(null);
  const selectIndex = useCallback(
    (index) => {
      if (index !== null && index !== lastIndex.current) haptics.signalSelection();
      lastIndex.current = index;
      setSelectedIndex(index);
    },
    [haptics],
  );
  return [selectedIndex, selectIndex];
}

export function TrendCard({ summary }) {
  const [metric, setMetric] = useState('energy');
  const [weekCount, setWeekCount] = useState(12);
  const [selectedIndex, selectIndex] = useSelectedWeek();
  // A cached summary can be from an earlier week, so "this week" comes from the clock.
  const currentWeekStart = getWeekStartKey(useStudioTime().getDayKey(useServerTime(60_000)));

  const { unit, isCumulative } = WEEKLY_METRICS[metric];
  const weeks = useMemo(() => summary.weeks.slice(-weekCount), [summary, weekCount]);
  const values = useMemo(() => weeks.map((week) => week[metric]), [weeks, metric]);
  const trend = computeTrend(summary, metric, weekCount);
  const lastValueIndex = values.findLastIndex((value) => value !== null);
  const hasValues = lastValueIndex !== -1;
  const week = weeks[selectedIndex ?? lastValueIndex] ?? weeks.at(-1);
  const weekName =
    week.weekStart === currentWeekStart
      ? 'This week so far'
      : `Week of ${formatDayKey(week.weekStart, 'd MMM')}`;

  return (
    <Card style={styles.card}>
      <View style={styles.controls}>
        <SegmentedControl
          compact
          label="Metric"
          options={METRIC_OPTIONS}
          value={metric}
          onChange={setMetric}
        />
        <SegmentedControl
          compact
          label="Period"
          options={RANGE_OPTIONS}
          value={weekCount}
          onChange={setWeekCount}
        />
      </View>
      <View>
        <View style={styles.figures}>
          <MetricValue
            variant="metric"
            value={week[metric] === null ? null : formatNumber(week[metric])}
            unit={unit}
            style={styles.value}
          />
          {trend ? <TrendChip trend={trend} /> : null}
        </View>
        <AppText variant="footnote" color="textSecondary">
          {weekName} · {week.classCount === 0 ? 'no classes' : formatClassCount(week.classCount)}
        </AppText>
      </View>
      <LineChart
        values={values}
        labels={createWeekLabels(weeks)}
        summary={describeWeeks(weeks, metric)}
        selectedIndex={selectedIndex}
        restingIndex={hasValues ? lastValueIndex : null}
        onSelect={selectIndex}
        startsAtZero={isCumulative}
        hasProvisionalEnd={isCumulative}
      />
      <AppText variant="caption" color="textSecondary">
        {hasValues ? describeTrend(trend, metric) : `No power was recorded in the last ${weekCount} weeks.`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.sm },
  controls: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  figures: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  value: { flexShrink: 1 },
});
