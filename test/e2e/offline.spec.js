const { expect, test } = require('./fixtures');
const { getButton, getVisibleText } = require('./support/locators');

let wallet;

test.beforeEach(async ({ app, page }) => {
  wallet = await app.openWithWallet({ balances: { ETH: '2' } });
  await expect(getVisibleText(page, '2.00 ETH')).toBeVisible();
});

test('acceptance 11: offline, Home shows cached balances with "Last updated" and disables Send', async ({
  app,
  page,
}) => {
  await page.route('**/api/**', route => route.abort());
  await page.routeWebSocket('**/api/ws', socket => socket.close());

  await app.restart();

  await expect(getVisibleText(page, '2.00 ETH')).toBeVisible();
  await expect(page.getByText(/^Last updated/)).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();
});

test('catches up without a restart when the network returns', async ({ chain, context, page }) => {
  await context.setOffline(true);
  await expect(getButton(page, 'Send')).toBeDisabled();
  await chain.fund(wallet.address, { ETH: '1' });

  await context.setOffline(false);

  await expect(getVisibleText(page, '3.00 ETH')).toBeVisible();
  await expect(getButton(page, 'Send')).toBeEnabled();
});
