import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeMarketApi, createTestChart } from '../../../test/fakeMarketApi';
import { renderScreen } from '../../../test/render';
import { createTestServices } from '../../../test/services';
import { ApiError } from '../../api/httpClient';
import { ETHER, WETH, getTokenBySymbol } from '../../ethereum/catalog';
import { connectivityChanged, eventsReceived } from '../../slices/connectionSlice';
import { pricesReceived } from '../../slices/pricesSlice';
import { PairChartScreen } from './PairChartScreen';
import { TokenDetailScreen } from './TokenDetailScreen';

const USDC = getTokenBySymbol('USDC');
const CACHED_PRICES = [
  { priceId: 'eth', price: 2500, change24h: 25 },
  { priceId: 'usdc', price: 1, change24h: 0 },
];
const SELL_ORDER = {
  id: 'order',
  status: 'open',
  srcToken: WETH.address,
  dstToken: USDC.address,
  targetRate: `4000${'0'.repeat(24)}`,
};
const UNREACHABLE_ERROR = new ApiError('unreachable', 'Can’t reach Koban.');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function advanceTime(durationMs = 100) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderChartScreen({
  Component = TokenDetailScreen,
  closes = [2800, 2900],
  prices = CACHED_PRICES,
  state,
} = {}) {
  const marketApi = createFakeMarketApi();
  marketApi.fetchChart.mockResolvedValue(createTestChart(closes));
  const services = createTestServices({ marketApi, state });
  services.store.dispatch(pricesReceived({ currency: 'USD', prices, fetchedAt: Date.now() - 60_000 }));
  const params = { tokenAddress: ETHER.address, srcToken: USDC.address, dstToken: ETHER.address };
  const { getCurrentRoute } = await renderScreen(Component, { services, params });
  await advanceTime();
  return { ...services, getCurrentRoute };
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

function getChart() {
  return screen.getByLabelText('Price chart');
}

test('shows the 24-hour change as an amount and in percent', async () => {
  await renderChartScreen();

  expect(screen.getByText('+$500.00 (25.00%)')).toBeOnTheScreen();
});

test('a tick moves the last candle', async () => {
  const { store } = await renderChartScreen();

  await act(async () =>
    store.dispatch(eventsReceived([{ type: 'price', currency: 'USD', priceId: 'eth', price: 3010 }])),
  );

  expect(getChart()).toHaveAccessibilityValue({ text: /high 3,010.00, low 2,800.00, close 3,010.00/ });
});

test('a cached price older than the chart does not move the last candle', async () => {
  await renderChartScreen();

  expect(getChart()).toHaveAccessibilityValue({ text: /low 2,800.00, close 2,900.00/ });
});

test('a screen reader can step to the previous candle', async () => {
  await renderChartScreen();

  fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  await advanceTime();

  expect(getChart()).toHaveAccessibilityValue({ text: /close 2,800.00/ });
});

test('a token without a price or history says so and draws nothing', async () => {
  await renderChartScreen({ closes: [], prices: [] });

  expect(screen.getByText('Too little liquidity for a price')).toBeOnTheScreen();
  expect(screen.getByText('No price history')).toBeOnTheScreen();
});

test('a chart with a single candle says when it starts', async () => {
  await renderChartScreen({ closes: [2900] });

  expect(getChart()).toHaveTextContent(/This chart starts on/);
});

test('the chart stays when a refetch fails', async () => {
  const { marketApi } = await renderChartScreen();
  marketApi.fetchChart.mockRejectedValue(UNREACHABLE_ERROR);

  await advanceTime(31_000);

  expect(marketApi.fetchChart).toHaveBeenCalledTimes(2);
  expect(getChart()).toBeOnTheScreen();
});

test('a range that fails to load shows the cause instead of the previous range', async () => {
  const { marketApi } = await renderChartScreen();
  marketApi.fetchChart.mockRejectedValue(UNREACHABLE_ERROR);

  await pressButton('1Y');

  expect(screen.getByText(UNREACHABLE_ERROR.message)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Price chart')).toBeNull();
});

test('a range chosen while offline loads on reconnecting', async () => {
  const { store } = await renderChartScreen();
  await act(async () => store.dispatch(connectivityChanged(false)));
  await pressButton('7D');
  expect(screen.getByText('The chart appears once you reconnect.')).toBeOnTheScreen();

  await act(async () => store.dispatch(connectivityChanged(true)));
  await advanceTime();

  expect(getChart()).toBeOnTheScreen();
});

test('chart settings survive a restart', async () => {
  const { platform, persistence } = await renderChartScreen();
  for (const name of ['30D', 'RSI', 'Show line chart']) await pressButton(name);
  await persistence.save();

  const restartedServices = createTestServices({ platform });
  await restartedServices.persistence.restore();

  expect(restartedServices.store.getState().chart).toMatchObject({
    range: '30D',
    type: 'line',
    indicatorIds: ['ma', 'rsi'],
  });
});

test('draws the active alerts in the display currency', async () => {
  const alert = { priceId: 'eth', status: 'active', direction: 'above' };
  const items = [
    { ...alert, id: 'usd', currency: 'USD', target: '2950' },
    { ...alert, id: 'eur', currency: 'EUR', target: '2850' },
  ];

  await renderChartScreen({ state: { alerts: { items } } });

  expect(screen.getByText(/^Alert /)).toHaveTextContent('Alert 2,950.00');
});

test('draws an open order at its target price', async () => {
  await renderChartScreen({ state: { orders: { items: [SELL_ORDER] } } });

  expect(screen.getByText('Sell 4,000.00')).toBeOnTheScreen();
});

test('an inverted pair chart draws a sale of ether as a purchase of USDC', async () => {
  await renderChartScreen({ Component: PairChartScreen, state: { orders: { items: [SELL_ORDER] } } });

  await pressButton('Invert pair');

  expect(screen.getByRole('heading', { name: 'USDC / ETH' })).toBeOnTheScreen();
  expect(screen.getByText('Buy 0.00025000')).toBeOnTheScreen();
});

test('Swap offers to buy a token that the wallet does not hold', async () => {
  const { getCurrentRoute } = await renderChartScreen();

  await pressButton('Swap');

  expect(getCurrentRoute().params).toEqual({ screen: 'Trade', params: { tab: 'swap', dstToken: ETHER.address } });
});
