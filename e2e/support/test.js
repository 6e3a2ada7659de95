import { test as base, expect } from '@playwright/test';
import { createMemberClient, createStudioClient } from '../../server/dev/apiClients.js';
import { createTestStudio } from '../../server/test/support/factories.js';
import { FONT_SCALE } from './fontScale.js';
import { startBackend } from './startBackend.js';

export { expect };

// The browser itself logs these for an error status or while it is offline.
const NETWORK_MESSAGE_PATTERN = /^Failed to load resource|^WebSocket connection to|^WebSocket is already in/;

function prepareWindow({ apiUrl, fontScale, storedValues }) {
  globalThis.pedalumeApiUrl = apiUrl;
  globalThis.pedalumeFontScale = fontScale;
  // A reload is a cold start, so it must find only what the app stored.
  if (sessionStorage.getItem('isPrepared')) return;
  sessionStorage.setItem('isPrepared', 'true');
  Object.entries(storedValues).forEach(([key, value]) => localStorage.setItem(key, value));
}

async function getSignedInValues(apiUrl, { token }) {
  const member = await createMemberClient(apiUrl, token).sendRequest('GET', '/me');
  return { 'fake:token': token, 'pedalume:v1:member': JSON.stringify(member) };
}

export const test = base.extend({
  isSeeded: [false, { scope: 'worker', option: true }],

  /** `{ apiUrl, mails, pushes }`. The server runs in this process, so tests can use its models and factories. */
  backend: [
    async ({ isSeeded }, use, { parallelIndex }) => {
      const backend = await startBackend({ workerIndex: parallelIndex, isSeeded });
      await use(backend);
      await backend.stop();
    },
    { scope: 'worker', auto: true, timeout: 240_000 },
  ],

  /** A new studio with numbered bikes. */
  studio: async ({ backend }, use) => {
    const studio = await createTestStudio({ hasNumberedBikes: true });
    await use(Object.assign(studio, { client: createStudioClient(backend.apiUrl, studio.token) }));
  },

  /**
   * `openApp({ member?, fontScale?, ...contextOptions })` opens the app on a new phone, signed in as `member` if given,
   * and returns its page. `fontScale` needs the option `isMobile`.
   * An uncaught exception or a console error on any phone fails the test.
   */
  openApp: async ({ backend, browser }, use) => {
    const contexts = [];
    const errorMessages = [];
    await use(async ({ member, fontScale = FONT_SCALE, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const storedValues = member ? await getSignedInValues(backend.apiUrl, member) : {};
      await context.addInitScript(prepareWindow, {
        apiUrl: backend.apiUrl,
        fontScale,
        storedValues,
      });
      const page = await context.newPage();
      page.on('pageerror', (error) => errorMessages.push(error.stack));
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_MESSAGE_PATTERN.test(message.text()))
          errorMessages.push(message.text());
      });
      await page.goto(process.env.E2E_APP_URL, { timeout: 120_000 });
      // A reload while CanvasKit is still loading would log an error.
      await page.waitForFunction(() => globalThis.pedalumeServices?.splashScreen.isHidden, null, {
        timeout: 60_000,
      });
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errorMessages).toEqual([]);
  },
});
