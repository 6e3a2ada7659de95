import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';

// Bar heights as fractions of the tallest: the effort profile of an interval class.
const BAR_HEIGHTS = [0.14, 0.19, 0.17, 0.29, 0.38, 0.26, 0.43, 0.54, 0.39, 0.62, 0.77, 0.57, 0.85, 1];
const BAR_TO_SLOT_RATIO = 0.73;
const SLOT_PERCENT = 100 / (BAR_HEIGHTS.length - 1 + BAR_TO_SLOT_RATIO);
const FIRST_BAR_OPACITY = 0.35;

/** The rising bars, stretched to the parent's width. */
export function BrandMark({ height = 180, style }) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={[{ height }, style]}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={1} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0.06} />
          </LinearGradient>
        </Defs>
        {BAR_HEIGHTS.map((fraction, index) => (
          <Rect
            key={index}
            x={`${index * SLOT_PERCENT}%`}
            y={height * (1 - fraction)}
            width={`${SLOT_PERCENT * BAR_TO_SLOT_RATIO}%`}
            height={height * fraction}
            rx={6}
            fill={`url(#${gradientId})`}
            opacity={FIRST_BAR_OPACITY + ((1 - FIRST_BAR_OPACITY) * index) / (BAR_HEIGHTS.length - 1)}
          />
        ))}
      </Svg>
    </View>
  );
}
