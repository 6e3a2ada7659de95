import { Router } from 'express';
import { serializeStudio } from '../../serializers/studio.js';
import { joinStudio } from '../../services/studios/joinStudio.js';
import { listStudios } from '../../services/studios/listStudios.js';
import { createAddressLimiter } from '../middleware/limitByAddress.js';
import { buildMemberBody } from './buildMemberBody.js';

export function createStudiosRouter({ config }) {
  const router = Router();

  router.get('/studios', async (request, response) => {
    const studios = await listStudios(request.query.q);
    response.json({ items: studios.map(serializeStudio) });
  });

  router.post('/me/studio', createAddressLimiter(config), async (request, response) => {
    const member = await joinStudio(request.member, request.body);
    response.json(await buildMemberBody(member, config));
  });

  return router;
}
