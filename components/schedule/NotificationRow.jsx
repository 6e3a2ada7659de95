import { View } from 'react-native';

import { RADIUS, SPACING, TONES } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { formatRelativeTime } from '../../utils/format';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';

const KIND_ICONS = {
  promotion: { icon: 'checkmark', tone: 'success' },
  reminder: { icon: 'alarm', tone: 'accent' },
  classChanged: { icon: 'swap-horizontal', tone: 'warning' },
  classCancelled: { icon: 'close', tone: 'danger' },
  waitlistExpired: { icon: 'hourglass', tone: 'neutral' },
};

export function NotificationRow({ notification, isNew, now, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { kind, title, body, createdAt } = notification;
  const { icon, tone } = KIND_ICONS[kind];
  // `now` advances in steps, so it can be earlier than a notification that has just arrived.
  const age = formatRelativeTime(Math.min(Date.parse(createdAt), now), now);

  return (
    <Card
      aria-label={`${isNew ? 'New: ' : ''}${title}. ${body} ${age}`}
      onPress={onPress}
      style={styles.card}
    >
      <View style={[styles.disc, { backgroundColor: colors[TONES[tone].background] }]}>
        <Icon name={icon} size={18} color={TONES[tone].foreground} />
      </View>
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="rowTitle" style={styles.title}>
            {title}
          </AppText>
          {isNew ? <View style={styles.dot} /> : null}
        </View>
        <AppText variant="callout" color={isNew ? 'text' : 'textSecondary'}>
          {body}
        </AppText>
        <AppText variant="caption" color="textSecondary" style={styles.age}>
          {age}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', gap: SPACING.md },
  disc: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  texts: { flex: 1, gap: SPACING.xxs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
  age: { marginTop: SPACING.xxs },
}));
