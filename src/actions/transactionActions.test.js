import { parseEther } from 'ethers';
import { createFees } from '../../test/fakeChainApi';
import { createTestServices, TEST_CONFIG } from '../../test/services';
import { createTransactionFixture, RECIPIENT, UNREACHABLE_ERROR } from '../../test/transactions';
import { ApiError } from '../api/httpClient';
import { ETHER_ADDRESS } from '../ethereum/catalog';
import { selectAllTransactions } from '../slices/transactionsSlice';
import { REBROADCAST_INTERVAL_MS, trackTransactions } from './trackingActions';

const REFUSAL = new ApiError('fee_too_low', 'The fee is too low.', 409);

let fixture;
let chainApi;

beforeEach(async () => {
  jest.useFakeTimers();
  fixture = await createTransactionFixture();
  chainApi = fixture.chainApi;
});

const getRecipientBalance = () => chainApi.getBalance(RECIPIENT, ETHER_ADDRESS);

test('signs the reviewed recipient, value and gas limit for the configured chain', async () => {
  const request = await fixture.prepareSend();

  await fixture.submitRequest(request);

  expect(chainApi.getPooledTransactions()).toMatchObject([
    {
      to: RECIPIENT,
      value: parseEther('0.5'),
      gasLimit: BigInt(request.gasLimit),
      chainId: BigInt(TEST_CONFIG.chainId),
    },
  ]);
});

test('sends one transfer when a request is submitted twice', async () => {
  const request = await fixture.prepareSend();

  await Promise.all([fixture.submitRequest(request), fixture.submitRequest(request)]);

  expect(chainApi.broadcastTransaction).toHaveBeenCalledTimes(1);
  expect(selectAllTransactions(fixture.getState())).toHaveLength(1);
});

test('sends one transfer when the broadcast response is lost', async () => {
  const broadcastTransaction = chainApi.broadcastTransaction.getMockImplementation();
  chainApi.broadcastTransaction.mockImplementationOnce(async rawTransaction => {
    await broadcastTransaction(rawTransaction);
    throw UNREACHABLE_ERROR;
  });

  const id = await fixture.submitSend();
  await fixture.trackAfter(REBROADCAST_INTERVAL_MS);
  await fixture.mineAndTrack();

  expect(fixture.getTransaction(id).status).toBe('confirmed');
  expect(getRecipientBalance()).toBe(parseEther('0.5'));
});

test('sends one transfer when the app is killed between signing and broadcasting', async () => {
  await new Promise(killApp => {
    chainApi.broadcastTransaction.mockImplementationOnce(() => new Promise(() => killApp()));
    fixture.submitSend();
  });

  const restartedServices = createTestServices({ platform: fixture.services.platform, chainApi });
  await restartedServices.persistence.restore();
  jest.setSystemTime(Date.now() + REBROADCAST_INTERVAL_MS);
  await restartedServices.store.dispatch(trackTransactions());
  chainApi.mineBlock();

  expect(getRecipientBalance()).toBe(parseEther('0.5'));
});

test('never broadcasts a transaction that could not be stored', async () => {
  fixture.services.platform.storage.setItem.mockRejectedValue(new Error('disk full'));

  await expect(fixture.submitSend()).rejects.toMatchObject({ code: 'storage_failed' });
  await fixture.trackAfter(REBROADCAST_INTERVAL_MS);

  expect(chainApi.broadcastTransaction).not.toHaveBeenCalled();
});

test('sends a stored transaction although another slice cannot be stored', async () => {
  fixture.services.platform.storage.setItem.mockImplementation(async key => {
    if (key === 'koban.state.prices') throw new Error('disk full');
  });

  const hash = await fixture.submitSend();

  expect(chainApi.getPooledTransactions()).toMatchObject([{ hash }]);
});

test('reuses the nonce of a refused broadcast', async () => {
  chainApi.broadcastTransaction.mockRejectedValueOnce(REFUSAL);
  await expect(fixture.submitSend()).rejects.toBe(REFUSAL);

  await fixture.submitSend();

  expect(chainApi.getPooledTransactions()).toMatchObject([{ nonce: 0 }]);
});

test('skips the nonce of a pending transaction that the public pool cannot see', async () => {
  await fixture.submitSend();
  chainApi.clearPool();

  expect(await fixture.prepareSend()).toMatchObject({ nonce: 1 });
});

test('refuses a request whose nonce another transaction has taken since its review', async () => {
  const staleRequest = await fixture.prepareSend({ amount: '0.1' });
  await fixture.submitSend({ amount: '0.2' });

  await expect(fixture.submitRequest(staleRequest)).rejects.toMatchObject({ code: 'stale_nonce' });
});

test('counts pending transactions against the ether balance', async () => {
  await fixture.submitSend({ amount: '1.5' });

  await expect(fixture.prepareSend({ amount: '0.5' })).rejects.toMatchObject({ code: 'insufficient_funds' });
});

test('refuses to sign an abnormally high fee that was not confirmed', async () => {
  chainApi.fetchFees.mockResolvedValue(createFees(900));

  await expect(fixture.submitSend()).rejects.toMatchObject({ code: 'high_fee_unconfirmed' });
});
