const { expect } = require('@playwright/test');

/** Matches the row or card of a token on the visible screen. Its name starts with the symbol. */
function getTokenButton(page, symbol) {
  return page.getByRole('button', { name: new RegExp(`^${symbol} `) });
}

async function starTokens(page, symbols) {
  for (const symbol of symbols) {
    await page.getByRole('button', { name: `Watch ${symbol}`, exact: true }).click();
  }
}

/** Opens a token's detail screen from Markets. */
async function openToken(page, symbol) {
  await page.getByRole('searchbox').fill(symbol);
  await getTokenButton(page, symbol).click();
  await expect(page.getByRole('button', { name: 'Set alert' })).toBeVisible();
}

function getChart(page) {
  return page.getByRole('slider', { name: 'Price chart' });
}

/** Presses the handle of `symbol` and moves it onto that of `targetSymbol`, without releasing it. */
async function dragWatchlistRow(page, symbol, targetSymbol) {
  const target = await page.getByRole('button', { name: `Reorder ${targetSymbol}` }).boundingBox();
  const handle = page.getByRole('button', { name: `Reorder ${symbol}` });
  await handle.hover();
  await page.mouse.down();
  await expect(handle.locator('..')).not.toHaveCSS('box-shadow', 'none');
  await page.mouse.move(target.x + target.width / 2, target.y, { steps: 20 });
}

async function spreadFingers(page, { x, y }) {
  const devTools = await page.context().newCDPSession(page);
  const touch = (type, offsets) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: x + offset, y })),
    });
  await touch('touchStart', [-20, 20]);
  for (let offset = 30; offset <= 140; offset += 10) await touch('touchMove', [-offset, offset]);
  await touch('touchEnd', []);
}

module.exports = { dragWatchlistRow, getChart, getTokenButton, openToken, spreadFingers, starTokens };
