import { createTransactionFixture } from '../../test/transactions';
import { reachabilityChanged, selectIsOffline } from '../slices/connectionSlice';
import { currencyChanged } from '../slices/settingsSlice';
import { selectActiveSubscriptionId } from '../slices/transfersSlice';
import { appStarted } from './appActions';
import { POLL_INTERVAL_MS } from './connectionListeners';

let fixture;
let chainApi;
let platform;
let socket;

beforeEach(async () => {
  jest.useFakeTimers();
  fixture = await createTransactionFixture();
  ({ chainApi, platform, socket } = fixture.services);
  fixture.dispatch(appStarted());
  socket.open();
  await jest.advanceTimersByTimeAsync(0);
  jest.clearAllMocks();
});

afterEach(() => jest.clearAllTimers());

test('subscribes again after a reconnect', async () => {
  socket.drop();
  socket.open();
  await jest.advanceTimersByTimeAsync(0);

  const subscriptionIds = [selectActiveSubscriptionId(fixture.getState())];
  expect(socket.send.mock.calls.flat()).toEqual([
    { type: 'subscribe', currency: 'USD', subscriptionIds, transactionHashes: [] },
  ]);
});

test('subscribes to a new currency', () => {
  fixture.dispatch(currencyChanged('EUR'));

  expect(socket.send).toHaveBeenCalledWith(expect.objectContaining({ currency: 'EUR' }));
});

test('subscribes to the hash of a new transaction', async () => {
  const hash = await fixture.submitSend();

  expect(socket.send).toHaveBeenCalledWith(expect.objectContaining({ transactionHashes: [hash] }));
});

test('confirms a transaction on its socket event', async () => {
  const hash = await fixture.submitSend();
  chainApi.mineBlock();

  socket.emit([{ type: 'transaction', hash }]);
  await jest.advanceTimersByTimeAsync(0);

  expect(fixture.getTransaction(hash).status).toBe('confirmed');
});

test('confirms a transaction by polling when no event arrives', async () => {
  const id = await fixture.submitSend();
  chainApi.mineBlock();

  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(fixture.getTransaction(id).status).toBe('confirmed');
});

test.each(['transfer', 'resync'])('refetches on a %s event', type => {
  socket.emit([{ type }]);

  expect(chainApi.fetchTransfers).toHaveBeenCalledTimes(1);
});

test('refetches after a reconnect', () => {
  socket.drop();
  socket.open();

  expect(chainApi.fetchTransfers).toHaveBeenCalledTimes(1);
});

test('does not poll for transfers while the socket is open', async () => {
  await jest.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);

  expect(chainApi.fetchTransfers).not.toHaveBeenCalled();
});

test('polls every 10 seconds while the socket is closed', async () => {
  socket.drop();

  await jest.advanceTimersByTimeAsync(30_000);

  expect(chainApi.fetchTransfers).toHaveBeenCalledTimes(3);
});

test('polls after a timed-out call although the socket is open', async () => {
  fixture.dispatch(reachabilityChanged(false));

  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(chainApi.fetchTransfers).toHaveBeenCalledTimes(1);
});

test('closes the socket and stops polling in the background', async () => {
  platform.appState.emit('background');
  await jest.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);

  expect(socket.disconnect).toHaveBeenCalled();
  expect(chainApi.fetchBalances).not.toHaveBeenCalled();
});

test('reconnects and refetches on foreground', () => {
  platform.appState.emit('background');
  platform.appState.emit('active');

  expect(socket.connect).toHaveBeenCalledTimes(1);
  expect(chainApi.fetchBalances).toHaveBeenCalledTimes(1);
});

test('is offline without a network', () => {
  platform.connectivity.emit(false);

  expect(selectIsOffline(fixture.getState())).toBe(true);
});

test('reconnects at once when the network returns', () => {
  platform.connectivity.emit(false);
  platform.connectivity.emit(true);

  expect(socket.connect).toHaveBeenCalledTimes(1);
});
