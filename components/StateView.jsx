import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LAYOUT, RADIUS, SPACING, TONES } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const KIND_DEFAULTS = {
  empty: { icon: 'bicycle', tone: 'accent' },
  error: {
    icon: 'alert',
    tone: 'danger',
    title: "That didn't load",
    message: 'Check your connection and try again.',
    actionLabel: 'Try again',
  },
  offline: {
    icon: 'cloud-offline',
    tone: 'warning',
    title: "You're offline",
    message: "This will load as soon as you're back online.",
    actionLabel: 'Try again',
  },
};

// Ordered from the icon outwards; the left side mirrors the right.
const SIDE_BARS = [
  { height: 48, opacity: 0.5 },
  { height: 26, opacity: 0.34 },
  { height: 34, opacity: 0.22 },
  { height: 14, opacity: 0.14 },
];

function StateIllustration({ icon, tone, isCompact }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const bars = SIDE_BARS.map((bar) => (
    <View key={bar.height} style={[styles.bar, bar, { backgroundColor: colors[foreground] }]} />
  ));
  return (
    <View aria-hidden style={[styles.illustration, !isCompact && styles.illustrationSpacing]}>
      {[...bars].reverse()}
      <View style={[styles.disc, isCompact && styles.compactDisc, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={isCompact ? 26 : 36} color={foreground} />
      </View>
      {bars}
    </View>
  );
}

/** An empty, error or offline state, centred in the free space. `kind` supplies defaults for omitted props. */
export function StateView({
  kind = 'empty',
  icon,
  tone,
  title,
  message,
  actionLabel,
  onAction,
  children,
  style,
}) {
  const defaults = KIND_DEFAULTS[kind];
  const messageText = message ?? defaults.message;
  // On a short screen the action must stay above the tab bar.
  const isCompact = useWindowDimensions().height < LAYOUT.compactWindowHeight;
  return (
    <View style={[styles.container, isCompact && styles.compactContainer, style]}>
      <StateIllustration icon={icon ?? defaults.icon} tone={tone ?? defaults.tone} isCompact={isCompact} />
      <AppText role="heading" variant="subtitle" align="center" style={styles.text}>
        {title ?? defaults.title}
      </AppText>
      {messageText ? (
        <AppText color="textSecondary" align="center" style={styles.text}>
          {messageText}
        </AppText>
      ) : null}
      {onAction ? (
        <Button
          label={actionLabel ?? defaults.actionLabel}
          size="medium"
          onPress={() => onAction()}
          style={styles.action}
        />
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  compactContainer: { paddingVertical: SPACING.sm },
  illustration: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  illustrationSpacing: { marginBottom: SPACING.md },
  compactDisc: { width: 56, height: 56 },
  disc: {
    width: 80,
    height: 80,
    marginHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bar: { width: 8, borderRadius: RADIUS.pill },
  text: { maxWidth: 300 },
  action: { marginTop: SPACING.md, paddingHorizontal: SPACING.xl },
});
