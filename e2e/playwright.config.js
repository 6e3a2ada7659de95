import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const chromiumPath =
  process.env.CHROMIUM_PATH ||
  execSync('command -v chromium || command -v chromium-browser || command -v google-chrome', {
    encoding: 'utf8',
  }).trim();

export default defineConfig({
  globalSetup: './support/globalSetup.js',
  outputDir: '../test-results',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath,
      args: [
        '--disable-quic',
        '--disable-background-networking',
        '--disable-component-update',
        // Skia needs software WebGL, but compositing the whole page with it is several times slower.
        '--enable-unsafe-swiftshader',
        '--disable-gpu-compositing',
      ],
    },
  },
  projects: [
    { name: 'flows', testMatch: 'flows/*.spec.js' },
    {
      name: 'screenshots',
      testMatch: 'screenshots/*.spec.js',
      timeout: 240_000,
      use: { isSeeded: true, deviceScaleFactor: 2, isMobile: true },
    },
  ],
});
