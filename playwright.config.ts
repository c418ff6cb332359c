import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'e2e',
  // Plain Node modules, which break if they are compiled as the tests are.
  build: { external: ['**/*.mjs'] },
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: true,
  // A test that passes only on its second try is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
