import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { LAYOUT, RADIUS } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

const PULSE_DURATION_MS = 900;
const PULSE_MIN_OPACITY = 0.45;

/** A pulsing placeholder. Give it the size of the content that replaces it. */
export function Skeleton({ width, height, radius = RADIUS.card }) {
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isMotionReduced) return;
    opacity.set(withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [isMotionReduced, opacity]);

  const backgroundColor = isDark ? colors.tile : colors.track;
  return (
    <Animated.View
      aria-hidden
      style={[{ width, height, borderRadius: radius, backgroundColor }, pulseStyle]}
    />
  );
}

/** A column of card placeholders, one per entry of `heights`, that screen readers announce as `label`. */
export function SkeletonList({ heights, label = 'Loading' }) {
  return (
    <View accessible role="progressbar" aria-label={label} aria-busy style={styles.list}>
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: LAYOUT.cardGap },
});
