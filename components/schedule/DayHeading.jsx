import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { formatCount } from '../../utils/format';
import { DAYS_PER_WEEK, getPageStartKey } from '../../utils/schedule';
import { addDaysToKey, formatRelativeDayKey } from '../../utils/studioTime';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';

/** Names the selected day, and pages the day strip without a swipe. */
export function DayHeading({ dayKey, todayKey, classCount, onSelectDay }) {
  const pageStartKey = getPageStartKey(dayKey, todayKey);
  const movePage = (pageCount) => onSelectDay(addDaysToKey(pageStartKey, pageCount * DAYS_PER_WEEK));
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText role="heading" variant="eyebrow" compact>
          {formatRelativeDayKey(dayKey, todayKey)}
        </AppText>
        {classCount ? (
          <AppText variant="footnote" color="textSecondary" compact>
            {formatCount(classCount, 'class', 'classes')}
          </AppText>
        ) : null}
      </View>
      {pageStartKey === todayKey ? null : (
        <Chip
          label="Today"
          tone="accent"
          aria-label="Back to today"
          onPress={() => onSelectDay(todayKey)}
          style={styles.today}
        />
      )}
      <IconButton icon="chevron-back" label="Previous week" onPress={() => movePage(-1)} />
      <IconButton icon="chevron-forward" label="Next week" onPress={() => movePage(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.xs, marginVertical: -SPACING.xs },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  today: { marginRight: SPACING.xs },
});
