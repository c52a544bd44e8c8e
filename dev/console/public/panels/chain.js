import { createElement, createHandler, formatAccount, getElement, pollApi, requestApi } from '../page.js';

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

function createTransactionLink({ hash, blockNumber, from, to }) {
  return createElement(
    'a',
    { className: 'item', href: `/tx/${hash}`, target: '_blank' },
    createElement('strong', { className: 'grow truncated' }, `${formatAccount(from)} to ${formatAccount(to)}`),
    createElement('span', { className: 'secondary' }, `Block ${blockNumber.toLocaleString('en-US')}`),
    createElement('span', { className: 'link' }, 'Details'),
  );
}

export function setUpTransactions() {
  pollApi(
    () => '/transactions',
    transactions => getElement('transactions').replaceChildren(...transactions.map(createTransactionLink)),
  );
}
