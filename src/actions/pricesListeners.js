import { isAnyOf } from '@reduxjs/toolkit';
import { matchEvent, syncRequested } from '../slices/connectionSlice';
import { pricesReceived } from '../slices/pricesSlice';
import { currencyChanged, selectCurrency } from '../slices/settingsSlice';
import { getElapsedMs } from '../utils/clock';
import { refreshPrices, refreshSparklines } from './pricesActions';

const SPARKLINE_TTL_MS = 5 * 60_000;

export function registerPricesListeners(startListening) {
  let sparklinesRequest = { currency: null, requestedAt: 0 };

  startListening({
    matcher: isAnyOf(syncRequested, currencyChanged),
    effect: (_action, { dispatch }) => dispatch(refreshPrices()),
  });

  startListening({
    matcher: isAnyOf(pricesReceived, matchEvent('price')),
    effect: async (_action, { dispatch, getState }) => {
      const currency = selectCurrency(getState());
      const isExpired = getElapsedMs(sparklinesRequest.requestedAt, Date.now()) >= SPARKLINE_TTL_MS;
      if (currency === sparklinesRequest.currency && !isExpired) return;
      sparklinesRequest = { currency, requestedAt: Date.now() };
      await dispatch(refreshSparklines());
    },
  });
}
