import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useLive } from '../../hooks/useLive';
import { useMember } from '../../hooks/useMember';
import { formatNumber, MISSING_VALUE } from '../../utils/format';
import { convertDistance, convertSpeed, UNIT_LABELS } from '../../utils/units';
import { AppText } from '../AppText';
import { MetricValue } from '../MetricValue';
import { MetricTile } from './MetricTile';

const METRICS = {
  energy: { label: 'Energy', getUnit: () => 'kJ', getValue: (sample) => sample.energy },
  calories: { label: 'Calories', getUnit: () => 'kcal', getValue: (sample) => sample.calories },
  speed: {
    label: 'Speed',
    fractionDigitCount: 1,
    getUnit: (units) => UNIT_LABELS[units].speed,
    getValue: (sample, units) => convertSpeed(sample.speedKmh, units),
  },
  distance: {
    label: 'Distance',
    fractionDigitCount: 1,
    getUnit: (units) => UNIT_LABELS[units].distance,
    getValue: (sample, units) => convertDistance(sample.distanceKm, units),
  },
};

/** `metricName` is a key of METRICS. A compact tile is a quarter of the row, so its unit goes under the value. */
export function SecondaryTile({ metricName, isCompact }) {
  const { label, fractionDigitCount, getUnit, getValue } = METRICS[metricName];
  const units = useMember().units;
  const unit = getUnit(units);
  // Selecting the text skips the render when only the hidden decimals change.
  const valueText = useLive(({ sample }) => {
    const value = sample && getValue(sample, units);
    return value === null ? null : formatNumber(value, fractionDigitCount);
  });

  return (
    <MetricTile
      label={label}
      value={valueText}
      unit={unit}
      isCompact={isCompact}
      style={isCompact && styles.narrow}
    >
      {isCompact ? (
        <>
          <AppText
            variant="subtitle"
            color={valueText ? 'text' : 'textSecondary'}
            tabular
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {valueText ?? MISSING_VALUE}
          </AppText>
          <AppText variant="micro" color="textSecondary" compact>
            {unit}
          </AppText>
        </>
      ) : (
        <MetricValue value={valueText} unit={unit} variant="metric" />
      )}
    </MetricTile>
  );
}

const styles = StyleSheet.create({
  narrow: { alignItems: 'center', paddingHorizontal: SPACING.xxs },
});
