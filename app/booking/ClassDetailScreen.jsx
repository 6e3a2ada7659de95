import { PendingContent } from '../../components/PendingContent';
import { AddToCalendarButton } from '../../components/schedule/AddToCalendarButton';
import { BikeCard } from '../../components/schedule/BikeCard';
import { CancelBookingSheet } from '../../components/schedule/CancelBookingSheet';
import { CheckInSheet } from '../../components/schedule/CheckInSheet';
import { ClassActions } from '../../components/schedule/ClassActions';
import { InstructorCard } from '../../components/schedule/InstructorCard';
import { MissingBikeMap } from '../../components/schedule/MissingBikeMap';
import { OverlapSheet } from '../../components/schedule/OverlapSheet';
import { TimezoneNote } from '../../components/schedule/TimezoneNote';
import { useBookingFlow } from '../../components/schedule/useBookingFlow';
import { WaitlistCard } from '../../components/schedule/WaitlistCard';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { StatRow, StatTile } from '../../components/StatTile';
import { useClassDetail } from '../../hooks/useClassDetail';
import { useFocusedPolling } from '../../hooks/useFocusedPolling';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMember } from '../../hooks/useMember';
import { useServerTime } from '../../hooks/useServerTime';
import { useSheet } from '../../hooks/useSheet';
import { useStudioTime } from '../../hooks/useStudioTime';
import {
  getClassStatus,
  getSpotsLeft,
  holdsSpot,
  isOver,
  isUpcoming,
  isWaitlistFull,
} from '../../utils/classStatus';
import { joinParts } from '../../utils/classText';
import { formatNumber } from '../../utils/format';

const PLACEHOLDER_HEIGHTS = [64, 68, 116, 300];

function ClassStats({ classSession, now }) {
  const { durationMin, bookedCount, capacity, personalBestEnergy } = classSession;
  return (
    <StatRow>
      <StatTile value={durationMin} unit="min" label="Duration" />
      {isUpcoming(classSession, now) ? (
        <StatTile value={getSpotsLeft(classSession)} label="Spots left" />
      ) : (
        <StatTile value={bookedCount} unit={`of ${capacity}`} label="Riders" />
      )}
      <StatTile
        value={personalBestEnergy ? formatNumber(personalBestEnergy) : null}
        unit={personalBestEnergy ? 'kJ' : undefined}
        label="Your best"
      />
    </StatRow>
  );
}

function ClassDetail({ query, navigation, onOpenSchedule }) {
  const { classSession } = query;
  const { id, name, startAt, endAt, room, booking, bikeMap, resultId } = classSession;
  const now = useServerTime();
  const studioTime = useStudioTime();
  const isOffline = useIsOffline();
  const { hasNumberedBikes } = useMember().homeStudio;
  const { requestBooking, isBookingPending, overlapSheetProps } = useBookingFlow();
  const cancelSheet = useSheet();
  const checkInSheet = useSheet();

  const status = getClassStatus(classSession, now);
  const showsWaitlist = status === 'waitlisted' || (status === 'full' && !isWaitlistFull(classSession));
  const showsBikes =
    hasNumberedBikes && (status === 'available' || (holdsSpot(booking) && !isOver(classSession, now)));
  const openLive = () => navigation.popTo('Tabs', { screen: 'Live' });

  return (
    <>
      <Screen
        title={name}
        eyebrow={joinParts(
          studioTime.formatDay(startAt, now),
          studioTime.formatTimeRange(startAt, endAt),
          room,
        )}
        isOffline={isOffline}
        actions={isUpcoming(classSession, now) ? <AddToCalendarButton classSession={classSession} /> : null}
        onBack={navigation.goBack}
        onRefresh={query.refetch}
        footer={
          <ClassActions
            classSession={classSession}
            now={now}
            isBookingPending={isBookingPending(id)}
            onBook={() => requestBooking(classSession)}
            onCancel={cancelSheet.open}
            onCheckIn={checkInSheet.open}
            onOpenLive={openLive}
            onOpenSchedule={onOpenSchedule}
            onOpenResult={() => navigation.navigate('SessionDetail', { resultId })}
          />
        }
      >
        <TimezoneNote instant={startAt} />
        <ClassStats classSession={classSession} now={now} />
        {showsWaitlist ? <WaitlistCard classSession={classSession} now={now} /> : null}
        <InstructorCard classSession={classSession} />
        {showsBikes && bikeMap ? (
          <BikeCard bikeMap={bikeMap} booking={booking} isClassUpcoming={isUpcoming(classSession, now)} />
        ) : null}
        {showsBikes && bikeMap === undefined ? <MissingBikeMap query={query} booking={booking} /> : null}
      </Screen>
      <OverlapSheet {...overlapSheetProps} />
      <CancelBookingSheet {...cancelSheet.props} classSession={classSession} />
      <CheckInSheet sheet={checkInSheet} classId={id} onOpenLive={openLive} />
    </>
  );
}

export function ClassDetailScreen({ navigation, route }) {
  const { classId } = route.params;
  const query = useClassDetail(classId, useFocusedPolling());
  const openSchedule = () => navigation.popTo('Tabs', { screen: 'Schedule' });
  // A tapped notification can replace `classId` on the open screen; the key closes the old class's sheets.
  if (query.classSession)
    return <ClassDetail key={classId} query={query} navigation={navigation} onOpenSchedule={openSchedule} />;

  return (
    <Screen onBack={navigation.goBack}>
      {query.isNotFound ? (
        <StateView
          icon="calendar"
          title="This class isn't available"
          message="It's not on your home studio's schedule."
          actionLabel="See the schedule"
          onAction={openSchedule}
        />
      ) : (
        <PendingContent query={query} heights={PLACEHOLDER_HEIGHTS} label="class" />
      )}
    </Screen>
  );
}
