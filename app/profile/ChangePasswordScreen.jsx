import { changePasswordFormSchema } from '../../api/forms/accountForms';
import { NEW_PASSWORD_HINT } from '../../api/forms/fields';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { DiscardChangesGuard } from '../../components/profile/DiscardChangesGuard';
import { FormBody } from '../../components/profile/FormBody';
import { SubmitError } from '../../components/profile/SubmitError';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/Toast';
import { CURRENT_PASSWORD_INPUT_PROPS, NEW_PASSWORD_INPUT_PROPS } from '../../constants/inputProps';
import { useDependencies } from '../../context/DependenciesContext';
import { useAuthentication } from '../../hooks/useAuthentication';
import { useMember } from '../../hooks/useMember';
import { useServerForm } from '../../hooks/useServerForm';

export function ChangePasswordScreen({ navigation }) {
  const { haptics } = useDependencies().services;
  const { showToast } = useToast();
  const { email } = useMember();
  const { changePassword } = useAuthentication();
  const {
    form,
    control,
    submit,
    isSubmitting,
    hasSucceeded,
    submitError,
    getNextFieldProps,
    lastFieldProps,
  } = useServerForm({
    schema: changePasswordFormSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    async onSubmit(passwords) {
      await changePassword(passwords);
      haptics.signalSuccess();
      showToast({ message: 'Password changed' });
    },
  });

  return (
    <Screen title="Change password" eyebrow={email} onBack={navigation.goBack}>
      <FormBody>
        <AppText color="textSecondary">You stay signed in here. Your other phones are signed out.</AppText>
        <FormField
          control={control}
          name="currentPassword"
          label="Current password"
          {...CURRENT_PASSWORD_INPUT_PROPS}
          {...getNextFieldProps('newPassword')}
        />
        <FormField
          control={control}
          name="newPassword"
          label="New password"
          hint={NEW_PASSWORD_HINT}
          {...NEW_PASSWORD_INPUT_PROPS}
          {...lastFieldProps}
        />
        <SubmitError error={submitError} />
        <Button label="Save password" loading={isSubmitting} onPress={submit} />
        <Button
          label="Forgot password"
          variant="text"
          onPress={() => navigation.navigate('ForgotPassword', { email })}
        />
      </FormBody>
      <DiscardChangesGuard
        hasChanges={form.formState.isDirty}
        isSaved={hasSucceeded}
        message="Your password hasn't been changed."
      />
    </Screen>
  );
}
