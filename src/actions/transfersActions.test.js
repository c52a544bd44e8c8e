import { createTransactionFixture, UNREACHABLE_ERROR } from '../../test/transactions';
import { TEST_ADDRESS } from '../../test/wallet';
import { syncRequested } from '../slices/connectionSlice';
import { selectPendingDeletions, selectSubscription, selectTransfers } from '../slices/transfersSlice';
import { walletRemoved } from '../slices/walletsSlice';
import { refreshTransfers } from './transfersActions';

let fixture;
let chainApi;

beforeEach(async () => {
  jest.useFakeTimers();
  fixture = await createTransactionFixture();
  chainApi = fixture.chainApi;
});

const createTransfer = blockNumber => ({ id: blockNumber, to: TEST_ADDRESS, blockNumber });

async function fetchTransferIds() {
  await fixture.dispatch(refreshTransfers(fixture.wallet));
  return selectTransfers(fixture.getState(), fixture.wallet.id).map(transfer => transfer.id);
}

test('lists a refetched transfer once', async () => {
  chainApi.incomingTransfers.push(createTransfer(90), createTransfer(105));
  await fetchTransferIds();

  expect(await fetchTransferIds()).toEqual([90, 105]);
});

test('drops a transfer that a reorganization removed', async () => {
  chainApi.incomingTransfers.push(createTransfer(90), createTransfer(105));
  await fetchTransferIds();

  chainApi.incomingTransfers.pop();

  expect(await fetchTransferIds()).toEqual([90]);
});

test('keeps cached transfers after the server has let the subscription expire', async () => {
  chainApi.incomingTransfers.push(createTransfer(105));
  await fetchTransferIds();

  chainApi.fetchTransfers.mockResolvedValue({
    transfers: [],
    trackedSince: '2027-06-01T00:00:00Z',
    nextFromBlock: 900,
  });

  expect(await fetchTransferIds()).toEqual([105]);
});

test('follows pages until the last', async () => {
  chainApi.incomingTransfers.push(createTransfer(90));
  chainApi.fetchTransfers.mockResolvedValueOnce({ transfers: [createTransfer(10)], nextFromBlock: 11, hasMore: true });

  expect(await fetchTransferIds()).toEqual([10, 90]);
});

test('stops at a page that does not advance', async () => {
  chainApi.fetchTransfers.mockResolvedValueOnce({ transfers: [], nextFromBlock: 0, hasMore: true });

  await fetchTransferIds();

  expect(chainApi.fetchTransfers).toHaveBeenCalledTimes(1);
});

test('deletes the subscription of a removed wallet', async () => {
  await fetchTransferIds();
  const subscription = selectSubscription(fixture.getState(), fixture.wallet.id);

  fixture.dispatch(walletRemoved(fixture.wallet.id));

  expect(chainApi.deleteTransfers).toHaveBeenCalledWith(subscription);
});

test('retries a deletion that failed offline on the next sync', async () => {
  await fetchTransferIds();
  chainApi.deleteTransfers.mockRejectedValueOnce(UNREACHABLE_ERROR);
  fixture.dispatch(walletRemoved(fixture.wallet.id));
  await jest.advanceTimersByTimeAsync(0);

  fixture.dispatch(syncRequested());
  await jest.advanceTimersByTimeAsync(0);

  expect(chainApi.deleteTransfers).toHaveBeenCalledTimes(2);
  expect(selectPendingDeletions(fixture.getState())).toEqual([]);
});
