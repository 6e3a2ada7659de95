import { privacySettingsSchema } from './generated/schemas';

export function getPrivacy(apiClient) {
  return apiClient.get('/me/privacy', { schema: privacySettingsSchema });
}

export function putPrivacy(apiClient, changes) {
  return apiClient.put('/me/privacy', { json: changes, schema: privacySettingsSchema });
}
