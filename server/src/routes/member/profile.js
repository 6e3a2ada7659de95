import { Router } from 'express';
import { serializePrivacySettings } from '../../serializers/privacy.js';
import { updatePrivacy } from '../../services/accounts/updatePrivacy.js';
import { updateProfile } from '../../services/accounts/updateProfile.js';
import { buildMemberBody } from './buildMemberBody.js';

export function createProfileRouter({ config }) {
  const router = Router();

  router.get('/me', async (request, response) => {
    response.json(await buildMemberBody(request.member, config));
  });

  router.put('/me', async (request, response) => {
    const member = await updateProfile(request.member.id, request.body);
    response.json(await buildMemberBody(member, config));
  });

  router.get('/me/privacy', async (request, response) => {
    response.json(serializePrivacySettings(await request.member.getPrivacy()));
  });

  router.put('/me/privacy', async (request, response) => {
    response.json(serializePrivacySettings(await updatePrivacy(request.member.id, request.body)));
  });

  return router;
}
