import { memberSchema, studioListSchema } from './generated/schemas';

/** The server caps the list. With `query` it has only the studios whose name or city contains that text. */
export async function listStudios(apiClient, query) {
  const searchParams = query ? { q: query } : undefined;
  const { items } = await apiClient.get('/studios', { schema: studioListSchema, searchParams });
  return items;
}

/** With `studioId`, the server accepts only that studio's code. */
export function joinStudio(apiClient, { joinCode, studioId }) {
  return apiClient.post('/me/studio', { schema: memberSchema, json: { joinCode, studioId } });
}
