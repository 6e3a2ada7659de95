import { addMinutes } from 'date-fns';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createScenario, expectConsistentClass } from '../support/bookingScenario.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const MEMBER_COUNT = 6;
const INITIAL_CAPACITY = 2;

const actionArbitrary = fc.record({
  type: fc.constantFrom('book', 'book', 'book', 'cancel', 'cancel', 'checkIn', 'pickBike', 'setCapacity'),
  memberIndex: fc.nat(MEMBER_COUNT - 1),
  value: fc.integer({ min: 1, max: 4 }),
});

/** The reference model: one queue of member indexes, of which the first `spotCount` hold a spot. */
function applyToModel({ queue, spotCount, capacity }, { type, memberIndex, value }) {
  const queueIndex = queue.indexOf(memberIndex);
  const next = { queue, spotCount, capacity };
  if (type === 'book' && queueIndex === -1) next.queue = [...queue, memberIndex];
  if (type === 'setCapacity') next.capacity = value;
  if (type === 'cancel' && queueIndex !== -1) {
    next.queue = queue.toSpliced(queueIndex, 1);
    if (queueIndex < spotCount) next.spotCount -= 1;
  }
  next.spotCount = Math.max(next.spotCount, Math.min(next.capacity, next.queue.length));
  return next;
}

async function createSystem() {
  const { classSession, addMembers, changeClass } = await createScenario(server, {
    studio: { hasNumberedBikes: true },
    startAt: addMinutes(new Date(), 20),
    capacity: INITIAL_CAPACITY,
  });
  const members = await addMembers(MEMBER_COUNT);

  async function applyAction({ type, memberIndex, value }) {
    const member = members[memberIndex];
    if (!['book', 'setCapacity'].includes(type) && !member.bookingId) return;
    const response = await (type === 'setCapacity' ? changeClass({ capacity: value }) : member[type](value));
    expect([200, 201, 409]).toContain(response.status);
  }

  const getMemberIndex = ({ memberId }) => members.findIndex(({ member }) => member.id === memberId);
  return { classSession, applyAction, getMemberIndex };
}

it('matches the reference model after each step of a random sequence', { timeout: 120_000 }, async () => {
  const property = fc.asyncProperty(fc.array(actionArbitrary, { minLength: 25 }), async (actions) => {
    const { classSession, applyAction, getMemberIndex } = await createSystem();
    let model = { queue: [], spotCount: 0, capacity: INITIAL_CAPACITY };
    for (const action of actions) {
      await applyAction(action);
      model = applyToModel(model, action);

      const { spotBookings, waitlist } = await expectConsistentClass(classSession);
      expect(spotBookings.map(getMemberIndex).sort()).toEqual(model.queue.slice(0, model.spotCount).sort());
      expect(waitlist.map(getMemberIndex)).toEqual(model.queue.slice(model.spotCount));
    }
  });

  await fc.assert(property, { seed: 1, numRuns: 10 });
});

it('stays consistent after random groups of simultaneous requests', { timeout: 120_000 }, async () => {
  const groupArbitrary = fc.array(actionArbitrary, { minLength: 4, maxLength: 8 });
  const property = fc.asyncProperty(
    fc.array(groupArbitrary, { minLength: 5, maxLength: 5 }),
    async (groups) => {
      const { classSession, applyAction } = await createSystem();
      for (const actions of groups) {
        await Promise.all(actions.map(applyAction));
        await expectConsistentClass(classSession);
      }
    },
  );

  await fc.assert(property, { seed: 2, numRuns: 8 });
});
