import { StyleSheet, View } from 'react-native';
import { LAYOUT, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { IconButton } from './IconButton';
import { useToastClearance } from './Toast';

const MAX_LARGE_TITLE_LENGTH = 30;

/** The row above a pushed screen's title: the back button and trailing `actions`. */
export function BackRow({ onBack, actions }) {
  useToastClearance();
  return (
    <View style={styles.backRow}>
      <IconButton icon="chevron-back" label="Back" onPress={() => onBack()} />
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

/** A fact (`eyebrow`) over the large title. An empty `eyebrow` string reserves its line while data loads. */
export function ScreenHeader({ title, eyebrow, actions, isOffline = false }) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {typeof eyebrow === 'string' ? (
          <AppText variant="eyebrow" color="textSecondary" compact>
            {eyebrow || '\u00A0'}
          </AppText>
        ) : null}
        <View style={styles.titleRow}>
          <AppText
            role="heading"
            variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'largeTitle'}
            style={styles.title}
          >
            {title}
          </AppText>
          {isOffline ? <Chip label="Offline" tone="warning" size="small" icon="cloud-offline" /> : null}
        </View>
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  backRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'center',
    paddingHorizontal: LAYOUT.screenPadding - SPACING.xs,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    paddingLeft: SPACING.xs,
  },
  titles: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  title: { flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
