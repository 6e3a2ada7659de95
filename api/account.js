import { authSessionSchema, memberSchema } from './generated/schemas';

export function register(apiClient, account) {
  return apiClient.post('/auth/register', { schema: authSessionSchema, json: account, token: null });
}

export function login(apiClient, credentials) {
  return apiClient.post('/auth/login', { schema: authSessionSchema, json: credentials, token: null });
}

export function requestPasswordReset(apiClient, email) {
  return apiClient.post('/auth/forgot', { json: { email }, token: null });
}

export function changePassword(apiClient, passwords) {
  return apiClient.put('/me/password', { json: passwords });
}

export function updateProfile(apiClient, changes) {
  return apiClient.put('/me', { schema: memberSchema, json: changes });
}

export function uploadPhoto(apiClient, bytes) {
  return apiClient.put('/me/photo', { schema: memberSchema, bytes, contentType: 'image/jpeg' });
}

export function deletePhoto(apiClient) {
  return apiClient.delete('/me/photo', { schema: memberSchema });
}

export function requestDeletion(apiClient) {
  return apiClient.post('/me/deletion', { schema: memberSchema });
}

export function withdrawDeletion(apiClient) {
  return apiClient.delete('/me/deletion', { schema: memberSchema });
}

export function downloadMemberData(apiClient) {
  return apiClient.download('/me/export');
}
