import { FlatList, StyleSheet, View } from 'react-native';

import { PendingContent } from '../../components/PendingContent';
import { CLASS_ROW_HEIGHT, ClassRow } from '../../components/schedule/ClassRow';
import { TimezoneNote } from '../../components/schedule/TimezoneNote';
import { Screen, useScrollProps } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { StateView } from '../../components/StateView';
import { LAYOUT } from '../../constants/theme';
import { useBookedClasses } from '../../hooks/useBookedClasses';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useServerTime } from '../../hooks/useServerTime';
import { useStudioTime } from '../../hooks/useStudioTime';
import { formatBookingCounts } from '../../utils/bookedClasses';

const CLOCK_INTERVAL_MS = 10_000;
const PLACEHOLDER_HEIGHTS = Array(3).fill(CLASS_ROW_HEIGHT);

export function UpcomingBookingsScreen({ navigation }) {
  const now = useServerTime(CLOCK_INTERVAL_MS);
  const { getDayKey, formatDay } = useStudioTime();
  const isOffline = useIsOffline();
  const query = useBookedClasses(now);
  const { bookedClasses } = query;
  const scrollProps = useScrollProps({ onRefresh: query.refetch });

  function renderClass({ item, index }) {
    const isFirstOfDay =
      index === 0 || getDayKey(bookedClasses[index - 1].startAt) !== getDayKey(item.startAt);
    return (
      <View style={styles.group}>
        {isFirstOfDay ? <SectionHeader title={formatDay(item.startAt, now, 'EEEE d MMMM')} /> : null}
        <ClassRow
          classSession={item}
          now={now}
          showsSpot
          onPress={() => navigation.navigate('ClassDetail', { classId: item.id })}
        />
      </View>
    );
  }

  return (
    <Screen scroll={false} onBack={navigation.goBack}>
      <FlatList
        {...scrollProps}
        data={bookedClasses}
        renderItem={renderClass}
        ListHeaderComponent={
          <>
            <ScreenHeader
              title="Your bookings"
              eyebrow={formatBookingCounts(bookedClasses)}
              isOffline={isOffline}
            />
            <TimezoneNote instant={now} />
          </>
        }
        ListEmptyComponent={
          query.isLoaded ? (
            <StateView
              icon="calendar"
              title="Nothing booked yet"
              message="Classes you book or wait for will appear here."
              actionLabel="Find a class"
              onAction={() => navigation.popTo('Tabs', { screen: 'Schedule' })}
            />
          ) : (
            <PendingContent query={query} heights={PLACEHOLDER_HEIGHTS} label="bookings" />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { gap: LAYOUT.cardGap },
});
