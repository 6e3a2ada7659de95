import { Router } from 'express';
import { publishResults } from '../../services/results/publishResults.js';

export function createStudioResultRouter() {
  return Router().put('/studio/classes/:id/results', async ({ studio, params, body }, response) => {
    response.json(await publishResults({ studioId: studio.id, classId: params.id, results: body.results }));
  });
}
