import { Router } from 'express';
import { serializeDisplayRow } from '../../serializers/privacy.js';
import { getClassDisplay } from '../../services/samples/getClassDisplay.js';
import { ingestSamples } from '../../services/samples/ingestSamples.js';

export function createLiveClassRouter({ config }) {
  return Router()
    .post('/studio/classes/:id/samples', async ({ studioId, params, body }, response) => {
      response.json(await ingestSamples({ studioId, classId: params.id, samples: body.samples }));
    })
    .get('/studio/classes/:id/display', async ({ studioId, params }, response) => {
      const rows = await getClassDisplay({ studioId, classId: params.id });
      response.json({ items: rows.map(({ rider, metrics }) => serializeDisplayRow(rider, metrics, config)) });
    });
}
