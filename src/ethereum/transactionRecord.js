import { ETHER_ADDRESS } from './catalog';

/**
 * One signature for a record's nonce. Any attempt may be mined, so all of them are tracked.
 *
 * @typedef {object} Attempt
 * @property {string} hash
 * @property {string} rawTransaction
 * @property {import('./intents').Intent} intent
 * @property {string} maxFeePerGas
 * @property {string} maxPriorityFeePerGas
 * @property {string} feeWei
 * @property {string} maxFeeWei
 * @property {boolean} isRejected The node refused the broadcast.
 */

/** The fields of a record that no receipt has settled. */
export const UNMINED_FIELDS = { blockNumber: null, minedAt: null, failureReason: null, revertCode: null };

const SPENDING_KINDS = ['send', 'swap', 'unwrap'];

/** Returns the newest attempt that the node did not refuse, or undefined. */
export function getCurrentAttempt(transaction) {
  return transaction.attempts.filter(attempt => !attempt.isRejected).pop();
}

/** Returns the fields that a record shows while `attempt` is its current or its mined attempt. */
export function getAttemptFields({ hash, feeWei, intent }) {
  const { kind, fromToken, toToken, amountIn, amountOut, to } = intent;
  return { hash, feeWei, kind, fromToken, toToken, amountIn, amountOut, to };
}

export function isBeingCancelled(transaction) {
  return isUnsettled(transaction) && Boolean(getCurrentAttempt(transaction)?.intent.isCancellation);
}

export function isUnsettled(transaction) {
  return transaction.status === 'pending' || transaction.status === 'dropped';
}

/** Whether the record reserves its nonce. A dropped or rejected one does not, and the node counts a final one. */
export function isHoldingNonce(transaction) {
  return transaction.status === 'pending' || (transaction.nonceUsedAt !== null && !transaction.isFinal);
}

/**
 * Returns the lowest free nonce. `pendingNonce` omits transactions in a private relay, so local records count too.
 * Reusing a dropped record's nonce closes the gap and invalidates the dropped signature.
 */
export function findNextNonce(pendingNonce, walletTransactions) {
  const heldNonces = new Set(walletTransactions.filter(isHoldingNonce).map(transaction => transaction.nonce));
  let nonce = pendingNonce;
  while (heldNonces.has(nonce)) {
    nonce += 1;
  }
  return nonce;
}

/** Whether `transaction` may be sped up, retried or cancelled: its nonce is unused and no newer record has taken it. */
export function isReplaceable(transaction, walletTransactions) {
  if (!isUnsettled(transaction) || transaction.nonceUsedAt !== null) {
    return false;
  }
  const newestForNonce = walletTransactions
    .filter(other => other.nonce === transaction.nonce && getCurrentAttempt(other))
    .pop();
  return newestForNonce?.id === transaction.id;
}

/** Returns the most that `pendingTransactions` can take from the balance of `tokenAddress`, fees included. */
export function calculatePendingOutflow(pendingTransactions, tokenAddress) {
  return pendingTransactions
    .map(getCurrentAttempt)
    .filter(Boolean)
    .reduce((outflow, attempt) => outflow + calculateOutflow(attempt, tokenAddress), 0n);
}

function calculateOutflow({ intent, maxFeeWei }, tokenAddress) {
  if (tokenAddress === ETHER_ADDRESS) {
    return BigInt(intent.call.value) + BigInt(maxFeeWei);
  }
  const spendsToken = intent.fromToken === tokenAddress && SPENDING_KINDS.includes(intent.kind);
  return spendsToken && !intent.isCancellation ? BigInt(intent.amountIn) : 0n;
}
