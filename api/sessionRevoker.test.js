import { createErrorResponse } from '../test/fakeApi';
import { startDependencies } from '../test/startDependencies';

async function enqueueTokens(logoutResult, tokens = ['token-1']) {
  const context = await startDependencies({ member: null, routes: { 'POST /auth/logout': logoutResult } });
  await Promise.all(tokens.map(context.sessionRevoker.enqueue));
  return context;
}

function refuseConnection() {
  throw new Error('Connection refused');
}

it('revokes every enqueued token', async () => {
  const { sessionRevoker, api } = await enqueueTokens(undefined, ['token-1', 'token-2']);

  await sessionRevoker.flush();

  const credentials = api.getRequests('POST /auth/logout').map(({ headers }) => headers.get('Authorization'));
  expect(credentials).toEqual(['Bearer token-1', 'Bearer token-2']);
});

it.each([
  ['204', undefined, []],
  ['401', createErrorResponse(401), []],
  ['500', createErrorResponse(500), ['token-1']],
  ['no response', refuseConnection, ['token-1']],
])(
  'after %s, keeps only the tokens of sessions that may be active',
  async (_outcome, logoutResult, expectedTokens) => {
    const { sessionRevoker, services } = await enqueueTokens(logoutResult);

    await sessionRevoker.flush();

    expect(await services.tokenStorage.getTokensToRevoke()).toEqual(expectedTokens);
  },
);

it('keeps the next member signed in when the old token gets a 401', async () => {
  const { sessionRevoker, sessionStore } = await startDependencies({
    routes: { 'POST /auth/logout': createErrorResponse(401) },
  });
  await sessionRevoker.enqueue('previous-token');

  await sessionRevoker.flush();

  expect(sessionStore.getState().status).toBe('signedIn');
});
