import { TOKENS, getTokenBySymbol } from '../ethereum/catalog';
import { searchTokens } from './searchTokens';

const USDC = getTokenBySymbol('USDC');

test.each(['usdc', ' UsDc ', '$USDC', USDC.name.toUpperCase(), USDC.address.toLowerCase()])(
  'finds USDC by %p',
  query => {
    expect(searchTokens(TOKENS, query)[0]).toBe(USDC);
  },
);

test('ranks the exact symbol first for every token', () => {
  const firstResults = TOKENS.map(token => searchTokens(TOKENS, token.symbol)[0]);

  expect(firstResults).toEqual(TOKENS);
});

test('treats regular expression characters as text', () => {
  expect(searchTokens(TOKENS, '.*(')).toEqual([]);
});
