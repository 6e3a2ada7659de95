import { addHours, addSeconds } from 'date-fns';
import { afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { createMemberClient } from '../../dev/apiClients.js';
import { REGULAR_MEMBER } from '../../dev/seed/people.js';
import { seedAccounts } from '../../dev/seed/seedAccounts.js';
import { DEMO_START_DELAY_SECONDS } from '../../dev/simulator/demoClass.js';
import { parseRecordedRide } from '../../dev/simulator/recordedRide.js';
import { Simulator } from '../../dev/simulator/Simulator.js';
import { setUpTestServer } from '../support/testServer.js';

const HEADER = 't,powerW,hr,cadenceRpm,speedKmh,distanceKm';

const server = setUpTestServer();
let simulator;
let memberClient;

beforeAll(async () => {
  await seedAccounts();
  simulator = new Simulator({ apiUrl: server.url, printLine: () => {} });
  memberClient = createMemberClient(server.url, REGULAR_MEMBER.token);
});

afterEach(async () => {
  await simulator.endLiveClasses('cancelled');
  simulator.resumeFeed();
  vi.useRealTimers();
});

async function runTickAfter(seconds) {
  vi.setSystemTime(addSeconds(new Date(), seconds));
  await simulator.runTick();
}

/** Checks the member in to the demo class, waits for its start and returns its id. */
async function startDemoClass() {
  await runTickAfter(0);
  const classSessions = await memberClient.listClasses(new Date(), addHours(new Date(), 1));
  const { id: classId } = classSessions.find(({ state }) => state === 'scheduled');
  const booking = await memberClient.bookClass(classId);
  await memberClient.sendRequest('POST', `/bookings/${booking.id}/checkin`);
  await runTickAfter(DEMO_START_DELAY_SECONDS);
  return classId;
}

const getProgress = (classId) => memberClient.sendRequest('GET', `/classes/${classId}/progress`);

describe('the simulator', () => {
  it('feeds the demo class after a member checks in', async () => {
    const classId = await startDemoClass();

    await runTickAfter(5);

    expect((await getProgress(classId)).lastT).toBe(5);
  });

  it('sends nothing while the feed is paused', async () => {
    const classId = await startDemoClass();
    simulator.pauseFeed();

    await runTickAfter(5);

    expect((await getProgress(classId)).lastT).toBeNull();
  });

  it('compares a demo ride with the one that ended just before', async () => {
    const firstClassId = await startDemoClass();
    await runTickAfter(5);
    await simulator.endLiveClasses('finished');

    const secondClassId = await startDemoClass();

    const { resultId } = await getProgress(firstClassId);
    expect((await getProgress(secondClassId)).personalBest).toMatchObject({ resultId });
  });

  it('replays a recording without counting a repeated second or a power spike', async () => {
    const csvText = [HEADER, '0,200,,,,', '1,300,,,,', '1,900,,,,', '2,9000,,,,', '3,100,,,,'].join('\n');

    const result = await simulator.replayRide({ csvText, member: REGULAR_MEMBER, isAtOnce: true });

    expect(result).toMatchObject({ energy: 0.6, avgPowerW: 200 });
  });
});

describe('parseRecordedRide', () => {
  it('reads a spreadsheet export with semicolons and decimal commas', () => {
    const csvText = `\uFEFF${HEADER.replaceAll(',', ';').toUpperCase()}\r\n0;200;;80;24,5;0,007\r\n`;

    expect(parseRecordedRide(csvText, 'id')).toMatchObject([{ powerW: 200, hr: null, speedKmh: 24.5 }]);
  });

  it.each(['1,200', '1.200'])('refuses the power %s, whose separator is ambiguous', (power) => {
    expect(() => parseRecordedRide(`${HEADER}\n0,"${power}",,,,`, 'id')).toThrow('no thousands separator');
  });

  it('names the line and column of a value that is no number', () => {
    expect(() => parseRecordedRide(`${HEADER}\n0,fast,,,,`, 'id')).toThrow('Line 2: powerW must be a number');
  });
});
