const { answerQuiz, choosePin, enterPin, readPhrase } = require('../e2e/support/wallet');
const { expect, test } = require('./fixtures');

async function createWalletWithoutBackup(page) {
  await page.getByRole('button', { name: 'Create wallet' }).click();
  await page.getByRole('button', { name: 'Back up later' }).click();
}

test('wallet management', async ({ app, page, capture, captureVariants }) => {
  const pressButton = name => page.getByRole('button', { name }).click();
  await app.openWithWallet();
  await pressButton('Main wallet');
  await pressButton('Add wallet');
  await capture('add');
  await createWalletWithoutBackup(page);
  await capture('pin-prompt');
  await enterPin(page);
  await capture('backup-banner');

  await pressButton('Wallet 2');
  await captureVariants('switcher');
  await pressButton('Manage');
  await pressButton('Wallet 2');
  await pressButton('Rename');
  await page.getByLabel('Wallet name').fill('Long-term savings for the kids');
  await captureVariants('rename');
  await pressButton('Save');
  await captureVariants('detail');
  await pressButton('Remove wallet');
  await captureVariants('remove');
  await pressButton('Cancel');
  await pressButton(/^Back$/);
  await captureVariants('list');
});

test('backup and reveal', async ({ app, page, captureVariants }) => {
  const pressButton = name => page.getByRole('button', { name }).click();
  await app.open();
  await createWalletWithoutBackup(page);
  await choosePin(page);

  await pressButton('Back up your wallet');
  await captureVariants('reveal-precautions');
  await pressButton('Reveal recovery phrase');
  await enterPin(page);
  const words = await readPhrase(page);
  await pressButton('I wrote it down');
  await answerQuiz(page, words);
  await pressButton('Confirm backup');
  await captureVariants('backup-done');
  await pressButton('Done');

  await app.openTab('Profile');
  await pressButton('Change PIN');
  await enterPin(page);
  await captureVariants('change-pin');
  await choosePin(page);
  await pressButton('Wallets');
  await pressButton('Main wallet');
  for (const secretName of ['recovery phrase', 'private key']) {
    await pressButton(`Show ${secretName}`);
    await pressButton(`Reveal ${secretName}`);
    await enterPin(page);
    await captureVariants(secretName.replace(' ', '-'));
    await pressButton('Done');
  }
});

test('lock screen', async ({ app, page, captureVariants }) => {
  await page.addInitScript(() => localStorage.setItem('preview:biometryType', 'faceId'));
  await app.open();
  await createWalletWithoutBackup(page);
  await choosePin(page);
  await page.getByRole('button', { name: 'Use Face ID' }).click();
  await app.openTab('Profile');
  await page.evaluate(() => Object.assign(window.koban.platform.biometrics, { isCancelling: true }));
  await page.getByRole('button', { name: 'Lock now' }).click();

  const pinInput = page.getByLabel('PIN', { exact: true });
  await pinInput.fill('000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await pinInput.fill('48');
  await captureVariants('lock-wrong-pin');

  await page.evaluate(() => localStorage.setItem('secure:koban.vault.pinFailures.9', '{"version":1,"count":10}'));
  await pinInput.fill('000000');
  await expect(pinInput).not.toBeEditable();
  await captureVariants('lock-ten-failures');
  await page.getByRole('button', { name: 'Erase and restore' }).click();
  await captureVariants('forgot-pin');

  await page.evaluate(() => window.koban.platform.appState.emit('inactive'));
  await captureVariants('privacy-overlay');
});

test('keychain problems', async ({ app, page, capture, captureVariants }) => {
  await app.openWithWallet({ balances: { ETH: '1' } });

  await page.evaluate(() => localStorage.setItem('secure:koban.vault.dataKey.2', 'unreadable'));
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureVariants('keychain-error');

  await page.evaluate(() => window.koban.vault.wipeRecords());
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Restore this wallet')).toBeVisible();
  await capture('needs-restore');
});

test('one unreadable wallet', async ({ app, page, captureVariants }) => {
  await app.openWithWallet();

  await page.evaluate(() => localStorage.setItem('secure:koban.vault.secret.0x01.1', 'unreadable'));
  await page.reload();
  await expect(page.getByRole('button', { name: 'Open the other wallets' })).toBeVisible();
  await captureVariants('keychain-partial-error');
});
