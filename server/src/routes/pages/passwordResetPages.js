import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import escapeHtml from 'escape-html';
import { contract } from '../../utils/contract.js';

const STYLESHEET = readFileSync(new URL('./page.css', import.meta.url), 'utf8');
const MARK = `<div class="mark" aria-hidden="true">${'<span></span>'.repeat(10)}</div>`;
const { minLength } = contract.components.schemas.Password;

/**
 * The pages' Content-Security-Policy. It omits helmet's default upgrade-insecure-requests, which would send the form
 * to an https:// address that a development server does not have.
 */
export const PAGE_CSP_DIRECTIVES = {
  defaultSrc: ["'none'"],
  styleSrc: [`'sha256-${hash('sha256', STYLESHEET, 'base64')}'`],
  formAction: ["'self'"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

function renderPage(title, contentHtml) {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>${title} · Pedalume</title>
    <style>${STYLESHEET}</style>
  </head>
  <body>
    <main>
      ${MARK}
      <p class="brand">Pedalume</p>
      <h1>${title}</h1>
      ${contentHtml}
    </main>
  </body>
</html>`;
}

/** The form's action is relative, so that it also works when PUBLIC_URL has a path. */
export function renderResetFormPage({ token, email, passwordError = null }) {
  const hintHtml = passwordError
    ? `<p id="hint" class="hint error" role="alert">${escapeHtml(passwordError)}</p>`
    : `<p id="hint" class="hint">At least ${minLength} characters.</p>`;
  return renderPage(
    'Choose a new password',
    `<p>This signs you out on all your phones.</p>
      <form method="post" action="reset">
        <input type="hidden" name="token" value="${escapeHtml(token)}" />
        <label for="email">Email</label>
        <input id="email" type="email" autocomplete="username" value="${escapeHtml(email)}" readonly />
        <label for="password">New password</label>
        <input id="password" name="password" type="password" autocomplete="new-password" required autofocus
          minlength="${minLength}" aria-describedby="hint" aria-invalid="${passwordError !== null}" />
        ${hintHtml}
        <button>Save password</button>
      </form>`,
  );
}

export function renderResetConfirmationPage() {
  return renderPage(
    'Password changed',
    '<p>Go back to the Pedalume app and sign in with your new password.</p>',
  );
}

export function renderExpiredLinkPage() {
  return renderPage(
    'This link has expired',
    `<p>A link works once, for 1 hour.</p>
      <p>To get a new one, open the Pedalume app and tap <strong>Forgot password</strong>.</p>`,
  );
}
