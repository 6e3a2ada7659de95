// A class is cached in up to three queries: its week, its detail and the member's upcoming bookings.
import { applyBookingToClass, applyClassToUpcomingBookings } from '../utils/applyBooking';
import { queryKeys } from './queryKeys';
import { upcomingBookingsKey } from './useUpcomingBookings';

export const classWeeksKey = [...queryKeys.classes, 'week'];

export function getClassDetailKey(classId) {
  return [...queryKeys.classes, 'detail', classId];
}

function listCachedCopies(queryClient, classId) {
  const findQueries = (queryKey) => queryClient.getQueryCache().findAll({ queryKey });
  const listCopies = (queryKey, selectClass) =>
    findQueries(queryKey).map(({ state }) => ({
      classSession: state.data && selectClass(state.data),
      updatedAt: state.dataUpdatedAt,
    }));
  return [
    ...listCopies(classWeeksKey, (classes) => classes.find(({ id }) => id === classId)),
    ...listCopies(
      upcomingBookingsKey,
      (items) => items.find((item) => item.classId === classId)?.classSession,
    ),
    ...listCopies(getClassDetailKey(classId), (classDetail) => classDetail),
  ].filter(({ classSession }) => classSession);
}

/** Returns each field of a class from its newest cached copy, or undefined. Only the detail has a `bikeMap`. */
export function getCachedClass(queryClient, classId) {
  const oldestFirst = listCachedCopies(queryClient, classId).sort((a, b) => a.updatedAt - b.updatedAt);
  if (oldestFirst.length === 0) return undefined;
  return Object.assign({}, ...oldestFirst.map(({ classSession }) => classSession));
}

// `dataUpdatedAt` is kept, since the other fields of the data are no fresher than before.
function updateCachedData(queryClient, queryKey, updateData) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { data, dataUpdatedAt } = query.state;
    if (data) queryClient.setQueryData(query.queryKey, updateData(data), { updatedAt: dataUpdatedAt });
  }
}

/** Writes a booking that the server returned to every cached copy, so that it survives a lost connection. */
export function storeBooking(queryClient, booking) {
  const updateClass = (classSession) =>
    classSession.id === booking.classId ? applyBookingToClass(classSession, booking) : classSession;
  const cachedClass = getCachedClass(queryClient, booking.classId);
  if (!cachedClass) return;

  updateCachedData(queryClient, classWeeksKey, (classes) => classes.map(updateClass));
  updateCachedData(queryClient, getClassDetailKey(booking.classId), updateClass);
  updateCachedData(queryClient, upcomingBookingsKey, (upcomingBookings) =>
    applyClassToUpcomingBookings(upcomingBookings, updateClass(cachedClass)),
  );
}

/** Refetches the focused screen's classes and bookings now, and the others when they are next shown. */
export function invalidateClasses(queryClient) {
  queryClient.invalidateQueries({ queryKey: queryKeys.classes });
  queryClient.invalidateQueries({ queryKey: queryKeys.bookings });
}
