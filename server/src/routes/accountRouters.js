import { createAuthRouter } from './member/auth.js';
import { createPasswordResetRouter } from './member/passwordReset.js';
import { createPersonalDataRouter } from './member/personalData.js';
import { createPhotoRouter } from './member/photos.js';
import { createProfileRouter } from './member/profile.js';
import { createStudiosRouter } from './member/studios.js';
import { createDeletionRequestsRouter } from './studio/deletionRequests.js';

export function createAccountRouters(dependencies) {
  return [
    createAuthRouter(dependencies),
    createPasswordResetRouter(),
    createProfileRouter(dependencies),
    createPhotoRouter(dependencies),
    createStudiosRouter(dependencies),
    createPersonalDataRouter(dependencies),
    createDeletionRequestsRouter(),
  ];
}
