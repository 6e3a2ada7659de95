import { classDetailSchema, classSessionListSchema } from './generated/schemas';

/** Resolves with the classes for which `from <= startAt < to`, by start time. */
export async function listClasses(apiClient, { studioId, from, to }) {
  const { items } = await apiClient.get('/classes', {
    searchParams: { studioId, from, to },
    schema: classSessionListSchema,
  });
  return items;
}

export function getClassDetail(apiClient, classId) {
  return apiClient.get(`/classes/${classId}`, { schema: classDetailSchema });
}
