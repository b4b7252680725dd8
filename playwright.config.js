const { defineConfig } = require('@playwright/test');
const { launchOptions, phoneOptions } = require('./test/e2e/support/browserOptions');

const port = process.env.E2E_PORT ?? '5173';
const baseURL = `http://127.0.0.1:${port}`;

module.exports = defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.js',
  timeout: 120000,
  expect: { timeout: 15000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  fullyParallel: true,
  use: { baseURL, actionTimeout: 30000, launchOptions, ...phoneOptions },
  webServer: {
    command: `npm run dev -- --port ${port} --strictPort`,
    url: baseURL,
    reuseExistingServer: !process.env.CI,
  },
});
