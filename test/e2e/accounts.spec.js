const { expect, test: baseTest } = require('./fixtures');
const { createAppDriver } = require('./support/appDriver');
const { getTokenButton, starTokens } = require('./support/markets');

const test = baseTest.extend({
  secondDevice: async ({ browser, chain, mail }, use) => {
    const page = await browser.newPage();
    await use({ page, app: createAppDriver({ page, chain, mail }) });
    await page.close();
  },
});

test('two devices merge their watchlists on signing in to one profile', async ({ app, page, secondDevice }) => {
  await Promise.all([app.openWithWallet(), secondDevice.app.openWithWallet()]);
  await app.openTab('Markets');
  await starTokens(page, ['LINK']);
  await secondDevice.app.openTab('Markets');
  await starTokens(secondDevice.page, ['UNI']);

  await secondDevice.app.signIn(await app.signIn());

  await Promise.all([app.openTab('Home'), secondDevice.app.openTab('Home')]);
  await expect(getTokenButton(page, 'UNI')).toBeVisible();
  await expect(getTokenButton(secondDevice.page, 'LINK')).toBeVisible();
});

test('deleting the account signs out every device and keeps their wallets', async ({ app, page, secondDevice }) => {
  await Promise.all([app.openWithWallet(), secondDevice.app.openWithWallet({ balances: { ETH: '2' } })]);
  const email = await secondDevice.app.signIn(await app.signIn());

  await page.getByRole('button', { name: email }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('textbox').fill('Delete');
  await page.getByRole('button', { name: 'Delete permanently' }).click();

  await expect(page.getByRole('button', { name: 'Sign in or sign up' })).toBeVisible();
  await expect(secondDevice.page.getByText('You’ve been signed out.')).toBeVisible();
  await secondDevice.app.restart();
  await expect(secondDevice.page.getByText('2.00 ETH')).toBeVisible();
});
