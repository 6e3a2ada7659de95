import { createClass, createInstructor } from '../test/bookingFactories';
import {
  EMPTY_FILTERS,
  filterClasses,
  getPageStartKey,
  listFilterOptions,
  selectClassesInRange,
} from './schedule';
import { createStudioTime } from './studioTime';

describe.each(['Europe/London', 'America/Los_Angeles', 'Pacific/Auckland'])(
  "a London studio's day on a phone in %s",
  (deviceTimezone) => {
    const studioTime = createStudioTime({ timezone: 'Europe/London', deviceTimezone, uses24HourClock: true });

    it.each([
      [
        '2027-03-28',
        ['2027-03-27T23:59:00Z', '2027-03-28T00:00:00Z', '2027-03-28T22:59:00Z', '2027-03-28T23:00:00Z'],
      ],
      [
        '2027-10-31',
        ['2027-10-30T22:59:00Z', '2027-10-30T23:00:00Z', '2027-10-31T23:59:00Z', '2027-11-01T00:00:00Z'],
      ],
    ])('runs from midnight to midnight on the daylight-saving date %s', (dayKey, startTimes) => {
      const classes = startTimes.map((startAt) => createClass({ startAt }));

      const dayClasses = selectClassesInRange(classes, studioTime.getDayRange(dayKey));

      expect(dayClasses.map(({ startAt }) => studioTime.formatTime(startAt))).toEqual(['00:00', '23:59']);
    });
  },
);

it.each([
  ['2027-03-31', '2027-03-25'],
  ['2027-04-01', '2027-04-01'],
  ['2027-03-24', '2027-03-18'],
])('puts %s on the page that starts on %s when today is 2027-03-25', (dayKey, expectedKey) => {
  expect(getPageStartKey(dayKey, '2027-03-25')).toBe(expectedKey);
});

describe('filters', () => {
  const maya = createInstructor('Maya Chen');
  const ade = createInstructor('Ade Okafor');
  const classes = [
    createClass({ classType: 'Sprint', instructor: maya }),
    createClass({ classType: 'Climb', instructor: maya }),
    createClass({ classType: 'Climb', instructor: ade }),
  ];

  it('admit every class when empty', () => {
    expect(filterClasses(classes, EMPTY_FILTERS)).toEqual(classes);
  });

  it('require both the class type and the instructor', () => {
    expect(filterClasses(classes, { classTypes: ['Climb'], instructorIds: [maya.id] })).toEqual([classes[1]]);
  });

  it('offer each instructor once, alphabetically', () => {
    expect(listFilterOptions(classes).instructorIds.map(({ label }) => label)).toEqual([
      'Ade Okafor',
      'Maya Chen',
    ]);
  });
});
