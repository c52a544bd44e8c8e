const { setTimeout: sleep } = require('node:timers/promises');

const { buildPriceTransaction } = require('./chainClient');
const { EXCHANGE_RATES, MARKETS } = require('./markets');

const POLL_INTERVAL_MS = 250;
const BASE_FEE_WEI = 1_000_000_000;
const FEED_INTERVAL_BLOCKS = 1800;
/** The largest relative price change of one simulated trade. */
const MAX_STEP = { busy: 0.0004, quiet: 0.002 };
/** The share of the distance to its anchor that a price recovers with each trade. */
const MEAN_REVERSION = 0.002;
const HOLD_TOLERANCE = 0.00001;

const BUSY_SYMBOLS = ['ETH', 'WBTC', 'LINK'];
const QUIET_SYMBOLS = Object.keys(MARKETS).filter(
  symbol => symbol !== 'WETH' && !MARKETS[symbol].isPegged && !BUSY_SYMBOLS.includes(symbol),
);

function pickRandomSymbols(symbols, drawCount) {
  return new Set(Array.from({ length: drawCount }, () => symbols[Math.floor(Math.random() * symbols.length)]));
}

/**
 * Prepares each next block of `chain`: it keeps the base fee from decaying to zero, refreshes the feeds and, if
 * `isTrading`, moves a few prices by a random walk around their anchors.
 */
function startSimulator(chain, { isTrading }) {
  const anchorPrices = new Map(Object.entries(MARKETS).map(([symbol, { priceUsd }]) => [symbol, priceUsd]));
  anchorPrices.set('ETH', MARKETS.WETH.priceUsd);
  const heldPrices = new Map();
  let isStopped = false;

  async function movePrices(symbols, maxStep) {
    for (const symbol of symbols) {
      const price = await chain.getPrice(symbol);
      const step = maxStep * (2 * Math.random() - 1) + MEAN_REVERSION * Math.log(anchorPrices.get(symbol) / price);
      if (!heldPrices.has(symbol)) {
        await chain.submitTransaction(buildPriceTransaction(symbol, price * Math.exp(step)));
      }
    }
  }

  async function restoreHeldPrices() {
    for (const symbol of heldPrices.keys()) {
      const price = await chain.getPrice(symbol);
      const heldPrice = heldPrices.get(symbol);
      if (Math.abs(price / heldPrice - 1) > HOLD_TOLERANCE) {
        await chain.submitTransaction(buildPriceTransaction(symbol, heldPrice));
      }
    }
  }

  async function prepareNextBlock(blockNumber) {
    await chain.provider.send('anvil_setNextBlockBaseFeePerGas', [BASE_FEE_WEI]);
    if (blockNumber % FEED_INTERVAL_BLOCKS === 0) {
      await chain.setExchangeRates(EXCHANGE_RATES);
    }
    if (isTrading) {
      await movePrices(pickRandomSymbols(BUSY_SYMBOLS, 1), MAX_STEP.busy);
      await movePrices(pickRandomSymbols(QUIET_SYMBOLS, 3), MAX_STEP.quiet);
    }
    await restoreHeldPrices();
  }

  async function followBlocks() {
    let previousBlockNumber = null;
    while (!isStopped) {
      const blockNumber = await chain.provider.getBlockNumber();
      if (blockNumber !== previousBlockNumber) {
        await prepareNextBlock(blockNumber);
        previousBlockNumber = blockNumber;
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }

  const finished = followBlocks();

  return {
    heldPrices,
    /** Resolves to the error that ends the simulator, as in `startProcess`. */
    failure: new Promise(resolve => finished.catch(resolve)),

    /** Moves `symbol` to `priceUsd` and keeps it there until `releasePrice`. */
    async holdPrice(symbol, priceUsd) {
      anchorPrices.set(symbol, priceUsd);
      heldPrices.set(symbol, priceUsd);
      await chain.setPrice(symbol, priceUsd);
    },

    releasePrice(symbol) {
      heldPrices.delete(symbol);
    },

    stop() {
      isStopped = true;
      return Promise.allSettled([finished]);
    },
  };
}

module.exports = { startSimulator };
