import { Router } from 'express';
import { endSession } from '../../services/accounts/authentication.js';
import { changePassword } from '../../services/accounts/changePassword.js';
import { requestPasswordReset } from '../../services/accounts/passwordReset.js';
import { registerMember } from '../../services/accounts/registerMember.js';
import { signIn } from '../../services/accounts/signIn.js';
import { createAddressLimiter } from '../middleware/limitByAddress.js';
import { buildMemberBody } from './buildMemberBody.js';

export function createAuthRouter({ config }) {
  const router = Router();
  const limitByAddress = createAddressLimiter(config);

  router.post('/auth/register', limitByAddress, async (request, response) => {
    const { token, member } = await registerMember(request.body);
    response.status(201).json({ token, member: await buildMemberBody(member, config) });
  });

  router.post('/auth/login', limitByAddress, async (request, response) => {
    const { token, member } = await signIn(request.body);
    response.json({ token, member: await buildMemberBody(member, config) });
  });

  router.post('/auth/logout', async (request, response) => {
    await endSession(request.session);
    response.status(204).end();
  });

  router.post('/auth/forgot', limitByAddress, async (request, response) => {
    await requestPasswordReset(request.body.email);
    response.status(204).end();
  });

  router.put('/me/password', limitByAddress, async (request, response) => {
    await changePassword(request.session, request.body);
    response.status(204).end();
  });

  return router;
}
