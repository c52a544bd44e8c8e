const { parseEther } = require('ethers');

const { ACCOUNTS } = require('../../dev/chain/accounts');
const { expect, test } = require('./fixtures');
const { getButton } = require('./support/locators');
const { createCode, openRedeem, submitCode } = require('./support/redeem');
const { expectStatus, openReview, selectToken, signStep } = require('./support/swap');

async function redeemCode(page, code) {
  await openRedeem(page);
  await submitCode(page, code);
  await expect(page.getByRole('heading', { name: 'You received 25 DAI' })).toBeVisible();
  await getButton(page, 'Done').click();
}

test('acceptance 10: a code is paid once, and redeeming it again creates no transaction', async ({
  app,
  chain,
  page,
  server,
}) => {
  const [code, { address }] = await Promise.all([createCode(server, { kind: 'promo' }), app.openWithWallet()]);
  const getTreasuryNonce = () => chain.provider.getTransactionCount(ACCOUNTS.treasury.address, 'pending');
  await app.signIn();
  await redeemCode(page, code);
  const treasuryNonce = await getTreasuryNonce();

  await openRedeem(page);
  await submitCode(page, code.toLowerCase());

  await expect(page.getByRole('alert')).toHaveText('Code already used');
  await getButton(page, 'Back').click();
  await app.openTab('Activity');
  await expect(page.getByRole('button', { name: /DAI/ })).toHaveText([/Promo code claimed.*\+25\.00 DAI/]);
  expect(await getTreasuryNonce()).toBe(treasuryNonce);
  expect(await chain.getBalance(address, 'DAI')).toBe(parseEther('25'));
});

test('an empty wallet redeems a gift card for 25 DAI and swaps 10 of them', async ({ app, chain, page, server }) => {
  const [code, { address }] = await Promise.all([createCode(server), app.openWithWallet()]);
  await app.signIn();
  await redeemCode(page, code);

  await app.openTab('Trade');
  await selectToken(page, 'You pay', 'DAI');
  await openReview(page, '10');
  await signStep(page, 'Approve DAI');
  await signStep(page, 'Swap now');

  await expectStatus(page, 'Confirmed');
  expect(await chain.getBalance(address, 'DAI')).toBe(parseEther('15'));
});
