import { rideProgressSchema } from './generated/schemas';

export function getRideProgress(apiClient, classId) {
  return apiClient.get(`/classes/${classId}/progress`, { schema: rideProgressSchema });
}

/** `samples` are `{ recordedAt, hr }`, with `recordedAt` in ISO 8601. */
export function uploadStrapSamples(apiClient, { classId, samples }) {
  return apiClient.post(`/classes/${classId}/samples`, { json: { samples } });
}
