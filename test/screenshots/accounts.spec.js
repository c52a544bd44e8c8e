const { createAlert, openAlerts } = require('../e2e/support/alerts');
const { getButton } = require('../e2e/support/locators');
const { createCode, openRedeem, submitCode } = require('../e2e/support/redeem');
const { generateEmail } = require('../e2e/support/signIn');
const { expect, test } = require('./fixtures');

test('sign-in and account', async ({ app, capture, captureVariants, context, mail, page }) => {
  const email = generateEmail();
  await app.openWithWallet();
  await app.openTab('Profile');
  await capture('profile-guest');
  await page.getByRole('button', { name: 'Sign in or sign up' }).click();
  await captureVariants('sign-in');

  await page.getByLabel('Email').fill('trader@example');
  await getButton(page, 'Send code').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in-error');

  await page.getByLabel('Email').fill(email);
  await getButton(page, 'Send code').click();
  const code = await mail.readSignInCode(email);
  await page.getByLabel('Sign-in code').fill(code.slice(0, 3));
  await captureVariants('sign-in-code');
  await page.getByLabel('Sign-in code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in-wrong-code');

  await page.getByLabel('Sign-in code').fill(code);
  await expect(page.getByRole('button', { name: email })).toBeVisible();
  await capture('profile-signed-in');
  await page.getByRole('button', { name: email }).click();
  await capture('account');
  await page.getByRole('button', { name: 'Display name' }).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Weekend swing trading accounts');
  await capture('account-name');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toHaveCount(0);
  await captureVariants('account-long-name');

  await getButton(page, 'Sign out').click();
  await capture('sign-out');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Delete account').click();
  await captureVariants('delete-account');
  await getButton(page, 'Cancel').click();
  await context.setOffline(true);
  await capture('account-offline');

  await page.route('**/api/account', route => route.fulfill({ status: 401, json: {} }));
  await context.setOffline(false);
  await expect(page.getByText('You’ve been signed out.').first()).toBeVisible();
  await capture('profile-session-expired');
});

test('alerts', async ({ app, capture, captureVariants, chain, context, page }) => {
  await app.openWithWallet();
  await openAlerts(page);
  await capture('alerts-signed-out');
  await getButton(page, 'Back').click();
  await app.signIn();
  await openAlerts(page);
  await captureVariants('alerts-empty');

  await getButton(page, 'New alert').click();
  await capture('new-alert-empty');
  await page.getByLabel('Target price').fill('2800');
  await capture('new-alert-crossed');
  await page.getByLabel('Target price').fill('3000');
  await captureVariants('new-alert');
  await getButton(page, 'Create alert').click();
  await page.getByRole('button', { name: /ETH above/ }).click();
  await getButton(page, 'View chart').click();
  await expect(page.getByText(/Alert.*3,000/)).toBeVisible();
  await capture('alert-on-chart');
  await getButton(page, 'Back').click();
  await createAlert(page, { symbol: 'WBTC', target: '123456789' });
  await createAlert(page, { symbol: 'PEPE', direction: 'Below', target: '0.00000012' });
  await createAlert(page, { symbol: 'UNI', direction: 'Below', target: '3.5' });

  await chain.setPrice('ETH', 3010);
  await expect(getButton(page, 'Re-arm')).toBeVisible();
  await capture('alerts-notification');
  await page.getByTestId('notification').evaluate(banner => banner.remove());
  await captureVariants('alerts');
  await page.getByRole('button', { name: /ETH above/ }).click();
  await captureVariants('alert-detail');
  await getButton(page, 'Close').last().click();
  await getButton(page, 'Re-arm').click();
  await capture('alerts-rearm-refused');

  await page.evaluate(() => {
    window.koban.platform.notifications.permission = 'denied';
    window.koban.platform.appState.emit('active');
  });
  await capture('alerts-permission-denied');
  await context.setOffline(true);
  await capture('alerts-offline');
});

test('alerts that do not load', async ({ app, capture, page }) => {
  const heldRoutes = [];
  await page.route('**/api/alerts', route => heldRoutes.push(route));
  await app.openWithWallet();
  await app.signIn();
  await openAlerts(page);
  await capture('alerts-loading');

  await Promise.all(heldRoutes.map(route => route.fulfill({ status: 500, json: {} })));
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('alerts-error');
});

test('redeem', async ({ app, capture, captureVariants, chain, context, page, server }) => {
  const [code, unpayableCode] = await Promise.all([
    createCode(server),
    createCode(server, { amount: `1${'0'.repeat(15)}` }),
  ]);
  await app.openWithWallet();
  await openRedeem(page);
  await capture('redeem-signed-out');
  await getButton(page, 'Back').click();
  await app.signIn();
  await openRedeem(page);
  await captureVariants('redeem');

  await submitCode(page, 'M4TD9XHB7Q2K');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('redeem-refused');

  await submitCode(page, unpayableCode);
  await page.getByTestId('notification').evaluate(banner => banner.remove());
  await capture('redeem-failed');
  await getButton(page, 'Try again').click();

  await chain.pauseMining();
  await submitCode(page, code);
  await capture('redeem-pending');
  await chain.resumeMining();
  await expect(page.getByText('You received 25 DAI')).toBeVisible();
  await captureVariants('redeem-paid');
  await page.getByRole('button', { name: /^Transaction/ }).click();
  await capture('redeem-transaction');

  await getButton(page, 'Back').click();
  await getButton(page, 'Done').click();
  await app.openTab('Activity');
  await capture('redeem-activity');
  await openRedeem(page);
  await context.setOffline(true);
  await capture('redeem-offline');
});
