import { createElement, createHandler, createItem, formatParties, getElement, pollApi, requestApi } from '../page.js';

const amountFormat = new Intl.NumberFormat('en-US', { maximumSignificantDigits: 6 });

function renderMiningStatus({ blockNumber, isPaused }) {
  const status = getElement('mining-status');
  status.textContent = `${isPaused ? 'Paused at block' : 'Block'} ${blockNumber.toLocaleString('en-US')}`;
  status.className = isPaused ? 'badge warning' : 'badge positive';
  getElement('mining-toggle').textContent = isPaused ? 'Resume mining' : 'Pause mining';
}

export function setUpMining() {
  const refreshStatus = pollApi(() => '/mining', renderMiningStatus);

  getElement('mining-toggle').onclick = createHandler(async () => {
    const { isPaused: wasPaused } = await requestApi('GET', '/mining');
    await requestApi('PUT', '/mining', { isPaused: !wasPaused });
    await refreshStatus();
    return wasPaused ? 'Mining resumed' : 'Mining paused. New transactions stay pending.';
  });
}

function summarizeAssets({ valueEther, receipt }) {
  const assets = [
    { symbol: 'ETH', amount: Number(valueEther) },
    ...receipt.transfers.map(({ token, amount }) => ({ symbol: token.symbol, amount: Number(amount) })),
  ].filter(asset => asset.amount > 0);
  return assets.map(({ symbol, amount }) => `${amountFormat.format(amount)} ${symbol}`).join(', ') || 'Contract call';
}

function createTransactionItem(transaction) {
  const link = createElement('a', { className: 'link', href: `/tx/${transaction.hash}`, target: '_blank' }, 'Details');
  const caption = `${formatParties(transaction)}, block ${transaction.receipt.blockNumber}`;
  return createItem(caption, summarizeAssets(transaction), link);
}

export function setUpTransactions() {
  pollApi(
    () => '/transactions',
    transactions => getElement('transactions').replaceChildren(...transactions.map(createTransactionItem)),
  );
}
