import { Router } from 'express';
import { serializeStudioClass } from '../../serializers/classSession.js';
import { serializeInstructor } from '../../serializers/studio.js';
import { createStudioClassEntry } from '../../services/classes/createStudioClassEntry.js';
import { putClass } from '../../services/classes/putClass.js';
import { putInstructor } from '../../services/classes/putInstructor.js';
import { setClassState } from '../../services/classes/setClassState.js';

function parseClassAttributes(body) {
  return {
    instructorId: body.instructorId,
    name: body.name,
    description: body.description || null,
    classType: body.classType,
    room: body.room,
    startAt: new Date(body.startAt),
    durationMin: body.durationMin,
    capacity: body.capacity,
    waitlistCapacity: body.waitlistCapacity ?? null,
    bookingOpensAt: body.bookingOpensAt ? new Date(body.bookingOpensAt) : null,
    bikeLayout: body.bikeLayout ?? null,
  };
}

export function createStudioScheduleRouter() {
  const router = Router();

  router.put('/studio/instructors/:id', async ({ studioId, params, body }, response) => {
    const { name, photoUrl } = body;
    const instructor = await putInstructor({ studioId, instructorId: params.id, name, photoUrl });
    response.json(serializeInstructor(instructor));
  });

  router.put('/studio/classes/:id', async ({ studioId, params, body }, response) => {
    const attributes = parseClassAttributes(body);
    const classSession = await putClass({ studioId, classId: params.id, attributes });
    response.json(serializeStudioClass(await createStudioClassEntry(classSession)));
  });

  router.put('/studio/classes/:id/state', async ({ studioId, params, body }, response) => {
    const { state, elapsedSeconds } = body;
    const classSession = await setClassState({
      studioId,
      classId: params.id,
      state,
      elapsedSeconds,
    });
    response.json(serializeStudioClass(await createStudioClassEntry(classSession)));
  });

  return router;
}
