import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';

const PIECE_COUNT = 32;
const DURATION_MS = 2400;
const GOLDEN_RATIO = 0.618;

function ConfettiPiece({ index, progress, color }) {
  const { width, height } = useWindowDimensions();
  // Multiples of the golden ratio spread evenly over 0..1 without a visible pattern.
  const spread = (index * GOLDEN_RATIO) % 1;
  const distanceX = (spread - 0.5) * width * 1.1;
  const riseHeight = (0.15 + (0.55 * index) / PIECE_COUNT) * height;

  const pieceStyle = useAnimatedStyle(() => {
    const t = progress.get();
    return {
      opacity: Math.min(1, 4 * (1 - t)),
      transform: [
        { translateX: distanceX * (1 - (1 - t) ** 3) },
        { translateY: height * t * t - riseHeight * t },
        { rotate: `${(index % 2 === 0 ? 1 : -1) * (360 + 40 * index) * t}deg` },
      ],
    };
  });
  return <Animated.View style={[styles.piece, { backgroundColor: color }, pieceStyle]} />;
}

/** One burst over the parent view, starting on mount. */
export function Confetti() {
  const { colors } = useTheme();
  const palette = [colors.accent, colors.gold, colors.success, colors.danger];
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
  }, [progress]);

  return (
    <View testID="confetti" aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece
          key={index}
          index={index}
          progress={progress}
          color={palette[index % palette.length]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', top: '26%', left: '50%', width: 7, height: 12, borderRadius: 2 },
});
