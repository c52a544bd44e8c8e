import { createSlice } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { eventsReceived } from './connectionSlice';
import { currencyChanged, selectCurrency } from './settingsSlice';

/** Prices arrive with every block, so older ones mean that the stream has stalled. */
export const STALE_PRICE_AGE_MS = 90_000;

const initialState = { currency: 'USD', quotes: {}, sparklines: {}, fetchedAt: null, error: null };

function applyPrices(state, prices, fetchedAt) {
  for (const { priceId, price, change24h } of prices) {
    if (price === null) {
      delete state.quotes[priceId];
    } else if (!shallowEqual(state.quotes[priceId], { price, change24h })) {
      // An unchanged quote keeps its identity, so that its row does not rerender.
      state.quotes[priceId] = { price, change24h };
    }
  }
  state.fetchedAt = fetchedAt;
  state.error = null;
}

function removeUnlistedQuotes(state, prices) {
  const listedPriceIds = new Set(prices.map(({ priceId }) => priceId));
  for (const priceId of Object.keys(state.quotes)) {
    if (!listedPriceIds.has(priceId)) delete state.quotes[priceId];
  }
}

function switchCurrency(state, currency) {
  if (state.currency !== currency) Object.assign(state, { ...initialState, currency, quotes: {}, sparklines: {} });
}

export const pricesSlice = createSlice({
  name: 'prices',
  initialState,
  reducers: {
    pricesReceived(state, { payload: { currency, prices, fetchedAt } }) {
      switchCurrency(state, currency);
      removeUnlistedQuotes(state, prices);
      applyPrices(state, prices, fetchedAt);
    },
    pricesFailed(state, { payload: { code, message } }) {
      state.error = { code, message };
    },
    sparklinesReceived(state, { payload: { currency, sparklines } }) {
      if (currency === state.currency) state.sparklines = sparklines;
    },
  },
  extraReducers: builder => {
    builder.addCase(currencyChanged, (state, { payload: currency }) => switchCurrency(state, currency));
    builder.addCase(eventsReceived, (state, { payload: events, meta }) => {
      // A frame in the previous currency can still be in flight after a currency change.
      const ticks = events.filter(event => event.type === 'price' && event.currency === state.currency);
      if (ticks.length > 0) applyPrices(state, ticks, meta.receivedAt);
    });
  },
});

export const { pricesReceived, pricesFailed, sparklinesReceived } = pricesSlice.actions;

function selectCache(state) {
  return state.prices.currency === selectCurrency(state) ? state.prices : initialState;
}

export const selectPrices = state => selectCache(state).quotes;

/**
 * Selects `{ price, change24h }` in the display currency, or undefined for a token without a price.
 * `change24h` is in percent, and null while the token has less than 24 hours of history.
 */
export const selectPrice = (state, priceId) => selectPrices(state)[priceId];

export const selectChange24h = (state, priceId) => selectPrice(state, priceId)?.change24h;
export const selectSparkline = (state, priceId) => selectCache(state).sparklines[priceId];
export const selectPricesFetchedAt = state => selectCache(state).fetchedAt;
export const selectHasPrices = state => selectPricesFetchedAt(state) !== null;
export const selectPricesError = state => state.prices.error;

/** Selects the price in the token `quotePriceId`, or without one in the display currency. Undefined when unknown. */
export function selectRate(state, priceId, quotePriceId) {
  const price = selectPrice(state, priceId)?.price;
  const quotePrice = quotePriceId ? selectPrice(state, quotePriceId)?.price : 1;
  return price && quotePrice && price / quotePrice;
}

/** Selects the 24-hour change of `selectRate` in percent, or null. */
export function selectRateChange24h(state, priceId, quotePriceId) {
  const change = selectChange24h(state, priceId);
  const quoteChange = quotePriceId ? selectChange24h(state, quotePriceId) : 0;
  return change == null || quoteChange == null ? null : ((100 + change) / (100 + quoteChange) - 1) * 100;
}
