import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { createTransactionFixture, USDC } from '../../../test/transactions';
import { Routes } from '../../navigation/routes';
import { TransactionDetailScreen } from './TransactionDetailScreen';

let fixture;

beforeEach(async () => {
  jest.useFakeTimers();
  fixture = await createTransactionFixture();
});

const renderDetail = id => renderScreen(TransactionDetailScreen, { services: fixture.services, params: { id } });

test('shows the fee from the receipt', async () => {
  await renderDetail(await fixture.submitSend());

  await act(() => fixture.mineAndTrack({ feeWei: '42000000000000' }));

  expect(screen.getByText('0.000042 ETH')).toBeOnTheScreen();
});

test('withdraws Speed up once the transaction confirms', async () => {
  await renderDetail(await fixture.submitSend());
  expect(screen.getByRole('button', { name: 'Speed up' })).toBeOnTheScreen();

  await act(() => fixture.mineAndTrack());

  expect(screen.queryByRole('button', { name: 'Speed up' })).toBeNull();
});

test('explains a token that returned false', async () => {
  await renderDetail(await fixture.submitSend({ token: USDC }));

  await act(() => fixture.mineAndTrack({ transfers: [] }));

  expect(screen.getByRole('alert')).toHaveTextContent(/The token refused the transfer/);
});

test('offers a failed payment again only after its block is finalized', async () => {
  await renderDetail(await fixture.submitSend());
  await act(() => fixture.mineAndTrack({ isSuccess: false }));
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();

  fixture.chainApi.finalize();
  await act(() => fixture.trackAfter(0));

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('says that a transaction waits for an earlier one', async () => {
  await fixture.submitSend();

  await renderDetail(await fixture.submitSend());

  expect(screen.getByText(/An earlier transaction has to finish/)).toBeOnTheScreen();
});

test('reviews the lower amount before speeding up a Max send', async () => {
  await renderDetail(await fixture.submitSend({ amount: '2', isMax: true }));

  fireEvent.press(screen.getByRole('button', { name: 'Speed up' }));

  expect(await screen.findByText('Send 1.99986875 ETH')).toBeOnTheScreen();
  expect(screen.getByText(/the higher fee comes out of it/)).toBeOnTheScreen();
});

test('opens the explorer for the hash', async () => {
  const hash = await fixture.submitSend();
  const { getCurrentRoute } = await renderDetail(hash);

  fireEvent.press(screen.getByRole('button', { name: 'View on block explorer' }));

  expect(getCurrentRoute()).toMatchObject({ name: Routes.EXPLORER, params: { hash } });
});
