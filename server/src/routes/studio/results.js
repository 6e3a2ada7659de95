import { Router } from 'express';
import { publishResults } from '../../services/results/publishResults.js';

export function createStudioResultRouter() {
  return Router().put('/studio/classes/:id/results', async ({ studioId, params, body }, response) => {
    response.json(await publishResults({ studioId, classId: params.id, results: body.results }));
  });
}
