import { act, screen, userEvent } from '@testing-library/react-native';
import { parseUnits } from 'ethers';
import { RefreshControl } from 'react-native';
import { renderScreen } from '../../../test/render';
import { createTestServices } from '../../../test/services';
import { addTestWallet } from '../../../test/wallet';
import { ETHER_ADDRESS, getTokenBySymbol } from '../../ethereum/catalog';
import { balancesReceived } from '../../slices/balancesSlice';
import { connectivityChanged } from '../../slices/connectionSlice';
import { pricesReceived } from '../../slices/pricesSlice';
import { HomeScreen } from './HomeScreen';

const PRICES = [
  { priceId: 'eth', price: 2500, change24h: 25 },
  { priceId: 'usdc', price: 1, change24h: 0 },
];

jest.useFakeTimers();

async function renderHome(amountsBySymbol, { updatedAt = Date.now(), pricesFetchedAt = updatedAt, settings } = {}) {
  const services = createTestServices({ state: { settings } });
  const wallet = await addTestWallet(services);
  const balances = {};
  for (const [symbol, amount] of Object.entries(amountsBySymbol)) {
    const token = getTokenBySymbol(symbol);
    balances[token.address] = String(parseUnits(amount, token.decimals));
  }
  services.store.dispatch(balancesReceived({ walletId: wallet.id, balances, updatedAt }));
  services.store.dispatch(pricesReceived({ currency: 'USD', prices: PRICES, fetchedAt: pricesFetchedAt }));
  await renderScreen(HomeScreen, { services });
  return { ...services, wallet };
}

test('shows the total value of the holdings', async () => {
  await renderHome({ ETH: '2', USDC: '1000' });

  expect(screen.getByTestId('total-balance')).toHaveTextContent('$6,000.00');
});

test('weights the 24-hour change by the value of each holding', async () => {
  await renderHome({ ETH: '2', USDC: '1000' });

  expect(screen.getByText('+$1,000.00 (20.00%) 24h')).toBeOnTheScreen();
});

test('says that the total leaves out a token without a price', async () => {
  await renderHome({ ETH: '2', UNI: '5' });

  expect(screen.getByText(/Leaves out UNI/)).toBeOnTheScreen();
});

test('shows no total when no holding has a price', async () => {
  await renderHome({ UNI: '5' });

  expect(screen.getByTestId('total-balance')).toHaveTextContent('—');
});

test.each(['Receive funds', 'Redeem code'])('offers %s to an empty wallet', async name => {
  await renderHome({ ETH: '0' });

  expect(screen.getByRole('button', { name })).toBeEnabled();
});

test('hides every amount on request', async () => {
  await renderHome({ ETH: '2' });

  await userEvent.press(screen.getByRole('button', { name: 'Hide balances' }));

  expect(screen.queryByText(/\$\d|2\.00/)).toBeNull();
});

test('hides small balances when that setting is on', async () => {
  await renderHome({ ETH: '2', USDC: '0.5' }, { settings: { areSmallBalancesHidden: true } });

  expect(screen.queryByText('0.50 USDC')).toBeNull();
  expect(screen.getByRole('button', { name: 'Show 1 small balance' })).toBeOnTheScreen();
});

test('shows the age of the cache while offline', async () => {
  const { store } = await renderHome(
    { ETH: '2' },
    { updatedAt: Date.now() - 12 * 60_000, pricesFetchedAt: Date.now() },
  );

  await act(async () => store.dispatch(connectivityChanged(false)));

  expect(screen.getByText('Last updated 12 minutes ago')).toBeOnTheScreen();
});

test('shows the age of stale prices while online', async () => {
  await renderHome({ ETH: '2' }, { pricesFetchedAt: Date.now() - 5 * 60_000 });

  expect(screen.getByText('Last updated 5 minutes ago')).toBeOnTheScreen();
});

test('loads the current balances on pull to refresh', async () => {
  const { chainApi, wallet } = await renderHome({ ETH: '2' });
  chainApi.setBalance(wallet.address, ETHER_ADDRESS, parseUnits('3'));

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(screen.getByText('3.00 ETH')).toBeOnTheScreen();
});
