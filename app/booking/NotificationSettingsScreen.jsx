import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListGroup, ListRow } from '../../components/ListRow';
import { NotificationPermissionCard } from '../../components/schedule/NotificationPermissionCard';
import { OfflineNotice } from '../../components/schedule/OfflineNotice';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { ToggleRow } from '../../components/ToggleRow';
import { useErrorToast } from '../../components/useErrorToast';
import { SPACING } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMember } from '../../hooks/useMember';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useUpdateProfile } from '../../hooks/useProfile';

const PERMISSION_EYEBROWS = {
  granted: 'On for this phone',
  denied: 'Off for this phone',
  undetermined: 'Not turned on yet',
};

export function NotificationSettingsScreen({ navigation }) {
  const member = useMember();
  const isOffline = useIsOffline();
  const showErrorToast = useErrorToast();
  const { permission, requestPermission } = useNotificationPermission();
  const { mutate: updateProfile, isPending, variables: pendingChanges } = useUpdateProfile();

  return (
    <Screen title="Notifications" eyebrow={PERMISSION_EYEBROWS[permission] ?? ''} onBack={navigation.goBack}>
      {permission === 'denied' || permission === 'undetermined' ? (
        <NotificationPermissionCard isDenied={permission === 'denied'} onRequest={requestPermission} />
      ) : null}
      {isOffline ? <OfflineNotice message="You can change this once you reconnect." /> : null}
      <ListGroup>
        <ToggleRow
          icon="alarm-outline"
          title="Class reminders"
          subtitle="An hour before each class"
          value={isPending ? pendingChanges.remindersEnabled : member.remindersEnabled}
          disabled={isOffline || isPending}
          onValueChange={(remindersEnabled) =>
            updateProfile({ remindersEnabled }, { onError: showErrorToast })
          }
        />
      </ListGroup>
      <SectionHeader title="Always included" />
      <ListGroup>
        <ListRow
          icon="people-outline"
          title="Waitlist updates"
          subtitle="You get a spot, or your deadline passes"
        />
        <ListRow
          icon="swap-horizontal"
          title="Class changes"
          subtitle="Time, instructor, bike or cancellation"
        />
      </ListGroup>
      <AppText variant="footnote" color="textSecondary" style={styles.footnote}>
        Everything also arrives in your inbox on Schedule.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.xs },
});
