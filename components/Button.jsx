import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { LAYOUT, RADIUS, SPACING } from '../constants/theme';
import { useControlColor } from '../context/SurfaceContext';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

const SIZES = {
  large: { textVariant: 'headline', iconSize: 20 },
  medium: { textVariant: 'callout', iconSize: 16 },
};

function useButtonColors(variant, disabled) {
  const { colors } = useTheme();
  const controlColor = useControlColor();
  if (disabled) {
    return {
      foreground: 'textSecondary',
      backgroundColor: variant === 'text' ? undefined : colors.neutralTint,
    };
  }
  return {
    primary: { foreground: 'onAccent', backgroundColor: colors.accent },
    secondary: { foreground: 'text', backgroundColor: controlColor },
    destructive: { foreground: 'danger', backgroundColor: controlColor },
    inverse: { foreground: 'text', backgroundColor: colors.background },
    text: { foreground: 'accent' },
  }[variant];
}

/** While `loading` it ignores presses and keeps its size. The `inverse` variant is for an accent card. */
export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  loading = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const { foreground, backgroundColor } = useButtonColors(variant, disabled && !loading);
  const isTextOnly = variant === 'text';
  const { textVariant, iconSize } = SIZES[size];

  return (
    <PressableScale
      aria-label={label}
      aria-busy={loading}
      {...pressableProps}
      disabled={disabled || loading}
      style={[styles.button, isTextOnly ? styles.textOnly : styles[size], { backgroundColor }, style]}
    >
      <View style={[styles.content, loading && styles.transparent]}>
        {icon ? <Icon name={icon} size={iconSize} color={foreground} /> : null}
        <AppText
          variant={isTextOnly && size === 'large' ? 'body' : textVariant}
          weight={isTextOnly ? 'semibold' : 'bold'}
          color={foreground}
          align="center"
          compact
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {loading ? <ActivityIndicator color={colors[foreground]} style={StyleSheet.absoluteFill} /> : null}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: LAYOUT.touchTarget, minWidth: LAYOUT.touchTarget, justifyContent: 'center' },
  large: {
    minHeight: LAYOUT.controlHeight,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  medium: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs, borderRadius: RADIUS.pill },
  textOnly: { paddingVertical: SPACING.xs },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  label: { flexShrink: 1 },
  transparent: { opacity: 0 },
});
