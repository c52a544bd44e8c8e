const { expect } = require('@playwright/test');
const { MaxUint256 } = require('ethers');

const { getButton } = require('./locators');
const { setAllowance, signStep } = require('./swap');

/** Opens Limit, signed in, for a new wallet that holds `balances` and has approved `approvedSymbols`. */
async function openLimitForm({ app, chain, stack }, balances, approvedSymbols = []) {
  const wallet = await app.openWithWallet({ balances });
  for (const symbol of approvedSymbols) {
    await approveSettlement({ chain, stack }, wallet, symbol);
  }
  await app.signIn();
  await app.openTab('Trade');
  await app.openTab('Limit');
  return wallet;
}

function approveSettlement({ chain, stack }, { privateKey }, symbol) {
  return setAllowance(chain, { privateKey, symbol, amount: MaxUint256, spender: stack.serverEnv.SETTLEMENT_ADDRESS });
}

async function enterOrder(page, { amount, price }) {
  await page.getByRole('textbox', { name: 'You sell' }).fill(amount);
  await page.getByRole('textbox', { name: 'Target price' }).fill(price);
}

async function reviewOrder(page, form) {
  await enterOrder(page, form);
  await getButton(page, 'Review order').click();
}

/** Signs the order under review, and ends on Orders. */
async function signOrder(page) {
  await signStep(page, 'Sign order');
  await expect(page.getByRole('tab', { name: 'Orders', selected: true })).toBeVisible();
}

async function placeOrder(page, form) {
  await reviewOrder(page, form);
  await signOrder(page);
}

/** Returns the part of an order's card that opens its details. */
function getOrderSummary(page, title) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) });
}

module.exports = { approveSettlement, enterOrder, getOrderSummary, openLimitForm, placeOrder, reviewOrder, signOrder };
