import { addDaysToKey, createStudioTime, getWeekStartKey } from './studioTime';

function createTime(options) {
  return createStudioTime({
    timezone: 'America/New_York',
    deviceTimezone: 'America/New_York',
    uses24HourClock: true,
    ...options,
  });
}

describe('days', () => {
  it("takes the day from the studio's zone", () => {
    expect(createTime().getDayKey('2027-01-12T03:30:00Z')).toBe('2027-01-11');
  });

  it.each([
    ['2027-03-14', { from: '2027-03-14T05:00:00.000Z', to: '2027-03-15T04:00:00.000Z' }],
    ['2027-11-07', { from: '2027-11-07T04:00:00.000Z', to: '2027-11-08T05:00:00.000Z' }],
  ])('bounds the daylight-saving day %s by local midnights', (dayKey, expected) => {
    expect(createTime().getDayRange(dayKey)).toEqual(expected);
  });

  it('starts a day whose midnight is skipped at its first instant', () => {
    const { from } = createTime({ timezone: 'America/Santiago' }).getDayRange('2027-09-05');

    expect(from).toBe('2027-09-05T04:00:00.000Z');
  });

  it.each([
    ['2027-01-11T04:59:00Z', 'Yesterday'],
    ['2027-01-12T04:59:00Z', 'Today'],
    ['2027-01-12T05:00:00Z', 'Tomorrow'],
    ['2027-01-13T05:00:00Z', 'Wed 13 Jan'],
  ])('names the day of %s %p', (instant, expected) => {
    expect(createTime().formatDay(instant, Date.parse('2027-01-11T17:00:00Z'))).toBe(expected);
  });

  it('adds days across the end of a year', () => {
    expect(addDaysToKey('2027-12-30', 3)).toBe('2028-01-02');
  });

  it("starts a Sunday's week on the Monday before", () => {
    expect(getWeekStartKey('2027-01-10')).toBe('2027-01-04');
  });
});

describe('times', () => {
  it.each([
    [true, '18:30'],
    [false, '6:30 PM'],
  ])('with uses24HourClock %p formats %p', (uses24HourClock, expected) => {
    expect(createTime({ uses24HourClock }).formatTime('2027-01-11T23:30:00Z')).toBe(expected);
  });

  it('applies the new offset after a daylight-saving change', () => {
    expect(createTime().formatTimeRange('2027-03-14T06:30:00Z', '2027-03-14T07:15:00Z')).toBe(
      '01:30 – 03:15',
    );
  });

  it('formats a zone with a half-hour offset', () => {
    expect(createTime({ timezone: 'Asia/Kolkata' }).formatTime('2027-01-11T12:00:00Z')).toBe('17:30');
  });

  it("converts a time on the studio's clock to an instant", () => {
    expect(createTime().getInstant('2027-07-01', '21:30')).toBe('2027-07-02T01:30:00.000Z');
  });
});

describe('time zone note', () => {
  const now = '2027-01-11T12:00:00Z';

  it("names the studio's zone when the phone's clock differs", () => {
    expect(createTime({ deviceTimezone: 'Europe/London' }).getTimezoneNote(now)).toContain('New York');
  });

  it("names the studio's zone when Intl rejects the phone's", () => {
    expect(createTime({ deviceTimezone: 'GMT+0530' }).getTimezoneNote(now)).toContain('New York');
  });

  it('is null for another zone with the same offset', () => {
    expect(createTime({ deviceTimezone: 'America/Toronto' }).getTimezoneNote(now)).toBeNull();
  });
});
