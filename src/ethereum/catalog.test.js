import { getAddress } from 'ethers';
import { TOKEN_LOGOS } from '../../assets/tokens';
import { CONTRACTS, ETHER, getToken, TOKENS, WETH } from './catalog';

test('lists more than 70 swappable tokens besides ether', () => {
  expect(TOKENS.filter(token => token.swappable && token !== ETHER).length).toBeGreaterThan(70);
});

test.each(['address', 'symbol'])('has no duplicate %s', fieldName => {
  expect(new Set(TOKENS.map(token => token[fieldName].toLowerCase())).size).toBe(TOKENS.length);
});

test('has only checksummed addresses', () => {
  const addresses = [...TOKENS.map(token => token.address), ...Object.values(CONTRACTS)];

  expect(addresses.filter(address => address !== getAddress(address.toLowerCase()))).toEqual([]);
});

test('bundles a logo for every token', () => {
  expect(TOKENS.filter(token => !TOKEN_LOGOS[token.logoUrl])).toEqual([]);
});

test('gives ether and WETH one price', () => {
  expect(WETH.priceId).toBe(ETHER.priceId);
});

test('finds a token by its address in any letter case', () => {
  expect(getToken(CONTRACTS.weth.toLowerCase())).toBe(WETH);
});
