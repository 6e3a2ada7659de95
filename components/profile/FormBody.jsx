import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';

/** A column of fields, aligned with the screen's title. */
export function FormBody({ children }) {
  return <View style={styles.body}>{children}</View>;
}

const styles = StyleSheet.create({
  body: { gap: SPACING.lg, paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
});
