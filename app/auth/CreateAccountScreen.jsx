import { createAccountFormSchema } from '../../api/forms/accountForms';
import { NEW_PASSWORD_HINT } from '../../api/forms/fields';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { DiscardChangesGuard } from '../../components/profile/DiscardChangesGuard';
import { FormBody } from '../../components/profile/FormBody';
import { NameFields } from '../../components/profile/NameFields';
import { SubmitError } from '../../components/profile/SubmitError';
import { Screen } from '../../components/Screen';
import { EMAIL_INPUT_PROPS, NEW_PASSWORD_INPUT_PROPS } from '../../constants/inputProps';
import { useAuthentication } from '../../hooks/useAuthentication';
import { useServerForm } from '../../hooks/useServerForm';

export function CreateAccountScreen({ navigation, route }) {
  const { createAccount } = useAuthentication();
  const { form, control, submit, isSubmitting, submitError, getNextFieldProps, lastFieldProps } =
    useServerForm({
      schema: createAccountFormSchema,
      defaultValues: { fullName: '', displayName: '', email: route.params?.email ?? '', password: '' },
      onSubmit: createAccount,
    });

  return (
    <Screen title="Create account" eyebrow="Your first ride starts here" onBack={navigation.goBack}>
      <FormBody>
        <NameFields control={control} getNextFieldProps={getNextFieldProps} nextFieldName="email" />
        <FormField
          control={control}
          name="email"
          label="Email"
          {...EMAIL_INPUT_PROPS}
          {...getNextFieldProps('password')}
        />
        <FormField
          control={control}
          name="password"
          label="Password"
          hint={NEW_PASSWORD_HINT}
          {...NEW_PASSWORD_INPUT_PROPS}
          {...lastFieldProps}
        />
        <SubmitError error={submitError} />
        <Button label="Create account" loading={isSubmitting} onPress={submit} />
        <Button
          label="Read the privacy policy"
          variant="text"
          onPress={() => navigation.navigate('PrivacyPolicy')}
        />
      </FormBody>
      <DiscardChangesGuard
        hasChanges={form.formState.isDirty}
        message="Your account hasn't been created yet."
      />
    </Screen>
  );
}
