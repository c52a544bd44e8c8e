const { Wallet } = require('ethers');

const { answerQuiz, chooseKeystoreFile, choosePin, readPhrase } = require('../e2e/support/wallet');
const { createKeystore } = require('../keystore');
const { test } = require('./fixtures');

test('create wallet', async ({ app, page, capture, captureVariants }) => {
  await page.addInitScript(() => localStorage.setItem('preview:biometryType', 'faceId'));
  await app.open();
  await captureVariants('welcome');

  await page.getByRole('button', { name: 'Create wallet' }).click();
  const words = await readPhrase(page);
  await captureVariants('phrase');

  await page.getByRole('button', { name: 'I wrote it down' }).click();
  await capture('quiz-empty');
  await answerQuiz(page, words);
  await page.getByRole('radio', { checked: false }).first().click();
  await page.getByRole('button', { name: 'Confirm backup' }).click();
  await capture('quiz-wrong');
  await answerQuiz(page, words);
  await captureVariants('quiz');

  await page.getByRole('button', { name: 'Confirm backup' }).click();
  await page.getByLabel('New PIN').fill('12');
  await captureVariants('pin');
  await page.getByLabel('New PIN').fill('123456');
  await capture('pin-confirm');
  await page.getByLabel('Confirm PIN').fill('654321');
  await capture('pin-mismatch');

  await choosePin(page);
  await captureVariants('biometrics');
});

test('import a phrase or key', async ({ app, page, capture, captureVariants }) => {
  await app.open();
  await page.getByRole('button', { name: 'Import wallet' }).click();
  await capture('import-phrase-empty');
  await page.getByRole('textbox', { name: 'Recovery phrase' }).fill('orbit velvet canyno maple ticket harbor ');
  await captureVariants('import-phrase-error');

  await page.getByRole('tab', { name: 'Private key' }).click();
  const { privateKey } = Wallet.createRandom();
  await page.getByRole('textbox', { name: 'Private key' }).fill(privateKey.slice(0, -3));
  await page.getByRole('button', { name: 'Continue' }).click();
  await captureVariants('import-key-error');

  await page.getByRole('textbox', { name: 'Private key' }).fill(privateKey);
  await page.getByRole('button', { name: 'Continue' }).click();
  await captureVariants('import-review');
});

test('import a file', async ({ app, page, capture, captureVariants }) => {
  const keystore = createKeystore(Wallet.createRandom().privateKey, 'password');
  // As on Hermes, scrypt then yields through timers, which lets React render during a derivation.
  await page.addInitScript(() => delete window.scheduler);
  await app.open();
  await page.getByRole('button', { name: 'Import wallet' }).click();
  await page.getByRole('tab', { name: 'JSON file' }).click();
  await capture('import-file-empty');
  await chooseKeystoreFile(page, '{}');
  await capture('import-file-refused');

  await chooseKeystoreFile(page, JSON.stringify(keystore));
  await page.getByLabel('File password').fill('another');
  await page.getByRole('button', { name: 'Continue' }).click();
  await captureVariants('import-file-wrong-password');

  Object.assign(keystore.crypto.kdfparams, { n: 2 ** 18, r: 1, p: 8 });
  await chooseKeystoreFile(page, JSON.stringify(keystore));
  await page.getByRole('button', { name: 'Continue' }).click();
  await capture('import-file-unlocking');
});
