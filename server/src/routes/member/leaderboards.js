import { Router } from 'express';
import { serializeLeaderboardEntry } from '../../serializers/privacy.js';
import { serializeStudioCommunity } from '../../serializers/studioCommunity.js';
import { getStudioCommunity } from '../../services/results/getStudioCommunity.js';
import { getFinalLeaderboard } from '../../services/results/leaderboards.js';

export function createLeaderboardRouter({ config: { publicUrl } }) {
  const router = Router();

  router.get('/classes/:id/leaderboard', async ({ member, params }, response) => {
    const riders = await getFinalLeaderboard({ memberId: member.id, classId: params.id });
    const items = riders.map((rider) => serializeLeaderboardEntry(rider, { viewerId: member.id, publicUrl }));
    response.json({ items });
  });

  router.get('/me/studio', async ({ member }, response) => {
    const community = await getStudioCommunity(member);
    response.json(serializeStudioCommunity(community, { viewerId: member.id, publicUrl }));
  });

  return router;
}
