import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { createMemberClient } from '../apiClients.js';
import { SIMULATED_RIDERS } from '../seed/people.js';
import { getInstructorId, INSTRUCTOR_NAMES, MAIN_STUDIO } from '../seed/studios.js';
import { CLIMB, LARGE_ROOM } from '../seed/timetable.js';

export const DEMO_START_DELAY_SECONDS = 15;
const DEMO_CLASS_NAME = 'Drop-in Climb';
const DEMO_RIDER_COUNT = 23;

export function isDemoClass(classSession) {
  return classSession.name === DEMO_CLASS_NAME;
}

/** Returns the fields of an extra class whose check-in window is already open. */
export function createDropInFields(fields) {
  return {
    ...CLIMB,
    ...LARGE_ROOM,
    room: 'Studio 3',
    instructorId: getInstructorId(MAIN_STUDIO, INSTRUCTOR_NAMES[0]),
    // Not rounded, because a ride is a personal best only against classes with an earlier startAt.
    startAt: addMinutes(new Date(), 20).toISOString(),
    ...fields,
  };
}

function putDemoClass(studioClient, classId) {
  const description = `${CLIMB.description} It starts ${DEMO_START_DELAY_SECONDS} seconds after you check in.`;
  return studioClient.putClass(classId, createDropInFields({ name: DEMO_CLASS_NAME, description }));
}

/** Keeps one demo class bookable: creates it with its riders, or postpones it when its start is near. */
export async function keepDemoClassOpen({ apiUrl, studioClient }, classSessions) {
  const demoClass = classSessions.find(
    (candidate) => isDemoClass(candidate) && candidate.state === 'scheduled',
  );
  if (demoClass) {
    if (new Date(demoClass.startAt) < addMinutes(new Date(), 1))
      await putDemoClass(studioClient, demoClass.id);
    return;
  }
  const { id: classId } = await putDemoClass(studioClient, randomUUID());
  for (const [index, rider] of SIMULATED_RIDERS.slice(0, DEMO_RIDER_COUNT).entries()) {
    const riderClient = createMemberClient(apiUrl, rider.token);
    const booking = await riderClient.bookClass(classId);
    // A stride that is coprime with the bike count spreads the riders over the room.
    await riderClient.pickBike(booking.id, ((index * 7) % LARGE_ROOM.capacity) + 1);
  }
}
