import { createClass, getInstantInMinutes, NOW_MS } from '../test/bookingFactories';
import { createStudioTime } from './studioTime';
import { listDeadlineOptions } from './waitlistDeadlines';

const studioTime = createStudioTime({
  timezone: 'Europe/London',
  deviceTimezone: 'Asia/Tokyo',
  uses24HourClock: true,
});

function listLabels(attributes) {
  return listDeadlineOptions(createClass({ booking: {}, ...attributes }), NOW_MS, studioTime).map(
    ({ label }) => label,
  );
}

it('offers only future times', () => {
  expect(listLabels({ startsInMinutes: 60 })).toEqual([
    'Today at 18:30',
    'Today at 18:45',
    'When class starts',
  ]);
});

it("offers the studio's evening before a morning class", () => {
  expect(listLabels({ startAt: '2027-01-13T07:00:00.000Z' })[0]).toBe('Today at 21:30');
});

it('keeps a current deadline that matches no other option', () => {
  expect(listLabels({ booking: { waitlistExpiresAt: getInstantInMinutes(7) } })).toContain('Today at 18:07');
});
