import { defineConfig } from '@playwright/test';
import which from 'which';
import { API_PORT, MOCK_SERVER_PORT, MOCK_SERVER_URL, PREVIEW_URL, usesDevServers } from './e2e/support/addresses';

function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : ['chromium', 'chromium-browser', 'google-chrome'];
  const executablePath = candidates.map((candidate) => which.sync(candidate, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error(`none of [${candidates.join(', ')}] is executable; install Chromium or set CHROMIUM_PATH`);
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Bratislava',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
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
