import { StyleSheet, Text } from 'react-native';
import { FONT_FAMILIES, MAX_FONT_SCALE, TYPE_SCALE } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

// Inter's ascent plus descent, as a fraction of the font size.
const NATURAL_LINE_HEIGHT_RATIO = 1.21;
const FIXED_SIZE_PROPS = { allowFontScaling: false, testID: 'fixedSizeText' };

/**
 * With a fixed `lineHeight`, `adjustsFontSizeToFit` shrinks native text to 4 pt whenever pixel rounding leaves its
 * frame slightly shorter than the line. Margins give the font's own line the same height in the layout.
 */
function convertLineHeightToMargins({ lineHeight, ...typeStyle }) {
  const marginVertical = (lineHeight - typeStyle.fontSize * NATURAL_LINE_HEIGHT_RATIO) / 2;
  return { ...typeStyle, marginVertical, includeFontPadding: false };
}

/**
 * `variant` is a key of TYPE_SCALE, `color` of `theme.colors` and `weight` of FONT_FAMILIES. With `fixedSize` the
 * text ignores the system's font scale.
 */
export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  tabular,
  compact,
  fixedSize,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const typeStyle = TYPE_SCALE[variant];
  const isHeadingSize = typeStyle.fontSize >= TYPE_SCALE.subtitle.fontSize;
  return (
    <Text
      maxFontSizeMultiplier={compact || isHeadingSize ? MAX_FONT_SCALE.compact : MAX_FONT_SCALE.content}
      {...(fixedSize && FIXED_SIZE_PROPS)}
      {...textProps}
      style={[
        textProps.adjustsFontSizeToFit ? convertLineHeightToMargins(typeStyle) : typeStyle,
        { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        align && { textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
