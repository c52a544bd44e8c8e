import { act, fireEvent, screen } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import { createFakeMarketApi } from '../../../test/fakeMarketApi';
import { renderScreen } from '../../../test/render';
import { createTestServices } from '../../../test/services';
import { appStarted } from '../../actions/appActions';
import { refreshPrices } from '../../actions/pricesActions';
import { ApiError } from '../../api/httpClient';
import { Text } from '../../components/Text';
import { getTokenBySymbol } from '../../ethereum/catalog';
import { connectivityChanged, eventsReceived } from '../../slices/connectionSlice';
import { selectWatchedTokens } from '../../slices/watchlistSlice';
import { MarketsScreen } from './MarketsScreen';

jest.mock('../../components/Text', () => ({ Text: jest.fn(jest.requireActual('../../components/Text').Text) }));

// draggable-flatlist passes dependency arrays to Reanimated's hooks, which ignore them and warn.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

const PRICES = [
  { priceId: 'wbtc', price: 90_000, change24h: 2 },
  { priceId: 'link', price: 14, change24h: 5 },
  { priceId: 'uni', price: 8, change24h: -3 },
];

async function renderMarkets({ tab = 'Gainers', watchedSymbols = [], marketApi } = {}) {
  const services = createTestServices({
    marketApi: marketApi ?? createFakeMarketApi({ prices: PRICES }),
    state: { watchlist: { tokenAddresses: watchedSymbols.map(symbol => getTokenBySymbol(symbol).address) } },
  });
  await services.store.dispatch(refreshPrices());
  await renderScreen(MarketsScreen, { services });
  await act(async () => fireEvent.press(screen.getByRole('tab', { name: tab })));
  return services;
}

function createTick(priceId, price, change24h) {
  return { type: 'price', currency: 'USD', priceId, price, change24h };
}

function listRowSymbols() {
  return screen.getAllByText(/^(WBTC|LINK|UNI)$/).map(element => element.props.children);
}

test('a tick for one token rerenders only its row', async () => {
  const { store } = await renderMarkets();
  Text.mockClear();

  await act(async () => store.dispatch(eventsReceived([createTick('wbtc', 90_000, 2), createTick('link', 15, 6)])));

  const renderedTexts = Text.mock.calls.map(([props]) => props.children);
  expect(renderedTexts).toEqual(['LINK', 'Chainlink', '$15.000', '+6.00%']);
});

test('90 ticks in one block cause one store update', async () => {
  const { store, socket, platform } = createTestServices();
  await act(async () => store.dispatch(appStarted()));
  const handleUpdate = jest.fn();
  store.subscribe(handleUpdate);

  await act(async () => socket.emit(Array.from({ length: 90 }, (_, index) => createTick(`token${index}`, 1, 0))));

  expect(handleUpdate).toHaveBeenCalledTimes(1);
  platform.appState.emit('background');
});

test('rows keep their order when a tick changes their ranking', async () => {
  const { store } = await renderMarkets();

  await act(async () => store.dispatch(eventsReceived([createTick('wbtc', 99_000, 12)])));

  expect(screen.getByText('+12.00%')).toBeOnTheScreen();
  expect(listRowSymbols()).toEqual(['LINK', 'WBTC']);
});

test('a search covers all tokens from any tab', async () => {
  await renderMarkets();

  await act(async () => fireEvent.changeText(screen.getByRole('searchbox'), ` ${getTokenBySymbol('UNI').address} `));

  expect(listRowSymbols()).toEqual(['UNI']);
});

test('a star adds the token to the end of the watchlist', async () => {
  const { store } = await renderMarkets({ watchedSymbols: ['UNI'] });

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Watch LINK' })));

  expect(selectWatchedTokens(store.getState()).map(token => token.symbol)).toEqual(['UNI', 'LINK']);
});

test('an empty watchlist says how to fill it', async () => {
  await renderMarkets({ tab: 'Watchlist' });

  expect(screen.getByText('Star tokens in Markets to follow them')).toBeOnTheScreen();
});

test('the watchlist can be reordered without dragging', async () => {
  await renderMarkets({ tab: 'Watchlist', watchedSymbols: ['WBTC', 'LINK', 'UNI'] });

  await act(async () => fireEvent.press(screen.getByText('Edit')));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Move UNI up' })));

  expect(listRowSymbols()).toEqual(['WBTC', 'UNI', 'LINK']);
});

test('cached prices are shown with their age while offline', async () => {
  const { store } = await renderMarkets();

  await act(async () => store.dispatch(connectivityChanged(false)));

  expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
  expect(screen.getByText('$90,000.00')).toBeOnTheScreen();
});

test('Retry loads the prices after a failure', async () => {
  const marketApi = createFakeMarketApi({ prices: PRICES });
  marketApi.fetchPrices.mockRejectedValueOnce(new ApiError('prices_stale', 'Live prices are unavailable.', 503));
  await renderMarkets({ marketApi });

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Retry' })));

  expect(listRowSymbols()).toEqual(['LINK', 'WBTC']);
});
