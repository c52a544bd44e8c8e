import { isAnyOf } from '@reduxjs/toolkit';
import { matchEvent, syncRequested } from '../slices/connectionSlice';
import { pricesReceived, sparklinesReceived } from '../slices/pricesSlice';
import { currencyChanged } from '../slices/settingsSlice';
import { refreshPrices, refreshSparklines } from './pricesActions';

const SPARKLINE_TTL_MS = 10 * 60_000;

export function registerPricesListeners(startListening) {
  let sparklinesExpireAt = 0;

  startListening({
    matcher: isAnyOf(syncRequested, currencyChanged),
    effect: (action, { dispatch }) => {
      if (currencyChanged.match(action)) sparklinesExpireAt = 0;
      return dispatch(refreshPrices());
    },
  });

  startListening({
    matcher: isAnyOf(pricesReceived, matchEvent('price')),
    effect: async (_action, { dispatch }) => {
      if (Date.now() >= sparklinesExpireAt) await dispatch(refreshSparklines());
    },
  });

  startListening({
    actionCreator: sparklinesReceived,
    effect: () => {
      sparklinesExpireAt = Date.now() + SPARKLINE_TTL_MS;
    },
  });
}
