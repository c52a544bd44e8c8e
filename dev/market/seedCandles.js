const { execFile } = require('node:child_process');
const path = require('node:path');
const { promisify } = require('node:util');
const { getTokenBySymbol } = require('../chain/catalog');
const { EXCHANGE_RATES, MARKETS } = require('../chain/markets');
const { PYTHON_EXECUTABLE, SERVER_DIRECTORY } = require('../paths');

const SCRIPT_PATH = path.join(__dirname, 'seed_candles.py');

function sumPoolDepths(symbol) {
  return Object.entries(MARKETS)
    .flatMap(([baseSymbol, { pools }]) => pools.filter(pool => [baseSymbol, pool.quoteSymbol].includes(symbol)))
    .reduce((total, pool) => total + pool.depthUsd, 0);
}

/**
 * Gives `symbols` (ether is WETH) a made-up price history that ends at their prices on `chain`: a year at first, and
 * on later calls the time since their last candle.
 */
async function seedCandles({ databaseUrl, chain, symbols = Object.keys(MARKETS) }) {
  const tokens = await Promise.all(
    symbols.map(async symbol => ({
      priceId: getTokenBySymbol(symbol).priceId,
      priceUsd: await chain.getPrice(symbol),
      isPegged: MARKETS[symbol].isPegged,
      depthUsd: sumPoolDepths(symbol),
    })),
  );
  const blockNumber = await chain.provider.getBlockNumber();

  const execution = promisify(execFile)(PYTHON_EXECUTABLE, [SCRIPT_PATH], { cwd: SERVER_DIRECTORY });
  execution.child.stdin.end(JSON.stringify({ databaseUrl, blockNumber, exchangeRates: EXCHANGE_RATES, tokens }));
  await execution;
}

module.exports = { seedCandles };
