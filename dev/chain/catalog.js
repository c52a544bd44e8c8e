const { contracts: CONTRACTS, feeds: FEEDS } = require('../../server/koban/catalog/contracts.json');
const TOKENS = require('../../server/koban/catalog/tokens.json');

function getTokenBySymbol(symbol) {
  const token = TOKENS.find(candidate => candidate.symbol === symbol);
  if (!token) {
    throw new Error(`symbol ${symbol} is not in the catalog`);
  }
  return token;
}

const ETHER_ADDRESS = getTokenBySymbol('ETH').address;

module.exports = { CONTRACTS, ETHER_ADDRESS, FEEDS, TOKENS, getTokenBySymbol };
