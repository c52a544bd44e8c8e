import { act, fireEvent, screen } from '@testing-library/react-native';
import { id as hashText, parseEther } from 'ethers';
import { createFees } from '../../../test/fakeChainApi';
import { renderScreen } from '../../../test/render';
import { createTransactionFixture, RECIPIENT } from '../../../test/transactions';
import { addTestWallet, enterPin, TEST_ADDRESS } from '../../../test/wallet';
import { ApiError } from '../../api/httpClient';
import { ETHER_ADDRESS } from '../../ethereum/catalog';
import { Routes } from '../../navigation/routes';
import { walletSelected } from '../../slices/walletsSlice';
import { SendReviewScreen } from './SendReviewScreen';

const FEE_REFRESH_MS = 12_000;

let fixture;
let chainApi;

beforeEach(async () => {
  jest.useFakeTimers();
  fixture = await createTransactionFixture();
  chainApi = fixture.chainApi;
});

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderReview({ amount = '0.5', isMax = false } = {}) {
  const params = {
    tokenAddress: ETHER_ADDRESS,
    recipient: RECIPIENT,
    amount: String(parseEther(amount)),
    isMax,
    speed: 'normal',
  };
  const result = await renderScreen(SendReviewScreen, { services: fixture.services, params });
  await advanceTime(0);
  return result;
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(500);
}

test('shows the exact amount and the whole address', async () => {
  await renderReview({ amount: '0.123456789012345678' });

  expect(screen.getByText('0.123456789012345678 ETH')).toBeOnTheScreen();
  expect(screen.getByLabelText(RECIPIENT)).toBeOnTheScreen();
});

test('opens Transaction detail after the PIN', async () => {
  const { getCurrentRoute } = await renderReview();

  await pressButton('Send now');
  await enterPin();

  const [{ hash }] = chainApi.getPooledTransactions();
  expect(getCurrentRoute()).toMatchObject({ name: Routes.TRANSACTION_DETAIL, params: { id: hash } });
});

test('signs with the wallet that it names after the active wallet changes', async () => {
  const savings = await addTestWallet(fixture.services, { privateKey: hashText('second wallet'), name: 'Savings' });
  chainApi.setBalance(savings.address, ETHER_ADDRESS, parseEther('1'));
  await renderReview();
  act(() => fixture.dispatch(walletSelected(fixture.wallet.id)));
  await advanceTime(0);
  expect(screen.getByText(fixture.wallet.name)).toBeOnTheScreen();

  await pressButton('Send now');
  await enterPin();

  expect(chainApi.getPooledTransactions()).toMatchObject([{ from: TEST_ADDRESS }]);
});

test('sends once after a double tap', async () => {
  await renderReview();
  const sendButton = screen.getByRole('button', { name: 'Send now' });

  await act(async () => {
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
  });
  await enterPin();

  expect(chainApi.broadcastTransaction).toHaveBeenCalledTimes(1);
});

test('lowers Max when the fee rises', async () => {
  await renderReview({ amount: '2', isMax: true });

  chainApi.fetchFees.mockResolvedValue(createFees(19));
  await advanceTime(FEE_REFRESH_MS);

  expect(screen.getByText('1.99895 ETH')).toBeOnTheScreen();
});

test('signs the reviewed Max although the fee changes during the PIN prompt', async () => {
  await renderReview({ amount: '2', isMax: true });
  await pressButton('Send now');

  chainApi.fetchFees.mockResolvedValue(createFees(19));
  await advanceTime(FEE_REFRESH_MS);
  await enterPin();

  expect(chainApi.getPooledTransactions()).toMatchObject([{ value: parseEther('1.999895') }]);
});

test('shows why the node refused the broadcast', async () => {
  chainApi.broadcastTransaction.mockRejectedValue(new ApiError('fee_too_low', 'The fee is too low.', 409));
  await renderReview();

  await pressButton('Send now');
  await enterPin();

  expect(screen.getByRole('alert')).toHaveTextContent('The fee is too low.');
});

test('says which dropped transaction it replaces', async () => {
  await fixture.submitSend({ amount: '0.25' });
  await fixture.dropPooledTransactions();

  await renderReview();

  expect(screen.getByText(/“Send 0.25 ETH” can no longer go through/)).toBeOnTheScreen();
});

describe('an abnormally high fee', () => {
  beforeEach(async () => {
    chainApi.fetchFees.mockResolvedValue(createFees(900));
    await renderReview();
    await pressButton('Send now');
  });

  test('needs its own confirmation before the PIN', () => {
    expect(screen.getByText('Unusually high network fee')).toBeOnTheScreen();
    expect(screen.queryByLabelText('PIN')).toBeNull();
  });

  test('is not signed when declined', async () => {
    await pressButton('Not now');

    expect(screen.queryByLabelText('PIN')).toBeNull();
    expect(screen.getByRole('button', { name: 'Send now' })).toBeEnabled();
  });

  test('is sent once accepted', async () => {
    await pressButton('Accept the high fee');
    await enterPin();

    expect(chainApi.getPooledTransactions()).toHaveLength(1);
  });
});
