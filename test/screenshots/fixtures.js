const path = require('node:path');

const { ROOT_DIRECTORY } = require('../../dev/paths');
const { expect, test: e2eTest } = require('../e2e/fixtures');

const SMALL_VIEWPORT = { width: 320, height: 568 };
const LARGE_FONT_SCALE = 1.3;
/** Longer than any transition. React Native animates in JavaScript, so Playwright cannot wait for the end of one. */
const TRANSITION_TIMEOUT_MS = 500;

/**
 * Runs in the page. Multiplies every font size and line height by `fontScale`, as a phone's text size setting does, and
 * returns a function that restores them.
 */
function scaleFonts(fontScale) {
  // All sizes are read before any changes, so that inherited ones are scaled once.
  const scaledSizes = [...document.querySelectorAll('body *')].map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = size => (size === 'normal' ? size : `${parseFloat(size) * fontScale}px`);
    return [element, { fontSize: scale(fontSize), lineHeight: scale(lineHeight) }];
  });
  // A filling animation overrides the styles without touching the attributes that React owns.
  const animations = scaledSizes.map(([element, sizes]) => element.animate(sizes, { fill: 'forwards' }));
  return () => animations.forEach(animation => animation.cancel());
}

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

  /** `captureVariants(name)` saves the current state as <name>, <name>-dark, <name>-large-text and <name>-small. */
  captureVariants: async ({ page, capture, viewport }, use) => {
    await use(async name => {
      await capture(name);

      await page.emulateMedia({ colorScheme: 'dark' });
      await capture(`${name}-dark`);
      await page.emulateMedia({ colorScheme: 'light' });

      await page.evaluate(fontScale => window.setFontScale(fontScale), LARGE_FONT_SCALE);
      await page.evaluate(() => new Promise(requestAnimationFrame));
      const restoreFonts = await page.evaluateHandle(scaleFonts, LARGE_FONT_SCALE);
      await capture(`${name}-large-text`);
      await restoreFonts.evaluate(restore => restore());
      await page.evaluate(() => window.setFontScale(1));

      await page.setViewportSize(SMALL_VIEWPORT);
      await capture(`${name}-small`);
      await page.setViewportSize(viewport);
    });
  },
});

module.exports = { expect, test };
