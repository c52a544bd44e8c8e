import { keccak256 } from 'ethers';
import { isBroadcastRefusal } from '../api/chainApi';
import { ETHER_ADDRESS } from '../ethereum/catalog';
import { isHighFee } from '../ethereum/fees';
import { calculatePendingOutflow, findNextNonce, isHoldingNonce } from '../ethereum/transactionRecord';
import { buildRequest, getUnsignedTransaction } from '../ethereum/transactionRequest';
import {
  attemptRejected,
  attemptSigned,
  selectIsReplaceable,
  selectPendingTransactions,
  selectTransaction,
  selectWalletTransactions,
} from '../slices/transactionsSlice';
import { selectActiveWallet, selectWalletById } from '../slices/walletsSlice';
import { AppError } from '../utils/errors';
import { fetchBalances } from './balancesActions';

/** Simulates `intent` and gathers what `buildRequest` needs. With `replacesId`, it takes that record's nonce. */
export function estimateTransaction(intent, { walletId, replacesId = null } = {}) {
  return async (dispatch, getState, { chainApi }) => {
    const wallet = walletId ? selectWalletById(getState(), walletId) : selectActiveWallet(getState());
    const [gasEstimate, fees, { nonces }, balances] = await Promise.all([
      chainApi.estimateGas({ from: wallet.address, ...intent.call }),
      chainApi.fetchFees(),
      chainApi.fetchAccount(wallet.address),
      dispatch(fetchBalances(wallet)),
    ]);

    const transactions = selectWalletTransactions(getState(), wallet.id);
    const nonce = replacesId
      ? selectTransaction(getState(), replacesId).nonce
      : findNextNonce(nonces.pending, transactions);
    const replacedCaps = listAcceptedAttempts(transactions, nonce);
    const unminedTransactions = selectPendingTransactions(getState(), wallet.id).filter(
      transaction => transaction.nonce >= nonces.latest && transaction.nonce !== nonce,
    );
    const spendableWei = BigInt(balances[ETHER_ADDRESS]) - calculatePendingOutflow(unminedTransactions, ETHER_ADDRESS);
    return { walletId: wallet.id, replacesId, intent, nonce, gasEstimate, fees, replacedCaps, spendableWei };
  };
}

function listAcceptedAttempts(transactions, nonce) {
  return transactions
    .filter(transaction => transaction.nonce === nonce)
    .flatMap(transaction => transaction.attempts)
    .filter(attempt => !attempt.isRejected);
}

/** Resolves to the request for `intent`, ready for review. */
export function prepareTransaction(intent, { speed = 'normal', ...estimateOptions } = {}) {
  return async dispatch => buildRequest(await dispatch(estimateTransaction(intent, estimateOptions)), speed);
}

/**
 * Signs, stores and broadcasts `request`, and resolves to its record's id. It rejects only if nothing was sent: an
 * unknown broadcast result stays pending. Signatures are deterministic, so submitting a request twice sends it once.
 */
export function submitTransaction(request, signer) {
  return async (dispatch, getState, { config }) => {
    const { walletId, replacesId, nonce } = request;
    const attempt = await signRequest(request, signer, config.chainId);
    const id = replacesId ?? attempt.hash;

    const transactions = selectWalletTransactions(getState(), walletId);
    const finalTransactions = transactions.filter(transaction => transaction.isFinal);
    const submittedHashes = [...listAcceptedAttempts(transactions, nonce), ...finalTransactions].map(
      ({ hash }) => hash,
    );
    if (submittedHashes.includes(attempt.hash)) {
      return id;
    }
    if (replacesId) {
      assertReplaceable(getState(), replacesId);
    } else {
      assertNonceFree(transactions, nonce);
    }

    const { status, lastSeenAt } = selectTransaction(getState(), id) ?? {};
    dispatch(attemptSigned({ id, walletId, from: signer.address, nonce, attempt, signedAt: Date.now() }));
    try {
      await dispatch(storeAndBroadcast(attempt));
    } catch (error) {
      dispatch(attemptRejected({ id, hash: attempt.hash, previousState: { status, lastSeenAt } }));
      throw error;
    }
    return id;
  };
}

async function signRequest(request, signer, chainId) {
  if (isHighFee(request) && !request.isHighFeeConfirmed) {
    throw new AppError('high_fee_unconfirmed', 'The network fee is unusually high. Review it and try again.');
  }
  const rawTransaction = await signer.signTransaction(getUnsignedTransaction(request, chainId));
  const { intent, maxFeePerGas, maxPriorityFeePerGas, feeWei, maxFeeWei } = request;
  const hash = keccak256(rawTransaction);
  return { hash, rawTransaction, intent, maxFeePerGas, maxPriorityFeePerGas, feeWei, maxFeeWei, isRejected: false };
}

export function assertReplaceable(state, id) {
  if (!selectIsReplaceable(state, id)) {
    throw new AppError('not_replaceable', 'This transaction has already finished.');
  }
}

function assertNonceFree(transactions, nonce) {
  if (transactions.some(transaction => transaction.nonce === nonce && isHoldingNonce(transaction))) {
    throw new AppError('stale_nonce', 'Another transaction was just sent. Check Activity before you try again.');
  }
}

function storeAndBroadcast({ rawTransaction }) {
  return async (dispatch, getState, { chainApi, persistence }) => {
    try {
      // Only this slice: if another one's failure stopped the broadcast, a restart would still send the stored record.
      await persistence.save(['transactions']);
    } catch (cause) {
      throw new AppError('storage_failed', 'Nothing was sent: Koban couldn’t save to this phone. Free up some space.', {
        cause,
      });
    }
    try {
      await chainApi.broadcastTransaction(rawTransaction);
    } catch (error) {
      // After any other error the node may have the transaction, so tracking decides.
      if (isBroadcastRefusal(error)) {
        throw error;
      }
    }
  };
}
