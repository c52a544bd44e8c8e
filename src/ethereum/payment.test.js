import { ETHER_ADDRESS, WETH } from './catalog';
import { resolvePayment } from './payment';

const RECIPIENT = `0x${'12'.repeat(20)}`;
const UNLISTED_TOKEN = `0x${'34'.repeat(20)}`;

test('selects ether for a value', () => {
  expect(resolvePayment(`ethereum:${RECIPIENT}@1?value=5`, 1)).toEqual({
    recipient: RECIPIENT,
    tokenAddress: ETHER_ADDRESS,
    amount: '5',
  });
});

test('selects no token for a plain address', () => {
  expect(resolvePayment(RECIPIENT, 1).tokenAddress).toBeNull();
});

test.each([
  ['a known chain', `ethereum:${RECIPIENT}@137`, 'Polygon'],
  ['an unknown chain', `ethereum:${RECIPIENT}@777`, 'network 777'],
  ['an unlisted token', `ethereum:${UNLISTED_TOKEN}/transfer?address=${RECIPIENT}`, UNLISTED_TOKEN],
  ['another function', `ethereum:${WETH.address}/approve?address=${RECIPIENT}&uint256=1`, 'approve'],
])('refuses %s by name', (_, uri, name) => {
  expect(() => resolvePayment(uri, 1)).toThrow(name);
});
