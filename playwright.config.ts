import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/chromium.ts';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: Math.min(3, availableParallelism()),
  forbidOnly: true,
  reporter: 'list',
  // Timeouts only stop a hung test. They are long enough for a loaded two-core machine.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    // Differs from every organisation's zone, so that no screen can depend on the browser's.
    timezoneId: 'Pacific/Marquesas',
    // Precaching every chunk is slow, so only the offline tests allow the service worker.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
