import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  createProfileFormSchema,
  getProfileChanges,
  getProfileFormValues,
} from '../../api/forms/profileForm';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { DiscardChangesGuard } from '../../components/profile/DiscardChangesGuard';
import { FormBody } from '../../components/profile/FormBody';
import { NameFields } from '../../components/profile/NameFields';
import { PhotoField } from '../../components/profile/PhotoField';
import { SubmitError } from '../../components/profile/SubmitError';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/Toast';
import { BIRTH_YEAR_INPUT_PROPS } from '../../constants/inputProps';
import { SPACING } from '../../constants/theme';
import { useDependencies } from '../../context/DependenciesContext';
import { useMember } from '../../hooks/useMember';
import { useUpdatePhoto, useUpdateProfile } from '../../hooks/useProfile';
import { useServerForm } from '../../hooks/useServerForm';
import { UNIT_LABELS } from '../../utils/units';

const PHOTO_REMOVAL = { previewUri: null, bytes: null };

/** The server's estimate belongs to the saved birth year, so it is shown only while that year is unedited. */
function getMaxHrHint({ birthYear, estimatedMaxHr }, birthYearText) {
  if (estimatedMaxHr === null || Number(birthYearText) !== birthYear) {
    return 'Sets your zones. Leave it empty and we estimate it from your birth year.';
  }
  return `Sets your zones. Leave it empty to use ${estimatedMaxHr} bpm, the estimate for your age.`;
}

export function EditProfileScreen({ navigation }) {
  const { haptics } = useDependencies().services;
  const { showToast } = useToast();
  const member = useMember();
  // A background refresh must not change the units in which the typed weight is read.
  const [initialMember] = useState(member);
  const [photoChange, setPhotoChange] = useState(null);
  const profileUpdate = useUpdateProfile();
  const photoUpdate = useUpdatePhoto();

  async function saveProfile(values) {
    if (photoChange) {
      await photoUpdate.mutateAsync(photoChange.bytes);
      setPhotoChange(null);
    }
    const changes = getProfileChanges(values, initialMember);
    if (Object.keys(changes).length > 0) await profileUpdate.mutateAsync(changes);
    haptics.signalSuccess();
    showToast({ message: 'Profile saved' });
  }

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
    schema: createProfileFormSchema(initialMember),
    defaultValues: getProfileFormValues(initialMember),
    onSubmit: saveProfile,
  });
  const birthYearText = useWatch({ control, name: 'birthYear' });

  return (
    <Screen
      title="Edit profile"
      eyebrow={member.email}
      onBack={navigation.goBack}
      footer={
        <>
          <SubmitError error={submitError} />
          <Button label="Save" loading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <FormBody>
        <PhotoField
          name={member.fullName}
          photoUrl={photoChange ? photoChange.previewUri : member.photoUrl}
          onChange={(photo) => setPhotoChange(photo ?? PHOTO_REMOVAL)}
        />
        <NameFields control={control} getNextFieldProps={getNextFieldProps} nextFieldName="weightKg" />
        <View style={styles.row}>
          <FormField
            control={control}
            name="weightKg"
            label="Weight"
            unit={UNIT_LABELS[initialMember.units].weight}
            placeholder="Optional"
            inputMode="decimal"
            style={styles.cell}
            {...getNextFieldProps('birthYear')}
          />
          <FormField
            control={control}
            name="birthYear"
            label="Birth year"
            placeholder="Optional"
            style={styles.cell}
            {...BIRTH_YEAR_INPUT_PROPS}
            {...getNextFieldProps('maxHr')}
          />
        </View>
        <FormField
          control={control}
          name="maxHr"
          label="Max heart rate"
          unit="bpm"
          placeholder="Optional"
          hint={getMaxHrHint(initialMember, birthYearText)}
          inputMode="numeric"
          {...lastFieldProps}
        />
      </FormBody>
      <DiscardChangesGuard
        hasChanges={form.formState.isDirty || photoChange !== null}
        isSaved={hasSucceeded}
        message="Your edits haven't been saved."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  cell: { flex: 1 },
});
