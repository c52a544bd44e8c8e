import { ETHER, getTokenBySymbol } from '../src/ethereum/catalog';
import { getPoolTokenAddress } from '../src/ethereum/swapValidation';

export function createHop(srcToken, dstToken, { protocol = 'v3', fee = 500 } = {}) {
  return {
    protocol,
    fee,
    srcToken: getPoolTokenAddress(srcToken.address),
    dstToken: getPoolTokenAddress(dstToken.address),
  };
}

/** Returns a quote with one route, by default 1 ETH for 2,900 USDC. Tokens are catalog entries and amounts bigints. */
export function createQuote({
  srcToken = ETHER,
  dstToken = getTokenBySymbol('USDC'),
  srcAmount = 1_000_000_000_000_000_000n,
  dstAmount = 2_900_000_000n,
  hops = [createHop(srcToken, dstToken)],
  ...fields
} = {}) {
  const amounts = { srcAmount: String(srcAmount), dstAmount: String(dstAmount) };
  return {
    srcToken: srcToken.address,
    dstToken: dstToken.address,
    ...amounts,
    routes: [{ ...amounts, hops }],
    priceImpactBps: 3,
    gasEstimate: 135_000,
    blockNumber: 100,
    requestedAt: Date.now(),
    ...fields,
  };
}
