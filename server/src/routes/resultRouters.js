import { createHistoryRouter } from './member/history.js';
import { createLeaderboardRouter } from './member/leaderboards.js';
import { createStudioResultRouter } from './studio/results.js';

export function createResultRouters(dependencies) {
  return [createHistoryRouter(), createLeaderboardRouter(dependencies), createStudioResultRouter()];
}
