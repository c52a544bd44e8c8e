import { MaxUint256 } from 'ethers';
import fc from 'fast-check';
import { formatAmountInput, normalizeAmountInput, parseAmount, validateAmount } from './amount';

const TOKEN = { symbol: 'USDC', decimals: 6 };

describe('parseAmount', () => {
  test.each([
    ['7.5', 7_500_000n],
    ['7,5', 7_500_000n],
    [' .75 ', 750_000n],
    ['0,750', 750_000n],
    ['9,876.5', 9_876_500_000n],
    ['9.876,5', 9_876_500_000n],
    ['9\u202F876,5', 9_876_500_000n],
    ["9'876.5", 9_876_500_000n],
    ['2,000,000', 2_000_000_000_000n],
    ['3.000000000', 3_000_000n],
  ])('reads %j', (text, expected) => {
    expect(parseAmount(text, 6)).toBe(expected);
  });

  test.each([
    ['9,876', 'ambiguous_amount'],
    ['0.00', 'zero_amount'],
    ['0.1234567', 'too_many_decimals'],
    ['1.000.500', 'invalid_amount'],
    ['1 2', 'invalid_amount'],
    ['2e6', 'invalid_amount'],
    ['-4', 'invalid_amount'],
    ['9'.repeat(80), 'amount_too_large'],
    ['9'.repeat(200), 'amount_too_long'],
  ])('rejects %j as %s', (text, code) => {
    expect(() => parseAmount(text, 6)).toThrow(expect.objectContaining({ code }));
  });

  test('reads back every formatted amount exactly', () => {
    const property = fc.property(fc.bigInt(1n, MaxUint256), fc.nat(18), (amount, decimals) => {
      expect(parseAmount(formatAmountInput(amount, decimals), decimals)).toBe(amount);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('validateAmount', () => {
  test.each(['', '.', '0', '0.00'])('reports no error for the incomplete %j', text => {
    expect(validateAmount(text, TOKEN, 1n)).toEqual({ amount: null, error: null });
  });

  test('accepts the whole balance', () => {
    expect(validateAmount('2', TOKEN, 2_000_000n).error).toBeNull();
  });

  test('reports an amount one base unit above the balance', () => {
    expect(validateAmount('2.000001', TOKEN, 2_000_000n).error).toBe('Not enough USDC');
  });
});

describe('normalizeAmountInput', () => {
  const typeKeys = keys => [...keys].reduce((text, key) => normalizeAmountInput(text + key, text, 6), '');

  test('types a decimal point for the comma key', () => {
    expect(typeKeys('1,250')).toBe('1.250');
  });

  test('keeps a second separator, so that a typed thousands comma is an error and not a smaller amount', () => {
    expect(validateAmount(typeKeys('1,000.50'), TOKEN).amount).toBeNull();
  });

  test('rewrites pasted text', () => {
    expect(normalizeAmountInput('9.876,50', '', 6)).toBe('9876.5');
  });

  test('keeps ambiguous pasted text as it is', () => {
    expect(normalizeAmountInput('9,876', '', 6)).toBe('9,876');
  });

  test('keeps the zero when two keys arrive in one change', () => {
    expect(normalizeAmountInput('1,0', '1', 6)).toBe('1.0');
  });

  test('keeps the trailing zero that a backspace exposes', () => {
    expect(normalizeAmountInput('1.0', '1.05', 6)).toBe('1.0');
  });
});
