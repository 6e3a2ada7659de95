import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

export const ZONE_METER_HEIGHT = 8;

/** Five segments with the one at `zoneIndex` lit. Decorative: the zone's number appears as text beside it. */
export function ZoneMeter({ zoneIndex }) {
  const { zoneColors } = useTheme();
  return (
    <View aria-hidden style={styles.meter}>
      {zoneColors.map((color, index) => (
        <View
          key={color}
          style={[styles.segment, { backgroundColor: color }, index === zoneIndex && styles.lit]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, height: ZONE_METER_HEIGHT },
  segment: { flex: 1, height: 4, borderRadius: RADIUS.pill, opacity: 0.35 },
  lit: { height: ZONE_METER_HEIGHT, opacity: 1 },
});
