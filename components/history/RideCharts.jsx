import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { createTimeLabels } from '../../utils/chartAxis';
import { formatDuration, formatNumber } from '../../utils/format';
import { Card } from '../Card';
import { SectionHeader } from '../SectionHeader';
import { StatRow, StatTile } from '../StatTile';
import { LineChart } from './LineChart';

const formatEffortDuration = (seconds) => (seconds < 60 ? `${seconds} sec` : `${seconds / 60} min`);

/** A reading per second over the whole class. Renders nothing for a series without readings. */
function SeriesCard({ title, unit, readings, durationMin, average, maximum, children, ...chartProps }) {
  const [selectedIndex, setSelectedIndex] = useState(null);
  const values = useMemo(
    () => Array.from({ length: Math.max(readings.length, durationMin * 60) }, (_, t) => readings[t] ?? null),
    [readings, durationMin],
  );
  if (maximum === null) return null;

  const formatReading = (value) => (value === null ? 'No reading' : `${formatNumber(value)} ${unit}`);
  const detail =
    selectedIndex === null
      ? `Peak ${formatReading(maximum)}`
      : `${formatDuration(selectedIndex)} · ${formatReading(values[selectedIndex])}`;
  return (
    <Card style={styles.card}>
      <SectionHeader title={title} detail={detail} />
      <LineChart
        {...chartProps}
        values={values}
        labels={createTimeLabels(values.length)}
        summary={`${title} over ${durationMin} minutes: average ${formatReading(average)}, peak ${formatReading(maximum)}`}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      {children}
    </Card>
  );
}

export function PowerCard({ detail }) {
  // Four tiles in a row have room for three digits.
  const hasWideEffort = detail.bestEfforts.some(({ powerW }) => powerW >= 1000);
  return (
    <SeriesCard
      title="Power"
      unit="W"
      readings={detail.series.powerW}
      durationMin={detail.durationMin}
      average={detail.avgPowerW}
      maximum={detail.maxPowerW}
    >
      <SectionHeader title="Best efforts" style={styles.effortsHeader} />
      <StatRow style={styles.efforts}>
        {detail.bestEfforts.map(({ durationSeconds, powerW }) => (
          <StatTile
            key={durationSeconds}
            label={formatEffortDuration(durationSeconds)}
            value={powerW}
            unit="W"
            style={hasWideEffort ? styles.wideEffort : styles.effort}
          />
        ))}
      </StatRow>
    </SeriesCard>
  );
}

export function HeartRateCard({ detail }) {
  return (
    <SeriesCard
      title="Heart rate"
      unit="bpm"
      color="danger"
      startsAtZero={false}
      readings={detail.series.hr}
      durationMin={detail.durationMin}
      average={detail.avgHr}
      maximum={detail.maxHr}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  effortsHeader: { marginTop: SPACING.sm },
  efforts: { flexWrap: 'wrap', gap: 6 },
  wideEffort: { minWidth: '40%' },
  effort: { paddingLeft: SPACING.sm },
});
