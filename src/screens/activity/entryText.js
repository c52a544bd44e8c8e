import { CONTRACTS, getToken } from '../../ethereum/catalog';
import { isBeingCancelled } from '../../ethereum/transactionRecord';
import { shortenHex } from '../../utils/format';
import { formatAmountWithSymbol, isRevocation, isUnlimitedApproval } from '../../utils/transactionText';

const TITLES = {
  send: { name: 'Send', pending: 'Sending', confirmed: 'Sent' },
  receive: { name: 'Receive', confirmed: 'Received' },
  swap: { name: 'Swap', pending: 'Swapping', confirmed: 'Swapped' },
  wrap: { name: 'Wrap', pending: 'Wrapping', confirmed: 'Wrapped' },
  unwrap: { name: 'Unwrap', pending: 'Unwrapping', confirmed: 'Unwrapped' },
  approve: { name: 'Approval', pending: 'Approving', confirmed: 'Approved' },
  revoke: { name: 'Revoke approval', pending: 'Revoking', confirmed: 'Approval revoked' },
  cancelOrder: { name: 'Cancel order', pending: 'Cancelling order', confirmed: 'Order cancelled' },
  fill: { name: 'Limit order', confirmed: 'Limit order filled' },
  gift: { name: 'Gift card', confirmed: 'Gift card redeemed' },
  promo: { name: 'Promo code', confirmed: 'Promo code claimed' },
};

const BADGES = {
  pending: { label: 'Pending', tone: 'warning' },
  cancelling: { label: 'Cancelling', tone: 'warning' },
  confirmed: { label: 'Confirmed', tone: 'positive' },
  dropped: { label: 'Dropped', tone: 'negative' },
  failed: { label: 'Failed', tone: 'negative' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  unknown: { label: 'Result unknown', tone: 'neutral' },
  replaced: { label: 'Replaced', tone: 'neutral' },
};

function getTitles(entry) {
  return TITLES[isRevocation(entry) ? 'revoke' : (entry.codeKind ?? entry.kind)];
}

/** Names the entry's kind, whatever its status. */
export function getEntryName(entry) {
  return getTitles(entry).name;
}

export function getEntryTitle(entry) {
  const title = getTitles(entry)[entry.status] ?? getEntryName(entry);
  // A badge takes the amount's position in the row until the entry is confirmed.
  const includesAmount = entry.kind === 'send' && entry.status !== 'confirmed';
  return includesAmount ? `${title} ${formatAmountWithSymbol(entry.amountIn, entry.fromToken)}` : title;
}

export function getEntrySubtitle(entry, addressNames) {
  const getName = address => addressNames.get(address) ?? shortenHex(address);
  switch (entry.kind) {
    case 'send':
      return `To ${getName(entry.to)}`;
    case 'receive':
      if (entry.isStipend) return 'Gift for network fees';
      if (entry.isMint) return 'Newly issued';
      return entry.from ? `From ${getName(entry.from)}` : 'From an unknown sender';
    case 'approve':
      return entry.to === CONTRACTS.swapRouter02 ? 'For swaps' : 'For limit orders';
    case 'redeem':
      return `Code ending ${entry.codeSuffix}`;
    default: {
      const source =
        entry.status === 'confirmed'
          ? getToken(entry.fromToken).symbol
          : formatAmountWithSymbol(entry.amountIn, entry.fromToken);
      return `${source} for ${getToken(entry.toToken).symbol}`;
    }
  }
}

/** Returns `{ text, color }` for the entry's main amount. Only an amount that has moved carries a sign. */
export function getEntryAmount(entry) {
  const isConfirmed = entry.status === 'confirmed';
  if (entry.amountOut !== null) {
    const amount = formatAmountWithSymbol(entry.amountOut, entry.toToken);
    return isConfirmed ? { text: `+${amount}`, color: 'positive' } : { text: amount, color: 'text' };
  }

  const { symbol } = getToken(entry.fromToken);
  if (isRevocation(entry)) {
    return { text: symbol, color: 'text' };
  }
  if (isUnlimitedApproval(entry)) {
    return { text: `Unlimited ${symbol}`, color: 'text' };
  }
  const sign = isConfirmed && entry.kind === 'send' ? '−' : '';
  return { text: `${sign}${formatAmountWithSymbol(entry.amountIn, entry.fromToken)}`, color: 'text' };
}

export function getEntryBadge(entry) {
  if (entry.attempts && isBeingCancelled(entry)) {
    return BADGES.cancelling;
  }
  return BADGES[entry.failureReason] ?? BADGES[entry.status];
}
