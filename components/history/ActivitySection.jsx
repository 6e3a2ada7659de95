import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, LAYOUT, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { createActivityColumns, createMonthLabels } from '../../utils/activityGrid';
import { formatCount, formatNumber } from '../../utils/format';
import { formatClassCount } from '../../utils/resultText';
import { formatDayKey } from '../../utils/studioTime';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { SectionHeader } from '../SectionHeader';
import { StatRow, StatTile } from '../StatTile';

const PAGE_WEEK_COUNT = 26;
const CELL_GAP = 2;

function useLevelColors() {
  const { colors } = useTheme();
  return [colors.tile, applyOpacity(colors.accent, 0.4), applyOpacity(colors.accent, 0.7), colors.accent];
}

function ActivityGrid({ summary, weeks, label }) {
  const levelColors = useLevelColors();
  const columns = useMemo(() => createActivityColumns(summary, weeks), [summary, weeks]);
  return (
    <View accessible role="img" aria-label={label}>
      <View style={styles.months}>
        {createMonthLabels(weeks).map(({ columnIndex, label: monthName }) => (
          <AppText
            key={columnIndex}
            variant="micro"
            weight="regular"
            color="textSecondary"
            compact
            style={[
              styles.month,
              columnIndex >= weeks.length - 2
                ? { right: 0 }
                : { left: `${(100 * columnIndex) / weeks.length}%` },
            ]}
          >
            {monthName}
          </AppText>
        ))}
      </View>
      <View style={styles.columns}>
        {columns.map(({ weekStart, levels }) => (
          <View key={weekStart} style={styles.column}>
            {levels.map((level, dayIndex) => (
              <View key={dayIndex} style={[styles.cell, { backgroundColor: levelColors[level] }]} />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

function GridFooter({ streakWeekCount }) {
  const levelColors = useLevelColors();
  return (
    <View style={styles.footer}>
      <Icon name="flame" size={16} color={streakWeekCount > 0 ? 'accent' : 'muted'} />
      <AppText variant="footnote" weight="semibold" style={styles.streak}>
        {streakWeekCount > 0
          ? `${formatCount(streakWeekCount, 'week')} in a row`
          : 'Ride this week to start a streak'}
      </AppText>
      <View aria-hidden style={styles.legend}>
        {levelColors.map((backgroundColor) => (
          <View key={backgroundColor} style={[styles.cell, styles.legendCell, { backgroundColor }]} />
        ))}
        <AppText variant="micro" weight="regular" color="textSecondary" compact>
          {' More kJ'}
        </AppText>
      </View>
    </View>
  );
}

/** A square per day of half a year, shaded by energy, over the member's all-time totals. */
export function ActivitySection({ summary }) {
  const [isEarlierPage, setIsEarlierPage] = useState(false);
  const weeks = useMemo(
    () => (isEarlierPage ? summary.weeks.slice(0, PAGE_WEEK_COUNT) : summary.weeks.slice(-PAGE_WEEK_COUNT)),
    [isEarlierPage, summary],
  );
  const period = [weeks[0], weeks.at(-1)]
    .map(({ weekStart }) => formatDayKey(weekStart, 'MMM yyyy'))
    .join(' – ');
  const classCount = weeks.reduce((sum, week) => sum + week.classCount, 0);
  const activeWeekCount = weeks.filter((week) => week.classCount > 0).length;

  return (
    <View style={styles.section}>
      <Card style={styles.card}>
        <SectionHeader title={period}>
          <View style={styles.pager}>
            <IconButton
              icon="chevron-back"
              label="Earlier months"
              disabled={isEarlierPage}
              onPress={() => setIsEarlierPage(true)}
            />
            <IconButton
              icon="chevron-forward"
              label="Later months"
              disabled={!isEarlierPage}
              onPress={() => setIsEarlierPage(false)}
            />
          </View>
        </SectionHeader>
        <ActivityGrid
          summary={summary}
          weeks={weeks}
          label={`Activity, ${period}: ${formatClassCount(classCount)} in ${activeWeekCount} of ${weeks.length} weeks`}
        />
        <GridFooter streakWeekCount={summary.streakWeekCount} />
      </Card>
      <StatRow>
        <StatTile label="All classes" value={formatNumber(summary.classCount)} />
        <StatTile label="Total energy" value={formatNumber(summary.totalEnergy)} unit="kJ" />
      </StatRow>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: LAYOUT.cardGap },
  card: { paddingTop: 6 },
  pager: { flexDirection: 'row', marginRight: -SPACING.sm },
  months: { height: 20 },
  month: { position: 'absolute' },
  columns: { flexDirection: 'row', gap: CELL_GAP },
  column: { flex: 1, gap: CELL_GAP },
  cell: { aspectRatio: 1, borderRadius: 3 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: SPACING.md },
  streak: { flex: 1 },
  legend: { flexDirection: 'row', alignItems: 'center', gap: CELL_GAP },
  legendCell: { width: 10 },
});
