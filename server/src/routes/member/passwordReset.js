import { Router } from 'express';
import { contentSecurityPolicy } from 'helmet';
import { findMemberByResetToken, resetPassword } from '../../services/accounts/passwordReset.js';
import { contract } from '../../utils/contract.js';
import {
  PAGE_CSP_DIRECTIVES,
  renderExpiredLinkPage,
  renderResetConfirmationPage,
  renderResetFormPage,
} from '../pages/passwordResetPages.js';

function getPasswordError(password) {
  const { minLength, maxLength } = contract.components.schemas.Password;
  const codePointCount = [...password].length;
  const isValid = codePointCount >= minLength && codePointCount <= maxLength;
  return isValid ? null : `Use ${minLength} to ${maxLength} characters.`;
}

export function createPasswordResetRouter() {
  const router = Router();
  router.use('/auth/reset', contentSecurityPolicy({ useDefaults: false, directives: PAGE_CSP_DIRECTIVES }));

  // Mail scanners open links, so showing the form does not use up the token.
  router.get('/auth/reset', async (request, response) => {
    const { token = '' } = request.query;
    const member = await findMemberByResetToken(token);
    if (!member) return response.status(400).send(renderExpiredLinkPage());
    response.send(renderResetFormPage({ token, email: member.email }));
  });

  router.post('/auth/reset', async (request, response) => {
    const { token, password } = request.body;
    const member = await findMemberByResetToken(token);
    if (!member) return response.status(400).send(renderExpiredLinkPage());
    const passwordError = getPasswordError(password);
    if (passwordError) {
      return response.status(400).send(renderResetFormPage({ token, email: member.email, passwordError }));
    }
    const isReset = await resetPassword(member, { token, password });
    if (!isReset) return response.status(400).send(renderExpiredLinkPage());
    response.send(renderResetConfirmationPage());
  });

  return router;
}
