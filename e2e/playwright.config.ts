import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { E2E_PORTS, ROOT_DIRECTORY } from '../dev/runner/environment';

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory =>
      ['chromium', 'chromium-browser', 'google-chrome'].map(name =>
        path.join(directory, name),
      ),
    );
  const executablePath =
    process.env.CHROMIUM_PATH ??
    candidates.find(candidate => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

const baseURL = `http://127.0.0.1:${E2E_PORTS.PREVIEW_PORT}`;

export default defineConfig({
  outputDir: '../var/playwright',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    { name: 'screenshots', testDir: 'scenes', use: { deviceScaleFactor: 2 } },
    { name: 'axe', testDir: 'scenes' },
    {
      name: 'bench',
      testDir: '../bench',
      testMatch: '*.bench.ts',
      timeout: 600_000,
    },
  ],
  webServer: {
    command: 'node --import tsx dev/runner/e2e.ts',
    cwd: ROOT_DIRECTORY,
    url: baseURL,
    timeout: 900_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
  },
});
