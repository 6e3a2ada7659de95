import { StudioFinder } from '../../components/profile/StudioFinder';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useMember } from '../../hooks/useMember';

export function ChangeStudioScreen({ navigation }) {
  const { homeStudio } = useMember();
  return (
    <Screen scroll={false} onBack={navigation.goBack}>
      <StudioFinder
        header={<ScreenHeader title="Change studio" eyebrow={`You ride at ${homeStudio.name}`} />}
      />
    </Screen>
  );
}
