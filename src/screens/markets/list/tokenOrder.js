import { TOKENS } from '../../../ethereum/catalog';
import { getChangeColor } from '../../../utils/format';
import { searchTokens } from '../../../utils/searchTokens';

/** A sort is `{ column, isAscending }`, or null for the catalog's order. */
export const DEFAULT_SORTS = {
  all: null,
  gainers: { column: 'change24h', isAscending: false },
  losers: { column: 'change24h', isAscending: true },
};

// By color, so that a change which displays as 0.00% is neither a gain nor a loss.
const CATEGORY_FILTERS = {
  all: () => true,
  gainers: quote => getChangeColor(quote?.change24h) === 'positive',
  losers: quote => getChangeColor(quote?.change24h) === 'negative',
};

/** Returns the sort after a press on `column`: its natural direction, then the reverse, then the default. */
export function getNextSort(sort, column, defaultSort) {
  const isFirstAscending = column === defaultSort?.column ? defaultSort.isAscending : column === 'name';
  if (sort?.column !== column) return { column, isAscending: isFirstAscending };
  return sort.isAscending === isFirstAscending ? { column, isAscending: !isFirstAscending } : defaultSort;
}

function sortTokens(tokens, prices, { column, isAscending }) {
  const getValue = token => (column === 'name' ? token.symbol.toLowerCase() : prices[token.priceId]?.[column]);
  const compareAscending = (left, right) =>
    Number(getValue(left) > getValue(right)) - Number(getValue(left) < getValue(right));

  const sortedTokens = tokens
    .filter(token => getValue(token) != null)
    .sort((left, right) => (isAscending ? compareAscending(left, right) : compareAscending(right, left)));
  return [...sortedTokens, ...tokens.filter(token => getValue(token) == null)];
}

/** Returns the tokens of a Markets list. Tokens without a value in the sorted column come last in both directions. */
export function listMarketTokens({ category, query, sort, prices }) {
  const tokens = searchTokens(TOKENS, query).filter(token => CATEGORY_FILTERS[category](prices[token.priceId]));
  return sort ? sortTokens(tokens, prices, sort) : tokens;
}
