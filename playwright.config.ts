import { defineConfig } from '@playwright/test';
import { API_PORT, MOCK_SERVER_PORT, MOCK_SERVER_URL, PREVIEW_URL, usesDevServers } from './e2e/support/addresses';
import { getLaunchOptions } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  // One more than two cores, because tests also wait for the app's polling and Undo timers.
  workers: 3,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Bratislava',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
  projects: [
    { name: 'flows', testMatch: '**/*.spec.ts', use: { locale: 'en-GB' } },
    { name: 'screens-sk', testMatch: '**/*.screens.ts', use: { locale: 'sk-SK', deviceScaleFactor: 2 } },
    { name: 'screens-en', testMatch: '**/*.screens.ts', use: { locale: 'en-GB', deviceScaleFactor: 2 } },
  ],
  webServer: usesDevServers
    ? []
    : [
        {
          command: 'npm --prefix server run --silent dev -- --throwaway',
          url: MOCK_SERVER_URL,
          env: { PORT: String(API_PORT), MOCK_SERVER_PORT: String(MOCK_SERVER_PORT) },
          gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
        },
        { command: 'npx tsx e2e/support/servePreview.ts', url: PREVIEW_URL, timeout: 600_000 },
      ],
});
