import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { PendingContent } from '../../components/PendingContent';
import { CheckInSheet } from '../../components/schedule/CheckInSheet';
import { CLASS_ROW_HEIGHT, ClassRow } from '../../components/schedule/ClassRow';
import { DayHeading } from '../../components/schedule/DayHeading';
import { DayStrip } from '../../components/schedule/DayStrip';
import { EmptyDay } from '../../components/schedule/EmptyDay';
import { FilterSheet } from '../../components/schedule/FilterSheet';
import { NextClassCard } from '../../components/schedule/NextClassCard';
import { OfflineNotice } from '../../components/schedule/OfflineNotice';
import { OverlapSheet } from '../../components/schedule/OverlapSheet';
import { ScheduleHeader } from '../../components/schedule/ScheduleHeader';
import { TimezoneNote } from '../../components/schedule/TimezoneNote';
import { useBookingFlow } from '../../components/schedule/useBookingFlow';
import { Screen, useScrollProps } from '../../components/Screen';
import { SkeletonList } from '../../components/Skeleton';
import { LAYOUT } from '../../constants/theme';
import { useBookedClasses } from '../../hooks/useBookedClasses';
import { useInbox } from '../../hooks/useInbox';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMember } from '../../hooks/useMember';
import { usePushNotifications } from '../../hooks/usePushNotifications';
import { useSchedule, useSelectedDay } from '../../hooks/useSchedule';
import { useServerTime } from '../../hooks/useServerTime';
import { useSheet } from '../../hooks/useSheet';
import { useStudioTime } from '../../hooks/useStudioTime';
import { countFilters, EMPTY_FILTERS, filterClasses } from '../../utils/schedule';

const CLOCK_INTERVAL_MS = 10_000;
const DAY_HEADER_HEIGHT = 108;
const LIST_PLACEHOLDER_HEIGHTS = Array(5).fill(CLASS_ROW_HEIGHT);
const SCREEN_PLACEHOLDER_HEIGHTS = [DAY_HEADER_HEIGHT, ...LIST_PLACEHOLDER_HEIGHTS];

function StudioSchedule({ navigation }) {
  const now = useServerTime(CLOCK_INTERVAL_MS);
  const studioTime = useStudioTime();
  const isOffline = useIsOffline();
  const todayKey = studioTime.getDayKey(now);
  const [dayKey, setDayKey] = useSelectedDay(todayKey);
  const schedule = useSchedule(dayKey, todayKey);
  const { bookedClasses, isSettled: areBookingsSettled, refetch: refetchBookings } = useBookedClasses(now);
  const inbox = useInbox();
  const { requestBooking, isBookingPending, overlapSheetProps } = useBookingFlow();
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const filterSheet = useSheet();
  const checkInSheet = useSheet();
  const [checkInClassId, setCheckInClassId] = useState(null);
  const scrollProps = useScrollProps({
    onRefresh: () => Promise.all([schedule.refetch(), refetchBookings(), inbox.refetch()]),
  });

  const visibleClasses = filterClasses(schedule.dayClasses ?? [], filters);
  const openClass = (classId) => navigation.navigate('ClassDetail', { classId });
  const openLive = () => navigation.navigate('Live');

  function openCheckIn(classId) {
    setCheckInClassId(classId);
    checkInSheet.open();
  }

  const dayHeader = (
    <>
      {bookedClasses.length > 0 ? (
        <NextClassCard
          bookedClasses={bookedClasses}
          onOpenClass={openClass}
          onCheckIn={openCheckIn}
          onOpenLive={openLive}
          onOpenBookings={() => navigation.navigate('UpcomingBookings')}
        />
      ) : null}
      <DayStrip dayKey={dayKey} todayKey={todayKey} bookedClasses={bookedClasses} onSelectDay={setDayKey} />
      <DayHeading
        dayKey={dayKey}
        todayKey={todayKey}
        classCount={visibleClasses.length}
        onSelectDay={setDayKey}
      />
      <TimezoneNote instant={visibleClasses[0]?.startAt ?? now} />
      {isOffline && visibleClasses.length > 0 ? (
        <OfflineNotice message="You can book again once you reconnect." />
      ) : null}
    </>
  );

  // The next-class card moves everything below it, so nothing there is shown before the bookings have settled.
  const header = (
    <>
      <ScheduleHeader
        bookedClasses={bookedClasses}
        filterCount={countFilters(filters)}
        unreadCount={inbox.data?.unreadCount}
        onOpenFilters={filterSheet.open}
        onOpenInbox={() => navigation.navigate('Inbox')}
      />
      {areBookingsSettled ? (
        dayHeader
      ) : (
        <SkeletonList heights={SCREEN_PLACEHOLDER_HEIGHTS} label="Loading schedule" />
      )}
    </>
  );

  const emptyState = schedule.dayClasses ? (
    <EmptyDay
      dayKey={dayKey}
      todayKey={todayKey}
      hiddenCount={schedule.dayClasses.length}
      classes={filterClasses(schedule.loadedClasses, filters)}
      onClearFilters={() => setFilters(EMPTY_FILTERS)}
      onSelectDay={setDayKey}
    />
  ) : (
    <PendingContent query={schedule} heights={LIST_PLACEHOLDER_HEIGHTS} label="classes" />
  );

  return (
    <Screen scroll={false}>
      <FlatList
        {...scrollProps}
        data={areBookingsSettled ? visibleClasses : []}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={areBookingsSettled ? emptyState : null}
        renderItem={({ item }) => (
          <ClassRow
            classSession={item}
            now={now}
            isOffline={isOffline}
            isBookingPending={isBookingPending(item.id)}
            onPress={() => openClass(item.id)}
            onBook={() => requestBooking(item)}
          />
        )}
      />
      <FilterSheet
        {...filterSheet.props}
        classes={schedule.loadedClasses}
        filters={filters}
        matchCount={visibleClasses.length}
        onChange={setFilters}
      />
      <OverlapSheet {...overlapSheetProps} />
      {checkInClassId ? (
        <CheckInSheet sheet={checkInSheet} classId={checkInClassId} onOpenLive={openLive} />
      ) : null}
    </Screen>
  );
}

export function ScheduleScreen({ navigation }) {
  // This tab stays mounted for the whole session.
  usePushNotifications();
  // The key discards the filters and the selected day of a previous home studio.
  return <StudioSchedule key={useMember().homeStudioId} navigation={navigation} />;
}

const styles = StyleSheet.create({
  header: { gap: LAYOUT.cardGap },
});
