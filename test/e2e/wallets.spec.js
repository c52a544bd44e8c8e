const { Wallet } = require('ethers');

const { createKeystore } = require('../keystore');
const { expect, test } = require('./fixtures');
const { answerQuiz, chooseKeystoreFile, choosePin, enterPin, importWallet, readPhrase } = require('./support/wallet');

const KEYSTORE_PASSWORD = 'pässword';

function shortenAddress(address) {
  return new RegExp(`${address.slice(0, 6)}.+${address.slice(-4)}`);
}

async function submitKeystore(page, privateKey, password) {
  await page.getByRole('button', { name: 'Import wallet' }).click();
  await page.getByRole('tab', { name: 'JSON file' }).click();
  await chooseKeystoreFile(page, JSON.stringify(createKeystore(privateKey, KEYSTORE_PASSWORD)));
  await page.getByLabel('File password').fill(password);
  await page.getByRole('button', { name: 'Continue' }).click();
}

async function confirmWalletRemoval(app, page) {
  await app.openTab('Profile');
  await page.getByRole('button', { name: 'Wallets' }).click();
  await page.getByRole('button', { name: 'Main wallet' }).click();
  await page.getByRole('button', { name: 'Remove wallet' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
}

test('acceptance 1: a wallet created with a backup shows its address, a zero balance and no banner', async ({
  app,
  page,
}) => {
  await app.open();

  await page.getByRole('button', { name: 'Create wallet' }).click();
  const words = await readPhrase(page);
  await page.getByRole('button', { name: 'I wrote it down' }).click();
  await answerQuiz(page, words);
  await page.getByRole('button', { name: 'Confirm backup' }).click();
  await choosePin(page);

  await expect(page.getByText(shortenAddress(Wallet.fromPhrase(words.join(' ')).address))).toBeVisible();
  await expect(page.getByText('$0.00', { exact: true })).toBeVisible();
  await expect(page.getByText('Back up your wallet')).toBeHidden();
});

test('acceptance 2: a keystore with the wrong password shows "Wrong password" and stores no wallet', async ({
  app,
  page,
}) => {
  await app.open();

  await submitKeystore(page, Wallet.createRandom().privateKey, 'password');

  await expect(page.getByRole('alert')).toHaveText('Wrong password');
  expect(await page.evaluate(() => window.koban.platform.secureStorage.getAllKeys())).toEqual([]);
});

test('acceptance 3: a removed wallet is restored from its phrase with its address and balances', async ({
  app,
  page,
}) => {
  const { address, phrase } = await app.openWithWallet({ balances: { ETH: '2.5', USDC: '125' } });
  await confirmWalletRemoval(app, page);
  await enterPin(page);

  await importWallet(page, { phrase });

  await expect(page.getByText(shortenAddress(address))).toBeVisible();
  await expect(page.getByText(/^2\.50* ETH$/)).toBeVisible();
  await expect(page.getByText(/^125(\.0+)? USDC$/)).toBeVisible();
});

test('the PIN prompt has the focus once the dialog before it has closed', async ({ app, page }) => {
  await app.openWithWallet();

  await confirmWalletRemoval(app, page);
  await page.getByRole('heading', { name: 'Remove Main wallet?' }).waitFor({ state: 'detached' });

  await expect(page.getByLabel('PIN', { exact: true })).toBeFocused();
});

test('a wallet imported from a keystore opens with the PIN after a restart', async ({ app, page }) => {
  const { address, privateKey } = Wallet.createRandom();
  await app.open();
  await submitKeystore(page, privateKey, KEYSTORE_PASSWORD);
  await page.getByRole('button', { name: 'Import this wallet' }).click();
  await choosePin(page);
  await expect(page.getByText('Total balance')).toBeVisible();

  await app.restart();

  await expect(page.getByText(shortenAddress(address))).toBeVisible();
});
