import { act, fireEvent, screen } from '@testing-library/react-native';
import { MaxUint256, parseUnits, verifyTypedData } from 'ethers';
import { enterOrder, renderWithOrders } from '../../../../test/orderScreens';
import { advanceTime, getButton, mineBlock, pressButton } from '../../../../test/swapScreen';
import { enterPin, TEST_ADDRESS } from '../../../../test/wallet';
import { ApiError } from '../../../api/httpClient';
import { ETHER, getTokenBySymbol } from '../../../ethereum/catalog';
import { encodeApprove } from '../../../ethereum/erc20';
import { buildOrderTypedData } from '../../../ethereum/order';
import { Routes } from '../../../navigation/routes';
import { connectivityChanged, eventsReceived } from '../../../slices/connectionSlice';
import { TradeScreen } from '../TradeScreen';

jest.useFakeTimers();

const USDC = getTokenBySymbol('USDC');
const PURCHASE = { amount: '2000', price: '2500' };

/** Opens the form on buying ETH, which is at 2,900, with approved USDC. */
function renderLimitPanel(options) {
  return renderWithOrders(TradeScreen, {
    balances: { ETH: '1', USDC: '3000' },
    allowances: { USDC: '3000' },
    params: { tab: 'limit', srcToken: USDC.address, dstToken: ETHER.address },
    ...options,
  });
}

async function openReview(options) {
  const services = await renderLimitPanel(options);
  await enterOrder(PURCHASE);
  await pressButton('Review order');
  await advanceTime();
  return services;
}

async function signStep(buttonName) {
  await pressButton(buttonName);
  await enterPin();
  await advanceTime();
}

test('shows what the user receives after the fee', async () => {
  await renderLimitPanel();

  await enterOrder(PURCHASE);

  expect(screen.getByText('0.7992')).toBeOnTheScreen();
});

test('sets a purchase below the market from a preset', async () => {
  await renderLimitPanel();

  await pressButton('−5%');

  expect(screen.getByLabelText('Target price')).toHaveDisplayValue('2755.00');
});

test('inverts the price, and restores the typed digits when inverted back', async () => {
  await renderLimitPanel();
  await enterOrder({ amount: '2000', price: '2800' });

  await pressButton('Show the price in ETH');
  expect(screen.getByLabelText('Target price')).toHaveDisplayValue('0.00035714');

  await pressButton('Show the price in USDC');
  expect(screen.getByLabelText('Target price')).toHaveDisplayValue('2800');
});

test('clears the price when the pair changes', async () => {
  await renderLimitPanel();
  await enterOrder(PURCHASE);

  await pressButton('Switch tokens');

  expect(screen.getByLabelText('Target price')).toHaveDisplayValue('');
});

test('sells the received amount when the pair flips', async () => {
  await renderLimitPanel();
  await enterOrder(PURCHASE);

  await pressButton('Switch tokens');

  expect(screen.getByLabelText('You sell')).toHaveDisplayValue('0.7992');
});

test('takes the duration from the route parameters', async () => {
  const params = { tab: 'limit', srcToken: USDC.address, dstToken: ETHER.address, amount: '1', expiryDays: 1 };

  await renderLimitPanel({ params });

  expect(getButton('1 day')).toBeSelected();
});

test('shows how far a typed price is from the market', async () => {
  await renderLimitPanel();

  await enterOrder(PURCHASE);

  expect(screen.getByText('−13.79%')).toBeOnTheScreen();
});

test.each([
  ['The smallest order is $20', { ...PURCHASE, amount: '19' }, {}],
  ['Choose a price that the market hasn’t reached', { ...PURCHASE, price: '3000' }, {}],
  ['Not enough ETH for the network fee', PURCHASE, { balances: { USDC: '3000' }, allowances: {} }],
  ['You have 20 open orders. Cancel one first.', PURCHASE, { orders: Array(20).fill({}) }],
])('disables the review with "%s"', async (reason, form, options) => {
  await renderLimitPanel(options);

  await enterOrder(form);

  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(getButton('Review order')).toBeDisabled();
});

test('disables the review while offline', async () => {
  const { store } = await renderLimitPanel();
  await enterOrder(PURCHASE);

  await act(async () => store.dispatch(connectivityChanged(false)));

  expect(getButton('Review order')).toBeDisabled();
});

test('offers an alert at a target that is worse than the market', async () => {
  const { getCurrentRoute } = await renderLimitPanel();
  await enterOrder({ ...PURCHASE, price: '3000' });

  await pressButton('Set alert');

  expect(getCurrentRoute()).toMatchObject({
    name: Routes.ALERTS,
    params: { tokenAddress: ETHER.address, direction: 'above', target: '3000.00' },
  });
});

test('signs the reviewed figures without a transaction', async () => {
  const { chainApi, config, fakeApi } = await openReview();

  await signStep('Sign order');

  const { body } = fakeApi.exchanges.find(({ route }) => route === 'POST /orders');
  const { domain, types, message } = buildOrderTypedData(body, config);
  expect(body).toMatchObject({ srcAmount: '2000000000', targetRate: parseUnits('0.0004', 48).toString() });
  expect(verifyTypedData(domain, types, message, body.signature)).toBe(TEST_ADDRESS);
  expect(chainApi.broadcastTransaction).not.toHaveBeenCalled();
});

test('sends the same signed order again after an unanswered request', async () => {
  const { orderApi } = await openReview();
  const createOrder = jest.spyOn(orderApi, 'createOrder').mockRejectedValueOnce(new ApiError('unreachable', ''));

  await signStep('Sign order');
  await signStep('Sign order');

  expect(createOrder).toHaveBeenNthCalledWith(2, createOrder.mock.calls[0][0]);
});

test('offers Sign order only once the approval is mined', async () => {
  const services = await openReview({ allowances: {} });

  await signStep('Approve USDC');
  expect(screen.queryByRole('button', { name: 'Sign order' })).toBeNull();

  await mineBlock(services);
  expect(getButton('Sign order')).toBeEnabled();
});

test('approves later orders too when the user chooses it', async () => {
  const { chainApi, config } = await openReview({ allowances: {} });

  fireEvent.press(screen.getByRole('checkbox'));
  await advanceTime();
  await signStep('Approve USDC');

  expect(chainApi.getPooledTransactions()).toMatchObject([
    { data: encodeApprove(config.settlementAddress, MaxUint256) },
  ]);
});

test('withdraws the choice of approval while the signed one is being broadcast', async () => {
  const { chainApi } = await openReview({ allowances: {} });
  chainApi.broadcastTransaction.mockReturnValue(new Promise(() => {}));

  await signStep('Approve USDC');

  expect(screen.getByText('Approve exactly 2,000 USDC')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('asks for a new approval right after a fill spent the previous one', async () => {
  const openOrder = { srcToken: USDC.address, dstToken: ETHER.address, srcAmount: '3000000000' };
  const { chainApi, config, fakeApi, store } = await renderLimitPanel({ orders: [openOrder] });
  await enterOrder(PURCHASE);

  const { id } = fakeApi.state.orders.pop();
  chainApi.setAllowance(TEST_ADDRESS, config.settlementAddress, USDC.address, 0n);
  await act(async () => store.dispatch(eventsReceived([{ type: 'order', id, status: 'filled' }])));
  await advanceTime();
  await pressButton('Review order');

  expect(getButton('Approve USDC')).toBeOnTheScreen();
});
