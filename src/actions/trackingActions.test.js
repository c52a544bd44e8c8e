import { parseEther } from 'ethers';
import { createTransactionFixture, deferNextCall, RECIPIENT, UNREACHABLE_ERROR, USDC } from '../../test/transactions';
import { ApiError } from '../api/httpClient';
import { ETHER_ADDRESS } from '../ethereum/catalog';
import { DROP_TIMEOUT_MS, NODE_LAG_TOLERANCE_MS, RECEIPT_RETENTION_MS } from '../ethereum/transactionStatus';
import { selectAllTransactions, selectIsReplaceable } from '../slices/transactionsSlice';
import { POLL_INTERVAL_MS } from './connectionListeners';
import { prepareSpeedUp } from './replacementActions';
import { REBROADCAST_INTERVAL_MS } from './trackingActions';

const HOUR_MS = 3_600_000;

let fixture;
let chainApi;

beforeEach(async () => {
  jest.useFakeTimers();
  fixture = await createTransactionFixture();
  chainApi = fixture.chainApi;
});

const getStatus = id => fixture.getTransaction(id).status;

describe('receipts', () => {
  test('takes the fee and the block from the receipt', async () => {
    const id = await fixture.submitSend();

    await fixture.mineAndTrack({ feeWei: '777' });

    expect(fixture.getTransaction(id)).toMatchObject({ status: 'confirmed', feeWei: '777', blockNumber: 101 });
  });

  test('confirms a token transfer that has its Transfer log', async () => {
    const id = await fixture.submitSend({ token: USDC });

    await fixture.mineAndTrack();

    expect(getStatus(id)).toBe('confirmed');
  });

  test('fails a transfer whose token returned false instead of reverting', async () => {
    const id = await fixture.submitSend({ token: USDC });

    await fixture.mineAndTrack({ isSuccess: true, transfers: [] });

    expect(fixture.getTransaction(id)).toMatchObject({ status: 'failed', failureReason: 'no_transfer' });
  });

  test('fails a reverted transaction with its cause', async () => {
    const id = await fixture.submitSend();

    await fixture.mineAndTrack({ isSuccess: false, failure: { code: 'out_of_gas' } });

    expect(fixture.getTransaction(id)).toMatchObject({ status: 'failed', revertCode: 'out_of_gas' });
  });

  test('returns to pending when a reorganization removes the receipt', async () => {
    const id = await fixture.submitSend();
    await fixture.mineAndTrack();

    chainApi.reorganize();
    await fixture.trackAfter(0);

    expect(fixture.getTransaction(id)).toMatchObject({ status: 'pending', blockNumber: null });
  });

  test('stops polling once the block is finalized', async () => {
    await fixture.submitSend();
    chainApi.mineBlock();
    chainApi.finalize();
    await fixture.trackAfter(0);
    chainApi.fetchAccount.mockClear();

    await fixture.trackAfter(0);

    expect(chainApi.fetchAccount).not.toHaveBeenCalled();
  });
});

describe('a poll with an unchanged result', () => {
  test.each([
    ['pending', () => fixture.trackAfter(0)],
    ['confirmed', () => fixture.mineAndTrack()],
    ['dropped', () => fixture.dropPooledTransactions()],
  ])('leaves the history untouched while a transaction is %s', async (_, reachStatus) => {
    await fixture.submitSend();
    await reachStatus();
    const history = selectAllTransactions(fixture.getState());

    await fixture.trackAfter(POLL_INTERVAL_MS);

    expect(selectAllTransactions(fixture.getState())).toBe(history);
  });
});

describe('unseen transactions', () => {
  test.each([
    [DROP_TIMEOUT_MS - 1, 'pending'],
    [DROP_TIMEOUT_MS, 'dropped'],
  ])('after %i ms unseen the status is %s', async (elapsedMs, expectedStatus) => {
    const id = await fixture.submitSend();
    chainApi.clearPool();

    await fixture.trackAfter(elapsedMs);

    expect(getStatus(id)).toBe(expectedStatus);
  });

  test('drops an unseen transaction although the clock was set back', async () => {
    const id = await fixture.submitSend();
    chainApi.clearPool();

    await fixture.trackAfter(-24 * HOUR_MS);

    expect(getStatus(id)).toBe('dropped');
  });

  test('rebroadcasts a pending transaction that the node evicted', async () => {
    const hash = await fixture.submitSend();
    chainApi.clearPool();

    await fixture.trackAfter(REBROADCAST_INTERVAL_MS);

    expect(chainApi.getPooledTransactions()).toMatchObject([{ hash }]);
  });

  test('does not rebroadcast a dropped transaction', async () => {
    await fixture.submitSend();
    await fixture.dropPooledTransactions();

    await fixture.trackAfter(REBROADCAST_INTERVAL_MS);

    expect(chainApi.getPooledTransactions()).toEqual([]);
  });

  test('does not rebroadcast when the app was suspended past the drop timeout during a poll', async () => {
    await fixture.submitSend();
    chainApi.clearPool();

    const poll = fixture.trackAfter(0);
    jest.setSystemTime(Date.now() + HOUR_MS);
    await poll;

    expect(chainApi.getPooledTransactions()).toEqual([]);
  });

  test('confirms a dropped transaction that a private relay gets mined', async () => {
    const id = await fixture.submitSend();
    const [relayedTransaction] = chainApi.getPooledTransactions();
    await fixture.dropPooledTransactions();

    chainApi.mineTransaction(relayedTransaction);
    await fixture.trackAfter(0);

    expect(getStatus(id)).toBe('confirmed');
  });

  test('stays pending while the node is still indexing', async () => {
    const id = await fixture.submitSend();
    chainApi.fetchTransaction.mockRejectedValue(new ApiError('node_indexing', 'Try again.', 503));

    await fixture.trackAfter(HOUR_MS);

    expect(getStatus(id)).toBe('pending');
  });

  test('stays pending through and after an hour offline', async () => {
    const id = await fixture.submitSend();
    chainApi.fetchAccount.mockRejectedValueOnce(UNREACHABLE_ERROR);

    await fixture.trackAfter(HOUR_MS);
    const offlineStatus = getStatus(id);
    await fixture.trackAfter(0);

    expect([offlineStatus, getStatus(id)]).toEqual(['pending', 'pending']);
  });
});

describe('a used nonce', () => {
  test('shows as replaced after another device used the nonce', async () => {
    const id = await fixture.submitSend();
    const [pooledTransaction] = chainApi.getPooledTransactions();
    chainApi.mineTransaction({ ...pooledTransaction, hash: `0x${'ab'.repeat(32)}` });

    await fixture.trackAfter(0);
    await fixture.trackAfter(NODE_LAG_TOLERANCE_MS);

    expect(fixture.getTransaction(id)).toMatchObject({ status: 'failed', failureReason: 'replaced', isFinal: false });
  });

  test('stays pending when a lagging node does not have the receipt yet', async () => {
    const hash = await fixture.submitSend();
    chainApi.fetchTransaction.mockResolvedValueOnce({ hash, status: 'unknown', receipt: null });

    await fixture.mineAndTrack();

    expect(getStatus(hash)).toBe('pending');
  });

  test('stays confirmed while a node that lacks its receipt reports the nonce as used', async () => {
    const hash = await fixture.submitSend();
    await fixture.mineAndTrack();

    chainApi.fetchTransaction.mockResolvedValue({ hash, status: 'unknown', receipt: null });
    await fixture.trackAfter(NODE_LAG_TOLERANCE_MS);

    expect(getStatus(hash)).toBe('confirmed');
  });

  test('ends as unknown, not failed, when an earlier receipt is missing at finalization', async () => {
    const hash = await fixture.submitSend();
    await fixture.mineAndTrack();

    chainApi.finalize();
    chainApi.fetchTransaction.mockResolvedValue({ hash, status: 'unknown', receipt: null });
    await fixture.trackAfter(HOUR_MS);

    expect(fixture.getTransaction(hash)).toMatchObject({ status: 'unknown', isFinal: true });
  });

  test('ignores a poll that started before the mined attempt was signed', async () => {
    const id = await fixture.submitSend();
    const resolveAccount = deferNextCall(chainApi.fetchAccount);
    const earlyPoll = fixture.trackAfter(0);
    await fixture.submitRequest(await fixture.dispatch(prepareSpeedUp(id)));
    chainApi.mineBlock();

    resolveAccount({ nonces: { latest: 1, pending: 1, finalized: 1 } });
    await earlyPoll;

    expect(getStatus(id)).toBe('pending');
  });
});

describe('a receipt that the node pruned while the app was closed', () => {
  function reopenAfterPruning(hash) {
    chainApi.finalize();
    chainApi.fetchTransaction.mockResolvedValue({ hash, status: 'unknown', receipt: null });
    return fixture.trackAfter(2 * RECEIPT_RETENTION_MS);
  }

  test('leaves a confirmed transaction confirmed', async () => {
    const hash = await fixture.submitSend();
    await fixture.mineAndTrack();

    await reopenAfterPruning(hash);

    expect(fixture.getTransaction(hash)).toMatchObject({ status: 'confirmed', isFinal: true });
  });

  test('makes the result of a pending transaction unknown instead of failed', async () => {
    const hash = await fixture.submitSend();
    chainApi.mineBlock();

    await reopenAfterPruning(hash);

    expect(getStatus(hash)).toBe('unknown');
  });
});

describe('sending again after nonce 4 was dropped', () => {
  let droppedId;
  let newId;

  beforeEach(async () => {
    for (const amount of ['0.01', '0.02', '0.03', '0.04']) {
      await fixture.submitSend({ amount });
    }
    chainApi.mineBlock();
    droppedId = await fixture.submitSend({ amount: '1' });
    await fixture.dropPooledTransactions();
    newId = await fixture.submitSend({ amount: '0.2' });
  });

  test('confirms the new transaction on nonce 4', async () => {
    await fixture.mineAndTrack();

    expect(fixture.getTransaction(newId)).toMatchObject({ nonce: 4, status: 'confirmed' });
  });

  test('offers no retry of the dropped transaction', () => {
    expect(selectIsReplaceable(fixture.getState(), droppedId)).toBe(false);
  });

  test('invalidates the dropped signature', async () => {
    const [{ rawTransaction }] = fixture.getTransaction(droppedId).attempts;

    await expect(chainApi.broadcastTransaction(rawTransaction)).rejects.toMatchObject({ status: 409 });
    chainApi.mineBlock();

    expect(chainApi.getBalance(RECIPIENT, ETHER_ADDRESS)).toBe(parseEther('0.3'));
  });
});
