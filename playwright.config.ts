import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'e2e',
  // Plain Node modules, which break if they are compiled as the tests are.
  build: { external: ['**/*.mjs'] },
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
