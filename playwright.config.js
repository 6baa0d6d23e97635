import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/support/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/globalSetup.js',
  outputDir: '.cache/test-results',
  // The project is plain ES modules, which need no transform.
  build: { external: ['**/server/**', '**/domain/**', '**/dev/**'] },
  // The tours take longest and share one worker, so they start first.
  projects: [
    { name: 'tour', testMatch: 'tour/*.spec.js' },
    { name: 'features', testIgnore: 'tour/*' },
  ],
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { launchOptions: getLaunchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
