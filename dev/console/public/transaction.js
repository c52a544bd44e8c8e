import { createElement, formatParties, getElement, pollApi } from './page.js';

const hash = location.pathname.split('/').pop();

function getStatus(transaction) {
  if (!transaction) return { textContent: 'Not found', className: 'badge warning' };
  if (!transaction.receipt) return { textContent: 'Pending', className: 'badge warning' };
  if (!transaction.receipt.isSuccess) return { textContent: 'Reverted', className: 'badge negative' };
  return { textContent: 'Success', className: 'badge positive' };
}

function appendLabel(fieldName, { label }) {
  return label ? `${fieldName}: ${label}` : fieldName;
}

function listFields(transaction) {
  if (!transaction) {
    return { Hash: hash, Note: 'The local chain keeps transactions for 30 minutes.' };
  }
  const { from, to, valueEther, nonce, receipt } = transaction;
  const fields = {
    Hash: hash,
    [appendLabel('From', from)]: from.address,
    [appendLabel('To', to)]: to.address ?? '',
    Value: `${valueEther} ETH`,
    Nonce: nonce,
  };
  if (!receipt) return fields;
  return {
    ...fields,
    Block: `${receipt.blockNumber}, ${new Date(receipt.minedAt).toLocaleString()}`,
    Fee: `${receipt.feeEther} ETH for ${receipt.gasUsed.toLocaleString('en-US')} gas`,
  };
}

function createField([name, value]) {
  return createElement(
    'div',
    {},
    createElement('dt', { className: 'secondary' }, name),
    createElement('dd', {}, value),
  );
}

function createTransferRow({ token, amount, from, to }) {
  const description = createElement(
    'div',
    {},
    createElement('strong', {}, `${amount} ${token.symbol}`),
    createElement('p', { className: 'secondary' }, formatParties({ from, to })),
  );
  const logo = createElement('img', { className: 'token-logo', src: `/assets/tokens/${token.logoUrl}`, alt: '' });
  return createElement('div', { className: 'row' }, logo, description);
}

function renderTransaction(transaction) {
  const transfers = transaction?.receipt?.transfers ?? [];
  Object.assign(getElement('status'), getStatus(transaction));
  getElement('fields').replaceChildren(...Object.entries(listFields(transaction)).map(createField));
  getElement('transfers').replaceChildren(...transfers.map(createTransferRow));
  getElement('transfers').hidden = transfers.length === 0;
}

pollApi(() => `/transactions/${hash}`, renderTransaction);
