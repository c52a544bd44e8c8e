const path = require('node:path');

const { ROOT_DIRECTORY } = require('../../dev/paths');
const { expect, test: e2eTest } = require('../e2e/fixtures');

const SMALL_VIEWPORT = { width: 320, height: 568 };
/** Longer than any transition. React Native animates in JavaScript, so Playwright cannot wait for the end of one. */
const TRANSITION_TIMEOUT_MS = 500;

const test = e2eTest.extend({
  /** `capture(name)` saves the page as screenshots/<spec file name>/<name>.png. */
  capture: async ({ page }, use, testInfo) => {
    const outputDirectory = path.join(ROOT_DIRECTORY, 'screenshots', path.basename(testInfo.file, '.spec.js'));
    await use(async name => {
      await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
      await page.waitForFunction(() => [...document.images].every(image => image.complete));
      await page.screenshot({ path: path.join(outputDirectory, `${name}.png`) });
    });
  },

  /** `captureVariants(name)` saves the current state as <name>, <name>-dark and <name>-small. */
  captureVariants: async ({ page, capture, viewport }, use) => {
    await use(async name => {
      await capture(name);
      await page.emulateMedia({ colorScheme: 'dark' });
      await capture(`${name}-dark`);
      await page.emulateMedia({ colorScheme: 'light' });
      await page.setViewportSize(SMALL_VIEWPORT);
      await capture(`${name}-small`);
      await page.setViewportSize(viewport);
    });
  },
});

module.exports = { expect, test };
