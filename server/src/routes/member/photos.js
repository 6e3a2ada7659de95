import { Router } from 'express';
import { deletePhoto, getPhotoJpeg, setPhoto } from '../../services/accounts/photos.js';
import { buildMemberBody } from './buildMemberBody.js';

const PHOTO_HEADERS = {
  'Content-Type': 'image/jpeg',
  // A key never names another image. `private` keeps shared caches from serving a withdrawn one.
  'Cache-Control': 'private, max-age=86400, immutable',
  // The studio's in-class screen is a page of another origin.
  'Cross-Origin-Resource-Policy': 'cross-origin',
};

export function createPhotoRouter({ config }) {
  const router = Router();

  router.put('/me/photo', async (request, response) => {
    const member = await setPhoto(request.member.id, request.body);
    response.json(await buildMemberBody(member, config));
  });

  router.delete('/me/photo', async (request, response) => {
    const member = await deletePhoto(request.member.id);
    response.json(await buildMemberBody(member, config));
  });

  router.get('/photos/:id', async (request, response) => {
    const jpeg = await getPhotoJpeg(request.params.id);
    response.set(PHOTO_HEADERS).send(jpeg);
  });

  return router;
}
