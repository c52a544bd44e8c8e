import { pricesFailed, pricesReceived, sparklinesReceived } from '../slices/pricesSlice';
import { selectCurrency } from '../slices/settingsSlice';
import { AppError } from '../utils/errors';
import { createRequestOrder } from '../utils/requestOrder';

const startRequest = createRequestOrder();

/** Returns a thunk that fetches in the display currency and stores the response, or else the failure. */
function refreshResource(resourceName, fetchResource, createReceivedAction) {
  return async (dispatch, getState, { marketApi }) => {
    const currency = selectCurrency(getState());
    const acceptResponse = startRequest(resourceName);
    try {
      const response = await fetchResource(marketApi, currency);
      if (acceptResponse() && currency === selectCurrency(getState())) dispatch(createReceivedAction(response));
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      dispatch(pricesFailed({ code: error.code, message: error.message }));
    }
  };
}

export function refreshPrices() {
  return refreshResource(
    'prices',
    (marketApi, currency) => marketApi.fetchPrices(currency),
    ({ currency, prices }) => pricesReceived({ currency, prices, fetchedAt: Date.now() }),
  );
}

export function refreshSparklines() {
  return refreshResource(
    'sparklines',
    (marketApi, currency) => marketApi.fetchSparklines(currency),
    sparklinesReceived,
  );
}
