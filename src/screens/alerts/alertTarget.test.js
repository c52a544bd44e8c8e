import fc from 'fast-check';
import { calculatePresetTarget, describeDistance, formatTarget, validateTarget } from './alertTarget';

test.each([
  ['3000', '3000'],
  [' 3 000,50 ', '3000.5'],
  ['3,000.00', '3000'],
  ['.00000012', '0.00000012'],
])('reads the target %j as %s', (text, expected) => {
  expect(validateTarget(text)).toEqual({ target: expected, error: null });
});

test.each(['3,000', '-5', '1e3', '1000000000000'])('explains why the target %j is refused', text => {
  expect(validateTarget(text)).toEqual({ target: null, error: expect.any(String) });
});

test.each([
  ['100000', '€100,000'],
  ['7.5', '€7.50'],
  ['0.00000012', '€0.00000012'],
])('formats the target %s as %s', (target, expected) => {
  expect(formatTarget({ target, currency: 'EUR' })).toBe(expected);
});

test.each([
  ['7', '8.1% below the current price'],
  ['7.623', '0.04% above the current price'],
  ['10000', '1,312× the current price'],
])('describes the distance from 7.62 to %s', (target, expected) => {
  expect(describeDistance(target, 7.62)).toBe(expected);
});

test('keeps a preset within 0.01% of its exact value at any price', () => {
  const prices = fc.double({ min: 1e-10, max: 1e9, noNaN: true });
  const property = fc.property(prices, fc.constantFrom(-25, -1, 1, 25), (price, percent) => {
    const ratio = Number(calculatePresetTarget(price, percent)) / (price * (1 + percent / 100));

    expect(Math.abs(ratio - 1)).toBeLessThan(0.0001);
  });

  fc.assert(property, { seed: 1 });
});
