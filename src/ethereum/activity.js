import { ZeroAddress } from 'ethers';
import { ETHER_ADDRESS, getToken } from './catalog';

/**
 * A row of Activity. It has a transaction record's fields; the kinds 'receive', 'redeem' and 'fill' come from the
 * server and have no nonce and no fee.
 */
const ENTRY_DEFAULTS = {
  status: 'confirmed',
  hash: null,
  from: null,
  to: null,
  fromToken: null,
  amountIn: null,
  feeWei: null,
  blockNumber: null,
  minedAt: null,
};

const REDEMPTION_STATUSES = { pending: 'pending', paid: 'confirmed', failed: 'failed' };

/** Returns the Activity entry for a transaction record or for the fields of an incoming event. */
export function createEntry(fields) {
  return { ...ENTRY_DEFAULTS, ...fields, timestamp: Date.parse(fields.minedAt ?? fields.createdAt) };
}

/** Returns the entries for what `wallet` received. A redemption or a fill replaces its own transfer. */
export function listIncomingEntries(wallet, { transfers, redemptions, orders }) {
  const payouts = [
    ...redemptions.filter(({ address }) => address === wallet.address).map(convertRedemption),
    ...orders.filter(({ maker, status }) => maker === wallet.address && status === 'filled').map(convertFill),
  ];
  const stipendHashes = new Set(redemptions.map(redemption => redemption.stipendTxHash).filter(Boolean));
  const receivedTransfers = excludeListedHashes(transfers, payouts)
    .map(transfer => ({ ...convertTransfer(transfer, payouts), isStipend: stipendHashes.has(transfer.hash) }))
    .filter(entry => BigInt(entry.amountOut) > 0n);

  return [...payouts, ...receivedTransfers].map(fields => createEntry({ ...fields, walletId: wallet.id }));
}

/** Merges both lists, newest first. A transaction replaces the transfers that it caused, such as a swap's output. */
export function mergeEntries(transactionEntries, incomingEntries) {
  return [...transactionEntries, ...excludeListedHashes(incomingEntries, transactionEntries)]
    .filter(hasKnownTokens)
    .reverse()
    .sort((first, second) => second.timestamp - first.timestamp);
}

function excludeListedHashes(items, listedItems) {
  const listedHashes = new Set(listedItems.map(({ hash }) => hash));
  return items.filter(({ hash }) => hash === null || !listedHashes.has(hash));
}

function convertRedemption({ id, kind, codeSuffix, tokenAddress, amount, status, txHash, createdAt }) {
  return {
    id: `redemption:${id}`,
    kind: 'redeem',
    status: REDEMPTION_STATUSES[status],
    failureReason: status === 'failed' ? 'payout_failed' : null,
    hash: txHash,
    toToken: tokenAddress,
    amountOut: amount,
    codeKind: kind,
    codeSuffix,
    createdAt,
  };
}

function convertFill({ id, srcToken, dstToken, srcAmount, dstAmount, fillTx, fillBlockNumber, filledAt }) {
  return {
    id: `order:${id}`,
    kind: 'fill',
    hash: fillTx,
    fromToken: srcToken,
    toToken: dstToken,
    amountIn: srcAmount,
    amountOut: dstAmount,
    blockNumber: fillBlockNumber,
    minedAt: filledAt,
  };
}

function convertTransfer({ id, hash, tokenAddress, from, amount, blockNumber, minedAt }, payouts) {
  // Ether from a contract has no log and so no hash. It is the block's total, which includes that block's fills.
  const filledWei = hash === null ? sumEtherPayouts(payouts, blockNumber) : 0n;
  const amountOut = (BigInt(amount) - filledWei).toString();
  const isMint = from === ZeroAddress;
  return {
    id: `transfer:${id}`,
    kind: 'receive',
    hash,
    from: isMint ? null : from,
    isMint,
    toToken: tokenAddress,
    amountOut,
    blockNumber,
    minedAt,
  };
}

function sumEtherPayouts(payouts, blockNumber) {
  return payouts
    .filter(payout => payout.toToken === ETHER_ADDRESS && payout.blockNumber === blockNumber)
    .reduce((sum, payout) => sum + BigInt(payout.amountOut), 0n);
}

/** A newer server can know tokens that this version of the app does not. */
function hasKnownTokens({ fromToken, toToken }) {
  return [fromToken, toToken].every(tokenAddress => !tokenAddress || getToken(tokenAddress));
}
