const { expect, test } = require('./fixtures');

test('a guest’s display currency converts the total and survives a restart', async ({ app, page }) => {
  await app.openWithWallet({ balances: { USDC: '108' } });
  await app.openTab('Profile');

  await page.getByRole('button', { name: /Display currency/ }).click();
  await page.getByRole('radio', { name: /EUR/ }).click();
  await app.restart();

  await expect(page.getByTestId('total-balance')).toHaveText('€100.00');
});
