/** The close frames that the server sends. `ws` itself sends 1009 for a message above its `maxPayload`. */
export const CLOSE_REASONS = {
  invalidToken: { code: 4401, text: 'The token is invalid or its session has ended' },
  notCheckedIn: { code: 4404, text: 'The member is not checked in to classId' },
  malformedMessage: { code: 1008, text: 'A message must be a JSON text that matches ClientMessage' },
  rateLimitExceeded: { code: 1008, text: 'Message rate limit exceeded; upload a backlog over HTTP' },
  socketLimitExceeded: { code: 1008, text: 'The member has opened too many newer sockets' },
  unavailable: { code: 1012, text: 'The server is restarting or cannot reach its database' },
};
