import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getClassDetail } from '../api/classes';
import { getRideProgress } from '../api/live';
import { useDependencies } from '../context/DependenciesContext';
import { selectClassId } from '../stores/liveStore';
import { findActiveBooking, findNextBooking, hasCheckInOpened, isFinalState } from '../utils/activeBooking';
import { useLive } from './useLive';
import { useServerTime } from './useServerTime';
import { useUpcomingBookings } from './useUpcomingBookings';

const BOOKING_CHECK_INTERVAL_MS = 10_000;
const RETRY_INTERVAL_MS = 5000;

/** Calls `request` while `enabled`, again every RETRY_INTERVAL_MS, and on foreground and reconnection. */
function useRideQuery(name, { enabled, request }) {
  const classId = useLive(selectClassId);
  return useQuery({
    queryKey: ['ride', classId, name],
    queryFn: () => request(classId),
    enabled: Boolean(classId) && enabled,
    refetchInterval: RETRY_INTERVAL_MS,
    staleTime: RETRY_INTERVAL_MS,
    gcTime: 0,
  });
}

/** Resolves with null for a class that the member can no longer see, as after a change of studio. */
async function findClass(apiClient, classId) {
  try {
    return await getClassDetail(apiClient, classId);
  } catch (error) {
    if (error.status === 404) return null;
    throw error;
  }
}

function useActiveBooking() {
  const now = useServerTime(BOOKING_CHECK_INTERVAL_MS);
  const { data: bookings } = useUpcomingBookings({
    // The studio's scanner checks a member in without the phone taking part.
    refetchInterval: ({ state }) => {
      const nextBooking = findNextBooking(state.data ?? [], now);
      return nextBooking && hasCheckInOpened(nextBooking, now) ? BOOKING_CHECK_INTERVAL_MS : false;
    },
  });
  return findActiveBooking(bookings ?? [], now);
}

/** Closes a cancelled ride after its planned end, so that Live shows the member's next class. */
function useCancelledRideExpiry() {
  const { liveStore } = useDependencies();
  const now = useServerTime(BOOKING_CHECK_INTERVAL_MS);
  const isExpired = useLive(
    ({ classState, booking }) => classState === 'cancelled' && now > Date.parse(booking.classSession.endAt),
  );
  useEffect(() => {
    if (isExpired) liveStore.getState().closeRide();
  }, [isExpired, liveStore]);
}

/** Opens the ride of the member's checked-in booking, and ends it when that booking is no longer active. */
export function useActiveRide() {
  const { apiClient, liveStore } = useDependencies();
  const activeBooking = useActiveBooking();
  const classState = useLive((state) => state.classState);
  const isFinished = classState === 'finished';
  useCancelledRideExpiry();

  useEffect(() => {
    // A finished ride opens its summary first, unless the member's next class is already running.
    if (activeBooking && (!isFinished || activeBooking.classSession.state === 'live')) {
      liveStore.getState().setBooking(activeBooking);
    }
  }, [activeBooking, isFinished, liveStore]);

  // The list does not say why a booking left it, and a cancelled booking cannot open the socket to find out.
  useRideQuery('outcome', {
    enabled: !activeBooking && !isFinalState(classState),
    request: async (classId) => {
      const classSession = await findClass(apiClient, classId);
      liveStore.getState().endRide(classId, classSession);
      return classSession?.state ?? null;
    },
  });
}

/** Loads the ride's totals and the personal best when the ride opens and after the phone has missed samples. */
export function useRideProgress() {
  const { apiClient, liveStore } = useDependencies();
  useRideQuery('progress', {
    enabled: useLive((state) => state.areTotalsOutdated && !isFinalState(state.classState)),
    request: async (classId) => {
      const progress = await getRideProgress(apiClient, classId);
      liveStore.getState().applyProgress(classId, progress);
      return progress.lastT;
    },
  });
}

/** Returns the finished ride's result id. Queued samples are uploaded first, so that the summary has them. */
export function useRideResultId() {
  const { apiClient, uploadBacklog } = useDependencies();
  const { data } = useRideQuery('resultId', {
    enabled: useLive((state) => state.classState === 'finished'),
    request: async (classId) => {
      await uploadBacklog();
      return (await getRideProgress(apiClient, classId)).resultId;
    },
  });
  return data;
}
