import { createClass, NOW_MS } from '../test/bookingFactories';
import {
  findNextClass,
  findOverlappingClasses,
  formatBookingCounts,
  selectBookedClasses,
} from './bookedClasses';

const createBookedClass = (startsInMinutes, status = 'booked') =>
  createClass({ startsInMinutes, booking: { status } });

describe('selectBookedClasses', () => {
  it.each([
    ['keeps a running class', createBookedClass(-20), 1],
    ['drops a class that has ended', createBookedClass(-45), 0],
    ['drops the waitlist entry of a class that has started', createBookedClass(-1, 'waitlisted'), 0],
  ])('%s', (_description, classSession, expectedCount) => {
    expect(selectBookedClasses([{ classSession }], NOW_MS)).toHaveLength(expectedCount);
  });
});

describe('findNextClass', () => {
  it('prefers an open check-in to the class before it', () => {
    const classes = [createBookedClass(-30, 'checkedIn'), createBookedClass(20)];
    expect(findNextClass(classes, NOW_MS)).toBe(classes[1]);
  });

  it('prefers a spot to an earlier waitlist entry', () => {
    const classes = [createBookedClass(60, 'waitlisted'), createBookedClass(600)];
    expect(findNextClass(classes, NOW_MS)).toBe(classes[1]);
  });
});

describe('findOverlappingClasses', () => {
  it.each([
    [75, 0],
    [76, 1],
    [120, 1],
    [164, 1],
    [165, 0],
  ])('for 45-minute classes at 120 and %d minutes finds %d', (startsInMinutes, expectedCount) => {
    expect(
      findOverlappingClasses(createClass({ startsInMinutes: 120 }), [createBookedClass(startsInMinutes)]),
    ).toHaveLength(expectedCount);
  });

  it('ignores the class itself', () => {
    const classSession = createBookedClass(120);
    expect(findOverlappingClasses(classSession, [classSession])).toEqual([]);
  });
});

it('counts spots and waitlist entries separately', () => {
  const classes = [createBookedClass(60), createBookedClass(120, 'waitlisted'), createBookedClass(180)];
  expect(formatBookingCounts(classes)).toBe('2 booked · 1 waitlisted');
});
