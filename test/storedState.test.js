import { act, screen } from '@testing-library/react-native';
import { REBROADCAST_INTERVAL_MS, trackTransactions } from '../src/actions/trackingActions';
import { Text } from '../src/components/Text';
import { selectActivity } from '../src/slices/activitySelectors';
import { createTestServices } from './services';
import STATE_ITEMS from './stateVersion1.json';
import VAULT_ITEMS from './vaultVersion1.json';
import { enterPin } from './wallet';
import { launchApp, pressControl } from './walletFlows';

jest.mock('../src/components/Text', () => ({ Text: jest.fn(jest.requireActual('../src/components/Text').Text) }));

let services;

function writeItems(storage, items) {
  Object.entries(items).forEach(([key, record]) => storage.items.set(key, JSON.stringify(record)));
}

beforeEach(() => {
  jest.useFakeTimers();
  services = createTestServices();
  writeItems(services.platform.storage, STATE_ITEMS);
  writeItems(services.platform.secureStorage, VAULT_ITEMS);
});

describe('the state that format version 1 stored', () => {
  beforeEach(() => services.persistence.restore());

  test('keeps its activity', () => {
    expect(selectActivity(services.store.getState())).toMatchObject([
      { kind: 'send', status: 'pending', amountIn: '500000000000000000' },
      { kind: 'send', status: 'confirmed', amountIn: '120000000' },
      { kind: 'redeem', amountOut: '25000000' },
      { kind: 'receive', amountOut: '500000000' },
    ]);
  });

  test('keeps the signature of its pending transaction', async () => {
    const [{ hash, createdAt }] = selectActivity(services.store.getState());
    jest.setSystemTime(Date.parse(createdAt) + REBROADCAST_INTERVAL_MS);

    await services.store.dispatch(trackTransactions());

    expect(services.chainApi.getPooledTransactions()).toMatchObject([{ hash }]);
  });
});

describe('Home, while the server has answered no request', () => {
  beforeEach(async () => {
    const { chainApi, httpClient, marketApi } = services;
    const waitForever = () => new Promise(() => {});
    for (const apiFunction of Object.values({ ...chainApi, ...marketApi }).filter(jest.isMockFunction)) {
      apiFunction.mockImplementation(waitForever);
    }
    httpClient.guest.defaults.adapter = waitForever;
    httpClient.authenticated.defaults.adapter = waitForever;
    await launchApp(services);
    await enterPin();
  });

  async function countTextRendersForTick() {
    await act(() => jest.advanceTimersByTimeAsync(1000));
    Text.mockClear();
    const tick = { type: 'price', currency: 'USD', priceId: 'eth', price: 3000, change24h: 2 };
    await act(async () => services.socket.emit([tick]));
    return Text.mock.calls.length;
  }

  test('shows the stored total', () => {
    expect(screen.getByTestId('total-balance')).toHaveTextContent('$6,179.30');
  });

  test('renders a price tick', async () => {
    expect(await countTextRendersForTick()).toBeGreaterThan(0);
  });

  test('does not render a price tick behind another tab', async () => {
    await pressControl('Profile', 'tab');

    expect(await countTextRendersForTick()).toBe(0);
  });
});
