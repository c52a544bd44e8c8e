const { expect, test } = require('./fixtures');
const { getButton, getVisibleText } = require('./support/locators');
const { createAddress, fillSendForm, scanCode, sendTransfer } = require('./support/send');

test('acceptance 4: a bad checksum disables Review and shows an inline error', async ({ app, page }) => {
  await app.openWithWallet({ balances: { ETH: '1' } });
  const recipient = createAddress();
  await fillSendForm(page, { recipient, amount: '0.1' });
  await expect(getButton(page, 'Review')).toBeEnabled();

  await page.getByLabel('Recipient address').fill('0x7C5e1b9ad3f04c68be2d90a1f6c3478e5db2a94f');

  await expect(page.getByRole('alert')).toHaveText('This address has a typo. Check it and try again.');
  await expect(getButton(page, 'Review')).toBeDisabled();
});

test('acceptance 5: a scanned payment request fills in the recipient and 0.01 ETH', async ({ app, page }) => {
  await app.openWithWallet({ balances: { ETH: '1' } });
  const recipient = createAddress();
  await getButton(page, 'Send').click();

  await getButton(page, 'Scan a QR code').click();
  await scanCode(page, `ethereum:${recipient}?value=1e16`);

  await expect(page.getByLabel('Recipient address')).toHaveValue(recipient);
  await expect(page.getByLabel('You send', { exact: true })).toHaveValue('0.01');
  await expect(getButton(page, 'You send token: ETH')).toBeVisible();
});

test('sends a token that returns no value', async ({ app, chain, page }) => {
  await app.openWithWallet({ balances: { ETH: '1', USDT: '100' } });
  const recipient = createAddress();

  await sendTransfer(page, { recipient, symbol: 'USDT', amount: '12,5' });

  await expect(getVisibleText(page, 'Confirmed')).toBeVisible();
  expect(await chain.getBalance(recipient, 'USDT')).toBe(12_500_000n);
});

test('reports a recipient that refuses ether before the PIN', async ({ app, chain, page }) => {
  await app.openWithWallet({ balances: { ETH: '1' } });
  const recipient = createAddress();
  const revertingBytecode = '0x5f5ffd';
  await chain.provider.send('anvil_setCode', [recipient, revertingBytecode]);

  await fillSendForm(page, { recipient, amount: '0.1' });

  await expect(page.getByRole('alert')).toContainText('accept');
  await expect(getButton(page, 'Review')).toBeDisabled();
});

test('asks before Back discards a typed amount', async ({ app, page }) => {
  await app.openWithWallet({ balances: { ETH: '1' } });
  await fillSendForm(page, { recipient: '', amount: '0.1' });

  await getButton(page, 'Back').click();

  await expect(page.getByText('Discard this transfer?')).toBeVisible();
});
