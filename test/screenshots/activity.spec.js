const { id: hashText, parseUnits } = require('ethers');

const { CONTRACTS, getTokenBySymbol } = require('../../dev/chain/catalog');
const { getButton, getVisibleText } = require('../e2e/support/locators');
const { dropPendingTransactions, sendTransfer } = require('../e2e/support/send');
const { expect, test } = require('./fixtures');

const RECIPIENT = '0x7c5e1b9ad3f04c68be2d90a1f6c3478e5db2a94f';
const HOUR_MS = 3_600_000;

/** Returns a final transaction record. `input` and `output` are text such as '1.5 ETH'. */
function createRecord({ ageHours, input, output, ...fields }) {
  const parseSide = text => {
    const [amount, symbol] = text.split(' ');
    const { address, decimals } = getTokenBySymbol(symbol);
    return [address, parseUnits(amount, decimals).toString()];
  };
  const [fromToken, amountIn] = parseSide(input);
  const [toToken, amountOut] = output ? parseSide(output) : [null, null];
  const hash = hashText(input);
  const createdAtMs = Date.now() - ageHours * HOUR_MS;
  return {
    id: hash,
    hash,
    nonce: 0,
    attempts: [],
    isFinal: true,
    status: 'confirmed',
    to: CONTRACTS.swapRouter02,
    fromToken,
    amountIn,
    toToken,
    amountOut,
    feeWei: '280512000000000',
    blockNumber: 26_801_442,
    createdAt: new Date(createdAtMs).toISOString(),
    minedAt: new Date(createdAtMs + 15_000).toISOString(),
    ...fields,
  };
}

function loadHistory(page) {
  const records = [
    { ageHours: 75, kind: 'swap', input: '12345.678 USDC', output: '1234567890.12 SHIB' },
    { ageHours: 73, kind: 'send', input: '0.25 ETH', to: RECIPIENT },
    { ageHours: 26, kind: 'approve', input: '60.5 UNI' },
    {
      ageHours: 25,
      kind: 'swap',
      input: '60 UNI',
      output: '504.91 LDO',
      status: 'failed',
      failureReason: 'reverted',
      revertCode: 'slippage_exceeded',
    },
    { ageHours: 1, kind: 'swap', input: '1.5 ETH', output: '4416.02 USDC' },
  ].map(createRecord);

  const time = new Date(Date.now() - 2 * HOUR_MS).toISOString();
  const [usdc, link] = [getTokenBySymbol('USDC').address, getTokenBySymbol('LINK').address];
  const redemption = {
    id: 1,
    kind: 'gift',
    codeSuffix: '7Q2K',
    status: 'paid',
    tokenAddress: usdc,
    amount: '25000000',
    txHash: hashText('payout'),
    createdAt: time,
  };
  const order = {
    id: 1,
    status: 'filled',
    srcToken: usdc,
    dstToken: link,
    srcAmount: '243000000',
    dstAmount: parseUnits('17').toString(),
    fillTx: hashText('fill'),
    fillBlockNumber: 26_801_100,
    filledAt: time,
  };

  return page.evaluate(
    history => {
      const { store } = window.koban;
      const [{ id: walletId, address }] = store.getState().wallets.items;
      const payload = {
        transactions: { items: history.records.map(record => ({ ...record, walletId })) },
        redemptions: { items: [{ ...history.redemption, address }] },
        orders: { items: [{ ...history.order, maker: address }] },
      };
      store.dispatch({ type: 'persistence/stateRestored', payload });
    },
    { records, redemption, order },
  );
}

test('Activity and Transaction detail', async ({ app, chain, context, page, capture, captureVariants }) => {
  const { address } = await app.openWithWallet({ balances: { ETH: '2', USDC: '500' } });
  await loadHistory(page);
  await chain.fund(address, { LINK: '18' });
  await chain.pauseMining();
  await sendTransfer(page, { recipient: RECIPIENT, symbol: 'USDC', amount: '120' });
  await captureVariants('detail-pending');

  await getButton(page, 'Speed up').click();
  await expect(getButton(page, 'Confirm speed-up')).toBeEnabled();
  await captureVariants('speed-up');
  await getButton(page, 'Close').click();

  await dropPendingTransactions(page, chain);
  await chain.resumeMining();
  await capture('detail-dropped');
  await getButton(page, 'Cancel').click();
  await expect(getButton(page, 'Confirm cancellation')).toBeEnabled();
  await capture('cancel');
  await getButton(page, 'Close').click();

  await getButton(page, 'Back').click();
  await app.openTab('Activity');
  await captureVariants('activity');

  const details = {
    'detail-swap': '+4,416.02 USDC',
    'detail-failed': 'Failed',
    'detail-fill': 'Limit order filled',
    'detail-gift': 'Gift card redeemed',
    'detail-received': '+18.00 LINK',
  };
  for (const [name, rowText] of Object.entries(details)) {
    await getVisibleText(page, rowText).click();
    await capture(name);
    await getButton(page, 'Back').click();
  }

  await getVisibleText(page, '+18.00 LINK').click();
  await getButton(page, 'View on block explorer').click();
  await captureVariants('explorer');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await context.setOffline(true);
  await capture('activity-offline');
});

test('Activity without entries', async ({ app, page, capture, captureVariants }) => {
  let failRequests;
  const failure = new Promise(resolve => (failRequests = resolve));
  await page.route('**/api/transfers?*', async route => route.fulfill(await failure));
  await app.openWithWallet();
  await app.openTab('Activity');
  await capture('activity-loading');

  failRequests({ status: 503, json: { code: 'unavailable', message: 'Koban is busy. Try again in a moment.' } });
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('activity-error');

  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await expect(page.getByText('No activity yet')).toBeVisible();
  await captureVariants('activity-empty');
});
