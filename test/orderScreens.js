import { fireEvent, screen } from '@testing-library/react-native';
import { parseUnits } from 'ethers';
import { createFakeApi } from '../dev/fakeApi/createFakeApi';
import { createOrderRecord } from '../dev/fakeApi/orderRoutes';
import { refreshBalances } from '../src/actions/balancesActions';
import { getTokenBySymbol } from '../src/ethereum/catalog';
import { pricesReceived } from '../src/slices/pricesSlice';
import { createSignedInServices } from './account';
import { renderScreen } from './render';
import { advanceTime } from './swapScreen';
import { addTestWallet, TEST_ADDRESS } from './wallet';

const PRICES = [
  { priceId: 'eth', price: 2_900, change24h: null },
  { priceId: 'usdc', price: 1, change24h: null },
];

function parseAmounts(amountsBySymbol) {
  return Object.entries(amountsBySymbol).map(([symbol, amountText]) => {
    const { address, decimals } = getTokenBySymbol(symbol);
    return [address, parseUnits(amountText, decimals)];
  });
}

/** Renders `Component` for a signed-in user. `balances` and `allowances` are in whole tokens. Requires fake timers. */
export async function renderWithOrders(Component, { orders = [], balances = {}, allowances = {}, params } = {}) {
  const fakeApi = createFakeApi();
  fakeApi.state.orders = orders.map(fields => createOrderRecord({ maker: TEST_ADDRESS, ...fields }));
  const services = await createSignedInServices({ fakeApi });
  const { chainApi, config, store } = services;
  await addTestWallet(services);
  for (const [tokenAddress, amount] of parseAmounts(balances)) {
    chainApi.setBalance(TEST_ADDRESS, tokenAddress, amount);
  }
  for (const [tokenAddress, amount] of parseAmounts(allowances)) {
    chainApi.setAllowance(TEST_ADDRESS, config.settlementAddress, tokenAddress, amount);
  }
  await store.dispatch(refreshBalances());
  store.dispatch(pricesReceived({ currency: 'USD', prices: PRICES, fetchedAt: Date.now() }));

  const rendered = await renderScreen(Component, { services, params });
  await advanceTime();
  return { ...services, ...rendered };
}

export async function enterOrder({ amount, price }) {
  fireEvent.changeText(screen.getByLabelText('You sell'), amount);
  fireEvent.changeText(screen.getByLabelText('Target price'), price);
  await advanceTime();
}
