import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { formatCount, formatNumber, formatOrdinal } from '../../utils/format';
import { describeBestStatus, hasBikeData } from '../../utils/resultText';
import { convertDistance, UNIT_LABELS } from '../../utils/units';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { MetricValue } from '../MetricValue';
import { StatRow, StatTile } from '../StatTile';

const formatReading = (value, digitCount) => (value === null ? null : formatNumber(value, digitCount));

function BestStatus({ result }) {
  const { icon, text, color } = describeBestStatus(result);
  return (
    <View style={styles.status}>
      <Icon name={icon} size={15} color={color} />
      <AppText variant="callout" weight="semibold" color={color} style={styles.shrinking}>
        {text}
      </AppText>
    </View>
  );
}

function EnergyCard({ result }) {
  return (
    <Card accessible style={styles.energyCard}>
      <View style={styles.energy}>
        <MetricValue variant="display" value={formatNumber(result.energy)} unit="kJ" />
        <BestStatus result={result} />
      </View>
      <View>
        <AppText variant="largeTitle" align="right" fixedSize>
          {formatOrdinal(result.rank)}
        </AppText>
        <AppText variant="footnote" color="textSecondary" align="right" compact>
          of {formatCount(result.riders, 'rider')}
        </AppText>
      </View>
    </Card>
  );
}

function AttendanceCard({ result }) {
  return (
    <Card accessible style={styles.attendanceCard}>
      <MetricValue variant="display" value={formatNumber(result.durationMin)} unit="min" />
      <BestStatus result={result} />
      <AppText variant="footnote" color="textSecondary" style={styles.note}>
        Your bike sent no data, so this ride has no energy or rank. It still counts towards your streak and
        class milestones.
      </AppText>
    </Card>
  );
}

/** The ride's totals. A ride without bike data shows only what was measured. */
export function RideSummary({ result, units }) {
  const heartRateTiles = (
    <>
      <StatTile label="Avg HR" value={formatReading(result.avgHr)} unit="bpm" />
      <StatTile label="Max HR" value={formatReading(result.maxHr)} unit="bpm" />
    </>
  );
  if (!hasBikeData(result)) {
    return (
      <>
        <AttendanceCard result={result} />
        {result.avgHr === null ? null : <StatRow>{heartRateTiles}</StatRow>}
      </>
    );
  }
  return (
    <>
      <EnergyCard result={result} />
      <StatRow>
        <StatTile label="Avg power" value={formatReading(result.avgPowerW)} unit="W" />
        {heartRateTiles}
      </StatRow>
      <StatRow>
        <StatTile label="Cadence" value={formatReading(result.avgCadenceRpm)} unit="rpm" />
        <StatTile
          label="Distance"
          value={formatReading(convertDistance(result.distanceKm, units), 1)}
          unit={UNIT_LABELS[units].distance}
        />
        <StatTile label="Calories" value={formatNumber(result.calories)} unit="kcal" />
      </StatRow>
    </>
  );
}

const styles = StyleSheet.create({
  energyCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.md },
  attendanceCard: { paddingTop: SPACING.md },
  energy: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinking: { flexShrink: 1 },
  note: { marginTop: SPACING.sm },
});
