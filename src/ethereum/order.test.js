import { parseEther, parseUnits, TypedDataEncoder } from 'ethers';
import { ETHER, getTokenBySymbol, WETH } from './catalog';
import { buildOrderTypedData, calculateMinPayout, createOrder } from './order';

const USDC = getTokenBySymbol('USDC');
const MAKER = '0x976EA74026E726554dB657fA54763abd0C3a0aa9';
const LOCAL_CHAIN = { chainId: 31337, settlementAddress: '0x5FbDB2315678afecb367f032d93F642f64180aa3' };
const FORM = { maker: MAKER, pair: { srcToken: ETHER, dstToken: USDC }, srcAmount: 1n, targetRate: 1n, expiryDays: 7 };

// server/tests/orders/test_settlement.py asserts that the contract computes this digest for the same order.
test('computes the same digest as the contract', () => {
  const order = {
    maker: MAKER,
    srcToken: USDC.address,
    dstToken: ETHER.address,
    srcAmount: '2000000000',
    targetRate: String(4n * 10n ** 44n),
    nonce: String(2n ** 128n - 1n),
    expiresAt: '2030-01-01T00:00:00Z',
  };

  const { domain, types, message } = buildOrderTypedData(order, LOCAL_CHAIN);

  expect(TypedDataEncoder.hash(domain, types, message)).toBe(
    '0x7d14f5e46055d706747b717aa5116a97ce270ecc8574ad01bb42160a9acfa3b5',
  );
});

test('sells WETH in place of ether', () => {
  expect(createOrder(FORM, 0).srcToken).toBe(WETH.address);
});

test('expires on a whole second', () => {
  expect(createOrder(FORM, Date.parse('2027-01-01T10:00:00.750Z')).expiresAt).toBe('2027-01-08T10:00:00.000Z');
});

test('gives identical forms different nonces', () => {
  expect(createOrder(FORM, 0).nonce).not.toBe(createOrder(FORM, 0).nonce);
});

test('deducts the 0.1% fee from the payout', () => {
  const order = { srcAmount: parseEther('1'), targetRate: parseUnits('3000', 24) };

  expect(calculateMinPayout(order)).toBe(parseUnits('2997', 6));
});

test('rounds the signed output up', () => {
  expect(calculateMinPayout({ srcAmount: 1n, targetRate: 1n })).toBe(1n);
});
