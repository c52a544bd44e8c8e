import { ETHER, getTokenBySymbol, WETH } from '../../ethereum/catalog';
import { applyPairParams, createDefaultPair, replacePairToken } from './tradePair';

const [USDC, LINK] = ['USDC', 'LINK'].map(getTokenBySymbol);
const ETHER_FOR_USDC = { srcToken: ETHER, dstToken: USDC };

test('the default pair for WETH is a swap and not an unwrap', () => {
  expect(createDefaultPair(WETH)).toEqual({ srcToken: WETH, dstToken: USDC });
});

test('choosing the token of the other side flips the pair', () => {
  expect(replacePairToken(ETHER_FOR_USDC, 'dstToken', ETHER)).toEqual({ srcToken: USDC, dstToken: ETHER });
});

test('route parameters that name one side keep the other', () => {
  expect(applyPairParams(ETHER_FOR_USDC, { dstToken: LINK.address })).toEqual({ srcToken: ETHER, dstToken: LINK });
});
