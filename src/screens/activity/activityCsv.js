import Papa from 'papaparse';
import { formatAmountInput } from '../../ethereum/amount';
import { ETHER, getToken } from '../../ethereum/catalog';
import { isExchange } from './activityList';
import { getEntryBadge, getEntryName } from './entryText';

const COLUMNS = [
  'Date (UTC)',
  'Type',
  'Status',
  'Sent amount',
  'Sent token',
  'Received amount',
  'Received token',
  'Network fee (ETH)',
  'Counterparty',
  'Counterparty name',
  'Transaction hash',
];

/** Returns `entries` as CSV with exact amounts. Only what has moved on chain fills an amount or fee column. */
export function formatActivityCsv(entries, addressNames) {
  const data = entries.map(entry => createRow(entry, addressNames));
  // `escapeFormulae` keeps a spreadsheet from evaluating a name that starts with =, +, - or @.
  return Papa.unparse({ fields: COLUMNS, data }, { escapeFormulae: true });
}

function createRow(entry, addressNames) {
  const isConfirmed = entry.status === 'confirmed';
  const hasSent = isConfirmed && (entry.kind === 'send' || isExchange(entry));
  const hasReceived = isConfirmed && entry.amountOut !== null;
  const hasPaidFee = entry.feeWei !== null && entry.blockNumber !== null;
  const counterparty = entry.to ?? entry.from;
  return [
    new Date(entry.timestamp).toISOString(),
    getEntryName(entry),
    getEntryBadge(entry).label,
    ...(hasSent ? createAmountCells(entry.amountIn, entry.fromToken) : [null, null]),
    ...(hasReceived ? createAmountCells(entry.amountOut, entry.toToken) : [null, null]),
    hasPaidFee ? formatAmountInput(entry.feeWei, ETHER.decimals) : null,
    counterparty,
    addressNames.get(counterparty),
    entry.hash,
  ];
}

function createAmountCells(amount, tokenAddress) {
  const { decimals, symbol } = getToken(tokenAddress);
  return [formatAmountInput(amount, decimals), symbol];
}
