import { IconButton } from '../../components/IconButton';
import { OptionSheet } from '../../components/OptionSheet';
import { DeletionSheet } from '../../components/profile/DeletionSheet';
import { StudioFinder } from '../../components/profile/StudioFinder';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useMember } from '../../hooks/useMember';
import { useSignOut } from '../../hooks/useSession';
import { useSheet } from '../../hooks/useSheet';

const ACCOUNT_OPTIONS = [
  { value: 'signOut', label: 'Sign out', icon: 'log-out-outline' },
  { value: 'deleteAccount', label: 'Delete account', icon: 'trash-outline', isDestructive: true },
];

export function StudioPickerScreen() {
  const member = useMember();
  const signOut = useSignOut();
  const accountMenu = useSheet();
  const deletionSheet = useSheet();
  const accountActions = { signOut, deleteAccount: deletionSheet.open };

  return (
    <Screen scroll={false}>
      <StudioFinder
        header={
          <ScreenHeader
            title="Find your studio"
            eyebrow={`Welcome, ${member.displayName}`}
            actions={<IconButton icon="person-outline" label="Account" onPress={accountMenu.open} />}
          />
        }
      />
      <OptionSheet
        {...accountMenu.props}
        title="Your account"
        message={member.email}
        options={ACCOUNT_OPTIONS}
        onSelect={(action) => accountMenu.close(accountActions[action])}
      />
      <DeletionSheet {...deletionSheet.props} />
    </Screen>
  );
}
