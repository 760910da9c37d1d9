import { defineConfig } from '@playwright/test';

import { HOST, ports } from './dev/project';
import { chromiumPath } from './dev/run/requirements';

// Fixtures compute dates in Node, so Node and the browsers must use the same time zone.
process.env.TZ = 'Asia/Seoul';

const baseURL = `http://${HOST}:${ports.app}`;

export default defineConfig({
  testDir: 'test/e2e',
  // Tests share one emulator instance and reset it, so they cannot run in parallel.
  workers: 1,
  retries: 0,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  webServer: { command: 'tsx dev/run/serveExport.ts', url: baseURL },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: process.env.TZ,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath(),
      args: ['--disable-quic', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1']
    }
  }
});
