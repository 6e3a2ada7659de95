import { describe, expect, it } from 'vitest';
import { mergeRideTuples } from '../../src/services/samples/liveRides.js';
import { createLiveClass, createSample } from '../support/liveClass.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

describe('samplesStored', () => {
  it('delivers the longest readings to a class that exceeds one NOTIFY payload', async () => {
    const riderCount = 80;
    const { members, postSamples, connectRider } = await createLiveClass(server, {
      riders: Array.from({ length: riderCount }, () => ({})),
    });
    const socket = await connectRider(members[0]);
    const readings = {
      hr: 250,
      powerW: 2500,
      cadenceRpm: 250,
      speedKmh: 149.999,
      distanceKm: 1999.999,
      calories: 99_999.999,
      energy: 99_999.999,
    };

    await postSamples(...members.map((member) => createSample(member, 6300, readings))).expect(200);

    await expect
      .poll(() => socket.messages.findLast(({ type }) => type === 'rankUpdate')?.entries.length)
      .toBe(riderCount);
  });

  it('does not replace a ride that was read later than the event', () => {
    const rides = mergeRideTuples(new Map(), [['member', 6]]);

    expect(mergeRideTuples(rides, [['member', 5]]).get('member').t).toBe(6);
  });
});
