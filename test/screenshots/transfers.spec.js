const { getButton, getVisibleText } = require('../e2e/support/locators');
const { fillSendForm, scanCode, sendTransfer } = require('../e2e/support/send');
const { expect, test } = require('./fixtures');

const RECIPIENT = '0x7c5e1b9ad3f04c68be2d90a1f6c3478e5db2a94f';
const LOOKALIKE = '0x7c5e80d41f27b6a9e03c55d8a47190bc62fea94f';
const BALANCES = { ETH: '2.481', USDC: '3120' };

test('Send', async ({ app, page, context, capture, captureVariants }) => {
  await app.openWithWallet({ balances: BALANCES });
  await sendTransfer(page, { recipient: RECIPIENT, symbol: 'USDC', amount: '120' });
  await getButton(page, 'Save to address book').click();
  await page.getByLabel('Name').fill('Savings');
  await captureVariants('contact-form');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.restart();

  await getButton(page, 'Send').click();
  await expect(page.getByRole('radio', { name: /Normal.*\$/ })).toBeVisible();
  await capture('send-empty');
  await getButton(page, 'Address book').click();
  await capture('send-address-book');
  await page.getByRole('dialog').getByText('Savings').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByLabel('You send', { exact: true }).fill('0.25');
  await expect(getButton(page, 'Review')).toBeEnabled();
  await captureVariants('send');

  await getButton(page, 'Review').click();
  await expect(getButton(page, 'Send now')).toBeEnabled();
  await captureVariants('review');
  await getButton(page, 'Back').click();

  await page.getByLabel('Recipient address').fill(RECIPIENT.replace('c', 'C'));
  await page.getByLabel('You send', { exact: true }).fill('1,250');
  await capture('send-invalid');

  await page.getByLabel('Recipient address').fill(LOOKALIKE);
  await getButton(page, 'Max').click();
  await expect(getButton(page, 'Review')).toBeEnabled();
  await captureVariants('send-lookalike-max');
  await getButton(page, 'Review').click();
  await expect(getButton(page, 'Send now')).toBeEnabled();
  await captureVariants('review-lookalike-max');
  await getButton(page, 'Back').click();

  await page.getByLabel('Recipient address').fill(RECIPIENT);
  await context.setOffline(true);
  await capture('send-offline');
  await getButton(page, 'Back').click();
  await capture('send-discard');
});

test('Send without ether', async ({ app, page, capture }) => {
  await app.openWithWallet({ balances: { DAI: '25' } });
  await fillSendForm(page, { recipient: RECIPIENT, symbol: 'DAI', amount: '10' });
  await expect(getButton(page, 'Receive ETH')).toBeVisible();
  await capture('send-no-ether');
});

test('Send with a long amount', async ({ app, page, captureVariants }) => {
  await app.openWithWallet({ balances: { ETH: '1', SHIB: '123456789012.123456789012345678' } });
  await fillSendForm(page, { recipient: RECIPIENT, symbol: 'SHIB', amount: 'Max' });
  await expect(getButton(page, 'Review')).toBeEnabled();
  await captureVariants('send-long-amount');
  await getButton(page, 'Review').click();
  await expect(getButton(page, 'Send now')).toBeEnabled();
  await captureVariants('review-long-amount');
});

test('Send with a high fee', async ({ app, page, captureVariants }) => {
  const caps = { maxFeePerGas: '900000000000', maxPriorityFeePerGas: '40000000000' };
  const json = { blockNumber: 1, baseFeePerGas: '430000000000', slow: caps, normal: caps, fast: caps };
  await page.route('**/chain/fee', route => route.fulfill({ json }));
  await app.openWithWallet({ balances: BALANCES });
  await fillSendForm(page, { recipient: RECIPIENT, amount: '0.25' });
  await getButton(page, 'Review').click();
  await getButton(page, 'Send now').click();
  await captureVariants('high-fee');
});

test('Receive', async ({ app, page, captureVariants }) => {
  await app.openWithWallet({ balances: BALANCES });
  await getButton(page, 'Receive').click();
  await captureVariants('receive');
});

test('Scanner', async ({ app, page, capture, captureVariants }) => {
  await app.openWithWallet();
  await getButton(page, 'Scan a QR code').click();
  await captureVariants('scanner');
  await scanCode(page, `ethereum:${RECIPIENT}@137`);
  await capture('scanner-refused');

  for (const access of ['denied', 'unavailable']) {
    await getButton(page, 'Back').click();
    await page.evaluate(value => (window.koban.platform.camera.access = value), access);
    await getButton(page, 'Scan a QR code').click();
    await captureVariants(`scanner-${access}`);
  }
});

test('Address book', async ({ app, page, capture, captureVariants }) => {
  await app.openWithWallet();
  await app.openTab('Profile');
  await page.getByRole('button', { name: /Address book/ }).click();
  await capture('address-book-empty');

  for (const [name, address] of [
    ['Savings', RECIPIENT],
    ['Hardware wallet in the office', `0x${'4d'.repeat(20)}`],
  ]) {
    await getButton(page, 'Add address').click();
    await page.getByLabel('Name').fill(name);
    await page.getByLabel('Address', { exact: true }).fill(address);
    await getButton(page, 'Save').click();
    await expect(getVisibleText(page, name)).toBeVisible();
  }
  await expect(page.getByText('Address saved')).not.toBeInViewport();
  await captureVariants('address-book');
});

test('Send from an empty wallet', async ({ app, capture, page }) => {
  await app.openWithWallet();
  await getButton(page, 'Send').click();
  await expect(page.getByText('You have no ETH to send.')).toBeVisible();
  await capture('send-no-funds');
});
