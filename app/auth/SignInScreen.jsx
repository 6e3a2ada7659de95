import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { signInFormSchema } from '../../api/forms/accountForms';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { FormBody } from '../../components/profile/FormBody';
import { SubmitError } from '../../components/profile/SubmitError';
import { Screen } from '../../components/Screen';
import { CURRENT_PASSWORD_INPUT_PROPS, EMAIL_INPUT_PROPS } from '../../constants/inputProps';
import { LAYOUT, SPACING } from '../../constants/theme';
import { useAuthentication } from '../../hooks/useAuthentication';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useServerForm } from '../../hooks/useServerForm';
import { useIsSessionRevoked } from '../../hooks/useSession';

/** Shrinks on a short phone and hides for the keyboard, so that the form fits without scrolling. */
function Artwork() {
  const { height } = useWindowDimensions();
  if (useIsKeyboardVisible()) return null;
  if (height < LAYOUT.compactWindowHeight) return <BrandMark height={104} style={styles.compactArtwork} />;
  return <BrandMark height={180} style={styles.artwork} />;
}

export function SignInScreen({ navigation }) {
  const { signIn } = useAuthentication();
  const isSessionRevoked = useIsSessionRevoked();
  const { form, control, submit, isSubmitting, submitError, getNextFieldProps, lastFieldProps } =
    useServerForm({
      schema: signInFormSchema,
      defaultValues: { email: '', password: '' },
      errorFields: { invalid_credentials: 'password' },
      onSubmit: signIn,
    });
  const openWithEmail = (routeName) => navigation.navigate(routeName, { email: form.getValues('email') });

  return (
    <Screen contentStyle={styles.content}>
      <FormBody>
        <Artwork />
        <View style={styles.heading}>
          <AppText role="heading" variant="brand">
            Pedalume
          </AppText>
          <AppText color="textSecondary">Book your bike. Ride live. Beat your best.</AppText>
        </View>
        {isSessionRevoked ? (
          <Banner
            icon="information-circle"
            title="You were signed out"
            message="Your password changed or your account was deleted."
            isAnnounced
          />
        ) : null}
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
          {...CURRENT_PASSWORD_INPUT_PROPS}
          {...lastFieldProps}
        />
        <SubmitError error={submitError} />
        <Button label="Sign in" loading={isSubmitting} onPress={submit} />
        <View style={styles.links}>
          <Button label="Forgot password" variant="text" onPress={() => openWithEmail('ForgotPassword')} />
          <Button label="Create account" variant="text" onPress={() => openWithEmail('CreateAccount')} />
        </View>
      </FormBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.xl - SPACING.xs },
  compactArtwork: { marginTop: SPACING.md },
  artwork: { marginTop: SPACING.xl, marginBottom: SPACING.sm },
  heading: { gap: SPACING.xs, marginBottom: SPACING.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    marginTop: -SPACING.sm,
  },
});
