import { act, fireEvent, screen } from '@testing-library/react-native';
import Papa from 'papaparse';
import { renderScreen } from '../../../test/render';
import { createTransactionFixture, RECIPIENT, USDC } from '../../../test/transactions';
import { enterPin, TEST_ADDRESS } from '../../../test/wallet';
import { refreshTransfers } from '../../actions/transfersActions';
import { ETHER_ADDRESS } from '../../ethereum/catalog';
import { contactSaved } from '../../slices/contactsSlice';
import { ActivityScreen } from './ActivityScreen';

const DAY_MS = 86_400_000;

let fixture;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 12) });
  fixture = await createTransactionFixture();
});

const renderActivity = () => renderScreen(ActivityScreen, { services: fixture.services });

async function receiveTransfer({ ageMs = 0, ...fields } = {}) {
  const { incomingTransfers } = fixture.chainApi;
  const id = incomingTransfers.length;
  const minedAt = new Date(Date.now() - ageMs).toISOString();
  const defaults = {
    hash: `0x0${id}`,
    tokenAddress: USDC.address,
    from: RECIPIENT,
    amount: '1234567891',
    blockNumber: 101,
  };
  incomingTransfers.push({ id, to: TEST_ADDRESS, minedAt, ...defaults, ...fields });
  await fixture.dispatch(refreshTransfers(fixture.wallet));
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(500));
}

test('says from when its history runs', async () => {
  await fixture.dispatch(refreshTransfers(fixture.wallet));

  await renderActivity();

  expect(screen.getByText(/incoming transfers since January [12], 2027/)).toBeOnTheScreen();
});

test('groups entries by day', async () => {
  await receiveTransfer({ ageMs: 3 * DAY_MS });
  await receiveTransfer({ ageMs: DAY_MS });
  await receiveTransfer({ ageMs: DAY_MS });

  await renderActivity();

  const labels = screen.getAllByText(/^(Yesterday|January 6|\+.*)$/).map(element => element.props.children);
  expect(labels).toEqual(['Yesterday', '+1,234.56 USDC', '+1,234.56 USDC', 'January 6', '+1,234.56 USDC']);
});

test('filters by direction', async () => {
  await receiveTransfer();
  await fixture.submitSend();
  await renderActivity();

  await pressButton('Sent');

  expect(screen.getByText('Sending 0.50 ETH')).toBeOnTheScreen();
  expect(screen.queryByText('+1,234.56 USDC')).toBeNull();
});

test('shows ether from a contract as received from an unknown sender', async () => {
  await receiveTransfer({ hash: null, from: null, tokenAddress: ETHER_ADDRESS });

  await renderActivity();

  expect(screen.getByText('From an unknown sender')).toBeOnTheScreen();
});

test('retries a dropped transaction on its nonce', async () => {
  await fixture.submitSend();
  await fixture.dropPooledTransactions();
  await renderActivity();

  await pressButton('Speed up / retry');
  await pressButton('Confirm speed-up');
  await enterPin();

  expect(fixture.chainApi.getPooledTransactions()).toMatchObject([{ nonce: 0, to: RECIPIENT }]);
});

describe('CSV export', () => {
  async function exportRows() {
    await renderActivity();
    await pressButton('Export as CSV');
    const [{ text }] = fixture.services.platform.share.shareFile.mock.lastCall;
    return Papa.parse(text, { header: true }).data;
  }

  test('has exact, ungrouped amounts', async () => {
    await receiveTransfer();

    expect(await exportRows()).toMatchObject([{ 'Received amount': '1234.567891', 'Received token': 'USDC' }]);
  });

  test('has the fee but not the amount of a failed transfer', async () => {
    await fixture.submitSend();
    await fixture.mineAndTrack({ isSuccess: false, feeWei: '21000000000000' });

    expect(await exportRows()).toMatchObject([
      { Status: 'Failed', 'Sent amount': '', 'Network fee (ETH)': '0.000021' },
    ]);
  });

  test('keeps a name that looks like a formula as text', async () => {
    fixture.dispatch(contactSaved({ address: RECIPIENT, name: '=SUM(1,"2")' }));
    await receiveTransfer();

    expect(await exportRows()).toMatchObject([{ 'Counterparty name': '\'=SUM(1,"2")' }]);
  });
});
