import { parseUnits } from 'ethers';
import fc from 'fast-check';
import { formatExactAmount } from '../utils/format';
import { formatExactPrice } from '../utils/orderText';
import { formatAmountInput } from './amount';
import { ETHER, getTokenBySymbol, TOKENS } from './catalog';
import {
  calculateDistancePercent,
  calculateMarketRate,
  createPriceView,
  isWorseThanMarket,
  validateTargetPrice,
} from './orderPrice';

const USDC = getTokenBySymbol('USDC');
const SALE = createPriceView({ srcToken: ETHER, dstToken: USDC });
const PURCHASE = createPriceView({ srcToken: USDC, dstToken: ETHER });

function parseRate(text, view) {
  return validateTargetPrice(text, view).targetRate;
}

function getMarketRate(view) {
  return view === SALE ? calculateMarketRate(view, 2_000, 1) : calculateMarketRate(view, 1, 2_000);
}

test('reads the price of a sale', () => {
  expect(parseRate('2500', SALE)).toBe(parseUnits('2500', 36 + 6 - 18));
});

test('reads the price of a purchase as its reciprocal', () => {
  expect(parseRate('2500', PURCHASE)).toBe(parseUnits('0.0004', 36 + 18 - 6));
});

test.each(['2,500.00', '2500,0', ' 2 500 '])('reads "%s" as 2500', text => {
  expect(parseRate(text, SALE)).toBe(parseRate('2500', SALE));
});

test.each([`0.${'0'.repeat(29)}1`, '9'.repeat(46)])('refuses %s, whose rate does not fit the contract', text => {
  const view = { ...PURCHASE, isInverted: text.startsWith('0') };

  expect(validateTargetPrice(text, view)).toEqual({
    targetRate: null,
    error: 'This price is too far from the market.',
  });
});

test('shows the typed price again for any pair and direction', () => {
  const token = fc.constantFrom(...TOKENS);
  const view = fc.record({ srcToken: token, dstToken: token, isInverted: fc.boolean() });

  fc.assert(
    fc.property(view, fc.bigInt(1n, 999_999n), fc.integer({ min: 1, max: 12 }), (priceView, digits, decimals) => {
      const rate = parseRate(formatAmountInput(digits, decimals), priceView);

      expect(formatExactPrice(rate, priceView)).toBe(formatExactAmount(digits, decimals));
    }),
    { seed: 1 },
  );
});

test.each([
  ['sale', '2100', SALE, 5],
  ['purchase', '1900', PURCHASE, -5],
])('measures the distance of a %s at %s from a market at 2000', (kind, text, view, expectedPercent) => {
  expect(calculateDistancePercent(parseRate(text, view), getMarketRate(view), view)).toBeCloseTo(expectedPercent);
});

test.each([
  ['sale', '1981', false, SALE],
  ['sale', '1979', true, SALE],
  ['purchase', '2019', false, PURCHASE],
  ['purchase', '2021', true, PURCHASE],
])('a %s at %s is over 1%% worse than a market at 2000: %s', (kind, text, expected, view) => {
  expect(isWorseThanMarket(parseRate(text, view), getMarketRate(view))).toBe(expected);
});
