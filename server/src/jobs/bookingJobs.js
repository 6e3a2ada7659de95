import { expireWaitlistEntries } from '../services/booking/waitlist.js';
import { deliverPush } from '../services/notifications/deliverPush.js';
import { deleteExpiredNotifications } from '../services/notifications/inbox.js';
import { sendReminders } from '../services/notifications/reminders.js';

export function createBookingJobs({ pushSender }) {
  return {
    tasks: {
      deliverPush: (payload) => deliverPush(payload, pushSender),
      sendReminders: ({ classId }) => sendReminders(classId),
      expireWaitlistEntries: ({ classId }) => expireWaitlistEntries(classId),
      deleteExpiredNotifications,
    },
    cronItems: [{ task: 'deleteExpiredNotifications', match: '40 * * * *' }],
  };
}
