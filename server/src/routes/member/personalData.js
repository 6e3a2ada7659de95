import { pipeline } from 'node:stream/promises';
import compression from 'compression';
import { Router } from 'express';
import { serializeMemberExport } from '../../serializers/memberExport.js';
import { requestDeletion, withdrawDeletion } from '../../services/accounts/deletionRequests.js';
import { exportMemberData } from '../../services/accounts/exportMemberData.js';
import { buildMemberBody } from './buildMemberBody.js';

export function createPersonalDataRouter({ config }) {
  const router = Router();

  router.post('/me/deletion', async (request, response) => {
    response.json(await buildMemberBody(await requestDeletion(request.member.id), config));
  });

  router.delete('/me/deletion', async (request, response) => {
    response.json(await buildMemberBody(await withdrawDeletion(request.member.id), config));
  });

  router.get('/me/export', compression(), async (request, response) => {
    const memberData = await exportMemberData(request.member);
    await pipeline(serializeMemberExport(memberData), response.attachment('pedalume-data.json'));
  });

  return router;
}
