const {defineConfig} = require('@playwright/test');
const {executablePath, PHONE} = require('./scripts/chromium');

// Each server takes a free port, and its address lands in the named variable.
const server = (command, name) => ({
  command,
  env: {NO_COLOR: '1', FORCE_COLOR: '0'},
  wait: {stdout: new RegExp(`Local: +(?<${name}>http\\S+)`)},
});

module.exports = defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: 2,
  timeout: 240_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    ...PHONE,
    baseURL: process.env.BUILT_URL,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    launchOptions: {executablePath},
  },
  webServer: [
    // Vite allows one server at a time unless told, and yours may be running.
    server('npm run dev -- --port 5273 --bypass-lock', 'DEV_URL'),
    server(
      'npm run build:web && npx vite preview --config dev/vite.config.mts',
      'BUILT_URL',
    ),
  ],
});
