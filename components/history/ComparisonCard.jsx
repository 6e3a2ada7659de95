import { useState } from 'react';
import { View } from 'react-native';
import { LAYOUT, RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { createTimeLabels } from '../../utils/chartAxis';
import { formatDuration, formatNumber } from '../../utils/format';
import { formatFullDate } from '../../utils/resultText';
import { computeSplits, describeLead, describeSplits } from '../../utils/rideComparison';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { MetricValue } from '../MetricValue';
import { SectionHeader } from '../SectionHeader';
import { LineChart, VALUE_AXIS_WIDTH } from './LineChart';

const MAX_BAR_HEIGHT = 24;
const MIN_BAR_HEIGHT = 2;

function LegendEntry({ label, energy, color }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View accessible style={styles.legendEntry}>
      <View style={styles.legendName}>
        <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
        <AppText variant="caption" color="textSecondary" compact>
          {label}
        </AppText>
      </View>
      <MetricValue value={formatNumber(energy)} unit="kJ" />
    </View>
  );
}

/** A bar per part of the ride, aligned with the chart above: up for energy gained and down for energy lost. */
function SplitBars({ splits }) {
  const styles = useStyles();
  const largestChange = Math.max(...splits.map(({ energyGain }) => Math.abs(energyGain)));
  return (
    <View aria-hidden style={styles.splits}>
      <View style={styles.splitAxis}>
        {['Gain', 'Loss'].map((label) => (
          <AppText key={label} variant="micro" weight="regular" color="textSecondary" fixedSize>
            {label}
          </AppText>
        ))}
      </View>
      <View style={styles.splitBars}>
        <View style={styles.baseline} />
        {splits.map(({ energyGain }, index) => (
          <View key={index} style={styles.split}>
            {energyGain === 0 ? null : (
              <View
                style={[
                  styles.bar,
                  energyGain > 0 ? styles.gain : styles.loss,
                  {
                    height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * Math.abs(energyGain)) / largestChange),
                  },
                ]}
              />
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

function getReferenceName({ isPersonalBest, isExcludedFromBests, energy, comparison }) {
  if (isPersonalBest) return 'Previous best';
  return energy > comparison.energy && !isExcludedFromBests ? 'Next best' : 'Personal best';
}

/** Both rides' cumulative energy at equal fractions of their durations. */
export function ComparisonCard({ detail, onOpenResult }) {
  const styles = useStyles();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const { comparison, energyCurve, durationMin } = detail;
  const referenceName = getReferenceName(detail);
  const lastIndex = energyCurve.length - 1;
  const index = selectedIndex ?? lastIndex;
  const lead = describeLead(energyCurve[index] - comparison.energyCurve[index]);
  const splits = computeSplits(detail, comparison.energyCurve);

  return (
    <Card style={styles.card}>
      <View style={styles.content}>
        <SectionHeader
          title={`Vs ${referenceName.toLowerCase()}`}
          detail={
            selectedIndex === null
              ? lead
              : `${formatDuration((durationMin * 60 * index) / lastIndex)} · ${lead}`
          }
        />
        <View style={styles.legend}>
          <LegendEntry label="This ride" energy={energyCurve[index]} color="accent" />
          <LegendEntry label={referenceName} energy={comparison.energyCurve[index]} color="gold" />
        </View>
        <LineChart
          values={energyCurve}
          referenceValues={comparison.energyCurve}
          labels={createTimeLabels(durationMin * 60)}
          summary={`Energy against your ${referenceName.toLowerCase()}: ${describeLead(detail.energy - comparison.energy)} at the finish`}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
        <SplitBars splits={splits} />
        <AppText variant="footnote" color="textSecondary">
          {describeSplits(splits)}
        </AppText>
      </View>
      <ListRow
        leading={<Icon name="trophy" color="gold" />}
        title={comparison.className}
        subtitle={`${formatFullDate(comparison.localDate)} · ${comparison.durationMin} min`}
        onPress={() => onOpenResult(comparison.resultId)}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: 0, paddingBottom: SPACING.xs },
  content: { gap: SPACING.sm, padding: LAYOUT.cardPadding, paddingBottom: SPACING.xs },
  legend: { flexDirection: 'row' },
  legendEntry: { flex: 1 },
  legendName: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 12, height: 3, borderRadius: RADIUS.pill },
  splits: { flexDirection: 'row', height: 2 * MAX_BAR_HEIGHT, marginRight: SPACING.xs },
  splitAxis: { width: VALUE_AXIS_WIDTH, justifyContent: 'space-around' },
  splitBars: { flex: 1, flexDirection: 'row', gap: SPACING.xs },
  baseline: { position: 'absolute', top: '50%', left: 0, right: 0, height: 1, backgroundColor: colors.track },
  split: { flex: 1 },
  bar: { position: 'absolute', left: 0, right: 0, borderRadius: 3 },
  gain: { bottom: '50%', backgroundColor: colors.success },
  loss: { top: '50%', backgroundColor: colors.danger },
}));
