import { AppError } from '../utils/errors';
import { ETHER_ADDRESS, getToken, WETH } from './catalog';

const MAX_ROUTE_COUNT = 3;
const MAX_HOP_COUNT = 3;
const POSITIVE_INTEGER_PATTERN = /^[1-9]\d*$/;
const FEES_BY_PROTOCOL = new Map([
  ['v2', [3_000]],
  ['v3', [100, 500, 3_000, 10_000]],
]);

/** Returns the ERC-20 that pools hold for the token at `address`. */
export function getPoolTokenAddress(address) {
  return address === ETHER_ADDRESS ? WETH.address : address;
}

/** Throws unless the server's `quote` swaps exactly what `request` asked for, through catalog tokens only. */
export function validateQuote(quote, request) {
  const isValid =
    quote.srcToken === request.srcToken &&
    quote.dstToken === request.dstToken &&
    quote.srcAmount === request.srcAmount &&
    POSITIVE_INTEGER_PATTERN.test(quote.dstAmount) &&
    Number.isSafeInteger(quote.priceImpactBps) &&
    Number.isSafeInteger(quote.gasEstimate) &&
    hasValidRoutes(quote);
  if (!isValid) {
    throw new AppError('invalid_quote', 'This quote failed Koban’s safety check, so it was not used. Try again.');
  }
}

function hasValidRoutes({ srcToken, dstToken, srcAmount, dstAmount, routes }) {
  const firstToken = getPoolTokenAddress(srcToken);
  const lastToken = getPoolTokenAddress(dstToken);
  if (firstToken === lastToken) {
    return routes.length === 0 && dstAmount === srcAmount;
  }
  return (
    routes.length <= MAX_ROUTE_COUNT &&
    routes.every(route => isValidPath(route.hops, firstToken, lastToken)) &&
    isPartition(
      routes.map(route => route.srcAmount),
      srcAmount,
    ) &&
    isPartition(
      routes.map(route => route.dstAmount),
      dstAmount,
    )
  );
}

function isValidPath(hops, firstToken, lastToken) {
  const tokens = [firstToken, ...hops.map(hop => hop.dstToken)];
  return (
    hops.length <= MAX_HOP_COUNT &&
    hops.every(
      (hop, index) => hop.srcToken === tokens[index] && FEES_BY_PROTOCOL.get(hop.protocol)?.includes(hop.fee),
    ) &&
    tokens[hops.length] === lastToken &&
    tokens.every(isPoolToken) &&
    new Set(tokens).size === tokens.length
  );
}

function isPoolToken(address) {
  const token = getToken(address);
  return token?.address === address && token.swappable && address !== ETHER_ADDRESS;
}

/** Parts must be positive: the router reads an input of zero as its own whole balance. */
function isPartition(parts, total) {
  return (
    parts.every(part => POSITIVE_INTEGER_PATTERN.test(part)) &&
    parts.reduce((sum, part) => sum + BigInt(part), 0n) === BigInt(total)
  );
}
