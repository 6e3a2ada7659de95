import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useDependencies } from '../../context/DependenciesContext';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';

/** Offers the system prompt or, once that was refused, the phone's settings. */
export function NotificationPermissionCard({ isDenied, onRequest }) {
  const { device } = useDependencies().services;
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Icon
          name={isDenied ? 'notifications-off' : 'notifications'}
          color={isDenied ? 'warning' : 'accent'}
        />
        <AppText role="heading" variant="headline" style={styles.title}>
          {isDenied ? 'Notifications are off' : "Know the moment you're in"}
        </AppText>
      </View>
      <AppText variant="callout" color="textSecondary">
        {isDenied
          ? "Your phone won't show reminders or waitlist spots until you allow notifications for Pedalume in Settings."
          : 'Get a reminder before class, and hear straight away when a waitlist spot becomes yours.'}
      </AppText>
      <Button
        label={isDenied ? 'Open Settings' : 'Turn on notifications'}
        size="medium"
        onPress={() => (isDenied ? device.openSettings() : onRequest())}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  button: { marginTop: SPACING.xs },
});
