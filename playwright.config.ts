import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  PREVIEW_URL,
  START_TIME,
  TIMEZONE,
} from './e2e/support/environment';
import { findChromiumExecutable } from './scripts/prerequisites';

const SERVER_START_TIMEOUT_MS = 10 * 60 * 1000;

export default defineConfig({
  testDir: 'e2e',
  // All tests share one database and one clock.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: TIMEZONE,
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumExecutable(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  webServer: [
    {
      name: 'api',
      command: `poetry -C servers/api run python -m dev.e2e ${API_PORT}`,
      env: { E2E_START_TIME: START_TIME, PREVIEW_URL },
      url: `${API_URL}/health`,
      timeout: SERVER_START_TIMEOUT_MS,
      gracefulShutdown: { signal: 'SIGINT', timeout: 5000 },
    },
    {
      name: 'preview',
      command: 'node --import tsx e2e/support/startPreview.ts',
      url: PREVIEW_URL,
      timeout: SERVER_START_TIMEOUT_MS,
    },
  ],
});
