import { PrivacyToggles } from '../../components/live/PrivacyToggles';
import { UnappliedPrivacyBanner } from '../../components/live/UnappliedPrivacyBanner';
import { PendingContent } from '../../components/PendingContent';
import { LeaderboardPreview } from '../../components/profile/LeaderboardPreview';
import { Screen } from '../../components/Screen';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMember } from '../../hooks/useMember';
import { usePrivacy } from '../../hooks/usePrivacy';

export function PrivacyScreen({ navigation }) {
  const member = useMember();
  const isOffline = useIsOffline();
  const { privacy, isError, error, refetch, pendingChanges, failure, updatePrivacy } = usePrivacy();

  function renderContent() {
    if (!privacy)
      return (
        <PendingContent
          query={{ isError, error, refetch }}
          heights={[106, 66, 240]}
          label="privacy settings"
        />
      );
    return (
      <>
        <LeaderboardPreview member={member} privacy={privacy} />
        <PrivacyToggles
          member={member}
          privacy={privacy}
          pendingChanges={pendingChanges}
          onChange={updatePrivacy}
        />
      </>
    );
  }

  return (
    <Screen
      title="Privacy"
      eyebrow="Changes apply during class too"
      isOffline={isOffline}
      onBack={navigation.goBack}
      footer={
        failure ? (
          <UnappliedPrivacyBanner error={failure.error} onRetry={() => updatePrivacy(failure.changes)} />
        ) : null
      }
    >
      {renderContent()}
    </Screen>
  );
}
