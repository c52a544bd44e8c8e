import { getElapsedMs } from '../utils/clock';
import { ETHER_ADDRESS } from './catalog';
import { getAttemptFields, getCurrentAttempt, isUnsettled, UNMINED_FIELDS } from './transactionRecord';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

export const DROP_TIMEOUT_MS = 30 * MINUTE_MS;
// Behind a load balancer, the node that reports a used nonce can be a block ahead of the one asked for the receipt.
export const NODE_LAG_TOLERANCE_MS = 15_000;
// Nodes prune old receipts: reth with --full after 33 hours, geth after 326 days.
export const RECEIPT_RETENTION_MS = 24 * HOUR_MS;

/**
 * Returns the changes to a record that follow from the node's answers.
 *
 * `nonces` must be read before `lookups`, which holds one GET /tx result per attempt. In the opposite order, a
 * transaction mined between the two reads would appear to have lost its nonce.
 */
export function resolveStatus(transaction, { nonces, lookups, now }) {
  const checkedAt = refreshTimestamp(transaction.checkedAt, now, HOUR_MS);
  const minedLookup = lookups.find(lookup => lookup.receipt);
  if (minedLookup) {
    const timestamps = hasReceipt(transaction) ? {} : { lastSeenAt: now, nonceUsedAt: now };
    return { ...resolveMined(transaction, minedLookup), ...timestamps, checkedAt };
  }
  if (nonces.latest > transaction.nonce) {
    return resolveUsedNonce(transaction, (nonces.finalized ?? 0) > transaction.nonce, now);
  }
  return { ...resolveUnusedNonce(transaction, lookups, now), checkedAt };
}

/** Keeps a timestamp that is within `resolutionMs` of `now`, because any change rewrites the stored history. */
function refreshTimestamp(timestamp, now, resolutionMs) {
  return getElapsedMs(timestamp, now) < resolutionMs ? timestamp : now;
}

function hasReceipt(transaction) {
  return transaction.blockNumber !== null;
}

export function isPastDropTimeout(transaction, now) {
  return getElapsedMs(transaction.lastSeenAt, now) >= DROP_TIMEOUT_MS;
}

function resolveUnusedNonce(transaction, lookups, now) {
  const currentAttempt = getCurrentAttempt(transaction);
  const changes = {
    ...UNMINED_FIELDS,
    ...getAttemptFields(currentAttempt ?? transaction.attempts[0]),
    nonceUsedAt: null,
  };
  if (lookups.some(lookup => lookup.status === 'pending')) {
    return { ...changes, status: 'pending', lastSeenAt: refreshTimestamp(transaction.lastSeenAt, now, MINUTE_MS) };
  }
  if (!currentAttempt) {
    return { ...changes, status: 'failed', failureReason: 'rejected' };
  }
  return { ...changes, status: isPastDropTimeout(transaction, now) ? 'dropped' : 'pending' };
}

/** The nonce is used, and the node has no receipt for any attempt. */
function resolveUsedNonce(transaction, isFinal, now) {
  const nonceUsedAt = transaction.nonceUsedAt ?? now;
  if (transaction.failureReason === 'rejected') {
    return { nonceUsedAt, isFinal };
  }
  const mayBePruned = getElapsedMs(transaction.checkedAt, now) > RECEIPT_RETENTION_MS;
  if (isFinal && mayBePruned) {
    return { status: isUnsettled(transaction) ? 'unknown' : transaction.status, nonceUsedAt, isFinal };
  }
  // Either a reorganization replaced it or this node lacks its receipt. "Failed" would invite a second payment.
  if (hasReceipt(transaction)) {
    return isFinal ? { ...UNMINED_FIELDS, status: 'unknown', isFinal } : {};
  }
  if (!isFinal && getElapsedMs(nonceUsedAt, now) < NODE_LAG_TOLERANCE_MS) {
    return { nonceUsedAt };
  }
  return { ...UNMINED_FIELDS, status: 'failed', failureReason: 'replaced', nonceUsedAt, isFinal };
}

function resolveMined(transaction, { hash, status, receipt }) {
  const attempt = transaction.attempts.find(candidate => candidate.hash === hash);
  const failureReason = findFailureReason(attempt.intent, transaction.from, status, receipt);
  return {
    ...getAttemptFields(attempt),
    ...(failureReason ? {} : readAmounts(attempt.intent, transaction.from, receipt)),
    status: failureReason ? 'failed' : 'confirmed',
    failureReason,
    revertCode: receipt.failure?.code ?? null,
    feeWei: receipt.feeWei,
    blockNumber: receipt.blockNumber,
    minedAt: receipt.minedAt,
    isFinal: receipt.isFinalized,
  };
}

function findFailureReason(intent, sender, status, receipt) {
  if (intent.isCancellation) {
    return 'cancelled';
  }
  if (status === 'failed') {
    return 'reverted';
  }
  // Some tokens return false instead of reverting, which leaves a successful receipt without a Transfer log.
  if (isTokenSend(intent) && sumTransfers(receipt, intent.fromToken, 'from', sender) === 0n) {
    return 'no_transfer';
  }
  return null;
}

function readAmounts(intent, sender, receipt) {
  const { kind, fromToken, toToken } = intent;
  const sentAmount = sumTransfers(receipt, fromToken, 'from', sender);
  if (isTokenSend(intent)) {
    return { amountIn: sentAmount.toString() };
  }
  if (kind !== 'swap') {
    return {};
  }

  const refundedAmount = sumTransfers(receipt, fromToken, 'to', sender);
  const amountIn = fromToken === ETHER_ADDRESS ? receipt.wrappedWei : sentAmount - refundedAmount;
  const amountOut = toToken === ETHER_ADDRESS ? receipt.unwrappedWei : sumTransfers(receipt, toToken, 'to', sender);
  return { amountIn: amountIn.toString(), amountOut: amountOut.toString() };
}

function isTokenSend(intent) {
  return intent.kind === 'send' && intent.fromToken !== ETHER_ADDRESS;
}

/** Sums the receipt's transfers of `tokenAddress` whose `direction` field, 'from' or 'to', is `address`. */
function sumTransfers(receipt, tokenAddress, direction, address) {
  return receipt.transfers
    .filter(transfer => transfer.tokenAddress === tokenAddress && transfer[direction] === address)
    .reduce((sum, transfer) => sum + BigInt(transfer.amount), 0n);
}
