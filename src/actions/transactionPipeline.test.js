import fc from 'fast-check';
import { decodeTransaction } from '../../test/fakeChainApi';
import { createTransactionFixture, RECIPIENT, UNREACHABLE_ERROR } from '../../test/transactions';
import { TEST_ADDRESS } from '../../test/wallet';
import { ETHER_ADDRESS } from '../ethereum/catalog';
import { DROP_TIMEOUT_MS } from '../ethereum/transactionStatus';
import { selectAllTransactions, selectQueuedTransactions } from '../slices/transactionsSlice';
import { prepareCancellation, prepareSpeedUp } from './replacementActions';
import { REBROADCAST_INTERVAL_MS } from './trackingActions';

async function replaceFirstInQueue({ dispatch, getState, submitRequest }, prepareReplacement) {
  const [transaction] = selectQueuedTransactions(getState());
  if (transaction) {
    // The node refuses the replacement if it has mined the nonce since the last poll.
    const request = await dispatch(prepareReplacement(transaction.id));
    await submitRequest(request).catch(error => expect(error.code).toBe('nonce_too_low'));
  }
}

/** Mines the first signature for the next nonce, even if it has since been replaced or dropped. */
async function mineOldestSignature({ chainApi }) {
  const { nonces } = await chainApi.fetchAccount(TEST_ADDRESS);
  const signatures = chainApi.broadcastTransaction.mock.calls.map(([raw]) => decodeTransaction(raw));
  const transaction = signatures.find(({ nonce }) => nonce === nonces.latest);
  if (transaction) {
    chainApi.mineTransaction(transaction);
  }
}

const STEPS = {
  send: (fixture, index) => fixture.submitSend({ amount: ((index + 1) / 1000).toFixed(3) }),
  speedUp: fixture => replaceFirstInQueue(fixture, prepareSpeedUp),
  cancel: fixture => replaceFirstInQueue(fixture, prepareCancellation),
  loseNextBroadcast: ({ chainApi }) => chainApi.broadcastTransaction.mockRejectedValueOnce(UNREACHABLE_ERROR),
  poll: fixture => fixture.trackAfter(REBROADCAST_INTERVAL_MS),
  drop: fixture => fixture.dropPooledTransactions(),
  mineBlock: ({ chainApi }) => chainApi.mineBlock(),
  mineOldestSignature,
};

test('after any sequence of events, the recipient holds exactly the confirmed amounts', async () => {
  jest.useFakeTimers();
  const anySteps = fc.array(fc.constantFrom(...Object.keys(STEPS)), { minLength: 8, maxLength: 14 });

  const property = fc.asyncProperty(anySteps, async stepNames => {
    const fixture = await createTransactionFixture();
    for (const [index, stepName] of ['send', ...stepNames, 'mineBlock'].entries()) {
      await STEPS[stepName](fixture, index);
    }
    await fixture.trackAfter(DROP_TIMEOUT_MS);

    const confirmedWei = selectAllTransactions(fixture.getState())
      .filter(transaction => transaction.status === 'confirmed')
      .reduce((sum, transaction) => sum + BigInt(transaction.amountIn), 0n);
    expect(fixture.chainApi.getBalance(RECIPIENT, ETHER_ADDRESS)).toBe(confirmedWei);
  });
  await fc.assert(property, { seed: 1, numRuns: 25 });
});
