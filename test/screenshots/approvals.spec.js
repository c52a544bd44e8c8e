const { MaxUint256, parseEther } = require('ethers');

const { SETTLEMENT_ADDRESS } = require('../../dev/chain/accounts');
const { getButton } = require('../e2e/support/locators');
const { setAllowance, signStep } = require('../e2e/support/swap');
const { expect, test } = require('./fixtures');

async function openApprovals(app, page) {
  await app.openTab('Profile');
  await page.getByRole('button', { name: 'Token approvals' }).click();
}

test('list and revocation', async ({ app, capture, captureVariants, chain, page }) => {
  const { privateKey } = await app.openWithWallet({ balances: { ETH: '1' } });
  await setAllowance(chain, { privateKey, symbol: 'LINK', amount: parseEther('40') });
  await setAllowance(chain, { privateKey, symbol: 'BAT', amount: parseEther('123456789') });
  await setAllowance(chain, { privateKey, symbol: 'UNI', amount: MaxUint256, spender: SETTLEMENT_ADDRESS });
  await openApprovals(app, page);
  await expect(page.getByText('Unlimited UNI')).toBeVisible();
  await captureVariants('list');

  await getButton(page, 'Revoke LINK').click();
  await expect(getButton(page, 'Revoke now')).toBeEnabled();
  await capture('revoke');

  await chain.pauseMining();
  await signStep(page, 'Revoke now');
  await expect(page.getByText('Pending')).toBeVisible();
  await capture('pending');

  await page.evaluate(() => window.koban.platform.connectivity.emit(false));
  await capture('offline');
});

test('loading, error and empty', async ({ app, capture, page }) => {
  await app.openWithWallet();
  const heldRoutes = [];
  await page.route('**/chain/allowances?*', route => heldRoutes.push(route));
  await openApprovals(app, page);
  await capture('loading');

  const json = { code: 'node_unavailable', message: 'The Ethereum network can’t be reached. Try again in a moment.' };
  await Promise.all(heldRoutes.map(route => route.fulfill({ status: 503, json })));
  await capture('error');

  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('heading', { name: 'No approvals' })).toBeVisible();
  await capture('empty');
});
