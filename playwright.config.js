import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/support/chromium.js';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // One more than the cores, since some test is always waiting on a timer.
  workers: Math.min(availableParallelism(), 4) + 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  // They run in this order, so the shortest tests fill the end.
  projects: [
    { name: 'api', testDir: 'test/api' },
    { name: 'native', testDir: 'test/native' },
    {
      name: 'browser',
      testDir: 'test/browser',
      use: {
        launchOptions,
        actionTimeout: 20_000,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        // Far from the test clubs' Tokyo, so that any use of the phone's zone shows.
        timezoneId: 'America/Los_Angeles',
        // Each browser would save the whole app. The tests of that allow them.
        serviceWorkers: 'block',
        screenshot: 'only-on-failure',
      },
    },
    { name: 'rules', testDir: 'test/rules' },
  ],
});
