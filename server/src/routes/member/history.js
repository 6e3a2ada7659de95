import { Router } from 'express';
import { encodeFitActivity } from '../../serializers/fitActivity.js';
import { serializeHistorySummary } from '../../serializers/historySummary.js';
import { serializeMilestone, serializeResult, serializeResultDetail } from '../../serializers/result.js';
import { serializeResultsCsv } from '../../serializers/resultsCsv.js';
import { getHistorySummary } from '../../services/results/getHistorySummary.js';
import { listMilestones } from '../../services/results/listMilestones.js';
import {
  getResultDetail,
  getRideForExport,
  listResults,
  readResultPages,
  setResultExclusion,
} from '../../services/results/memberResults.js';

function getResultKey(request) {
  return { memberId: request.member.id, resultId: request.params.id };
}

export function createHistoryRouter() {
  const router = Router();

  router.get('/me/results', async (request, response) => {
    const { cursor, limit } = request.query;
    const { items, nextCursor } = await listResults({ memberId: request.member.id, cursor, limit });
    response.json({ items: items.map(serializeResult), nextCursor });
  });

  router.get('/me/results/csv', async ({ member }, response) => {
    const csv = await serializeResultsCsv(readResultPages(member.id), member);
    response.attachment('pedalume-history.csv').send(csv);
  });

  router.get('/me/history', async ({ member }, response) => {
    response.json(serializeHistorySummary(await getHistorySummary(member)));
  });

  router.get('/me/milestones', async ({ member }, response) => {
    const { achieved, upcoming } = await listMilestones(member.id);
    const items = achieved.map((milestone) => serializeMilestone(milestone, milestone.result));
    response.json({ items, upcoming });
  });

  router.get('/results/:id', async (request, response) => {
    response.json(serializeResultDetail(await getResultDetail(getResultKey(request))));
  });

  router.put('/results/:id', async (request, response) => {
    const resultKey = getResultKey(request);
    await setResultExclusion({ ...resultKey, isExcludedFromBests: request.body.isExcludedFromBests });
    response.json(serializeResultDetail(await getResultDetail(resultKey)));
  });

  router.get('/results/:id/fit', async (request, response) => {
    const ride = await getRideForExport(getResultKey(request));
    const activity = encodeFitActivity(ride);
    response
      .attachment(`pedalume-${ride.result.localDate}.fit`)
      .type('application/vnd.ant.fit')
      .send(activity);
  });

  return router;
}
