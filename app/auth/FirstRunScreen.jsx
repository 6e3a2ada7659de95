import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { createFirstRunFormSchema, getProfileFormValues } from '../../api/forms/profileForm';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { LeaderboardPreview } from '../../components/profile/LeaderboardPreview';
import { SubmitError } from '../../components/profile/SubmitError';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Skeleton } from '../../components/Skeleton';
import { BIRTH_YEAR_INPUT_PROPS } from '../../constants/inputProps';
import { UNIT_OPTIONS } from '../../constants/profileOptions';
import { RADIUS, SPACING } from '../../constants/theme';
import { useFirstRun } from '../../hooks/useFirstRun';
import { useMember } from '../../hooks/useMember';
import { usePrivacy } from '../../hooks/usePrivacy';
import { useUpdateProfile } from '../../hooks/useProfile';
import { useServerForm } from '../../hooks/useServerForm';

function UnitsField({ field }) {
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="eyebrow" color="textSecondary">
        Units
      </AppText>
      <SegmentedControl label="Units" options={UNIT_OPTIONS} value={field.value} onChange={field.onChange} />
      <AppText variant="footnote" color="textSecondary">
        {UNIT_OPTIONS.find(({ value }) => value === field.value).description}.
      </AppText>
    </View>
  );
}

function AppearanceToOthers({ member }) {
  const { privacy, isError } = usePrivacy();
  return (
    <>
      {privacy ? <LeaderboardPreview member={member} privacy={privacy} /> : null}
      {privacy || isError ? null : <Skeleton height={112} radius={RADIUS.card} />}
      <AppText variant="footnote" color="textSecondary" style={styles.note}>
        Choose what others see, or ride Incognito, under Privacy in your Profile.
      </AppText>
    </>
  );
}

export function FirstRunScreen() {
  const member = useMember();
  const { finishFirstRun } = useFirstRun();
  const profileUpdate = useUpdateProfile();
  const { control, submit, isSubmitting, submitError } = useServerForm({
    schema: createFirstRunFormSchema(member),
    defaultValues: { units: member.units, birthYear: getProfileFormValues(member).birthYear },
    async onSubmit(values) {
      await profileUpdate.mutateAsync(values);
      finishFirstRun();
    },
  });

  return (
    <Screen
      title="Make it yours"
      eyebrow={`You joined ${member.homeStudio.name}`}
      footer={
        <>
          <SubmitError error={submitError} />
          <View style={styles.buttons}>
            <Button label="Skip" variant="secondary" onPress={finishFirstRun} />
            <Button label="Continue" loading={isSubmitting} onPress={submit} style={styles.primaryButton} />
          </View>
        </>
      }
    >
      <Card style={styles.card}>
        <Controller control={control} name="units" render={({ field }) => <UnitsField field={field} />} />
        <FormField
          control={control}
          name="birthYear"
          label="Birth year"
          placeholder="Optional"
          hint="Sets your heart rate zones. Others never see it."
          returnKeyType="done"
          {...BIRTH_YEAR_INPUT_PROPS}
        />
      </Card>
      <AppearanceToOthers member={member} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  field: { gap: 6 },
  note: { paddingHorizontal: SPACING.xs },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  primaryButton: { flex: 1 },
});
