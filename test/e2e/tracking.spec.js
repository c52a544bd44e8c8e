const { parseEther } = require('ethers');

const { expect, test } = require('./fixtures');
const { getButton, getVisibleText } = require('./support/locators');
const { createAddress, dropPendingTransactions, sendTransfer } = require('./support/send');

let recipient;

test.beforeEach(async ({ app }) => {
  recipient = createAddress();
  await app.openWithWallet({ balances: { ETH: '1' } });
});

test('speeds up a Max send with the amount that the review showed', async ({ app, chain, page }) => {
  await chain.pauseMining();
  await sendTransfer(page, { recipient, amount: 'Max' });

  await getButton(page, 'Speed up').click();
  await expect(page.getByText('The amount is lower.')).toBeVisible();
  const reviewedText = await page.getByText(/^Send 0\.\d+ ETH$/).textContent();
  await getButton(page, 'Confirm speed-up').click();
  await app.enterPin();
  await expect(page.getByText('Sent again with a higher fee')).toBeVisible();
  await chain.resumeMining();

  await expect(getVisibleText(page, 'Confirmed')).toBeVisible();
  expect(await chain.getBalance(recipient, 'ETH')).toBe(parseEther(reviewedText.split(' ')[1]));
});

test('cancels a dropped transfer', async ({ app, chain, page }) => {
  await chain.pauseMining();
  await sendTransfer(page, { recipient, amount: '0.5' });
  await dropPendingTransactions(page, chain);
  await chain.resumeMining();

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Confirm cancellation').click();
  await app.enterPin();

  await expect(getVisibleText(page, 'Cancelled')).toBeVisible();
  expect(await chain.getBalance(recipient, 'ETH')).toBe(0n);
});

test('pays once when the broadcast is lost and the app restarts', async ({ app, chain, page }) => {
  await page.route('**/chain/broadcast', route => route.abort(), { times: 1 });
  await sendTransfer(page, { recipient, amount: '0.25' });

  await page.clock.setSystemTime(Date.now() + 60_000);
  await app.restart();
  await app.openTab('Activity');

  await expect(getVisibleText(page, '−0.25 ETH')).toBeVisible();
  expect(await chain.getBalance(recipient, 'ETH')).toBe(parseEther('0.25'));
});
