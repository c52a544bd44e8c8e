import { MaxUint256 } from 'ethers';
import { validateAmount } from './amount';

/**
 * A rate is what an order signs: base units of the destination token per base unit of the source token, times 10^36.
 * A price is what the user reads, in whole tokens and in either direction.
 *
 * @typedef {object} PriceView
 * @property {object} srcToken
 * @property {object} dstToken
 * @property {boolean} [isInverted] Whether prices are for one `dstToken`, as in a purchase, and not one `srcToken`.
 */

export const RATE_DECIMALS = 36;
export const PRICE_DECIMALS = 30;

const MAX_PERCENT_BELOW_MARKET = 1;
// A pair is priced in whichever of its tokens comes last here.
const QUOTE_SYMBOLS = ['WBTC', 'WETH', 'ETH', 'EURC', 'GUSD', 'LUSD', 'GHO', 'USDe', 'PYUSD', 'DAI', 'USDT', 'USDC'];

/** Returns the direction in which traders read the pair: ETH in USDC, whichever of the two is sold. */
export function createPriceView({ srcToken, dstToken }) {
  const isInverted = QUOTE_SYMBOLS.indexOf(srcToken.symbol) > QUOTE_SYMBOLS.indexOf(dstToken.symbol);
  return { srcToken, dstToken, isInverted };
}

/** A price is an amount of `quoteToken` for one `baseToken`. */
export function getPriceTokens({ srcToken, dstToken, isInverted }) {
  return isInverted ? { baseToken: dstToken, quoteToken: srcToken } : { baseToken: srcToken, quoteToken: dstToken };
}

/** Returns the rate at which one whole `srcToken` buys one whole `dstToken`. */
function calculateParityRate({ srcToken, dstToken }) {
  return 10n ** BigInt(RATE_DECIMALS + dstToken.decimals - srcToken.decimals);
}

/** Returns a float, for display. */
export function convertRateToPrice(rate, view) {
  const price = Number(rate) / Number(calculateParityRate(view));
  return view.isInverted ? 1 / price : price;
}

/** Reads a typed price. Returns `{ targetRate, error }`, which are both null while the text is incomplete. */
export function validateTargetPrice(text, view) {
  const { amount: price, error } = validateAmount(text, { decimals: PRICE_DECIMALS });
  if (price === null) {
    return { targetRate: null, error };
  }

  const priceScale = 10n ** BigInt(PRICE_DECIMALS);
  const parityRate = calculateParityRate(view);
  const targetRate = view.isInverted ? (parityRate * priceScale) / price : (parityRate * price) / priceScale;
  if (targetRate === 0n || targetRate > MaxUint256) {
    return { targetRate: null, error: 'This price is too far from the market.' };
  }
  return { targetRate, error: null };
}

/** Returns the mid rate as a float, from the tokens' prices in one currency, or null if either is missing. */
export function calculateMarketRate(pair, srcPrice, dstPrice) {
  return srcPrice && dstPrice ? (srcPrice / dstPrice) * Number(calculateParityRate(pair)) : null;
}

/** Returns by how many percent the price in `view` must move to reach the target. */
export function calculateDistancePercent(targetRate, marketRate, view) {
  return (convertRateToPrice(targetRate, view) / convertRateToPrice(marketRate, view) - 1) * 100;
}

/** Such an order would trade at once, although its maker probably expects it to wait as a stop-loss does. */
export function isWorseThanMarket(targetRate, marketRate) {
  return Number(targetRate) < marketRate * (1 - MAX_PERCENT_BELOW_MARKET / 100);
}
