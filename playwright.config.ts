import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const EXPORT_PORT = Number(process.env.E2E_EXPORT_PORT ?? 8090);
const runningAppUrl = process.env.E2E_APP_URL;

function findChromium() {
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  return execSync(command, { encoding: 'utf8' }).trim();
}

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './test/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: process.env.E2E_API_URL ? 1 : 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: runningAppUrl ?? `http://127.0.0.1:${EXPORT_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  webServer: runningAppUrl
    ? undefined
    : {
        command: `expo export -p web --output-dir dist dev && sirv dev/dist --single --quiet --host 127.0.0.1 --port ${EXPORT_PORT}`,
        port: EXPORT_PORT,
        timeout: 600_000,
      },
});
