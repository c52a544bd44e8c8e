import fc from 'fast-check';
import {
  calculateMinReceived,
  getRemainingValidityMs,
  hasHighImpact,
  hasSevereImpact,
  validateSlippage,
} from './swapRules';

test('minimum received is the quote less the slippage, rounded down', () => {
  const property = fc.property(
    fc.bigInt({ min: 2n }),
    fc.integer({ min: 10, max: 500 }),
    (quotedAmount, slippageBps) => {
      const roundingError =
        quotedAmount * BigInt(10_000 - slippageBps) - calculateMinReceived(quotedAmount, slippageBps) * 10_000n;
      expect(roundingError).toBeGreaterThanOrEqual(0n);
      expect(roundingError).toBeLessThan(10_000n);
    },
  );

  fc.assert(property, { seed: 5 });
});

test('minimum received is never zero', () => {
  expect(calculateMinReceived(1n, 50)).toBe(1n);
});

test.each([
  ['0.1', 10],
  ['0,5', 50],
  ['.75', 75],
  [' 1 % ', 100],
  ['5', 500],
])('slippage %j is %i basis points', (text, slippageBps) => {
  expect(validateSlippage(text)).toEqual({ slippageBps, error: null });
});

test.each(['', '0', '0.09', '5.01', '50'])('slippage %j is refused with the allowed range', text => {
  expect(validateSlippage(text)).toEqual({ slippageBps: null, error: 'Enter a value from 0.1% to 5%.' });
});

test.each([
  [500, false, false],
  [501, true, false],
  [1_500, true, false],
  [1_501, true, true],
])('a price impact of %i basis points is high: %s, severe: %s', (priceImpactBps, isHigh, isSevere) => {
  expect([hasHighImpact({ priceImpactBps }), hasSevereImpact({ priceImpactBps })]).toEqual([isHigh, isSevere]);
});

test('a quote expires when the clock is set back past its request', () => {
  expect(getRemainingValidityMs({ requestedAt: 100_000 }, 99_999)).toBe(0);
});
