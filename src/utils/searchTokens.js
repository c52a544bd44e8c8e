const NO_MATCH = -1;
const MIN_ADDRESS_QUERY_LENGTH = 4;

function rankMatch(token, query) {
  const symbol = token.symbol.toLowerCase();
  const name = token.name.toLowerCase();
  const isAddressMatch = query.length >= MIN_ADDRESS_QUERY_LENGTH && token.address.toLowerCase().startsWith(query);
  if (symbol === query || isAddressMatch) return 0;
  if (symbol.startsWith(query) || name.startsWith(query)) return 1;
  if (symbol.includes(query) || name.includes(query)) return 2;
  return NO_MATCH;
}

/** Returns the `tokens` whose symbol, name or address matches `text`, best match first. */
export function searchTokens(tokens, text) {
  const query = text.trim().toLowerCase().replace(/\s+/g, ' ').replace(/^\$/, '');
  if (!query) return tokens;
  return tokens
    .map(token => ({ token, rank: rankMatch(token, query) }))
    .filter(({ rank }) => rank !== NO_MATCH)
    .sort((left, right) => left.rank - right.rank)
    .map(({ token }) => token);
}
