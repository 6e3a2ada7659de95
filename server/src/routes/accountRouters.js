import { createAuthRouter } from './member/auth.js';
import { createPhotoRouter } from './member/photos.js';
import { createProfileRouter } from './member/profile.js';

export function createAccountRouters(dependencies) {
  return [createAuthRouter(dependencies), createProfileRouter(dependencies), createPhotoRouter(dependencies)];
}
