import { Router } from 'express';
import { serializeDeletionRequest } from '../../serializers/member.js';
import { listDeletionRequests } from '../../services/accounts/deletionRequests.js';
import { eraseMember } from '../../services/accounts/eraseMember.js';

export function createDeletionRequestsRouter() {
  const router = Router();

  router.get('/studio/deletion-requests', async (request, response) => {
    const members = await listDeletionRequests(request.studioId);
    response.json({ items: members.map(serializeDeletionRequest) });
  });

  router.delete('/studio/members/:id', async (request, response) => {
    await eraseMember({ studioId: request.studioId, memberId: request.params.id });
    response.status(204).end();
  });

  return router;
}
