import { randomUUID } from 'node:crypto';
import { parse } from 'csv-parse/sync';
import { subDays } from 'date-fns';
import FitParser from 'fit-file-parser';
import { describe, expect, it } from 'vitest';
import { ClassSession, SessionResult } from '../../src/models/index.js';
import { setUpTestRider } from './setUpTestRider.js';

const rider = setUpTestRider();

describe('FIT export', () => {
  const date = '2026-06-01T17:00:00Z';
  const samples = [
    { t: 0, energy: 100, powerW: 180, hr: 140, cadenceRpm: 80, speedKmh: 27, distanceKm: 0.5, calories: 90 },
    { t: 1, energy: 200, powerW: 0, cadenceRpm: 90, speedKmh: 36, distanceKm: 1 },
    { t: 59, energy: 412.3, powerW: 420, hr: 160, distanceKm: 21.25, calories: 430 },
  ];

  async function decodeExport(ride) {
    const result = await rider.createResult({ date, ...ride });
    const response = await rider.client
      .get(`/results/${result.id}/fit`)
      .responseType('blob')
      .expect('Content-Type', 'application/vnd.ant.fit');
    return new FitParser({ force: false, strict: true }).parseAsync(response.body);
  }

  it('is an indoor cycling activity with one session', async () => {
    expect(await decodeExport({ samples })).toMatchObject({
      file_ids: [{ type: 'activity' }],
      sessions: [{ sport: 'cycling', sub_sport: 'indoor_cycling', num_laps: 1 }],
      activity: { num_sessions: 1, total_timer_time: 60, local_timestamp: new Date('2026-06-01T18:01:00Z') },
    });
  });

  it("has the studio's local time on the morning after the clocks go forward", async () => {
    await rider.studio.update({ timezone: 'Australia/Sydney' });

    const { activity } = await decodeExport({ date: '2026-10-03T22:00:00Z', samples });

    expect(activity.local_timestamp).toEqual(new Date('2026-10-04T09:01:00Z'));
  });

  it("has the ride's totals in its session and its lap", async () => {
    const expectedTotals = {
      start_time: new Date(date),
      total_elapsed_time: 60,
      total_distance: 21_250,
      total_work: 412_300,
      total_calories: 430,
      avg_power: 200,
      max_power: 420,
      avg_cadence: 85,
      avg_heart_rate: 150,
      max_heart_rate: 160,
    };

    expect(await decodeExport({ samples })).toMatchObject({
      sessions: [expectedTotals],
      laps: [expectedTotals],
    });
  });

  it('has one record per sample, without the missing readings', async () => {
    const { records } = await decodeExport({ samples });

    expect(records).toMatchObject([
      { timestamp: new Date(date), power: 180, heart_rate: 140, cadence: 80, speed: 7.5, distance: 500 },
      { timestamp: new Date('2026-06-01T17:00:01Z'), power: 0, speed: 10, distance: 1000 },
      { timestamp: new Date('2026-06-01T17:00:59Z'), power: 420, distance: 21_250 },
    ]);
    expect(records[1]).not.toHaveProperty('heart_rate');
  });

  it('has no distance when the bike reports none', async () => {
    const { sessions } = await decodeExport({ samples: [{ energy: 1, powerW: 100 }] });

    expect(sessions[0]).not.toHaveProperty('total_distance');
  });

  it('lasts until the last sample of an overlong ride', async () => {
    const { sessions } = await decodeExport({ durationMin: 45, samples: [{ t: 0 }, { t: 4199 }] });

    expect(sessions[0].total_elapsed_time).toBe(4200);
  });

  it('spans the planned duration for a ride that has only published totals', async () => {
    const { sessions, records } = await decodeExport({ energy: 400 });

    expect(sessions).toMatchObject([{ total_elapsed_time: 2700, total_work: 400_000 }]);
    expect(records).toHaveLength(2);
  });
});

describe('CSV export', () => {
  async function getCsv() {
    const response = await rider.client
      .get('/me/results/csv')
      .expect('Content-Type', 'text/csv; charset=utf-8');
    return response.text;
  }

  async function exportRow(ride) {
    await rider.createResult(ride);
    return parse(await getCsv(), { bom: true, columns: true })[0];
  }

  it('has a byte order mark and the header for a member without rides', async () => {
    expect(await getCsv()).toMatch(/^\uFEFFDate,Start time,Class,[^\n]*\r\n$/);
  });

  it("has the ride's totals at the studio's date and time", async () => {
    const row = await exportRow({
      date: '2026-06-01T23:30Z',
      samples: [{ energy: 412.3, powerW: 180, distanceKm: 21.25 }],
    });

    expect(row).toMatchObject({
      Date: '2026-06-02',
      'Start time': '00:30',
      Instructor: 'Maya Chen',
      'Energy (kJ)': '412.3',
      'Distance (km)': '21.25',
      'Average heart rate (bpm)': '',
      Rank: '1',
    });
  });

  it('has each ride of a history longer than one page, newest first', async () => {
    const result = (await rider.createResult({ energy: 0 })).get();
    const classSession = await ClassSession.findByPk(result.classId, { raw: true });
    const earlierResults = Array.from({ length: 150 }, (_, index) => ({
      ...result,
      id: randomUUID(),
      classId: randomUUID(),
      date: subDays(result.date, index + 1),
      energy: index + 1,
    }));
    await ClassSession.bulkCreate(earlierResults.map(({ classId }) => ({ ...classSession, id: classId })));
    await SessionResult.bulkCreate(earlierResults);

    const rows = parse(await getCsv(), { bom: true, columns: true });

    expect(rows.map((row) => Number(row['Energy (kJ)']))).toEqual([...Array(151).keys()]);
  });

  it('gives the distance in miles to an imperial member', async () => {
    await rider.member.update({ units: 'imperial' });

    expect((await exportRow({ distanceKm: 16.09344 }))['Distance (mi)']).toBe('10');
  });

  it.each(['Café "Vélo", 自転車 🚴', 'Line\nbreak', '90s Ride'])(
    'keeps the name %j unchanged',
    async (className) => {
      expect((await exportRow({ className })).Class).toBe(className);
    },
  );

  it.each(['=1+1', '+Power', '-Hills', '@Home', '3-2-1', '007'])(
    'marks the name %j as text',
    async (className) => {
      expect((await exportRow({ className })).Class).toBe(`'${className}`);
    },
  );

  it('quotes a name that contains a semicolon', async () => {
    await rider.createResult({ className: 'Hills;=1+1' });

    expect(await getCsv()).toContain(',"Hills;=1+1",');
  });
});
