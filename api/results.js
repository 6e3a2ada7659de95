import {
  historySummarySchema,
  leaderboardSchema,
  milestoneListSchema,
  sessionResultDetailSchema,
  sessionResultPageSchema,
  studioCommunitySchema,
} from './generated/schemas';

export function listResults(apiClient, { cursor }) {
  return apiClient.get('/me/results', {
    searchParams: { cursor: cursor ?? undefined },
    schema: sessionResultPageSchema,
  });
}

export function getResult(apiClient, { resultId }) {
  return apiClient.get(`/results/${resultId}`, { schema: sessionResultDetailSchema });
}

export function updateResult(apiClient, { resultId, isExcludedFromBests }) {
  return apiClient.put(`/results/${resultId}`, {
    json: { isExcludedFromBests },
    schema: sessionResultDetailSchema,
  });
}

export async function getFinalLeaderboard(apiClient, { classId }) {
  const { items } = await apiClient.get(`/classes/${classId}/leaderboard`, { schema: leaderboardSchema });
  return items;
}

export function getHistorySummary(apiClient) {
  return apiClient.get('/me/history', { schema: historySummarySchema });
}

export function listMilestones(apiClient) {
  return apiClient.get('/me/milestones', { schema: milestoneListSchema });
}

export function getStudioCommunity(apiClient) {
  return apiClient.get('/me/studio', { schema: studioCommunitySchema });
}

export function downloadResultFit(apiClient, { resultId }) {
  return apiClient.download(`/results/${resultId}/fit`);
}

export function downloadResultsCsv(apiClient) {
  return apiClient.download('/me/results/csv');
}
