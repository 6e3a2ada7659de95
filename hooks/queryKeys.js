/** The root of every query key. A hook extends one, and a mutation invalidates the roots that it affects. */
export const queryKeys = {
  me: ['me'],
  privacy: ['privacy'],
  studio: ['studio'],
  classes: ['classes'],
  bookings: ['bookings'],
  notifications: ['notifications'],
  results: ['results'],
};
