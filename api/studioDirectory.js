import { memberSchema, studioListSchema } from './generated/schemas';

export async function listStudios(apiClient) {
  const { items } = await apiClient.get('/studios', { schema: studioListSchema });
  return items;
}

/** With `studioId`, the server accepts only that studio's code. */
export function joinStudio(apiClient, { joinCode, studioId }) {
  return apiClient.post('/me/studio', { schema: memberSchema, json: { joinCode, studioId } });
}
