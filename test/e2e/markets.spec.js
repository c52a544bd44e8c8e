const { expect, test } = require('./fixtures');
const {
  dragWatchlistRow,
  getChart,
  getTokenButton,
  openToken,
  spreadFingers,
  starTokens,
} = require('./support/markets');

function listWatchedSymbols(page) {
  const handles = page.getByRole('button', { name: /^Reorder / });
  return handles.evaluateAll(elements => elements.map(element => element.ariaLabel.replace('Reorder ', '')));
}

async function openChart(app, page, symbol) {
  await app.openWithWallet();
  await app.openTab('Markets');
  await openToken(page, symbol);
  await getChart(page).hover();
  return getChart(page).boundingBox();
}

async function countDrawnBars(page) {
  const paths = await getChart(page)
    .locator('path')
    .evaluateAll(elements => elements.map(path => path.getAttribute('d')));
  return paths.join('').split('Z').length - 1;
}

test('acceptance 12: the watchlist keeps a dragged order after a restart', async ({ app, page }) => {
  await app.openWithWallet();
  await app.openTab('Markets');
  await starTokens(page, ['ETH', 'LINK', 'UNI']);
  await app.openTab('Watchlist');

  await dragWatchlistRow(page, 'UNI', 'ETH');
  await page.mouse.up();
  await expect.poll(() => listWatchedSymbols(page)).toEqual(['UNI', 'ETH', 'LINK']);
  await app.restart();
  await app.openTab('Markets');

  await expect.poll(() => listWatchedSymbols(page)).toEqual(['UNI', 'ETH', 'LINK']);
});

test('Markets keeps its tab after a visit to another screen', async ({ app, page }) => {
  await app.openWithWallet();
  await app.openTab('Markets');
  await app.openTab('Gainers');

  await app.openTab('Trade');
  await app.openTab('Markets');

  await expect(page.getByRole('tab', { name: 'Gainers', selected: true })).toBeVisible();
});

test('a price set in the dev console moves Markets, Home and the open chart', async ({ app, page, context, stack }) => {
  const consolePage = await context.newPage();
  await consolePage.route(`${stack.urls.preview}/**`, route => route.abort());
  await consolePage.goto(stack.urls.console);
  await consolePage.getByLabel('Token to move').selectOption('AAVE');
  async function setPrice(priceUsd) {
    await consolePage.getByLabel('New price in USD').fill(String(priceUsd));
    await consolePage.getByRole('button', { name: 'Set and hold' }).click();
  }
  await app.openWithWallet({ balances: { AAVE: '2' } });

  await app.openTab('Markets');
  await starTokens(page, ['AAVE']);
  await setPrice(201);
  await expect(getTokenButton(page, 'AAVE')).toContainText('$201.00');

  await app.openTab('Home');
  await setPrice(202);
  await expect(getTokenButton(page, 'AAVE')).toContainText('$202.00');
  await expect(getTokenButton(page, 'Aave')).toContainText('$404.00');

  await getTokenButton(page, 'AAVE').click();
  await expect(getChart(page)).toBeVisible();
  await page.route('**/chart?*', () => {});
  await setPrice(203);
  await expect(getChart(page)).toHaveAttribute('aria-valuetext', /close 203\.00/);
  await consolePage.getByRole('button', { name: 'Release' }).click();
});

test('chart gestures pan, zoom and inspect a candle', async ({ app, page }) => {
  const { x, y } = await openChart(app, page, 'ETH');
  const getLegendTime = async () => (await getChart(page).getAttribute('aria-valuetext')).split(': ')[0];
  const resetButton = page.getByRole('button', { name: 'Reset chart view' });
  const latestTime = await getLegendTime();
  const barCount = await countDrawnBars(page);

  await test.step('a tap shows the crosshair on an earlier candle', async () => {
    await page.mouse.click(x + 100, y + 100);
    await expect.poll(getLegendTime).not.toBe(latestTime);
    await expect(getChart(page).getByText(await getLegendTime())).toBeVisible();
  });

  await test.step('a pinch shows fewer candles', async () => {
    await spreadFingers(page, { x: x + 160, y: y + 100 });
    await expect.poll(() => countDrawnBars(page)).toBeLessThan(barCount / 2);
    await resetButton.click();
    await expect(resetButton).toBeHidden();
  });

  await test.step('a drag moves back in time', async () => {
    // A slow machine can delay the first move for so long that the press counts as a long press.
    await expect(async () => {
      await page.mouse.move(x + 80, y + 100);
      await page.mouse.down();
      await page.mouse.move(x + 260, y + 100, { steps: 8 });
      await page.mouse.up();
      await expect(resetButton).toBeVisible({ timeout: 2_000 });
    }).toPass();
    expect(await getLegendTime()).not.toBe(latestTime);
  });
});
