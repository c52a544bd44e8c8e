const { getTokenBySymbol } = require('../../dev/chain/catalog');
const {
  dragWatchlistRow,
  getChart,
  getTokenButton,
  openToken,
  spreadFingers,
  starTokens,
} = require('../e2e/support/markets');
const { expect, test } = require('./fixtures');

const BALANCES = { ETH: '2.481', UNI: '64.2', LINK: '18', ELON: '1028806575000000' };
const STALE_RESPONSE = {
  status: 503,
  json: { code: 'prices_stale', message: 'Live prices are unavailable right now. Try again in a moment.' },
};

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function openMarkets(app) {
  await app.openWithWallet({ balances: BALANCES });
  await app.openTab('Markets');
}

test('lists', async ({ app, page, context, capture, captureVariants }) => {
  await openMarkets(app);
  await app.openTab('Watchlist');
  await captureVariants('watchlist-empty');

  await starTokens(page, ['ETH', 'UNI']);
  await capture('watchlist-short');
  await starTokens(page, ['LINK', 'PEPE']);
  await captureVariants('watchlist');
  await dragWatchlistRow(page, 'PEPE', 'LINK');
  await capture('watchlist-dragging');
  await page.mouse.up();
  await pressButton(page, 'Edit');
  await capture('watchlist-editing');

  await app.openTab('All tokens');
  await captureVariants('all-tokens');
  await app.openTab('Gainers');
  await capture('gainers');
  await page.getByRole('searchbox').fill('on');
  await captureVariants('search');
  await page.getByRole('searchbox').fill('euro dollar');
  await capture('search-empty');

  await app.openTab('Home');
  await captureVariants('home-cards');
  await app.openTab('Markets');
  await app.openTab('Losers');
  await context.setOffline(true);
  await capture('offline');
});

test('lists without prices', async ({ app, page, capture }) => {
  await page.routeWebSocket('**/ws', () => {});
  await page.route('**/prices?*', route => route.fulfill(STALE_RESPONSE));
  await openMarkets(app);
  await capture('error');

  await page.route('**/prices?*', () => {});
  await app.restart();
  await app.openTab('Markets');
  await capture('loading');
});

test('token detail', async ({ app, page, capture, captureVariants }) => {
  await openMarkets(app);
  await openToken(page, 'ETH');
  await expect(getChart(page)).toBeVisible();
  await captureVariants('detail');

  await pressButton(page, 'Candle interval: 30 minutes');
  await capture('detail-interval');
  await page.getByRole('radio', { name: '15 minutes' }).click();
  for (const indicator of ['EMA', 'BOLL', 'RSI', 'MACD']) await pressButton(page, indicator);
  await getChart(page).click({ position: { x: 190, y: 150 } });
  await captureVariants('detail-indicators');

  for (const indicator of ['MA', 'EMA', 'BOLL', 'RSI', 'MACD']) await pressButton(page, indicator);
  await pressButton(page, '1Y');
  await pressButton(page, 'Show line chart');
  await expect(getChart(page)).toBeVisible();
  await capture('detail-line');

  await pressButton(page, 'Show candles');
  await pressButton(page, '7D');
  await pressButton(page, 'Back');
  await openToken(page, 'ELON');
  await expect(getChart(page)).toBeVisible();
  await captureVariants('detail-extreme');
  await page.getByText('Contract', { exact: true }).scrollIntoViewIfNeeded();
  await capture('detail-statistics');
});

test('alert and order lines', async ({ app, page, capture }) => {
  const [ether, usdc] = ['WETH', 'USDC'].map(symbol => getTokenBySymbol(symbol).address);
  const alerts = ['3000', '3600'].map(target => ({
    id: target,
    priceId: 'eth',
    status: 'active',
    currency: 'USD',
    target,
  }));
  const order = {
    id: 'order',
    status: 'open',
    srcToken: usdc,
    dstToken: ether,
    targetRate: String(10n ** 48n / 2750n),
  };
  await openMarkets(app);
  await openToken(page, 'ETH');

  await page.evaluate(payload => window.koban.store.dispatch({ type: 'persistence/stateRestored', payload }), {
    alerts: { items: alerts },
    orders: { items: [order] },
  });
  await expect(getChart(page)).toContainText('Buy 2,750.00');
  await capture('detail-levels');

  const { x, y } = await getChart(page).boundingBox();
  await spreadFingers(page, { x: x + 160, y: y + 100 });
  await capture('detail-zoomed');
});

test('charts of unusual series', async ({ app, page, capture }) => {
  const flatten = candle => ({ ...candle, open: 2900, high: 2900, low: 2900, close: 2900, volume: 0 });
  const transformCandles = transform => async route => {
    const chart = await (await route.fetch()).json();
    await route.fulfill({ json: { ...chart, candles: transform(chart.candles) } });
  };
  const handlersByName = {
    flat: transformCandles(candles => candles.map(flatten)),
    single: transformCandles(candles => candles.slice(-1)),
    gaps: transformCandles(candles => candles.filter((_candle, index) => index % 20 < 14)),
    error: route => route.fulfill(STALE_RESPONSE),
    loading: () => {},
  };
  await openMarkets(app);

  for (const [name, handler] of Object.entries(handlersByName)) {
    await page.route('**/chart?*', handler);
    await getTokenButton(page, 'ETH').click();
    await expect(page.getByLabel('Loading chart')).toBeVisible({ visible: name === 'loading' });
    await capture(`chart-${name}`);
    await pressButton(page, 'Back');
  }
});

test('token without a price', async ({ app, page, capture }) => {
  await page.routeWebSocket('**/ws', () => {});
  await page.route('**/prices?*', route => route.fulfill({ json: { currency: 'USD', prices: [] } }));
  await page.route('**/stats?*', route => route.fulfill({ json: {} }));
  await page.route('**/chart?*', route => route.fulfill({ json: { interval: '30m', candles: [] } }));
  await openMarkets(app);
  await capture('all-tokens-no-price');
  await openToken(page, 'GODS');
  await capture('detail-no-price');
});

test('pair chart', async ({ app, page, captureVariants }) => {
  await app.openWithWallet();
  await app.openTab('Trade');
  await pressButton(page, 'Chart');
  await expect(getChart(page)).toBeVisible();
  await captureVariants('pair-chart');
});
