import { Router } from 'express';
import { serializeRideProgress } from '../../serializers/rideProgress.js';
import { getRideProgress } from '../../services/samples/getRideProgress.js';
import { uploadStrapSamples } from '../../services/samples/strapSamples.js';

export function createLiveRideRouter() {
  return Router()
    .get('/classes/:id/progress', async ({ member, params }, response) => {
      const progress = await getRideProgress({ memberId: member.id, classId: params.id });
      response.json(serializeRideProgress(progress));
    })
    .post('/classes/:id/samples', async ({ member, params, body }, response) => {
      await uploadStrapSamples({ memberId: member.id, classId: params.id, samples: body.samples });
      response.status(204).end();
    });
}
