import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { LAYOUT, RADIUS, SPACING, TONES } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

/**
 * An inline status. With `isSingleLine` the title shrinks instead of wrapping, so that the height is constant.
 * With `isAnnounced` a screen reader speaks each new title and message.
 */
export function Banner({
  tone = 'accent',
  icon,
  title,
  message,
  detail,
  actionLabel,
  onAction,
  isSingleLine = false,
  isAnnounced = tone === 'danger',
}) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  useEffect(() => {
    if (isAnnounced) AccessibilityInfo.announceForAccessibility(message ? `${title} ${message}` : title);
  }, [isAnnounced, title, message]);

  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      {icon ? <Icon name={icon} size={18} color={foreground} /> : null}
      <View style={styles.texts}>
        <AppText
          variant="callout"
          weight="semibold"
          color={foreground}
          compact
          numberOfLines={isSingleLine ? 1 : undefined}
          adjustsFontSizeToFit={isSingleLine}
        >
          {title}
        </AppText>
        {message ? <AppText variant="footnote">{message}</AppText> : null}
      </View>
      {detail ? (
        <AppText variant="callout" weight="semibold" color={foreground} tabular compact>
          {detail}
        </AppText>
      ) : null}
      {onAction ? (
        <PressableScale onPress={() => onAction()} style={styles.action}>
          <AppText variant="callout" weight="bold" compact>
            {actionLabel}
          </AppText>
        </PressableScale>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: LAYOUT.bannerHeight,
    paddingHorizontal: LAYOUT.cardPadding,
    borderRadius: RADIUS.card,
  },
  texts: { flex: 1, gap: SPACING.xxs, paddingVertical: 9 },
  action: {
    minHeight: LAYOUT.touchTarget,
    minWidth: LAYOUT.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
