import { createBooking, createClass } from '../test/bookingFactories';
import { applyBookingToClass, applyClassToUpcomingBookings } from './applyBooking';

describe('applyBookingToClass', () => {
  it.each([
    [null, 'booked', { bookedCount: 6, waitlistCount: 2 }],
    [null, 'waitlisted', { bookedCount: 5, waitlistCount: 3 }],
    ['booked', 'booked', { bookedCount: 5, waitlistCount: 2 }],
    ['booked', 'checkedIn', { bookedCount: 5, waitlistCount: 2 }],
    ['booked', 'cancelled', { bookedCount: 4, waitlistCount: 2 }],
    ['waitlisted', 'cancelled', { bookedCount: 5, waitlistCount: 1 }],
  ])('updates the counts from %s to %s', (previousStatus, status, expectedCounts) => {
    const classSession = createClass({
      bookedCount: 5,
      waitlistCount: 2,
      booking: previousStatus && { status: previousStatus },
    });
    expect(applyBookingToClass(classSession, createBooking(classSession.id, { status }))).toMatchObject(
      expectedCounts,
    );
  });

  it('frees the previous bike', () => {
    const classSession = createClass({ booking: { bikeNumber: 3 }, bikeMap: { takenBikeNumbers: [1, 3] } });
    const { bikeMap } = applyBookingToClass(classSession, { ...classSession.booking, bikeNumber: 8 });
    expect(bikeMap.takenBikeNumbers).toEqual([1, 8]);
  });
});

describe('applyClassToUpcomingBookings', () => {
  const laterClass = createClass({ startsInMinutes: 300, booking: {} });
  const upcomingBookings = [{ ...laterClass.booking, classSession: laterClass }];

  it('inserts a booking by start time', () => {
    const soonerClass = createClass({ startsInMinutes: 60, booking: {} });
    expect(applyClassToUpcomingBookings(upcomingBookings, soonerClass).map(({ classId }) => classId)).toEqual(
      [soonerClass.id, laterClass.id],
    );
  });

  it('removes a cancelled booking', () => {
    expect(
      applyClassToUpcomingBookings(upcomingBookings, { ...laterClass, booking: { status: 'cancelled' } }),
    ).toEqual([]);
  });
});
