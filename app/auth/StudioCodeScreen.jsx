import { AppText } from '../../components/AppText';
import { FormBody } from '../../components/profile/FormBody';
import { JoinStudioForm } from '../../components/profile/JoinStudioForm';
import { Screen } from '../../components/Screen';

export function StudioCodeScreen({ navigation, route }) {
  const { studio } = route.params;
  return (
    <Screen title={studio.name} eyebrow={studio.city} onBack={navigation.goBack}>
      <FormBody>
        <AppText color="textSecondary">
          {"Enter this studio's code to see its classes and book a bike."}
        </AppText>
        <JoinStudioForm studio={studio} autoFocus />
      </FormBody>
    </Screen>
  );
}
