const {execFileSync} = require('node:child_process');
const {defineConfig} = require('@playwright/test');

// Not the ports of `npm run dev`, so that both can run at once.
const SERVER_PORT = 8100;
const PREVIEW_PORT = 5273;
const serverUrl = `http://127.0.0.1:${SERVER_PORT}`;
const previewUrl = `http://127.0.0.1:${PREVIEW_PORT}`;

const executablePath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], {encoding: 'utf8'}).trim();

module.exports = defineConfig({
  testDir: 'e2e',
  // The tests share one dev server and its scenario.
  workers: 1,
  timeout: 120000,
  expect: {timeout: 15000},
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    locale: 'en-IE',
    viewport: {width: 1000, height: 900},
    launchOptions: {executablePath},
  },
  webServer: [
    {
      command: `npm run dev:server -- --port ${SERVER_PORT} --temporary`,
      url: `${serverUrl}/health`,
      timeout: 120000,
      // The default, SIGKILL, would leave the temporary data directory behind.
      gracefulShutdown: {signal: 'SIGTERM', timeout: 5000},
    },
    {
      command: `vite build dev/preview --logLevel error && vite preview dev/preview --port ${PREVIEW_PORT}`,
      url: previewUrl,
      env: {DRYLINE_DEV_SERVER_URL: serverUrl, DRYLINE_API_URL: serverUrl},
    },
  ],
});
