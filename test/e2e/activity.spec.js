const fs = require('node:fs');

const { ETHER_ADDRESS } = require('../../dev/chain/catalog');
const { expect, test } = require('./fixtures');
const { getVisibleText } = require('./support/locators');

const HOUR_MS = 3_600_000;

test('lists incoming ether and tokens as they arrive', async ({ app, chain, page }) => {
  const { address } = await app.openWithWallet();
  await app.openTab('Activity');
  await expect(page.getByText('No activity yet')).toBeVisible();

  await chain.fund(address, { ETH: '0.8', DAI: '25' });

  await expect(getVisibleText(page, '+0.80 ETH')).toBeVisible();
  await expect(getVisibleText(page, '+25.00 DAI')).toBeVisible();
});

test('exports an incoming transfer with its exact amount', async ({ app, chain, page }) => {
  const { address } = await app.openWithWallet();
  await app.openTab('Activity');
  await expect(page.getByText('No activity yet')).toBeVisible();
  await chain.fund(address, { DAI: '25.123456789' });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export as CSV' }).click(),
  ]);

  expect(fs.readFileSync(await download.path(), 'utf8')).toContain('Receive,Confirmed,,,25.123456789,DAI');
});

test('mounts only the visible rows of 5,000 entries', async ({ app, page }) => {
  const transfers = Array.from({ length: 5000 }, (_, index) => ({
    id: index,
    hash: null,
    from: null,
    tokenAddress: ETHER_ADDRESS,
    amount: `${index + 1}${'0'.repeat(18)}`,
    blockNumber: index,
    minedAt: new Date(Date.now() - (5000 - index) * HOUR_MS).toISOString(),
  }));
  const json = { transfers, trackedSince: transfers[0].minedAt, nextFromBlock: 0, hasMore: false };
  await page.route('**/api/transfers?*', route => route.fulfill({ json }));
  await app.openWithWallet();

  await app.openTab('Activity');

  await expect(getVisibleText(page, '+5,000.00 ETH')).toBeVisible();
  expect(await page.getByText('From an unknown sender').count()).toBeLessThan(30);
});
