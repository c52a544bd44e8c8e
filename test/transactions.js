/* eslint-env jest */
import { getAddress, parseEther, parseUnits, Wallet } from 'ethers';
import { refreshBalances } from '../src/actions/balancesActions';
import { trackTransactions } from '../src/actions/trackingActions';
import { prepareTransaction, submitTransaction } from '../src/actions/transactionActions';
import { ApiError } from '../src/api/httpClient';
import { ETHER, getTokenBySymbol } from '../src/ethereum/catalog';
import { createSendIntent } from '../src/ethereum/intents';
import { DROP_TIMEOUT_MS } from '../src/ethereum/transactionStatus';
import { selectTransaction } from '../src/slices/transactionsSlice';
import { createTestServices } from './services';
import { addTestWallet, TEST_ADDRESS, TEST_PRIVATE_KEY } from './wallet';

export const RECIPIENT = getAddress('0x7c5e1b9ad3f04c68be2d90a1f6c3478e5db2a94f');
export const USDC = getTokenBySymbol('USDC');
const TEST_SIGNER = new Wallet(TEST_PRIVATE_KEY);
export const UNREACHABLE_ERROR = new ApiError('unreachable', 'Can’t reach Koban.');

/** Returns test services whose wallet holds 2 ETH and 500 USDC, with shortcuts through the transaction pipeline. */
export async function createTransactionFixture(overrides) {
  const services = createTestServices(overrides);
  const { chainApi, store } = services;
  const { dispatch, getState } = store;
  const wallet = await addTestWallet(services);
  chainApi.setBalance(TEST_ADDRESS, ETHER.address, parseEther('2'));
  chainApi.setBalance(TEST_ADDRESS, USDC.address, parseUnits('500', USDC.decimals));
  await dispatch(refreshBalances());

  function prepareSend({ token = ETHER, amount = '0.5', recipient = RECIPIENT, isMax } = {}) {
    const intent = createSendIntent({ token, recipient, amount: parseUnits(amount, token.decimals), isMax });
    return dispatch(prepareTransaction(intent));
  }

  const submitRequest = request => dispatch(submitTransaction(request, TEST_SIGNER));

  /** Moves the fake clock forward without running timers, then polls once. */
  function trackAfter(elapsedMs) {
    jest.setSystemTime(Date.now() + elapsedMs);
    return dispatch(trackTransactions());
  }

  function dropPooledTransactions() {
    chainApi.clearPool();
    return trackAfter(DROP_TIMEOUT_MS);
  }

  function mineAndTrack(outcome) {
    chainApi.mineBlock(outcome);
    return dispatch(trackTransactions());
  }

  return {
    services,
    chainApi,
    wallet,
    dispatch,
    getState,
    prepareSend,
    submitRequest,
    submitSend: async options => submitRequest(await prepareSend(options)),
    getTransaction: id => selectTransaction(getState(), id),
    trackAfter,
    mineAndTrack,
    dropPooledTransactions,
  };
}

/** Makes the next call of the Jest mock `mockFunction` wait, and returns the function that resolves it. */
export function deferNextCall(mockFunction) {
  let resolveCall;
  mockFunction.mockReturnValueOnce(new Promise(resolve => (resolveCall = resolve)));
  return resolveCall;
}
