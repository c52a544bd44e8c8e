import { parseEther, ZeroAddress } from 'ethers';
import { createQuote } from '../../test/quotes';
import { createTransactionFixture, RECIPIENT, USDC } from '../../test/transactions';
import { TEST_ADDRESS } from '../../test/wallet';
import { ETHER_ADDRESS } from '../ethereum/catalog';
import { createSwapIntent } from '../ethereum/swapIntent';
import { selectActivity } from '../slices/activitySelectors';
import { selectIsReplaceable } from '../slices/transactionsSlice';
import { prepareCancellation, prepareSpeedUp } from './replacementActions';
import { prepareTransaction } from './transactionActions';

let fixture;
let chainApi;

beforeEach(async () => {
  jest.useFakeTimers();
  fixture = await createTransactionFixture();
  chainApi = fixture.chainApi;
});

const submitSpeedUp = async id => fixture.submitRequest(await fixture.dispatch(prepareSpeedUp(id)));
const submitCancellation = async id => fixture.submitRequest(await fixture.dispatch(prepareCancellation(id)));

describe('speed up', () => {
  test('replaces the pooled transaction each time, although the market fee is unchanged', async () => {
    const id = await fixture.submitSend();

    await submitSpeedUp(id);
    await submitSpeedUp(id);

    const { attempts } = fixture.getTransaction(id);
    expect(chainApi.getPooledTransactions()).toMatchObject([{ nonce: 0, hash: attempts[2].hash }]);
  });

  test('leaves one confirmed entry and no retry when the original is mined afterwards', async () => {
    const id = await fixture.submitSend();
    const [original] = chainApi.getPooledTransactions();
    await submitSpeedUp(id);

    chainApi.mineTransaction(original);
    await fixture.trackAfter(0);

    expect(selectActivity(fixture.getState())).toMatchObject([{ status: 'confirmed', hash: original.hash }]);
    expect(selectIsReplaceable(fixture.getState(), id)).toBe(false);
  });

  test('lowers the amount of a Max ether send by the added fee', async () => {
    const id = await fixture.submitSend({ amount: '2', isMax: true });

    const { intent, maxFeeWei } = await fixture.dispatch(prepareSpeedUp(id));

    expect(BigInt(intent.amountIn)).toBeLessThan(BigInt(fixture.getTransaction(id).amountIn));
    expect(BigInt(intent.call.value) + BigInt(maxFeeWei)).toBe(parseEther('2'));
  });

  test('is refused when the original confirms during the review', async () => {
    const request = await fixture.dispatch(prepareSpeedUp(await fixture.submitSend()));
    await fixture.mineAndTrack();

    await expect(fixture.submitRequest(request)).rejects.toMatchObject({ code: 'not_replaceable' });
  });

  test('makes a dropped transaction pending again', async () => {
    const id = await fixture.submitSend();
    await fixture.dropPooledTransactions();

    await submitSpeedUp(id);

    expect(fixture.getTransaction(id)).toMatchObject({ status: 'pending', nonce: 0 });
  });

  test('leaves a dropped transaction dropped when the node refuses the retry', async () => {
    const id = await fixture.submitSend();
    await fixture.dropPooledTransactions();
    chainApi.broadcastTransaction.mockRejectedValueOnce({ status: 409 });

    await expect(submitSpeedUp(id)).rejects.toEqual({ status: 409 });

    expect(fixture.getTransaction(id)).toMatchObject({ status: 'dropped', hash: id });
  });
});

describe('cancel', () => {
  test('consumes the nonce without paying the recipient', async () => {
    const id = await fixture.submitSend();

    await submitCancellation(id);
    await fixture.mineAndTrack();

    expect(fixture.getTransaction(id)).toMatchObject({ status: 'failed', failureReason: 'cancelled' });
    expect(chainApi.getBalance(RECIPIENT, ETHER_ADDRESS)).toBe(0n);
  });

  test('shows the payment as confirmed when it is mined before its cancellation', async () => {
    const id = await fixture.submitSend();
    const [original] = chainApi.getPooledTransactions();
    await submitCancellation(id);

    chainApi.mineTransaction(original);
    await fixture.trackAfter(0);

    expect(fixture.getTransaction(id).status).toBe('confirmed');
  });

  test('does not call the delegate of an EIP-7702 account', async () => {
    const id = await fixture.submitSend();
    chainApi.fetchAccount.mockResolvedValueOnce({ accountType: 'delegated' });

    const { intent } = await fixture.dispatch(prepareCancellation(id));

    expect(intent.call).toEqual({ to: ZeroAddress, data: '0x', value: '0' });
  });
});

describe('a swap', () => {
  let id;
  let timeToDeadlineMs;

  beforeEach(async () => {
    const intent = createSwapIntent(createQuote({ dstAmount: 2_900_000_000n }), 50);
    id = await fixture.submitRequest(await fixture.dispatch(prepareTransaction(intent)));
    timeToDeadlineMs = intent.deadline * 1000 - Date.now();
    chainApi.fetchQuote.mockResolvedValue(createQuote({ dstAmount: 2_800_000_000n }));
  });

  test('keeps its quote when sped up before the deadline', async () => {
    const { intent } = await fixture.dispatch(prepareSpeedUp(id));

    expect(intent.amountOut).toBe('2900000000');
  });

  test('is requoted on the same nonce when sped up past the deadline', async () => {
    await fixture.trackAfter(timeToDeadlineMs);

    const request = await fixture.dispatch(prepareSpeedUp(id));

    expect(request).toMatchObject({ nonce: 0, intent: { amountOut: '2800000000' } });
  });

  test('is not rebroadcast past the deadline', async () => {
    await fixture.trackAfter(timeToDeadlineMs);
    chainApi.clearPool();

    await fixture.trackAfter(0);

    expect(chainApi.getPooledTransactions()).toEqual([]);
  });

  test('takes its output from the receipt', async () => {
    const output = { tokenAddress: USDC.address, from: RECIPIENT, to: TEST_ADDRESS, amount: '2895000000' };

    await fixture.mineAndTrack({ transfers: [output] });

    expect(fixture.getTransaction(id).amountOut).toBe('2895000000');
  });
});
