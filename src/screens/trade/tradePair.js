import { ETHER, getToken, getTokenBySymbol } from '../../ethereum/catalog';

const USDC = getTokenBySymbol('USDC');

export function createDefaultPair(srcToken) {
  return { srcToken, dstToken: srcToken.priceId === ETHER.priceId ? USDC : ETHER };
}

export function flipPair({ srcToken, dstToken }) {
  return { srcToken: dstToken, dstToken: srcToken };
}

/** Sets `side`, 'srcToken' or 'dstToken', to `token`. Choosing the other side's token flips the pair. */
export function replacePairToken(pair, side, token) {
  const nextPair = { ...pair, [side]: token };
  return nextPair.srcToken === nextPair.dstToken ? flipPair(pair) : nextPair;
}

/** Applies the route parameters `srcToken` and `dstToken`, which are optional addresses. */
export function applyPairParams(pair, { srcToken, dstToken }) {
  const pairWithSrc = srcToken ? replacePairToken(pair, 'srcToken', getToken(srcToken)) : pair;
  return dstToken ? replacePairToken(pairWithSrc, 'dstToken', getToken(dstToken)) : pairWithSrc;
}
