const { expect } = require('@playwright/test');
const { Wallet } = require('ethers');

const { getButton, getVisibleText } = require('./locators');
const { enterPin } = require('./wallet');

const PAST_DROP_TIMEOUT_MS = 31 * 60_000;

function createAddress() {
  return Wallet.createRandom().address;
}

/** Opens Send from Home and fills it in. `amount` is a number as text, or 'Max'. */
async function fillSendForm(page, { recipient, amount, symbol }) {
  await getButton(page, 'Send').click();
  await page.getByLabel('Recipient address').fill(recipient);
  if (symbol) {
    await page.getByRole('button', { name: 'You send token:' }).click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: new RegExp(`^${symbol},`) })
      .click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await (amount === 'Max' ? getButton(page, 'Max').click() : page.getByLabel('You send', { exact: true }).fill(amount));
}

/** Sends from Home, and ends on Transaction detail. */
async function sendTransfer(page, form) {
  await fillSendForm(page, form);
  await getButton(page, 'Review').click();
  await getButton(page, 'Send now').click();
  await enterPin(page);
  await expect(getButton(page, 'View on block explorer')).toBeVisible();
}

/** Empties the node's pool and moves the app's clock past the drop timeout. Mining must be paused. */
async function dropPendingTransactions(page, chain) {
  // Until the clock moves, a poll could rebroadcast the transaction.
  await page.route('**/chain/broadcast', route => route.fulfill({ status: 503 }));
  await chain.provider.send('anvil_dropAllTransactions', []);
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + PAST_DROP_TIMEOUT_MS);
  await expect(getVisibleText(page, 'Dropped')).toBeVisible();
  await page.unroute('**/chain/broadcast');
}

async function scanCode(page, text) {
  await expect(page.getByTestId('camera')).toBeVisible();
  await page.evaluate(scannedText => window.koban.platform.camera.emit(scannedText), text);
}

module.exports = { createAddress, dropPendingTransactions, fillSendForm, scanCode, sendTransfer };
