const { getButton } = require('../e2e/support/locators');
const { enterAmount, openReview, selectToken, signStep } = require('../e2e/support/swap');
const { expect, test } = require('./fixtures');

async function openSwap(app, balances) {
  await app.openWithWallet({ balances });
  await app.openTab('Trade');
}

test('form, sheets and quote states', async ({ app, capture, captureVariants, page }) => {
  await page.clock.install();
  await openSwap(app, { ETH: '2.481', USDC: '3120' });
  await capture('empty');

  await enterAmount(page, '1.5');
  await expect(getButton(page, 'Confirm')).toBeEnabled();
  await captureVariants('quote');

  const explainedRows = page.getByRole('button', { name: /^(Minimum received|Price impact|Network fee)/ });
  for (const row of await explainedRows.all()) await row.click();
  await capture('explanations');
  for (const row of await explainedRows.all()) await row.click();

  await page.clock.fastForward(31_000);
  await expect(getButton(page, 'Refresh quote')).toBeVisible();
  await capture('expired');

  await getButton(page, 'Swap settings').click();
  await getButton(page, '3%').click();
  await captureVariants('slippage');
  await getButton(page, 'Close').click();

  await enterAmount(page, '2.481');
  await expect(page.getByText('more to cover the network fee')).toBeVisible();
  await capture('fee-shortfall');

  await enterAmount(page, '0.000000000000000001');
  await expect(page.getByText('too small')).toBeVisible();
  await capture('refused');

  await page.route('**/quote?*', () => {});
  await enterAmount(page, '1');
  await capture('loading');

  await page.evaluate(() => window.koban.platform.connectivity.emit(false));
  await capture('offline');
});

test('review with an approval and a high price impact', async ({ app, capture, captureVariants, chain, page }) => {
  await openSwap(app, { ETH: '0.05', UNI: '640.2' });
  await selectToken(page, 'You receive', 'GODS');
  await openReview(page, '130');
  await expect(getButton(page, 'Approve UNI')).toBeEnabled();
  await captureVariants('review-approval');

  await chain.pauseMining();
  await signStep(page, 'Approve UNI');
  await expect(page.getByText('Confirming')).toBeVisible();
  await capture('review-approval-pending');

  await chain.resumeMining();
  await expect(page.getByText('Done', { exact: true })).toBeVisible();
  await capture('review-approved');
});

test('severe price impact, route and wrap', async ({ app, capture, captureVariants, page }) => {
  await openSwap(app, { ETH: '1.2' });
  await selectToken(page, 'You receive', 'XYO');
  await getButton(page, 'Max').click();
  await getButton(page, 'Confirm').click();
  await captureVariants('review-severe-impact');
  await getButton(page, 'Close').click();
  await capture('severe-impact');

  await selectToken(page, 'You receive', 'WETH');
  await openReview(page, '0.5');
  await capture('review-wrap');
});

test('large amounts and a split route', async ({ app, captureVariants, page }) => {
  await openSwap(app, { ETH: '1', ELON: '987654321012.123456' });
  await selectToken(page, 'You receive', 'PYUSD');
  await getButton(page, 'Max').click();
  await expect(getButton(page, 'Confirm')).toBeEnabled();
  await captureVariants('large-amount');

  await page.getByRole('button', { name: 'Route' }).click();
  await captureVariants('route');
});

test('empty wallet', async ({ app, capture, page }) => {
  await openSwap(app, {});
  await expect(page.getByText('You have no ETH to swap.')).toBeVisible();
  await capture('no-funds');
});
