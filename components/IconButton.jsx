import { ActivityIndicator, View } from 'react-native';
import { LAYOUT, RADIUS, SPACING } from '../constants/theme';
import { useControlColor } from '../context/SurfaceContext';
import { createThemedStyles, useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

const CIRCLE_SIZE = 36;
const MAX_BADGE_COUNT = 9;

/** `label` is the accessible name, and should state what a `badgeCount` counts. */
export function IconButton({
  icon,
  label,
  badgeCount = 0,
  isActive = false,
  loading = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const controlColor = useControlColor();
  const enabledColor = isActive ? 'accent' : 'textSecondary';
  return (
    <PressableScale
      aria-label={label}
      aria-busy={loading}
      pressedScale={0.92}
      {...pressableProps}
      disabled={disabled || loading}
      style={[styles.target, style]}
    >
      <View style={[styles.circle, { backgroundColor: isActive ? colors.accentTint : controlColor }]}>
        {loading ? (
          <ActivityIndicator color={colors.textSecondary} />
        ) : (
          <Icon name={icon} size={19} color={disabled ? 'muted' : enabledColor} />
        )}
      </View>
      {badgeCount > 0 ? (
        <View style={styles.badge}>
          <AppText variant="micro" weight="bold" color="onAccent" fixedSize>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      ) : null}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    width: LAYOUT.touchTarget,
    height: LAYOUT.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 18,
    height: 18,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
