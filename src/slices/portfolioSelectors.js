import { createSelector } from '@reduxjs/toolkit';
import { TOKENS } from '../ethereum/catalog';
import { convertToFloat } from '../utils/format';
import { selectBalances } from './balancesSlice';
import { selectPrices } from './pricesSlice';

function createHolding(token, raw, quote) {
  const value = quote ? convertToFloat(raw, token.decimals) * quote.price : null;
  return { token, raw, value, change24h: quote?.change24h ?? null };
}

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Selects the active wallet's nonzero balances, most valuable first. `value` is null for a token without a price. */
export const selectHoldings = createSelector([selectBalances, selectPrices], (balances, prices) =>
  TOKENS.filter(token => BigInt(balances?.[token.address] ?? 0) > 0n)
    .map(token => createHolding(token, balances[token.address], prices[token.priceId]))
    .sort((left, right) => (right.value ?? -1) - (left.value ?? -1)),
);

function calculateChange(holdings) {
  const comparableHoldings = holdings.filter(({ change24h }) => change24h !== null);
  if (comparableHoldings.length === 0) return null;
  const currentValue = sumValues(comparableHoldings.map(({ value }) => value));
  const previousValue = sumValues(comparableHoldings.map(({ value, change24h }) => value / (1 + change24h / 100)));
  return { value: currentValue - previousValue, percent: (currentValue / previousValue - 1) * 100 };
}

/**
 * Selects the total value of the priced holdings and its 24-hour change.
 * `totalValue` is null when no holding has a price, and `change` when none has 24 hours of history.
 */
export const selectPortfolio = createSelector([selectHoldings], holdings => {
  const values = holdings.map(({ value }) => value).filter(value => value !== null);
  const unpricedTokens = holdings.filter(({ value }) => value === null).map(({ token }) => token);
  const isTotalUnknown = values.length === 0 && unpricedTokens.length > 0;
  return { totalValue: isTotalUnknown ? null : sumValues(values), change: calculateChange(holdings), unpricedTokens };
});
