import { parseUnits } from 'ethers';
import fc from 'fast-check';
import {
  formatCompactFiat,
  formatExactAmount,
  formatFiat,
  formatPrice,
  formatSignedPercent,
  formatTokenAmount,
  getChangeColor,
} from './format';

const SEEDED = { seed: 1 };
const amounts = fc
  .tuple(fc.bigInt({ min: 1n, max: 10n ** 30n }), fc.nat(29))
  .map(([raw, shift]) => raw / 10n ** BigInt(shift) + 1n);
const decimalCounts = fc.nat(18);

function parseFormattedAmount(text, decimals) {
  return parseUnits(text.replaceAll(',', ''), decimals);
}

describe('formatPrice', () => {
  test.each([
    [2946.184, '$2,946.18'],
    [7.62, '$7.6200'],
    [0.00000012, '$0.00000012000'],
    [undefined, '—'],
  ])('formats %p as %s', (price, expected) => {
    expect(formatPrice(price, 'USD')).toBe(expected);
  });

  test('shows a nonzero digit and no exponent for any positive price', () => {
    const property = fc.property(fc.double({ min: 1e-18, max: 1e24, noNaN: true }), price => {
      expect(formatPrice(price)).toMatch(/^[\d,.]*[1-9][\d,.]*$/);
    });
    fc.assert(property, SEEDED);
  });
});

describe('formatTokenAmount', () => {
  test.each([
    [0n, 18, '0'],
    [2_481_299_999_999_999_999n, 18, '2.4812'],
    [3_120_000_000n, 6, '3,120.00'],
    [1_840_000n, 8, '0.0184'],
    [1n, 18, '0.000000000000000001'],
    [1500n, 0, '1,500'],
  ])('formats %p with %p decimals as %s', (raw, decimals, expected) => {
    expect(formatTokenAmount(raw, decimals)).toBe(expected);
  });

  test('never rounds up', () => {
    const property = fc.property(
      amounts,
      decimalCounts,
      (raw, decimals) => parseFormattedAmount(formatTokenAmount(raw, decimals), decimals) <= raw,
    );
    fc.assert(property, SEEDED);
  });

  test('never shows a positive amount as zero', () => {
    const property = fc.property(amounts, decimalCounts, (raw, decimals) =>
      /[1-9]/.test(formatTokenAmount(raw, decimals)),
    );
    fc.assert(property, SEEDED);
  });
});

test('formatExactAmount keeps every digit', () => {
  const property = fc.property(
    amounts,
    decimalCounts,
    (raw, decimals) => parseFormattedAmount(formatExactAmount(raw, decimals), decimals) === raw,
  );
  fc.assert(property, SEEDED);
});

test.each([
  [123456789, 'USD', '$123,456,789.00'],
  [0.001, 'EUR', '<€0.01'],
  [-0.001, 'GBP', '£0.00'],
  [null, 'USD', '—'],
])('formatFiat formats %p %s as %s', (value, currency, expected) => {
  expect(formatFiat(value, currency)).toBe(expected);
});

test('formatCompactFiat abbreviates millions', () => {
  expect(formatCompactFiat(412_640_000, 'USD')).toBe('$412.6M');
});

test.each([
  [2.414, '+2.41%', 'positive'],
  [-3.08, '−3.08%', 'negative'],
  [-0.001, '0.00%', 'textSecondary'],
  [null, '—', 'textSecondary'],
])('a change of %p has the matching sign and color', (change, expectedText, expectedColor) => {
  expect([formatSignedPercent(change), getChangeColor(change)]).toEqual([expectedText, expectedColor]);
});
