import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ListGroup, ListRow } from '../../components/ListRow';
import { AccountRows } from '../../components/profile/AccountRows';
import { MemberCard } from '../../components/profile/MemberCard';
import { PendingDeletionBanner } from '../../components/profile/PendingDeletionBanner';
import { PreferenceRows } from '../../components/profile/PreferenceRows';
import { Screen } from '../../components/Screen';
import { useDependencies } from '../../context/DependenciesContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMember, useRefetchMember } from '../../hooks/useMember';
import { usePrivacy } from '../../hooks/usePrivacy';
import { useStrap } from '../../hooks/useStrap';
import { useStudioTime } from '../../hooks/useStudioTime';
import { describePrivacy } from '../../utils/privacy';
import { describeStrap } from '../../utils/strap';

export function ProfileScreen({ navigation }) {
  const { appVersion } = useDependencies().services.device;
  const member = useMember();
  const refetchMember = useRefetchMember();
  const isOffline = useIsOffline();
  const { privacy, refetch: refetchPrivacy } = usePrivacy();
  const strap = useStrap();
  const { formatInstant } = useStudioTime();

  return (
    <Screen
      title="Profile"
      eyebrow={`Riding since ${formatInstant(member.createdAt, 'MMMM yyyy')}`}
      isOffline={isOffline}
      actions={
        <IconButton icon="pencil" label="Edit profile" onPress={() => navigation.navigate('EditProfile')} />
      }
      onRefresh={() => Promise.all([refetchMember(), refetchPrivacy()])}
    >
      {member.deletionRequestedAt ? <PendingDeletionBanner member={member} /> : null}
      <MemberCard member={member} privacy={privacy} />
      <ListGroup>
        <ListRow
          title="Home studio"
          icon="business-outline"
          value={member.homeStudio.name}
          onPress={() => navigation.navigate('ChangeStudio')}
        />
        <ListRow
          title="Privacy"
          icon="eye-outline"
          value={describePrivacy(privacy)}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          title="Heart rate strap"
          icon="heart-outline"
          value={describeStrap(strap)}
          onPress={() => navigation.navigate('ConnectHeartRate')}
        />
      </ListGroup>
      <PreferenceRows member={member} />
      <AccountRows member={member} />
      <View style={styles.about}>
        <Button
          label="Privacy policy"
          variant="text"
          size="medium"
          onPress={() => navigation.navigate('PrivacyPolicy')}
        />
        <AppText variant="footnote" color="textSecondary">
          Pedalume {appVersion}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ about: { alignItems: 'center' } });
