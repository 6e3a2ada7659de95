import { fireEventAsync, screen } from '@testing-library/react-native';

import { createBookingRoutes, createClass, NOW } from '../../test/bookingFactories';
import { renderScreen } from '../../test/renderScreen';
import { UpcomingBookingsScreen } from './UpcomingBookingsScreen';

const renderBookings = (classes) =>
  renderScreen(UpcomingBookingsScreen, { now: NOW, routes: createBookingRoutes(classes) });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('groups the bookings by day', async () => {
  await renderBookings(
    [60, 120, 24 * 60].map((startsInMinutes) => createClass({ startsInMinutes, booking: {} })),
  );

  await screen.findByText('3 booked');
  expect(screen.getAllByText(/^(Today|Tomorrow)$/).map(({ props }) => props.children)).toEqual([
    'Today',
    'Tomorrow',
  ]);
});

it('gives the position of a waitlist entry', async () => {
  await renderBookings([createClass({ booking: { status: 'waitlisted', waitlistPos: 2 } })]);

  expect(await screen.findByText('2nd on waitlist')).toBeOnTheScreen();
});

it('leads to the schedule when there are none', async () => {
  const { navigation } = await renderBookings([]);

  await fireEventAsync.press(await screen.findByText('Find a class'));

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Tabs', params: { screen: 'Schedule' } });
});
