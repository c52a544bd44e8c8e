import { act, screen } from '@testing-library/react-native';
import { renderWithOrders } from '../../../../test/orderScreens';
import { advanceTime, pressButton } from '../../../../test/swapScreen';
import { signOut } from '../../../actions/accountActions';
import { eventsReceived } from '../../../slices/connectionSlice';
import { selectOrders } from '../../../slices/ordersSlice';
import { TradeScreen } from '../TradeScreen';
import { OrdersPanel } from './OrdersPanel';

jest.useFakeTimers();

const TITLE = 'Sell 1 WETH for USDC';
const FILL = {
  status: 'filled',
  fillTx: `0x${'ab'.repeat(32)}`,
  filledAt: '2027-01-01T12:00:00Z',
  dstAmount: '3006990000',
  feeAmount: '3010000',
};

function renderOrders(orders, balances = { WETH: '1' }) {
  return renderWithOrders(OrdersPanel, { orders, balances });
}

test('shows the distance of an open order to its target', async () => {
  await renderOrders([{}]);

  expect(screen.getByText('+3.45%')).toBeOnTheScreen();
});

test.each([
  ['You hold 0.4 WETH. Add 0.6 so this can fill.', [{}], { WETH: '0.4' }],
  ['your open orders need 2 WETH', [{}, {}], { WETH: '1' }],
  ['The chart touched your price', [{ touchedAt: '2027-01-01T12:00:00Z' }], { WETH: '1' }],
  ['Koban is short of ETH for network fees', [{ statusReason: 'gas_reserve' }], { WETH: '1' }],
])('explains an open order with "%s"', async (text, orders, balances) => {
  await renderOrders(orders, balances);

  expect(screen.getAllByText(text, { exact: false })).toHaveLength(orders.length);
});

test('opens from a notification on the tab of the last order to close', async () => {
  const orders = [{}, { status: 'expired', updatedAt: '2026-01-01T12:00:00Z' }, FILL];

  await renderWithOrders(TradeScreen, { orders, params: { tab: 'orders', showsClosedOrder: true } });

  expect(screen.getByRole('button', { name: 'Filled' })).toBeSelected();
});

test('lists an invalid order under Cancelled with its reason', async () => {
  await renderOrders([{ status: 'invalid', statusReason: 'insufficient_balance' }]);

  await pressButton('Cancelled');

  expect(screen.getByText('Your balance was too low when it reached its price.')).toBeOnTheScreen();
});

test('shows the execution price, fee and hash after an order event', async () => {
  const { fakeApi, store } = await renderOrders([{}]);
  const { id, status, fillTx } = Object.assign(fakeApi.state.orders[0], FILL);

  await act(async () => store.dispatch(eventsReceived([{ type: 'order', id, status, fillTx }])));
  await pressButton('Filled');

  for (const text of ['3,010.00 USDC', '3.01 USDC', '0xabab…abab']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('removes a cancelled order from Open', async () => {
  await renderOrders([{}]);

  await pressButton(`Cancel: ${TITLE}`);
  await pressButton('Cancel order');

  expect(screen.getByText('No open orders')).toBeOnTheScreen();
});

test('passes the duration of an edited order to the form', async () => {
  const dates = { createdAt: '2027-01-01T12:01:30Z', expiresAt: '2027-01-31T12:00:00Z' };
  const { getCurrentRoute } = await renderOrders([dates]);

  await pressButton(new RegExp(`^${TITLE}`));
  await pressButton('Edit');
  await advanceTime();
  await pressButton('Edit order');

  expect(getCurrentRoute().params.params).toMatchObject({ tab: 'limit', expiryDays: 30 });
});

test('shows the server’s message when the cancel comes after the fill was signed', async () => {
  await renderOrders([{ statusReason: 'fill_pending' }]);

  await pressButton(`Cancel: ${TITLE}`);
  await pressButton('Cancel order');

  expect(screen.getByRole('alert')).toHaveTextContent(/already being filled/);
});

test('forgets the orders on sign-out', async () => {
  const { store } = await renderOrders([{}]);

  await act(() => store.dispatch(signOut()));
  await advanceTime();

  expect(selectOrders(store.getState())).toEqual([]);
});
