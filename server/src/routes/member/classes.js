import { Router } from 'express';
import { serializeClassDetail, serializeMemberClass } from '../../serializers/classSession.js';
import { getClassDetail } from '../../services/classes/getClassDetail.js';
import { listClasses } from '../../services/classes/listClasses.js';

export function createClassesRouter() {
  const router = Router();

  router.get('/classes', async ({ member, query }, response) => {
    const range = { from: new Date(query.from), to: new Date(query.to) };
    const entries = await listClasses({ member, studioId: query.studioId, ...range });
    response.json({ items: entries.map(serializeMemberClass) });
  });

  router.get('/classes/:id', async ({ member, params }, response) => {
    response.json(serializeClassDetail(await getClassDetail({ member, classId: params.id })));
  });

  return router;
}
