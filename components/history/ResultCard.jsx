import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { formatNumber } from '../../utils/format';
import { describeResult, hasBikeData, hasZoneTime } from '../../utils/resultText';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { MetricValue } from '../MetricValue';
import { ZoneBar } from '../ZoneBar';

export const ResultCard = memo(function ResultCard({ result, onOpen }) {
  const description = describeResult(result);
  const energy = hasBikeData(result) ? formatNumber(result.energy) : null;
  const spokenParts = [
    result.className,
    description,
    energy && `${energy} kilojoules`,
    result.isPersonalBest && 'personal best',
    result.isExcludedFromBests && 'excluded from personal bests',
  ];
  return (
    <Card
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => onOpen(result.id)}
      style={styles.card}
    >
      <View style={styles.row}>
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText variant="rowTitle" style={styles.title}>
              {result.className}
            </AppText>
            {result.isPersonalBest ? <Chip label="PB" icon="trophy" tone="accent" size="small" /> : null}
            {result.isExcludedFromBests ? <Chip label="Excluded" size="small" /> : null}
          </View>
          <AppText variant="footnote" color="textSecondary">
            {description}
          </AppText>
        </View>
        <MetricValue variant="title" value={energy} unit="kJ" />
      </View>
      {hasZoneTime(result) ? <ZoneBar zoneSeconds={result.zoneSeconds} /> : null}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, paddingTop: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xxs },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  title: { flexShrink: 1 },
});
