const { expect } = require('@playwright/test');
const { Wallet } = require('ethers');

const TEST_PIN = '482915';

/** Answers the PIN prompt or the lock screen, and waits until it closes. */
async function enterPin(page, pin = TEST_PIN) {
  const input = page.getByLabel('PIN', { exact: true });
  await input.fill(pin);
  await input.waitFor({ state: 'detached' });
}

/** Enters a new PIN and its confirmation. */
async function choosePin(page, pin = TEST_PIN) {
  await page.getByLabel('New PIN', { exact: true }).fill(pin);
  await page.getByLabel('Confirm PIN', { exact: true }).fill(pin);
}

/** Goes from Welcome to Home by importing `phrase`, `privateKey` or a random key. */
async function importWallet(page, { phrase, privateKey = Wallet.createRandom().privateKey } = {}) {
  const wallet = phrase ? Wallet.fromPhrase(phrase) : new Wallet(privateKey);

  await page.getByRole('button', { name: 'Import wallet' }).click();
  if (phrase) {
    await page.getByRole('textbox', { name: 'Recovery phrase' }).fill(phrase);
  } else {
    await page.getByRole('tab', { name: 'Private key' }).click();
    await page.getByRole('textbox', { name: 'Private key' }).fill(privateKey);
  }
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Import this wallet' }).click();
  await choosePin(page);
  await page.getByLabel('Confirm PIN').waitFor({ state: 'detached' });
  await expect(page.getByText('Total balance')).toBeVisible();

  return { address: wallet.address, privateKey: wallet.privateKey };
}

module.exports = { TEST_PIN, choosePin, enterPin, importWallet };
