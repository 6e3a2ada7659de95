import { StyleSheet, View } from 'react-native';

import { LAYOUT, SPACING } from '../../constants/theme';
import { MISSING_VALUE } from '../../utils/format';
import { AppText } from '../AppText';
import { Card } from '../Card';

/**
 * The frame of one live metric, read as a single element: "Power: 247 W, avg 181 · max 412". `backdrop` is drawn
 * behind the content, and `note` shares the label's line.
 */
export function MetricTile({ label, value, unit, spokenDetail, note, backdrop, isCompact, style, children }) {
  const reading = value === null ? MISSING_VALUE : `${value} ${unit}`;
  return (
    <Card
      accessible
      aria-label={[`${label}: ${reading}`, spokenDetail ?? note].filter(Boolean).join(', ')}
      style={[styles.tile, isCompact && styles.compact, style]}
    >
      {backdrop}
      <View style={styles.labelRow}>
        <AppText
          variant={isCompact ? 'label' : 'eyebrow'}
          color="textSecondary"
          compact
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.label}
        >
          {label}
        </AppText>
        {note ? (
          <AppText variant="footnote" color="textSecondary" tabular compact>
            {note}
          </AppText>
        ) : null}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingVertical: SPACING.md,
    paddingHorizontal: LAYOUT.cardPadding,
    overflow: 'hidden',
  },
  compact: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.md },
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 17,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});
