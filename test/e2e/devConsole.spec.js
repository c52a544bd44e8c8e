const { Wallet } = require('ethers');

const { expect, test } = require('./fixtures');
const { importWallet } = require('./support/wallet');

test.beforeEach(({ page, stack }) => page.goto(stack.urls.console));

test('the dev console funds the wallet in its preview with one click', async ({ page }) => {
  const preview = page.frameLocator('#preview');
  await importWallet(preview);

  await page.getByRole('button', { name: 'Fund wallet' }).click();

  await expect(preview.getByText('5,000.00 USDC')).toBeVisible();
});

test('the dev console holds a price while ether moves', async ({ page, chain }) => {
  await page.getByLabel('Token to move').selectOption('GNO');
  await page.getByLabel('New price in USD').fill('140');
  await page.getByRole('button', { name: 'Set and hold' }).click();
  await expect(page.getByText('GNO is held at')).toBeVisible();

  await chain.setPrice('ETH', 3200);

  await expect.poll(() => chain.getPrice('GNO')).toBeCloseTo(140);
  await page.getByRole('button', { name: 'Release' }).click();
});

test('the dev console links a mined transaction to its token transfers', async ({ page, chain }) => {
  await chain.fund(Wallet.createRandom().address, { DAI: '12.5' });
  await expect(page.getByText('12.5 DAI')).toBeVisible();

  const popupOpened = page.waitForEvent('popup');
  await page.getByRole('link', { name: 'Details' }).first().click();

  const transactionPage = await popupOpened;
  await expect(transactionPage.getByRole('region', { name: 'Token transfers' })).toContainText('12.5 DAI');
});
