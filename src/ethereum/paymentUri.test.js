import { getAddress, MaxUint256 } from 'ethers';
import fc from 'fast-check';
import { parsePaymentUri } from './paymentUri';

const RECIPIENT = getAddress(`0x${'a1'.repeat(20)}`);
const TOKEN = getAddress(`0x${'b2'.repeat(20)}`);

test.each([
  ['a plain address', RECIPIENT.toLowerCase(), {}],
  ['an uppercase scheme', `ETHEREUM:${RECIPIENT}`, {}],
  ['a zero value', `ethereum:${RECIPIENT}?value=0`, {}],
  ['a value with an exponent', `ethereum:${RECIPIENT}?value=2.5e17`, { amount: 25n * 10n ** 16n }],
  ['a decimal ether amount', `ethereum:${RECIPIENT}?amount=0.25`, { amount: 25n * 10n ** 16n }],
  ['a pay prefix and a hexadecimal chain id', `ethereum:pay-${RECIPIENT}@0x89`, { chainId: 137 }],
  ['a transfer call', `ethereum:${TOKEN}/transfer?address=${RECIPIENT}&uint256=7`, { tokenAddress: TOKEN, amount: 7n }],
  ['a contractAddress', `ethereum:${RECIPIENT}?contractAddress=${TOKEN}&value=7`, { tokenAddress: TOKEN, amount: 7n }],
])('reads %s', (_, uri, expected) => {
  expect(parsePaymentUri(uri)).toEqual({
    recipient: RECIPIENT,
    tokenAddress: null,
    amount: null,
    chainId: null,
    ...expected,
  });
});

test.each([
  ['another scheme', `bitcoin:${RECIPIENT}`, 'not_payment_uri'],
  ['an ENS name', 'ethereum:shop.eth', 'unsupported_name'],
  ['a fraction of a wei', `ethereum:${RECIPIENT}?value=1.25e1`, 'invalid_amount'],
  ['a value above uint256', `ethereum:${RECIPIENT}?value=2e77`, 'invalid_amount'],
  ['a huge exponent', `ethereum:${RECIPIENT}?value=1e999999999`, 'invalid_amount'],
  ['an amount without a unit', `ethereum:${RECIPIENT}?amount=10`, 'ambiguous_amount'],
  ['a repeated parameter', `ethereum:${RECIPIENT}?value=1&value=2`, 'malformed_uri'],
  ['a transfer without a recipient', `ethereum:${TOKEN}/transfer?uint256=1`, 'malformed_uri'],
  ['a transfer that also sends ether', `ethereum:${TOKEN}/transfer?address=${RECIPIENT}&value=1`, 'malformed_uri'],
  ['an oversized URI', `ethereum:${RECIPIENT}?label=${'x'.repeat(1000)}`, 'malformed_uri'],
])('rejects %s', (_, uri, code) => {
  expect(() => parsePaymentUri(uri)).toThrow(expect.objectContaining({ code }));
});

test('reads any value in scientific notation exactly', () => {
  const property = fc.property(fc.bigInt(10n, MaxUint256), amount => {
    const [firstDigit, ...otherDigits] = String(amount);
    const value = `${firstDigit}.${otherDigits.join('')}e${otherDigits.length}`;

    expect(parsePaymentUri(`ethereum:${RECIPIENT}?value=${value}`).amount).toBe(amount);
  });
  fc.assert(property, { seed: 1 });
});
