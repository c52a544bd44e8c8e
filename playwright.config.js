const fs = require('node:fs');
const path = require('node:path');

const { defineConfig } = require('@playwright/test');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const candidatePaths = CHROMIUM_NAMES.flatMap(name => directories.map(directory => path.join(directory, name)));
  const executablePath = candidatePaths.find(candidatePath => fs.existsSync(candidatePath));
  if (!executablePath) {
    throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

// Playwright empties its output directory at startup, so concurrent runs each need their own. Workers inherit the id.
process.env.KOBAN_RUN_ID ??= String(process.pid);

module.exports = defineConfig({
  globalSetup: './test/e2e/globalSetup.js',
  outputDir: `test-results/${process.env.KOBAN_RUN_ID}`,
  testMatch: '*.spec.js',
  // The tests share one chain, and some move its prices or pause its mining.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-sync', '--disable-gpu'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots', use: { deviceScaleFactor: 2, reducedMotion: 'reduce' } },
  ],
});
