import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './dev/screenshots/browser';

const BASE_URL = 'http://localhost:8081';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  // The first page load also builds the bundle.
  timeout: 240_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    viewport: { width: 1400, height: 920 },
    launchOptions: getLaunchOptions(),
  },
  webServer: {
    command: 'npm run dev',
    url: `${BASE_URL}/status`,
    env: { BROWSER: 'none' },
    reuseExistingServer: true,
    timeout: 120_000,
  },
});
