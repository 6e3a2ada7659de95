import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { LAYOUT, RADIUS, SPACING, TONES } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

const SIZES = {
  medium: { textVariant: 'footnote', iconSize: 14 },
  small: { textVariant: 'micro', iconSize: 11 },
};

/** A status pill. With `onPress` it is a button whose touch target extends beyond the pill. */
export function Chip({
  label,
  tone = 'neutral',
  size = 'medium',
  icon,
  onPress,
  loading = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[disabled && !loading ? 'neutral' : tone];
  const { textVariant, iconSize } = SIZES[size];

  const pill = (
    <View style={[styles.pill, styles[size], { backgroundColor: colors[background] }, !onPress && style]}>
      <View style={[styles.content, loading && styles.transparent]}>
        {icon ? <Icon name={icon} size={iconSize} color={foreground} /> : null}
        <AppText
          variant={textVariant}
          weight="bold"
          color={foreground}
          compact
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {loading ? <ActivityIndicator color={colors[foreground]} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
  if (!onPress) return pill;

  return (
    <PressableScale
      aria-label={label}
      aria-busy={loading}
      pressedScale={0.94}
      {...pressableProps}
      disabled={disabled || loading}
      onPress={onPress}
      style={[styles.target, style]}
    >
      {pill}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: LAYOUT.touchTarget, minWidth: LAYOUT.touchTarget, justifyContent: 'center' },
  pill: { justifyContent: 'center', borderRadius: RADIUS.pill },
  medium: { minHeight: 30, paddingHorizontal: 14 },
  small: { minHeight: 20, paddingHorizontal: SPACING.sm },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 5 },
  label: { flexShrink: 1 },
  transparent: { opacity: 0 },
});
