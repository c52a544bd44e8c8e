const { getButton } = require('../e2e/support/locators');
const { openToken } = require('../e2e/support/markets');
const { enterOrder, getOrderSummary, openLimitForm, placeOrder, reviewOrder } = require('../e2e/support/orders');
const { createAddress, fillSendForm } = require('../e2e/support/send');
const { openReview, selectToken, signStep } = require('../e2e/support/swap');
const { expect, test } = require('./fixtures');

const BALANCES = { ETH: '0.481', USDC: '3120', UNI: '64.2' };
const PURCHASE = { amount: '2000', price: '2800' };
const PURCHASE_TITLE = 'Buy ETH with 2,000 USDC';

function setConnectivity(page, isConnected) {
  return page.evaluate(value => window.koban.platform.connectivity.emit(value), isConnected);
}

/** Answers GET /orders with `handleRoute` from now on, and makes the app refetch. */
async function interceptOrders(page, handleRoute) {
  await page.route('**/api/orders', handleRoute);
  await setConnectivity(page, false);
  await setConnectivity(page, true);
}

test('signed out, loading, error and empty', async ({ app, capture, page }) => {
  await app.openWithWallet();
  await app.openTab('Trade');
  await app.openTab('Limit');
  await capture('limit-signed-out');
  await app.openTab('Orders');
  await capture('orders-signed-out');

  const heldRoute = new Promise(resolve => page.route('**/api/orders', resolve));
  await app.signIn();
  await app.openTab('Trade');
  await capture('orders-loading');

  await page.route('**/api/orders', route => route.fulfill({ status: 500 }));
  await (await heldRoute).fulfill({ status: 500 });
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('orders-error');
  await app.openTab('Limit');
  await capture('limit-error');

  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await app.openTab('Orders');
  await expect(page.getByText('No open orders')).toBeVisible();
  await capture('orders-empty');
});

test('form and review', async ({ app, capture, captureVariants, chain, page, stack }) => {
  await openLimitForm({ app, chain, stack }, BALANCES);
  await capture('limit-empty');

  await enterOrder(page, PURCHASE);
  await getButton(page, '−5%').click();
  await expect(getButton(page, 'Review order')).toBeEnabled();
  await captureVariants('limit');

  await enterOrder(page, { amount: '2000', price: '3200' });
  await captureVariants('limit-worse-price');

  await enterOrder(page, { amount: '123456789.123456', price: '0.00000012345678901234' });
  await captureVariants('limit-extreme');

  await getButton(page, 'Switch tokens').click();
  await reviewOrder(page, { amount: '0.25', price: '3200' });
  await expect(getButton(page, 'Wrap ETH')).toBeEnabled();
  await captureVariants('review-wrap');
  await signStep(page, 'Wrap ETH');
  await expect(getButton(page, 'Approve WETH')).toBeEnabled();
  await captureVariants('review-approve');
  await signStep(page, 'Approve WETH');
  await expect(getButton(page, 'Sign order')).toBeEnabled();
  await capture('review-sign');

  await getButton(page, 'Close').click();
  await setConnectivity(page, false);
  await capture('limit-offline');
});

test('orders in every status', async ({ app, capture, captureVariants, chain, page, stack }) => {
  await openLimitForm({ app, chain, stack }, BALANCES, ['USDC', 'UNI']);
  await placeOrder(page, { amount: '500', price: '2920' });
  await page.getByTestId('notification').click();
  await getButton(page, 'Filled').click();
  await captureVariants('orders-filled');
  await getOrderSummary(page, 'Buy ETH with 500 USDC').click();
  await capture('detail-filled');

  await getButton(page, 'Place again').click();
  await placeOrder(page, PURCHASE);
  await app.openTab('Limit');
  await selectToken(page, 'You sell', 'UNI');
  await selectToken(page, 'You receive at least', 'USDC');
  await placeOrder(page, { amount: '60', price: '12' });
  await expect(page.getByText('Order placed')).not.toBeInViewport();
  await captureVariants('orders-open');

  await getOrderSummary(page, PURCHASE_TITLE).click();
  await captureVariants('detail-open');
  await getButton(page, 'Cancel on chain').click();
  await expect(getButton(page, 'Pay fee and cancel')).toBeEnabled();
  await capture('cancel-on-chain');
  await getButton(page, 'Close').click();
  await getButton(page, `Cancel: ${PURCHASE_TITLE}`).click();
  await capture('cancel');
  await getButton(page, 'Keep it').click();

  await interceptOrders(page, async route => {
    const [sale, purchase] = await (await route.fetch()).json();
    const orders = [
      { ...purchase, srcAmount: '500000000', statusReason: 'fill_pending' },
      { ...sale, srcAmount: '80000000000000000000' },
      { ...purchase, touchedAt: purchase.createdAt },
      { ...purchase, status: 'invalid', statusReason: 'insufficient_balance' },
      { ...sale, status: 'cancelled', maker: createAddress() },
      { ...sale, status: 'expired', expiresAt: sale.createdAt },
    ];
    await route.fulfill({ json: orders.map((order, index) => ({ ...order, id: String(index) })) });
  });
  await expect(getButton(page, 'Open 3')).toBeVisible();
  await captureVariants('orders-notices');
  await getButton(page, 'Cancelled').click();
  await capture('orders-cancelled');
  await getButton(page, 'Expired').click();
  await capture('orders-expired');
  await page.unrouteAll({ behavior: 'wait' });
});

test('an open order on other screens', async ({ app, capture, chain, page, stack }) => {
  const fundingWarning = page.getByText('Your open limit orders need 2,000 USDC.').filter({ visible: true });
  await openLimitForm({ app, chain, stack }, BALANCES, ['USDC']);
  await placeOrder(page, { amount: '2000', price: '2880' });

  await app.openTab('Swap');
  await openReview(page, '1500');
  await expect(fundingWarning).toBeVisible();
  await capture('warning-swap');
  await getButton(page, 'Close').click();

  await app.openTab('Profile');
  await getButton(page, 'Sign out').click();
  await expect(page.getByText('Your open limit order can still fill.')).toBeVisible();
  await capture('warning-sign-out');
  await getButton(page, 'Cancel').click();

  await page.getByRole('button', { name: 'Token approvals' }).click();
  await page.getByRole('button', { name: 'Revoke' }).click();
  await expect(fundingWarning).toBeVisible();
  await capture('warning-revoke');

  await app.restart();
  await app.openTab('Profile');
  await page.getByRole('button', { name: /^Wallets/ }).click();
  await page.getByRole('button', { name: /Main wallet/ }).click();
  await getButton(page, 'Remove wallet').click();
  await expect(page.getByText('Your open limit order can still fill.')).toBeVisible();
  await capture('warning-remove-wallet');

  await app.restart();
  await app.openTab('Markets');
  await openToken(page, 'ETH');
  await expect(page.getByRole('slider', { name: 'Price chart' })).toBeVisible();
  await capture('chart-line');

  await app.restart();
  await fillSendForm(page, { recipient: createAddress(), amount: '1500', symbol: 'USDC' });
  await getButton(page, 'Review').click();
  await expect(fundingWarning).toBeVisible();
  await capture('warning-send');
});
