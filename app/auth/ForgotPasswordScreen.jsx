import { useState } from 'react';

import { forgotPasswordFormSchema } from '../../api/forms/accountForms';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { FormBody } from '../../components/profile/FormBody';
import { SubmitError } from '../../components/profile/SubmitError';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { EMAIL_INPUT_PROPS } from '../../constants/inputProps';
import { useAuthentication } from '../../hooks/useAuthentication';
import { useServerForm } from '../../hooks/useServerForm';

export function ForgotPasswordScreen({ navigation, route }) {
  const { requestPasswordReset } = useAuthentication();
  const [recipient, setRecipient] = useState(null);
  const { control, submit, isSubmitting, submitError, lastFieldProps } = useServerForm({
    schema: forgotPasswordFormSchema,
    defaultValues: { email: route.params?.email ?? '' },
    async onSubmit({ email }) {
      await requestPasswordReset(email);
      setRecipient(email);
    },
  });

  if (recipient) {
    return (
      <Screen
        onBack={navigation.goBack}
        footer={
          <>
            <Button label="Done" onPress={() => navigation.goBack()} />
            <Button label="Didn't get an email?" variant="text" onPress={() => setRecipient(null)} />
          </>
        }
      >
        <StateView
          icon="mail"
          title="Check your email"
          message={`If ${recipient} has an account, a reset link is on its way. It works for 1 hour.`}
        />
      </Screen>
    );
  }

  return (
    <Screen title="Forgot password" eyebrow="Back on the bike in a minute" onBack={navigation.goBack}>
      <FormBody>
        <AppText color="textSecondary">{"We'll email you a link to choose a new password."}</AppText>
        <FormField control={control} name="email" label="Email" {...EMAIL_INPUT_PROPS} {...lastFieldProps} />
        <SubmitError error={submitError} />
        <Button label="Send reset link" loading={isSubmitting} onPress={submit} />
      </FormBody>
    </Screen>
  );
}
