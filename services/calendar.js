// The newer API opens the dialog only on a calendar object, and reading one needs calendar access.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

// Android's only action is 'done': it does not tell whether the member saved the event.
const RESULTS_BY_ACTION = { saved: 'saved', canceled: 'cancelled', deleted: 'cancelled' };

const isPermissionRequired = () => Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;

export const calendar = {
  /** Opens the system's add-event dialog. Rejects on iOS 16 when calendar access is denied. */
  async addEvent({ title, startDate, endDate, timeZone, location, notes }) {
    if (isPermissionRequired()) await requestCalendarPermissionsAsync();
    const { action } = await createEventInCalendarAsync({
      title,
      // The native parsers accept only the UTC format that the library derives from a Date.
      startDate: new Date(startDate),
      endDate: new Date(endDate),
      timeZone,
      location: location ?? '',
      notes: notes ?? '',
    });
    return RESULTS_BY_ACTION[action] ?? 'unknown';
  },
};
