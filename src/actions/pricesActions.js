import { pricesFailed, pricesReceived, sparklinesReceived } from '../slices/pricesSlice';
import { selectCurrency } from '../slices/settingsSlice';
import { rethrowUnexpectedError } from '../utils/errors';
import { createRequestOrder } from '../utils/requestOrder';

const startRequest = createRequestOrder();

export function refreshPrices() {
  return async (dispatch, getState, { marketApi }) => {
    const currency = selectCurrency(getState());
    const acceptResponse = startRequest(currency);
    const isCurrent = () => acceptResponse() && currency === selectCurrency(getState());
    try {
      const { prices } = await marketApi.fetchPrices(currency);
      if (isCurrent()) dispatch(pricesReceived({ currency, prices, fetchedAt: Date.now() }));
    } catch (error) {
      rethrowUnexpectedError(error);
      if (isCurrent()) dispatch(pricesFailed({ code: error.code, message: error.message }));
    }
  };
}

export function refreshSparklines() {
  return async (dispatch, getState, { marketApi }) => {
    const currency = selectCurrency(getState());
    try {
      dispatch(sparklinesReceived(await marketApi.fetchSparklines(currency)));
    } catch (error) {
      rethrowUnexpectedError(error);
      // Outdated closes followed by the live price would draw a move that never happened.
      dispatch(sparklinesReceived({ currency, sparklines: {} }));
    }
  };
}
