const { parseEther, parseUnits } = require('ethers');

const { expect, test } = require('./fixtures');
const { getButton } = require('./support/locators');
const {
  enterAmount,
  expectStatus,
  getRouterAllowance,
  openReview,
  selectToken,
  setAllowance,
  signStep,
} = require('./support/swap');
const { choosePin } = require('./support/wallet');

async function copyAddress(page) {
  await page.getByRole('button', { name: 'Copy address' }).click();
  return page.evaluate(() => navigator.clipboard.readText());
}

test('a new wallet swaps ETH for USDC and back', async ({ app, chain, page }) => {
  await app.open();
  await getButton(page, 'Create wallet').click();
  await getButton(page, 'Back up later').click();
  await choosePin(page);
  const address = await copyAddress(page);
  await chain.fund(address, { ETH: '2' });
  await expect(page.getByText('2.00 ETH')).toBeVisible();
  const etherPrice = await chain.getPrice('ETH');

  await getButton(page, 'Swap').click();
  await openReview(page, '1');
  await signStep(page, 'Swap now');
  await expectStatus(page, 'Confirmed');

  expect(Number(await chain.getBalance(address, 'USDC')) / 1e6 / etherPrice).toBeCloseTo(1, 2);
  expect(Number(await chain.getBalance(address, 'ETH')) / 1e18).toBeCloseTo(1, 2);

  await getButton(page, 'Back').click();
  await getButton(page, 'Switch tokens').click();
  await getButton(page, 'Max').click();
  await getButton(page, 'Confirm').click();
  await signStep(page, 'Approve USDC');
  await signStep(page, 'Swap now');
  await expectStatus(page, 'Confirmed');

  expect(await chain.getBalance(address, 'USDC')).toBe(0n);
  expect(Number(await chain.getBalance(address, 'ETH')) / 1e18).toBeCloseTo(2, 2);
  expect(await getRouterAllowance(chain, address, 'USDC')).toBe(0n);
});

test('acceptance 6: Refresh quote replaces Confirm 31 seconds after a quote', async ({ app, page }) => {
  await page.clock.install();
  await app.openWithWallet({ balances: { ETH: '2' } });
  await app.openTab('Trade');
  await enterAmount(page, '1');
  await expect(getButton(page, 'Confirm')).toBeEnabled();

  await page.clock.fastForward(31_000);

  await expect(getButton(page, 'Refresh quote')).toBeVisible();
  await expect(getButton(page, 'Confirm')).toBeHidden();
  await getButton(page, 'Refresh quote').click();
  await expect(getButton(page, 'Confirm')).toBeEnabled();
});

test('a form survives a change of wallet and currency, and the wallet that it names pays', async ({
  app,
  chain,
  page,
}) => {
  const mainWallet = await app.openWithWallet({ balances: { ETH: '2' } });
  await app.openTab('Trade');
  await enterAmount(page, '1');

  await app.openTab('Home');
  await getButton(page, 'Switch wallet: Main wallet').click();
  await getButton(page, 'Add wallet').click();
  await getButton(page, 'Create wallet').click();
  await getButton(page, 'Back up later').click();
  await app.enterPin();
  const address = await copyAddress(page);
  await chain.fund(address, { ETH: '3' });
  await app.openTab('Profile');
  await page.getByRole('button', { name: /Display currency/ }).click();
  await page.getByRole('radio', { name: /EUR/ }).click();

  await app.openTab('Trade');
  await expect(page.getByRole('textbox', { name: 'You pay' })).toHaveValue('1');
  // A new amount gets a new quote, since the first may have expired on a slow machine.
  await openReview(page, '1.5');
  await expect(page.getByRole('dialog')).toContainText(/1\.5 ETH€.*Wallet 2/);
  await signStep(page, 'Swap now');
  await expectStatus(page, 'Confirmed');

  expect(await chain.getBalance(address, 'USDC')).toBeGreaterThan(0n);
  expect(await chain.getBalance(mainWallet.address, 'ETH')).toBe(parseEther('2'));
});

test('Max on ether leaves enough for the network fee', async ({ app, chain, page }) => {
  const { address } = await app.openWithWallet({ balances: { ETH: '1' } });
  await app.openTab('Trade');
  await selectToken(page, 'You receive', 'WETH');

  await getButton(page, 'Max').click();
  await getButton(page, 'Confirm').click();
  await signStep(page, 'Wrap now');

  await expectStatus(page, 'Confirmed');
  expect(await chain.getBalance(address, 'WETH')).toBeGreaterThan(parseEther('0.998'));
});

test('an earlier USDT approval is reset to zero before the new one', async ({ app, chain, page }) => {
  const { address, privateKey } = await app.openWithWallet({ balances: { ETH: '0.01', USDT: '500' } });
  await setAllowance(chain, { privateKey, symbol: 'USDT', amount: 1n });
  await app.openTab('Trade');
  await expect(getButton(page, 'You pay token: USDT')).toBeVisible();

  await openReview(page, '200');
  await signStep(page, 'Reset approval');
  await signStep(page, 'Approve USDT');

  await expect.poll(() => getRouterAllowance(chain, address, 'USDT')).toBe(parseUnits('200', 6));
});

test('a price move past the slippage reverts the swap, and the app explains it', async ({ app, chain, page }) => {
  const { address } = await app.openWithWallet({ balances: { ETH: '2' } });
  await app.openTab('Trade');
  await openReview(page, '1');
  await getButton(page, 'Swap now').click();
  await expect(page.getByLabel('PIN', { exact: true })).toBeAttached();

  await chain.setPrice('ETH', 0.98 * (await chain.getPrice('ETH')));
  await app.enterPin();

  await expect(page.getByText('The price moved by more than your slippage limit')).toBeVisible();
  expect(await chain.getBalance(address, 'USDC')).toBe(0n);
  expect(await chain.getBalance(address, 'ETH')).toBeGreaterThan(parseEther('1.99'));
});

test('speeding up a swap past its deadline requotes it on the same nonce', async ({ app, chain, page }) => {
  await page.clock.install();
  const { address } = await app.openWithWallet({ balances: { ETH: '3' } });
  await app.openTab('Trade');
  await openReview(page, '1');
  await chain.pauseMining();
  await signStep(page, 'Swap now');
  await expectStatus(page, 'Pending');

  await page.clock.setSystemTime(Date.now() + 21 * 60_000);
  await getButton(page, 'Speed up').click();
  await expect(page.getByText('New quote.', { exact: true })).toBeVisible();
  await signStep(page, 'Confirm speed-up');
  await expect(page.getByText('Sent again with a higher fee')).toBeVisible();
  await chain.resumeMining();

  await expectStatus(page, 'Confirmed');
  expect(await chain.provider.getTransactionCount(address, 'pending')).toBe(1);
  expect(Number(await chain.getBalance(address, 'ETH')) / 1e18).toBeCloseTo(2, 2);
});

test('Revoke in Token approvals sets the allowance to zero', async ({ app, chain, page }) => {
  const { address, privateKey } = await app.openWithWallet({ balances: { ETH: '1' } });
  await setAllowance(chain, { privateKey, symbol: 'LINK', amount: parseEther('40') });
  await app.openTab('Profile');
  await page.getByRole('button', { name: 'Token approvals' }).click();

  await getButton(page, 'Revoke LINK').click();
  await signStep(page, 'Revoke now');

  await expect(page.getByRole('heading', { name: 'No approvals' })).toBeVisible();
  expect(await getRouterAllowance(chain, address, 'LINK')).toBe(0n);
});
