import { createEntry, listIncomingEntries, mergeEntries } from './activity';
import { ETHER_ADDRESS, WETH } from './catalog';

const WALLET = { id: 'wallet-1', address: `0x${'12'.repeat(20)}` };
const OTHER_ADDRESS = `0x${'34'.repeat(20)}`;
const TIME = '2027-01-05T10:00:00Z';

const TRANSFER = {
  id: 1,
  hash: '0x01',
  tokenAddress: WETH.address,
  from: OTHER_ADDRESS,
  amount: '50',
  blockNumber: 7,
  minedAt: TIME,
};
const REDEMPTION = {
  id: 1,
  kind: 'gift',
  address: WALLET.address,
  tokenAddress: WETH.address,
  amount: '50',
  status: 'paid',
  txHash: '0x01',
  createdAt: TIME,
};
const ORDER = {
  id: 1,
  maker: WALLET.address,
  status: 'filled',
  srcToken: WETH.address,
  dstToken: ETHER_ADDRESS,
  srcAmount: '9',
  dstAmount: '50',
  fillTx: '0x01',
  fillBlockNumber: 7,
  filledAt: TIME,
};
const CONTRACT_ETHER = { ...TRANSFER, hash: null, from: null, tokenAddress: ETHER_ADDRESS };

function listEntries({ transactions = [], transfers = [], redemptions = [], orders = [] }) {
  return mergeEntries(transactions.map(createEntry), listIncomingEntries(WALLET, { transfers, redemptions, orders }));
}

test('lists the newest entry first', () => {
  const transactions = [{ id: 'later', createdAt: '2027-01-06T10:00:00Z' }];

  expect(listEntries({ transactions, transfers: [TRANSFER] })).toMatchObject([{ id: 'later' }, { kind: 'receive' }]);
});

test('lists a swap instead of the transfer of its output', () => {
  const transactions = [{ kind: 'swap', hash: TRANSFER.hash, createdAt: TIME }];

  expect(listEntries({ transactions, transfers: [TRANSFER] })).toMatchObject([{ kind: 'swap' }]);
});

test('lists a redemption instead of its transfer', () => {
  expect(listEntries({ transfers: [TRANSFER], redemptions: [REDEMPTION] })).toMatchObject([{ kind: 'redeem' }]);
});

test('marks the ether that came with a gift card', () => {
  const redemptions = [{ ...REDEMPTION, txHash: '0x02', stipendTxHash: TRANSFER.hash }];

  const entries = listEntries({ transfers: [TRANSFER], redemptions });

  expect(entries).toContainEqual(expect.objectContaining({ kind: 'receive', isStipend: true }));
});

test('lists a fill instead of its transfer', () => {
  expect(listEntries({ transfers: [TRANSFER], orders: [ORDER] })).toMatchObject([{ kind: 'fill' }]);
});

test('matches the ether of a fill, which has no hash, by its block', () => {
  expect(listEntries({ transfers: [CONTRACT_ETHER], orders: [ORDER] })).toMatchObject([{ kind: 'fill' }]);
});

test('keeps the ether that another contract sent in the block of a fill', () => {
  const entries = listEntries({ transfers: [{ ...CONTRACT_ETHER, amount: '80' }], orders: [ORDER] });

  expect(entries).toContainEqual(expect.objectContaining({ kind: 'receive', amountOut: '30' }));
});

test('does not match ether without a hash to a redemption without one', () => {
  const redemptions = [{ ...REDEMPTION, status: 'pending', txHash: null }];

  expect(listEntries({ transfers: [CONTRACT_ETHER], redemptions })).toHaveLength(2);
});

test.each([
  ['a zero-value transfer', { transfers: [{ ...TRANSFER, amount: '0' }] }],
  ['a token outside the catalog', { transfers: [{ ...TRANSFER, tokenAddress: OTHER_ADDRESS }] }],
  ['an open order', { orders: [{ ...ORDER, status: 'open' }] }],
  ['the fill of another wallet', { orders: [{ ...ORDER, maker: OTHER_ADDRESS }] }],
  ['the redemption of another wallet', { redemptions: [{ ...REDEMPTION, address: OTHER_ADDRESS }] }],
])('hides %s', (_, sources) => {
  expect(listEntries(sources)).toEqual([]);
});
