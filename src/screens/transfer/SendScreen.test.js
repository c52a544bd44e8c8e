import { act, fireEvent, screen } from '@testing-library/react-native';
import { ZeroAddress } from 'ethers';
import { renderScreen } from '../../../test/render';
import { createTransactionFixture, RECIPIENT, USDC } from '../../../test/transactions';
import { TEST_ADDRESS } from '../../../test/wallet';
import { refreshBalances } from '../../actions/balancesActions';
import { refreshTransfers } from '../../actions/transfersActions';
import { ApiError } from '../../api/httpClient';
import { CONTRACTS, ETHER_ADDRESS } from '../../ethereum/catalog';
import { Routes } from '../../navigation/routes';
import { connectivityChanged } from '../../slices/connectionSlice';
import { contactSaved } from '../../slices/contactsSlice';
import { pricesReceived } from '../../slices/pricesSlice';
import { shortenHex } from '../../utils/format';
import { SendScreen } from './SendScreen';

const COMPLETE_FORM = { recipient: RECIPIENT, tokenAddress: USDC.address, amount: '5000000' };

let fixture;
let chainApi;

beforeEach(async () => {
  jest.useFakeTimers();
  fixture = await createTransactionFixture();
  chainApi = fixture.chainApi;
});

const completeEstimate = () => act(() => jest.advanceTimersByTimeAsync(500));
const getReviewButton = () => screen.getByRole('button', { name: 'Review' });
const getAmountField = () => screen.getByLabelText('You send');
const getRecipientField = () => screen.getByLabelText('Recipient address');

async function renderSendScreen(params) {
  const result = await renderScreen(SendScreen, { services: fixture.services, params });
  await completeEstimate();
  return result;
}

async function enterRecipient(text) {
  fireEvent.changeText(getRecipientField(), text);
  await completeEstimate();
}

async function pressMax() {
  fireEvent.press(screen.getByRole('button', { name: 'Max' }));
  await completeEstimate();
}

test('opens Review with the parsed recipient and amount', async () => {
  const { getCurrentRoute } = await renderSendScreen({ tokenAddress: USDC.address });
  fireEvent.changeText(getAmountField(), '12,5');
  await enterRecipient(` ${RECIPIENT.toLowerCase()} `);

  fireEvent.press(getReviewButton());

  expect(getCurrentRoute()).toMatchObject({
    name: Routes.SEND_REVIEW,
    params: { recipient: RECIPIENT, amount: '12500000' },
  });
});

test('starts with the largest holding', async () => {
  const prices = [
    { priceId: 'eth', price: 100 },
    { priceId: 'usdc', price: 1 },
  ];
  fixture.dispatch(pricesReceived({ currency: 'USD', prices, fetchedAt: Date.now() }));

  await renderSendScreen();

  expect(screen.getByRole('button', { name: 'You send token: USDC' })).toBeOnTheScreen();
});

test('offers Receive when there is nothing to send', async () => {
  chainApi.setBalance(TEST_ADDRESS, ETHER_ADDRESS, 0n);
  await fixture.dispatch(refreshBalances());
  const { getCurrentRoute } = await renderSendScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Receive' }));

  expect(getCurrentRoute().name).toBe(Routes.RECEIVE);
});

test('disables Review while offline', async () => {
  await renderSendScreen(COMPLETE_FORM);

  act(() => fixture.dispatch(connectivityChanged(false)));

  expect(getReviewButton()).toBeDisabled();
});

test('reports a transfer that would revert before Review', async () => {
  chainApi.estimateGas.mockRejectedValue(new ApiError('transfer_refused', 'The token refused this transfer.', 422));

  await renderSendScreen(COMPLETE_FORM);

  expect(screen.getByRole('alert')).toHaveTextContent('The token refused this transfer.');
  expect(getReviewButton()).toBeDisabled();
});

describe('recipient', () => {
  test.each([
    ['a bad checksum', RECIPIENT.replace(/[a-f]/, letter => letter.toUpperCase()), /typo/],
    ['the zero address', ZeroAddress, /zero address/],
    ['a catalog token', USDC.address, /token’s contract/],
    ['the swap router', CONTRACTS.swapRouter02, /trading contract/],
  ])('refuses %s', async (_, text, expectedMessage) => {
    await renderSendScreen(COMPLETE_FORM);

    await enterRecipient(text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(getReviewButton()).toBeDisabled();
  });

  test('refuses a token contract outside the catalog', async () => {
    chainApi.fetchAccount.mockResolvedValue({ accountType: 'token' });

    await renderSendScreen(COMPLETE_FORM);

    expect(screen.getByRole('alert')).toHaveTextContent(/token’s contract/);
  });

  test('warns about a lookalike of a saved address', async () => {
    fixture.dispatch(contactSaved({ address: RECIPIENT, name: 'Savings' }));
    await renderSendScreen();

    await enterRecipient(`${RECIPIENT.slice(0, 6)}${'0'.repeat(32)}${RECIPIENT.slice(-4)}`.toLowerCase());

    expect(screen.getByRole('alert')).toHaveTextContent(/Lookalike address.*Savings/);
  });

  test('fills in a recent recipient', async () => {
    await fixture.submitSend();
    await renderSendScreen();

    fireEvent.press(screen.getByText(shortenHex(RECIPIENT)));

    expect(getRecipientField()).toHaveDisplayValue(RECIPIENT);
  });

  test('does not suggest the sender of an incoming transfer', async () => {
    chainApi.incomingTransfers.push({ id: 1, from: RECIPIENT, to: TEST_ADDRESS, amount: '1', blockNumber: 101 });
    await fixture.dispatch(refreshTransfers(fixture.wallet));

    await renderSendScreen();

    expect(screen.queryByText(shortenHex(RECIPIENT))).toBeNull();
  });
});

describe('payment requests', () => {
  test('clears the amount when a request changes the token without naming an amount', async () => {
    await renderSendScreen({ tokenAddress: ETHER_ADDRESS, amount: '1000000000000000000' });

    await enterRecipient(`ethereum:${USDC.address}/transfer?address=${RECIPIENT}`);

    expect(getAmountField()).toHaveDisplayValue('');
  });

  test('fills in nothing from a request for another chain', async () => {
    await renderSendScreen({ paymentUri: `ethereum:${RECIPIENT}@137?value=1e18` });

    expect(screen.getByRole('alert')).toHaveTextContent(/Polygon/);
    expect(getRecipientField()).toHaveDisplayValue('');
  });
});

describe('Max', () => {
  test('is the whole balance of a token', async () => {
    await renderSendScreen({ tokenAddress: USDC.address });

    await pressMax();

    expect(getAmountField()).toHaveDisplayValue('500');
  });

  test('follows the fee speed', async () => {
    await renderSendScreen();
    await pressMax();
    expect(getAmountField()).toHaveDisplayValue('1.999895');

    fireEvent.press(screen.getByRole('radio', { name: /Fast/ }));

    expect(getAmountField()).toHaveDisplayValue('1.99986875');
  });

  test('follows the gas that the recipient needs', async () => {
    await renderSendScreen();
    await pressMax();
    chainApi.estimateGas.mockResolvedValue(200_000);

    await enterRecipient(RECIPIENT);

    expect(getAmountField()).toHaveDisplayValue('1.999');
  });

  test('is zero when the fee exceeds the balance', async () => {
    chainApi.setBalance(TEST_ADDRESS, ETHER_ADDRESS, 1000n);
    await renderSendScreen();

    await pressMax();

    expect(getAmountField()).toHaveDisplayValue('0');
    expect(screen.getByRole('alert')).toHaveTextContent('Not enough ETH for the network fee');
  });
});
