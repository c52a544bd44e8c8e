const { getTokenBySymbol } = require('../../dev/chain/catalog');
const { expect, test } = require('./fixtures');

const BALANCES = { ETH: '2.481', USDC: '3120', WBTC: '0.0184', DAI: '489.2', PEPE: '38000000', USDT: '0.4' };
const BALANCES_URL = '**/api/chain/balances*';

function dispatchAction(page, type, payload) {
  return page.evaluate(action => window.koban.store.dispatch(action), { type, payload });
}

test('Home with holdings', async ({ app, page, capture, captureVariants }) => {
  await app.openWithWallet({ balances: BALANCES });
  for (const symbol of ['ETH', 'WBTC', 'PEPE']) {
    await dispatchAction(page, 'watchlist/watchlistToggled', getTokenBySymbol(symbol).address);
  }
  await expect(page.getByText('3,120.00 USDC')).toBeVisible();
  await captureVariants('home');

  await page.getByRole('button', { name: 'Token list options' }).click();
  await page.getByRole('switch', { name: 'Hide all amounts' }).click();
  await capture('list-options');
  await page.getByRole('switch', { name: /Hide balances under/ }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Copy address' }).click();
  await capture('hidden-with-toast');
});

test('Home while loading, failed and empty', async ({ app, page, capture, captureVariants }) => {
  const heldRoutes = [];
  await page.route(BALANCES_URL, route => heldRoutes.push(route));
  await app.openWithWallet();
  await capture('loading');

  const failure = { status: 503, json: { code: 'node_unavailable', message: 'Koban can’t reach Ethereum right now.' } };
  await page.route(BALANCES_URL, route => route.fulfill(failure));
  await Promise.all(heldRoutes.map(route => route.fulfill(failure)));
  await expect(page.getByText('Balances didn’t load')).toBeVisible();
  await capture('error');

  await page.unroute(BALANCES_URL);
  await expect(page.getByText('No tokens yet')).toBeVisible();
  await captureVariants('empty');
});

test('Home offline', async ({ app, context, page, captureVariants }) => {
  await app.openWithWallet({ balances: BALANCES });
  await expect(page.getByText('3,120.00 USDC')).toBeVisible();
  await context.setOffline(true);
  await captureVariants('offline');
});

test('Home with extreme content', async ({ app, page, captureVariants }) => {
  await app.openWithWallet({ balances: { USDC: '123456789', ELON: '987654321012' } });
  const [wallet] = await page.evaluate(() => window.koban.store.getState().wallets.items);
  await dispatchAction(page, 'wallets/walletUpdated', { ...wallet, name: 'Long-term savings for the home' });
  await expect(page.getByText('$123,456,789.00')).toBeVisible();
  await captureVariants('extreme');
});

test('Preferences', async ({ app, page, capture, captureVariants }) => {
  await app.openWithWallet();
  await app.openTab('Profile');
  await captureVariants('profile-guest');

  await page.getByRole('button', { name: /Display currency/ }).click();
  await capture('currency');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: /Appearance/ }).click();
  await captureVariants('appearance');
});

test('Crash recovery', async ({ app, page, capture, captureVariants }) => {
  await app.openWithWallet();
  // Profile cannot render an unknown currency.
  await dispatchAction(page, 'settings/currencyChanged', 'unknown');
  await app.openTab('Profile');
  await captureVariants('crash');

  await page.getByRole('button', { name: 'Review a crash report' }).click();
  await capture('crash-report');
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Report sent')).toBeVisible();
  await capture('crash-report-sent');
});

test('Unreadable stored state', async ({ page, capture }) => {
  await page.addInitScript(() => localStorage.setItem('storage:koban.state.settings', '{"version":99}'));
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('storage-error');
});
