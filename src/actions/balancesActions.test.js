import { id as hashText } from 'ethers';
import { createTransactionFixture, deferNextCall, UNREACHABLE_ERROR, USDC } from '../../test/transactions';
import { addTestWallet } from '../../test/wallet';
import {
  selectBalance,
  selectBalancesError,
  selectSpendableBalance,
  selectWalletBalances,
} from '../slices/balancesSlice';
import { walletRemoved } from '../slices/walletsSlice';
import { refreshBalances } from './balancesActions';

let fixture;

beforeEach(async () => {
  fixture = await createTransactionFixture();
});

/** Starts a refresh, and returns the function that answers it with a USDC balance of `raw`. */
function startRefresh() {
  const resolveBalances = deferNextCall(fixture.chainApi.fetchBalances);
  const refresh = fixture.dispatch(refreshBalances());
  return raw => {
    resolveBalances({ [USDC.address]: raw });
    return refresh;
  };
}

const getUsdcBalance = () => selectBalance(fixture.getState(), USDC.address);

test('keeps the balance of block 101 when the response for block 100 arrives later', async () => {
  const respondForBlock100 = startRefresh();
  const respondForBlock101 = startRefresh();

  await respondForBlock101('7');
  await respondForBlock100('5');

  expect(getUsdcBalance()).toBe(7n);
});

test('does not show a response for the wallet that was active when it was requested', async () => {
  const respondForFirstWallet = startRefresh();
  await addTestWallet(fixture.services, { privateKey: hashText('second wallet') });

  await respondForFirstWallet('7');

  expect(getUsdcBalance()).toBeNull();
});

test('does not cache a response for a removed wallet', async () => {
  const respondWithBalance = startRefresh();
  fixture.dispatch(walletRemoved(fixture.wallet.id));

  await respondWithBalance('7');

  expect(selectWalletBalances(fixture.getState(), fixture.wallet.id)).toBeNull();
});

test('keeps the cache and records the error when a refresh fails', async () => {
  fixture.chainApi.fetchBalances.mockRejectedValue(UNREACHABLE_ERROR);

  await fixture.dispatch(refreshBalances());

  expect(getUsdcBalance()).toBe(500_000_000n);
  expect(selectBalancesError(fixture.getState())).toBe(UNREACHABLE_ERROR.message);
});

test('subtracts a pending transfer from the spendable balance', async () => {
  await fixture.submitSend({ token: USDC, amount: '120' });

  expect(selectSpendableBalance(fixture.getState(), USDC.address)).toBe(380_000_000n);
});
