import { StyleSheet, View } from 'react-native';
import { LAYOUT, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

/** The card around related ListRows and ToggleRows. */
export function ListGroup({ children, ...cardProps }) {
  return (
    <Card {...cardProps} style={styles.group}>
      {children}
    </Card>
  );
}

/** A settings or menu row. `leading` and `trailing` are nodes that replace the icon and the chevron. */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  onPress,
  showChevron = Boolean(onPress),
  isDestructive = false,
  disabled = false,
  ...pressableProps
}) {
  const enabledColor = isDestructive ? 'danger' : 'text';
  const color = disabled ? 'textSecondary' : enabledColor;
  const content = (
    <>
      {leading ?? (icon ? <Icon name={icon} color={color} /> : null)}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="rowTitle" weight="medium" color={color} style={styles.shrinking}>
            {title}
          </AppText>
          {value ? (
            <AppText variant="callout" color="textSecondary" style={styles.shrinking}>
              {value}
            </AppText>
          ) : null}
        </View>
        {subtitle ? (
          <AppText variant="footnote" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing ?? (showChevron ? <Icon name="chevron-forward" size={16} color="muted" /> : null)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <PressableScale
      aria-label={[title, value, subtitle].filter(Boolean).join(', ')}
      {...pressableProps}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: SPACING.xs, paddingHorizontal: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 47,
    paddingVertical: 10,
    paddingHorizontal: LAYOUT.cardPadding,
  },
  texts: { flex: 1 },
  // A value that does not fit beside the title wraps below it.
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  shrinking: { flexShrink: 1 },
});
