import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

/** `progress` is clamped to 0..1, and NaN counts as 0. Without a `label` the bar is decorative. */
export function ProgressBar({ progress, color = 'accent', height = 4, label, style }) {
  const { colors } = useTheme();
  const percent = Math.min(Math.max(progress || 0, 0), 1) * 100;
  const accessibilityProps = label
    ? {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(percent),
      }
    : { 'aria-hidden': true };
  return (
    <View {...accessibilityProps} style={[styles.rounded, { height, backgroundColor: colors.track }, style]}>
      <View style={[styles.rounded, { height, width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  rounded: { borderRadius: RADIUS.pill, overflow: 'hidden' },
});
