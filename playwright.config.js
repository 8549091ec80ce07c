const fs = require('node:fs');
const path = require('node:path');
const {defineConfig} = require('@playwright/test');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const PORT = Number(process.env.PREVIEW_PORT ?? 4173);
const BASE_URL = `http://localhost:${PORT}`;
const VITE_OPTIONS = '--config dev/vite.config.mjs';

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap(directory =>
      CHROMIUM_NAMES.map(name => path.join(directory, name)),
    )
    .find(candidatePath => fs.existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

module.exports = defineConfig({
  testDir: 'tests/browser',
  testMatch: '*.spec.js',
  retries: 0,
  timeout: 90000,
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    viewport: {width: 390, height: 844},
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH || findChromium(),
    },
    screenshot: 'only-on-failure',
  },
  // The development server can reload a page while it optimises dependencies.
  webServer: {
    command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS} --port ${PORT} --strictPort`,
    url: BASE_URL,
    timeout: 180000,
  },
});
