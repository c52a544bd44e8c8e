import { createHop, createQuote } from '../../test/quotes';
import { ETHER, getTokenBySymbol, WETH } from './catalog';
import { validateQuote } from './swapValidation';

const [USDC, DAI, LINK, UNI] = ['USDC', 'DAI', 'LINK', 'UNI'].map(getTokenBySymbol);
const UNLISTED_TOKEN = { address: '0x1111111111111111111111111111111111111111' };
const REQUEST = { srcToken: ETHER.address, dstToken: USDC.address, srcAmount: '100' };

function createResponse(fields) {
  return createQuote({ srcAmount: 100n, dstAmount: 300n, ...fields });
}

function createPath(...tokens) {
  return tokens.slice(1).map((token, index) => createHop(tokens[index], token));
}

function createRoute(srcAmount, dstAmount) {
  return { srcAmount, dstAmount, hops: createPath(WETH, DAI, USDC) };
}

test('accepts a split through catalog tokens', () => {
  const quote = createResponse({ routes: [createRoute('60', '200'), createRoute('40', '100')] });

  expect(() => validateQuote(quote, REQUEST)).not.toThrow();
});

test.each([
  ['another source token', { srcToken: WETH }],
  ['another destination token', { dstToken: DAI }],
  ['another amount', { srcAmount: 101n }],
  ['no output', { dstAmount: 0n }],
  ['no price impact', { priceImpactBps: null }],
  ['no route', { routes: [] }],
  ['a route with no hop', { hops: [] }],
  ['a route that starts at another token', { hops: createPath(DAI, USDC) }],
  ['a route that ends at another token', { hops: createPath(WETH, DAI) }],
  ['a gap between hops', { hops: [createHop(WETH, DAI), createHop(LINK, USDC)] }],
  ['a token outside the catalog', { hops: createPath(WETH, UNLISTED_TOKEN, USDC) }],
  ['a repeated token', { hops: createPath(WETH, USDC, DAI, USDC) }],
  ['four hops', { hops: createPath(WETH, DAI, LINK, UNI, USDC) }],
  ['an unknown protocol', { hops: [createHop(WETH, USDC, { protocol: 'v4' })] }],
  ['an unknown fee tier', { hops: [createHop(WETH, USDC, { fee: 999_999 })] }],
  ['inputs above the amount', { routes: [createRoute('60', '200'), createRoute('41', '100')] }],
  ['outputs above the total', { routes: [createRoute('60', '200'), createRoute('40', '101')] }],
  ['a route with no input', { routes: [createRoute('100', '200'), createRoute('0', '100')] }],
  ['a negative input', { routes: [createRoute('150', '200'), createRoute('-50', '100')] }],
])('rejects a quote with %s', (description, fields) => {
  expect(() => validateQuote(createResponse(fields), REQUEST)).toThrow('safety check');
});

test('rejects a wrap that is not one to one', () => {
  const quote = createResponse({ dstToken: WETH, dstAmount: 99n, routes: [] });

  expect(() => validateQuote(quote, { ...REQUEST, dstToken: WETH.address })).toThrow('safety check');
});
