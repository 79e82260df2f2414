import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

const APP_PORT = '18081';
const BACKEND_PORT = '13000';

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path));
  if (!executablePath) throw new Error('chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}

export default defineConfig({
  testDir: 'test/e2e',
  // The first page load waits for Metro to bundle the app.
  timeout: 360_000,
  expect: { timeout: 60_000 },
  workers: 1,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  webServer: [
    {
      command: 'npm run dev:server',
      url: `http://127.0.0.1:${BACKEND_PORT}/health`,
      env: { HOST: '127.0.0.1', PORT: BACKEND_PORT },
    },
    {
      command: `npm run dev:app -- --port ${APP_PORT}`,
      url: `http://localhost:${APP_PORT}/status`,
      timeout: 180_000,
      env: { PORT: BACKEND_PORT, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    },
  ],
});
