import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { useIsOnSurface } from '../context/SurfaceContext';
import { AppText } from './AppText';
import { Button } from './Button';

/** An uppercase label with a trailing `detail` text, text action or custom `children`. */
export function SectionHeader({ title, detail, actionLabel, onAction, children, style }) {
  const isOnSurface = useIsOnSurface();
  return (
    <View
      style={[
        styles.row,
        !isOnSurface && styles.onBackground,
        !isOnSurface && !onAction && styles.spaced,
        style,
      ]}
    >
      <AppText
        role="heading"
        variant="eyebrow"
        color={isOnSurface ? 'textSecondary' : 'text'}
        style={styles.text}
      >
        {title}
      </AppText>
      {detail ? (
        <AppText variant="footnote" color="textSecondary" align="right" style={styles.text}>
          {detail}
        </AppText>
      ) : null}
      {onAction ? <Button variant="text" size="medium" label={actionLabel} onPress={onAction} /> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.md },
  onBackground: { paddingHorizontal: SPACING.xs },
  spaced: { paddingTop: SPACING.sm },
  text: { flexShrink: 1 },
});
