import { memberSchema } from './generated/schemas';

export function getMember(apiClient) {
  return apiClient.get('/me', { schema: memberSchema });
}

/** Takes the token because the phone has already forgotten it. */
export function revokeSession(apiClient, token) {
  return apiClient.post('/auth/logout', { token });
}
