const path = require('node:path');
const { defineConfig } = require('@playwright/test');
const { findChromium } = require('../chromium');
const { BARCODE_VIDEO_PATH } = require('./barcodeVideo');

const PORT = 8191;
const ROOT_DIRECTORY = path.join(__dirname, '../..');
const STARTUP_TIMEOUT_MS = 5 * 60 * 1000;

module.exports = defineConfig({
  testMatch: '*.scenario.js',
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  globalSetup: './globalSetup.js',
  fullyParallel: true,
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 4 * 60 * 1000,
  expect: { timeout: 20000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    actionTimeout: 20000,
    locale: 'en-US',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${BARCODE_VIDEO_PATH}`,
      ],
    },
  },
  webServer: {
    command: `node dev/start.js --port ${PORT}`,
    cwd: ROOT_DIRECTORY,
    port: PORT,
    timeout: STARTUP_TIMEOUT_MS,
    // CI turns off watch mode, whose reload indicator would appear in the images.
    env: { CI: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
});
