import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { BROWSER_CONTEXT_OPTIONS, getLaunchOptions } from './test/e2e/support/browserOptions';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: availableParallelism(),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    ...BROWSER_CONTEXT_OPTIONS,
    baseURL: process.env.WEB_APP_URL,
    // Under load, a sliding sheet can seem stable and then move during a click.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});
