const { TOKENS } = require('../../dev/chain/catalog');
const { startStack } = require('../../dev/stack/startStack');

/** Seeding candles is slow, so only the first ERC-20s in Markets and the one with the lowest price have a history. */
const HISTORY_SYMBOLS = [...TOKENS.slice(1, 21).map(token => token.symbol), 'ELON'];

/** Starts one temporary stack for the whole run, and passes its addresses to the fixtures. */
module.exports = async function setUpStack() {
  const { urls, serverEnv, failure, stop } = await startStack({ historySymbols: HISTORY_SYMBOLS });
  failure.then(error => console.error(error.message));
  process.env.KOBAN_STACK = JSON.stringify({ urls, serverEnv });
  return stop;
};
