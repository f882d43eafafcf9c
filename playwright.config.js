const { defineConfig } = require('@playwright/test');
const { launchOptions } = require('./scripts/lib/browser');

const PORT = Number(process.env.PORT ?? 4179);

module.exports = defineConfig({
  testDir: 'test/acceptance',
  outputDir: '.output/browser',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 25 * 60_000,
  expect: { timeout: 20_000 },
  reporter: [['list'], ['json', { outputFile: '.output/browser.json' }]],
  webServer: {
    command: 'node dev/serve.js',
    port: PORT,
    env: { PORT },
    timeout: 10 * 60_000,
  },
  use: {
    launchOptions: launchOptions(),
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'ja-JP',
    timezoneId: 'Asia/Tokyo',
  },
});
