import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useStudioTime } from '../../hooks/useStudioTime';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** Shown only when the phone's clock differs from the studio's at `instant`. */
export function TimezoneNote({ instant }) {
  const note = useStudioTime().getTimezoneNote(instant);
  if (!note) return null;
  return (
    <View style={styles.row}>
      <Icon name="globe-outline" size={14} color="textSecondary" />
      <AppText variant="footnote" color="textSecondary" style={styles.text}>
        {note}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
  text: { flex: 1 },
});
