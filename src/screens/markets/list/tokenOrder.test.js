import { DEFAULT_SORTS, getNextSort, listMarketTokens } from './tokenOrder';

const PRICES = {
  wbtc: { price: 90_000, change24h: -1 },
  link: { price: 14, change24h: 0.004 },
  uni: { price: 8, change24h: -3 },
  aave: { price: 190, change24h: 2 },
};

function listSymbols(category, sort = DEFAULT_SORTS[category]) {
  return listMarketTokens({ category, query: '', sort, prices: PRICES }).map(token => token.symbol);
}

test.each([
  [{ column: 'price', isAscending: true }, ['UNI', 'LINK', 'AAVE', 'WBTC']],
  [{ column: 'price', isAscending: false }, ['WBTC', 'AAVE', 'LINK', 'UNI']],
  [{ column: 'change24h', isAscending: false }, ['AAVE', 'LINK', 'WBTC', 'UNI']],
])('sorting by %j puts tokens without a price last', (sort, expectedSymbols) => {
  expect(listSymbols('all', sort).slice(0, 4)).toEqual(expectedSymbols);
});

test('sorting by name ignores letter case', () => {
  const symbols = listSymbols('all', { column: 'name', isAscending: true });

  expect(symbols.indexOf('wstETH')).toBeLessThan(symbols.indexOf('YFI'));
});

test('Gainers leaves out a change that displays as zero', () => {
  expect(listSymbols('gainers')).toEqual(['AAVE']);
});

test('Losers starts with the largest loss', () => {
  expect(listSymbols('losers')).toEqual(['UNI', 'WBTC']);
});

test('presses on a column sort descending, ascending and then by default', () => {
  const firstSort = getNextSort(null, 'price', null);
  const secondSort = getNextSort(firstSort, 'price', null);

  expect([firstSort.isAscending, secondSort.isAscending, getNextSort(secondSort, 'price', null)]).toEqual([
    false,
    true,
    null,
  ]);
});
