import { waitFor } from '@testing-library/react-native';
import { createFakeMarketApi } from '../../test/fakeMarketApi';
import { createTestServices } from '../../test/services';
import { ApiError } from '../api/httpClient';
import { eventsReceived } from '../slices/connectionSlice';
import { selectPrice, selectPricesError } from '../slices/pricesSlice';
import { currencyChanged } from '../slices/settingsSlice';
import { refreshPrices, refreshSparklines } from './pricesActions';

const ETH_PRICE = { priceId: 'eth', price: 2900, change24h: 1 };

async function createServicesWithPrices() {
  const services = createTestServices({ marketApi: createFakeMarketApi({ prices: [ETH_PRICE] }) });
  await services.store.dispatch(refreshPrices());
  return { ...services, getEthPrice: () => selectPrice(services.store.getState(), 'eth')?.price };
}

test('a price is never shown in another currency than its own', async () => {
  const { store, getEthPrice } = await createServicesWithPrices();

  store.dispatch(currencyChanged('EUR'));
  store.dispatch(eventsReceived([{ ...ETH_PRICE, type: 'price', currency: 'USD' }]));

  expect(getEthPrice()).toBeUndefined();
});

test('a late response in the previous currency is discarded', async () => {
  const { store, marketApi, getEthPrice } = await createServicesWithPrices();
  let resolveUsdRequest;
  marketApi.fetchPrices.mockReturnValueOnce(new Promise(resolve => (resolveUsdRequest = resolve)));
  const usdRefresh = store.dispatch(refreshPrices());
  store.dispatch(currencyChanged('EUR'));
  await waitFor(() => expect(getEthPrice()).toBe(2900));

  resolveUsdRequest({ currency: 'USD', prices: [{ ...ETH_PRICE, price: 1 }] });
  await usdRefresh;

  expect(getEthPrice()).toBe(2900);
});

test('a token that loses its price does not keep the old one', async () => {
  const { store, getEthPrice } = await createServicesWithPrices();

  store.dispatch(eventsReceived([{ type: 'price', currency: 'USD', priceId: 'eth', price: null, change24h: null }]));

  expect(getEthPrice()).toBeUndefined();
});

test('a token that the server no longer lists does not keep its price', async () => {
  const { store, marketApi, getEthPrice } = await createServicesWithPrices();
  marketApi.fetchPrices.mockResolvedValue({ currency: 'USD', prices: [] });

  await store.dispatch(refreshPrices());

  expect(getEthPrice()).toBeUndefined();
});

test('a failed sparkline request does not mark the prices as delayed', async () => {
  const { store, marketApi } = await createServicesWithPrices();
  marketApi.fetchSparklines.mockRejectedValue(new ApiError('unavailable', 'Try again.', 503));

  await store.dispatch(refreshSparklines());

  expect(selectPricesError(store.getState())).toBeNull();
});
