import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { joinCodeFormSchema } from '../../api/forms/accountForms';
import { FONT_FAMILIES, SPACING, TYPE_SCALE } from '../../constants/theme';
import { useDependencies } from '../../context/DependenciesContext';
import { useMember } from '../../hooks/useMember';
import { useServerForm } from '../../hooks/useServerForm';
import { useSheet } from '../../hooks/useSheet';
import { useJoinStudio } from '../../hooks/useStudioDirectory';
import { Button } from '../Button';
import { FormField } from '../FormField';
import { useToast } from '../Toast';
import { ChangeStudioSheet } from './ChangeStudioSheet';
import { SubmitError } from './SubmitError';

/** Asks for the code of `studio`, or of any studio without one. Leaving a home studio needs a confirmation. */
export function JoinStudioForm({ studio, autoFocus = false }) {
  const { haptics } = useDependencies().services;
  const { homeStudio } = useMember();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const joinStudio = useJoinStudio();
  const confirmation = useSheet();
  const { form, control, submit, isSubmitting, submitError } = useServerForm({
    schema: joinCodeFormSchema,
    defaultValues: { joinCode: '' },
    async onSubmit({ joinCode }) {
      const member = await joinStudio({ joinCode, studioId: studio?.id });
      haptics.signalSuccess();
      // After a first studio the root navigator replaces the stack.
      if (!homeStudio) return;
      showToast({ message: `${member.homeStudio.name} is your home studio` });
      navigation.popTo('Tabs', { screen: 'Schedule' });
    },
  });
  const requestJoin = homeStudio ? () => form.handleSubmit(confirmation.open)() : submit;

  return (
    <View style={styles.form}>
      <FormField
        control={control}
        name="joinCode"
        label="Join code"
        hint="6 letters and numbers, from the front desk."
        autoFocus={autoFocus}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="go"
        onSubmitEditing={requestJoin}
        inputStyle={styles.code}
      />
      <SubmitError error={submitError} />
      <Button label="Join studio" loading={isSubmitting} onPress={requestJoin} />
      {homeStudio ? (
        <ChangeStudioSheet
          {...confirmation.props}
          homeStudio={homeStudio}
          onConfirm={() => confirmation.close(submit)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
  code: { fontFamily: FONT_FAMILIES.bold, fontSize: TYPE_SCALE.subtitle.fontSize, letterSpacing: 4 },
});
