import { useEffect, useState } from 'react';
import { AccessibilityInfo, TextInput, View } from 'react-native';
import { FONT_FAMILIES, LAYOUT, MAX_FONT_SCALE, RADIUS, SPACING, TYPE_SCALE } from '../constants/theme';
import { useControlColor } from '../context/SurfaceContext';
import { createThemedStyles, useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

const PASSWORD_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false };

/** An inline error, announced to screen readers whenever `message` changes. */
function FieldError({ message }) {
  const styles = useStyles();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <View role="alert" style={styles.error}>
      <Icon name="alert-circle" size={17} color="danger" />
      <AppText variant="footnote" color="danger" style={styles.errorText}>
        {message}
      </AppText>
    </View>
  );
}

/** A labelled TextInput, which receives `ref` and all other props. `error` replaces `hint`. */
export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  unit,
  isPassword = false,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const controlColor = useControlColor();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      {isLabelHidden ? null : (
        <AppText aria-hidden variant="eyebrow" color="textSecondary">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          { backgroundColor: controlColor },
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
      >
        {icon ? <Icon name={icon} color="textSecondary" style={styles.icon} /> : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint ?? unit}
          secureTextEntry={isPassword && !isRevealed}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE.content}
          {...(isPassword && PASSWORD_INPUT_PROPS)}
          {...inputProps}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, inputStyle]}
        />
        {unit ? (
          <AppText color="textSecondary" style={styles.unit}>
            {unit}
          </AppText>
        ) : null}
        {isPassword ? (
          <PressableScale
            aria-label={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.reveal}
          >
            <Icon name={isRevealed ? 'eye-off-outline' : 'eye-outline'} color="textSecondary" />
          </PressableScale>
        ) : null}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="footnote" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: LAYOUT.controlHeight,
    borderRadius: RADIUS.tile,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: SPACING.md,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TYPE_SCALE.rowTitle.fontSize,
    color: colors.text,
  },
  icon: { marginLeft: SPACING.md, marginRight: -SPACING.xs },
  unit: { marginRight: SPACING.md },
  reveal: { width: LAYOUT.touchTarget, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  error: { flexDirection: 'row', gap: 6, marginTop: SPACING.xxs },
  errorText: { flex: 1 },
}));
