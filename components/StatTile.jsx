import { StyleSheet, View } from 'react-native';
import { LAYOUT, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { MetricValue } from './MetricValue';

/** One figure over its label. Tiles share the width of a StatRow equally. */
export function StatTile({ value, unit, label, style }) {
  const spokenValue = value === null || value === undefined ? 'no data' : [value, unit].join(' ').trim();
  return (
    <Card accessible aria-label={`${label}: ${spokenValue}`} style={[styles.tile, style]}>
      <MetricValue value={value} unit={unit} />
      <AppText variant="label" color="textSecondary" compact>
        {label}
      </AppText>
    </Card>
  );
}

export function StatRow({ children, style }) {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 3, paddingTop: 10, paddingBottom: SPACING.md, paddingRight: SPACING.xs },
  row: { flexDirection: 'row', gap: LAYOUT.cardGap },
});
