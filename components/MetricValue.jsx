import { StyleSheet, View } from 'react-native';
import { SPACING, TYPE_SCALE } from '../constants/theme';
import { MISSING_VALUE } from '../utils/format';
import { AppText } from './AppText';

const UNIT_VARIANTS = {
  hero: 'subtitle',
  display: 'body',
  largeTitle: 'body',
  metric: 'body',
  title: 'callout',
};

/** A number in tabular numerals with its unit on the same baseline. A null `value` shows a dash. */
export function MetricValue({
  value,
  unit,
  variant = 'subtitle',
  color = 'text',
  unitColor = 'textSecondary',
  style,
  valueStyle,
}) {
  const hasValue = value !== null && value !== undefined;
  return (
    <View style={[styles.row, style]}>
      <AppText
        variant={variant}
        color={hasValue ? color : 'textSecondary'}
        tabular
        compact
        // These sizes are legible unscaled, and Live needs the height for its seven tiles.
        fixedSize={TYPE_SCALE[variant].fontSize >= TYPE_SCALE.largeTitle.fontSize}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[styles.value, valueStyle]}
      >
        {hasValue ? value : MISSING_VALUE}
      </AppText>
      {unit ? (
        <AppText
          variant={UNIT_VARIANTS[variant] ?? 'caption'}
          weight="regular"
          color={unitColor}
          compact
          style={styles.unit}
        >
          {unit}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  value: { flexShrink: 1 },
  unit: { flexShrink: 0 },
});
