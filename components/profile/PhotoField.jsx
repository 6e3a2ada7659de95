import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useDependencies } from '../../context/DependenciesContext';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Chip } from '../Chip';
import { useToast } from '../Toast';

/** Shows `photoUrl`, and calls `onChange` with the picked `{ previewUri, bytes }` or, for a removal, with null. */
export function PhotoField({ name, photoUrl, onChange }) {
  const { photoPicker, crashReporter } = useDependencies().services;
  const { showToast } = useToast();

  async function pickPhoto() {
    try {
      const photo = await photoPicker.pickPhoto();
      if (photo) onChange(photo);
    } catch (error) {
      crashReporter.recordError(error, { operation: 'pickPhoto' });
      showToast({ message: "That photo couldn't be opened. Try another one.", tone: 'danger' });
    }
  }

  return (
    <View style={styles.field}>
      <Avatar name={name} photoUrl={photoUrl} size={72} tone="accent" />
      <View style={styles.details}>
        <View style={styles.buttons}>
          <Chip
            label={photoUrl ? 'Change photo' : 'Add photo'}
            tone="accent"
            icon="image-outline"
            onPress={pickPhoto}
          />
          {photoUrl ? <Chip label="Remove" aria-label="Remove photo" onPress={() => onChange(null)} /> : null}
        </View>
        <AppText variant="footnote" color="textSecondary">
          You choose who sees it in Privacy.
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  details: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
