const { Contract, id, parseEther, parseUnits, zeroPadValue } = require('ethers');

const { abi: SETTLEMENT_ABI } = require('../../server/koban/catalog/LimitOrderSettlement.json');
const { expect, test } = require('./fixtures');
const { getButton } = require('./support/locators');
const {
  approveSettlement,
  enterOrder,
  getOrderSummary,
  openLimitForm,
  placeOrder,
  reviewOrder,
  signOrder,
} = require('./support/orders');
const { completeSignIn } = require('./support/signIn');
const { expectStatus, signStep } = require('./support/swap');

const TRANSFER_TOPIC = id('Transfer(address,address,uint256)');
const USDC_BALANCES = { ETH: '0.1', USDC: '3000' };
const PURCHASE = { amount: '2000', price: '2800' };
const PURCHASE_TITLE = 'Buy ETH with 2,000 USDC';

function getSettlement(chain, stack) {
  return new Contract(stack.serverEnv.SETTLEMENT_ADDRESS, SETTLEMENT_ABI, chain.provider);
}

/** Returns what the pools paid to the settlement, from the token's own Transfer events. */
async function getSwapOutput(chain, transactionHash, settlementAddress) {
  const { logs } = await chain.provider.getTransactionReceipt(transactionHash);
  return logs
    .filter(({ topics }) => topics[0] === TRANSFER_TOPIC && topics[2] === zeroPadValue(settlementAddress, 32))
    .reduce((sum, log) => sum + BigInt(log.data), 0n);
}

test('acceptance 7: a limit order needs a profile, and creating it leaves the balances unchanged', async ({
  app,
  chain,
  mail,
  page,
  stack,
}) => {
  const wallet = await app.openWithWallet({ balances: USDC_BALANCES });
  await approveSettlement({ chain, stack }, wallet, 'USDC');
  const getBalances = () => Promise.all(['ETH', 'USDC'].map(symbol => chain.getBalance(wallet.address, symbol)));
  const balancesBefore = await getBalances();

  await app.openTab('Trade');
  await app.openTab('Limit');
  await expect(page.getByText('Sign in to place limit orders')).toBeVisible();
  await getButton(page, 'Sign in').click();
  await completeSignIn(page, mail);
  await placeOrder(page, PURCHASE);

  await expect(getButton(page, 'Open 1')).toBeVisible();
  await expect(getOrderSummary(page, PURCHASE_TITLE)).toBeVisible();
  expect(await getBalances()).toEqual(balancesBefore);
});

test('acceptance 8: an order fills when the market reaches its rate', async ({ app, chain, page, stack }) => {
  const settlement = getSettlement(chain, stack);
  const feeRecipient = await settlement.feeRecipient();
  const feesBefore = await chain.getBalance(feeRecipient, 'USDC');
  const { address } = await openLimitForm({ app, chain, stack }, { ETH: '2' });
  await reviewOrder(page, { amount: '1', price: '3000' });
  await signStep(page, 'Wrap ETH');
  await signStep(page, 'Approve WETH');
  await signOrder(page);

  await chain.setPrice('ETH', 3010);
  await getButton(page, 'Filled').click();

  await expect(getOrderSummary(page, 'Sell 1 WETH for USDC')).toBeVisible();
  const [{ transactionHash }] = await settlement.queryFilter(settlement.filters.OrderFilled(address));
  await expect(page.getByText(`${transactionHash.slice(0, 6)}…${transactionHash.slice(-4)}`)).toBeVisible();

  const output = await getSwapOutput(chain, transactionHash, settlement.target);
  expect(output).toBeGreaterThanOrEqual(parseUnits('3000', 6));
  expect(await chain.getBalance(address, 'WETH')).toBe(0n);
  expect(await chain.getBalance(address, 'USDC')).toBe(output - output / 1000n);
  expect(await chain.getBalance(feeRecipient, 'USDC')).toBe(feesBefore + output / 1000n);
});

test('a fill that pays ether is notified, and appears in Activity once', async ({ app, chain, page, stack }) => {
  const { address } = await openLimitForm({ app, chain, stack }, USDC_BALANCES, ['USDC']);
  await placeOrder(page, PURCHASE);
  await app.openTab('Activity');

  await chain.setPrice('ETH', 2790);

  await expect(page.getByTestId('notification')).toContainText('You sold 2,000 USDC for 0.71');
  await expect(page.getByText(/^\+0\.71\d* ETH$/).filter({ visible: true })).toHaveCount(1);
  expect(await chain.getBalance(address, 'ETH')).toBeGreaterThan(parseEther('0.8'));
});

test('Edit cancels the order and fills in the form', async ({ app, chain, page, stack }) => {
  await openLimitForm({ app, chain, stack }, USDC_BALANCES, ['USDC']);
  await placeOrder(page, PURCHASE);

  await getOrderSummary(page, PURCHASE_TITLE).click();
  await getButton(page, 'Edit').click();
  await getButton(page, 'Edit order').click();

  await expect(page.getByRole('textbox', { name: 'You sell' })).toHaveValue(PURCHASE.amount);
  await expect(page.getByRole('textbox', { name: 'Target price' })).toHaveValue(PURCHASE.price);
  await app.openTab('Orders');
  await expect(page.getByText('No open orders')).toBeVisible();
});

test('Cancel on chain invalidates the nonce', async ({ app, chain, page, stack }) => {
  const { address } = await openLimitForm({ app, chain, stack }, USDC_BALANCES, ['USDC']);
  const request = page.waitForRequest(sent => sent.url().endsWith('/orders') && sent.method() === 'POST');
  await placeOrder(page, PURCHASE);

  await getOrderSummary(page, PURCHASE_TITLE).click();
  await getButton(page, 'Cancel on chain').click();
  await signStep(page, 'Pay fee and cancel');

  await expectStatus(page, 'Confirmed');
  const { nonce } = (await request).postDataJSON();
  expect(await getSettlement(chain, stack).isNonceUsed(address, nonce)).toBe(true);
});

test('a target worse than the market leads to Swap with the same amount', async ({ app, chain, page, stack }) => {
  await openLimitForm({ app, chain, stack }, { ETH: '2' });
  await enterOrder(page, { amount: '1.5', price: '2500' });

  await getButton(page, 'Swap instead').click();

  await expect(page.getByRole('textbox', { name: 'You pay' })).toHaveValue('1.5');
});
