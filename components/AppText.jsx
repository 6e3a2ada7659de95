import { StyleSheet, Text } from 'react-native';
import { FONT_FAMILIES, MAX_FONT_SCALE, TYPE_SCALE } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

/** `variant` is a key of TYPE_SCALE, `color` of `theme.colors` and `weight` of FONT_FAMILIES. */
export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  tabular,
  compact,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const isHeadingSize = TYPE_SCALE[variant].fontSize >= TYPE_SCALE.subtitle.fontSize;
  return (
    <Text
      maxFontSizeMultiplier={compact || isHeadingSize ? MAX_FONT_SCALE.compact : MAX_FONT_SCALE.content}
      {...textProps}
      style={[
        TYPE_SCALE[variant],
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
