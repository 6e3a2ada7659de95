import { createBookingsRouter } from './member/bookings.js';
import { createClassesRouter } from './member/classes.js';
import { createNotificationsRouter } from './member/notifications.js';
import { createStudioBookingsRouter } from './studio/bookings.js';
import { createStudioScheduleRouter } from './studio/schedule.js';

export function createBookingRouters() {
  return [
    createBookingsRouter(),
    createClassesRouter(),
    createNotificationsRouter(),
    createStudioScheduleRouter(),
    createStudioBookingsRouter(),
  ];
}
