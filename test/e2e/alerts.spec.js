const { expect, test } = require('./fixtures');
const { createAlert, openAlerts } = require('./support/alerts');
const { openToken } = require('./support/markets');
const { completeSignIn } = require('./support/signIn');

test('acceptance 9: a crossed alert sends one notification and shows Triggered', async ({ app, chain, page }) => {
  await chain.setPrice('ETH', 2900);
  await app.openWithWallet();
  await app.signIn();
  await openAlerts(page);
  await createAlert(page, { target: '3000' });
  await expect(page.getByRole('button', { name: /ETH above \$3,000.*Active/ })).toBeVisible();

  await chain.setPrice('ETH', 3010);

  await expect(page.getByRole('heading', { name: 'Triggered' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Re-arm' })).toBeVisible();
  await expect(page.getByTestId('notification')).toHaveText([/ETH rose above \$3,000/]);
});

test('a price that crosses and returns while the app is closed is mailed at once and notifies later', async ({
  app,
  chain,
  mail,
  page,
}) => {
  await app.openWithWallet();
  const email = await app.signIn();
  await openAlerts(page);
  await page.getByRole('switch', { name: 'Also send by email' }).click();
  await createAlert(page, { direction: 'Below', target: '2800' });
  await page.goto('about:blank');

  await chain.setPrice('ETH', 2790);
  await chain.setPrice('ETH', 2900);
  await expect.poll(async () => (await mail.listMessages(email))[0].subject).toBe('ETH fell below $2,800');
  await app.open();
  await app.enterPin();

  await expect(page.getByTestId('notification')).toHaveText([/ETH fell below \$2,800/]);
});

test('a guest sets an alert from a token, and its notification opens that token', async ({
  app,
  chain,
  mail,
  page,
}) => {
  await app.openWithWallet();
  await app.openTab('Markets');
  await openToken(page, 'ETH');
  await page.getByRole('button', { name: 'Set alert' }).click();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await completeSignIn(page, mail);
  await page.getByRole('button', { name: '+1%' }).click();
  await page.getByRole('button', { name: 'Create alert' }).click();
  await expect(page.getByLabel('Target price')).toHaveCount(0);
  await chain.setPrice('ETH', 3010);

  await page.getByTestId('notification').click();

  await expect(page.getByRole('heading', { name: 'Ether' })).toBeVisible();
});
