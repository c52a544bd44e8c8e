const { expect } = require('@playwright/test');
const { Contract, Wallet } = require('ethers');

const { CONTRACTS, getTokenBySymbol } = require('../../../dev/chain/catalog');
const { getButton } = require('./locators');
const { enterPin } = require('./wallet');

const TOKEN_ABI = ['function approve(address, uint256)', 'function allowance(address, address) view returns (uint256)'];

function getRouterAllowance(chain, owner, symbol) {
  const token = new Contract(getTokenBySymbol(symbol).address, TOKEN_ABI, chain.provider);
  return token.allowance(owner, CONTRACTS.swapRouter02);
}

/** Approves from outside the app. */
async function setAllowance(chain, { privateKey, symbol, amount, spender = CONTRACTS.swapRouter02 }) {
  const token = new Contract(getTokenBySymbol(symbol).address, TOKEN_ABI, new Wallet(privateKey, chain.provider));
  const { hash } = await token.approve(spender, amount);
  await expect.poll(() => chain.provider.getTransactionReceipt(hash)).not.toBeNull();
}

/** `cardLabel` is "You pay" or "You receive". */
async function selectToken(page, cardLabel, symbol) {
  await page.getByRole('button', { name: `${cardLabel} token:` }).click();
  await page.getByRole('dialog').getByLabel('Search').first().fill(symbol);
  await page.getByRole('button', { name: new RegExp(`^${symbol}, `) }).click();
  await expect(page.getByRole('heading', { name: 'Select a token' })).toBeHidden();
}

function enterAmount(page, amountText) {
  return page.getByRole('textbox', { name: 'You pay' }).fill(amountText);
}

async function openReview(page, amountText) {
  await enterAmount(page, amountText);
  await getButton(page, 'Confirm').click();
}

/** Presses the review's button `name`, and answers the PIN prompt. */
async function signStep(page, name) {
  await getButton(page, name).click();
  await enterPin(page);
}

/** Waits on Transaction detail until the transaction has `status`. */
function expectStatus(page, status) {
  return expect(page.getByText(status, { exact: true }).filter({ visible: true }).first()).toBeVisible();
}

module.exports = { enterAmount, expectStatus, getRouterAllowance, openReview, selectToken, setAllowance, signStep };
