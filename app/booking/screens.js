import { ClassDetailScreen } from './ClassDetailScreen';
import { InboxScreen } from './InboxScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { UpcomingBookingsScreen } from './UpcomingBookingsScreen';

export const bookingScreens = [
  { name: 'ClassDetail', component: ClassDetailScreen },
  { name: 'UpcomingBookings', component: UpcomingBookingsScreen },
  { name: 'Inbox', component: InboxScreen },
  { name: 'NotificationSettings', component: NotificationSettingsScreen },
];
