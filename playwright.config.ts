import { defineConfig, type Project } from '@playwright/test';
import which from 'which';

import { API_PORT, API_URL, APP_PORT, APP_URL } from './e2e/support/addresses';

/** Friday 15 January 2027, 13:55 in Madrid. */
const START_TIME = '2027-01-15T12:55:00Z';
const SMALL_VIEWPORT = { width: 320, height: 568 };
const SERVER_OPTIONS = {
  reuseExistingServer: !process.env.CI,
  timeout: 300_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
} as const;

function createScreenshotProject(name: string, use: Project['use']): Project {
  return { name, testDir: 'e2e/screens', use: { deviceScaleFactor: 2, ...use } };
}

export default defineConfig({
  globalSetup: './e2e/support/buildBundle.ts',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    // Not Madrid, so that a date computed in the phone's zone shows as a wrong one.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      // Phones do not hint fonts, and hinting changes the width of text.
      args: ['--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    createScreenshotProject('light', { colorScheme: 'light' }),
    createScreenshotProject('dark', { colorScheme: 'dark' }),
    createScreenshotProject('es-small', { locale: 'es-ES', viewport: SMALL_VIEWPORT }),
    createScreenshotProject('ca-small', { locale: 'ca-ES', viewport: SMALL_VIEWPORT }),
  ],
  webServer: [
    {
      ...SERVER_OPTIONS,
      command: `npm run test-server --prefix server -- --sample-data --now ${START_TIME}`,
      env: { PORT: String(API_PORT) },
      url: `${API_URL}/health`,
    },
    {
      ...SERVER_OPTIONS,
      command: `npm run dev:app -- --no-dev --localhost --port ${APP_PORT}`,
      env: { API_URL },
      url: `${APP_URL}/status`,
    },
  ],
});
