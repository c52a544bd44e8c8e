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

/** Returns the words of the recovery phrase on screen. */
async function readPhrase(page) {
  await expect(page.getByRole('listitem')).toHaveCount(12);
  const cellTexts = await page.getByRole('listitem').allTextContents();
  return cellTexts.map(text => text.replace(/^\d+/, ''));
}

/** Picks the right word of `words` in each question of the backup quiz. */
async function answerQuiz(page, words) {
  await expect(page.getByRole('radiogroup')).toHaveCount(3);
  for (const question of await page.getByRole('radiogroup').all()) {
    const label = await question.getAttribute('aria-label');
    const position = Number(label.replace('Word ', ''));
    await question.getByRole('radio', { name: words[position - 1], exact: true }).click();
  }
}

/** Gives the JSON file tab a file named as geth names it. */
async function chooseKeystoreFile(page, text) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^(Choose file|Change)$/ }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'UTC--2027-01-09T06-00-00Z--keystore', mimeType: '', buffer: Buffer.from(text) });
}

module.exports = { TEST_PIN, answerQuiz, chooseKeystoreFile, choosePin, enterPin, importWallet, readPhrase };
