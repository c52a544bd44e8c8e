const { setTimeout: sleep } = require('node:timers/promises');
const { gunzipSync } = require('node:zlib');

const { Contract, formatUnits, Interface, JsonRpcProvider, parseUnits, toQuantity } = require('ethers');

const { ACCOUNTS, CHAIN_ID, MARKET_ADDRESS } = require('./accounts');
const { CONTRACTS, FEEDS, getTokenBySymbol } = require('./catalog');

/** Just below EIP-7825's cap. A fixed limit skips estimation, which would run each transaction many times. */
const GAS_LIMIT = 16_000_000;
const RECEIPT_POLL_INTERVAL_MS = 50;
const RECEIPT_TIMEOUT_MS = 60_000;
const PRICE_DECIMALS = 18;
const FEED_DECIMALS = 8;

const marketInterface = new Interface([
  'function fund(address recipient, address token, uint256 amount)',
  'function setPrice(address token, uint256 price)',
  'function getPrice(address token) view returns (uint256)',
]);
const feedInterface = new Interface(['function setAnswer(int256 answer)']);
const tokenInterface = new Interface(['function balanceOf(address owner) view returns (uint256)']);

function encodePrice(priceUsd) {
  return parseUnits(priceUsd.toFixed(PRICE_DECIMALS), PRICE_DECIMALS);
}

function getPoolTokenAddress(symbol) {
  return symbol === 'ETH' ? CONTRACTS.weth : getTokenBySymbol(symbol).address;
}

/** Returns the transaction that swaps the pools of `symbol` to `priceUsd`. */
function buildPriceTransaction(symbol, priceUsd) {
  const data = marketInterface.encodeFunctionData('setPrice', [getPoolTokenAddress(symbol), encodePrice(priceUsd)]);
  return { from: ACCOUNTS.marketMaker.address, to: MARKET_ADDRESS, data };
}

function buildFundingTransaction(recipient, symbol, amountText) {
  const token = getTokenBySymbol(symbol);
  const amount = parseUnits(amountText, token.decimals);
  if (symbol === 'ETH') {
    return { to: recipient, value: toQuantity(amount) };
  }
  return { to: MARKET_ADDRESS, data: marketInterface.encodeFunctionData('fund', [recipient, token.address, amount]) };
}

/**
 * Returns the controls of the local chain at `url`. A write resolves once it is mined.
 * `resumeMining` mines every `blockIntervalSeconds`, or on each transaction if that is undefined.
 */
function createChainClient(url, { blockIntervalSeconds } = {}) {
  const provider = new JsonRpcProvider(url, CHAIN_ID, { staticNetwork: true, batchMaxCount: 1, cacheTimeout: -1 });
  const market = new Contract(MARKET_ADDRESS, marketInterface, provider);
  let previousSubmission = Promise.resolve();

  /** Adds `transaction` to the pool. Submissions are serialized, because anvil gives concurrent ones the same nonce. */
  function submitTransaction(transaction) {
    const request = { from: ACCOUNTS.faucet.address, gas: toQuantity(GAS_LIMIT), ...transaction };
    const submit = () => provider.send('eth_sendTransaction', [request]);
    previousSubmission = previousSubmission.then(submit, submit);
    return previousSubmission;
  }

  function mineBlocks(blockCount = 1) {
    return provider.send('anvil_mine', [blockCount]);
  }

  async function isMiningPaused() {
    const intervalSeconds = await provider.send('anvil_getIntervalMining', []);
    return intervalSeconds === null && !(await provider.send('anvil_getAutomine', []));
  }

  async function waitForReceipt(hash) {
    const deadline = Date.now() + RECEIPT_TIMEOUT_MS;
    while (Date.now() < deadline) {
      const receipt = await provider.getTransactionReceipt(hash);
      if (receipt) return receipt;
      // When a requested block overlaps one of anvil's own, anvil drops the pooled transactions with later nonces.
      await ((await isMiningPaused()) ? mineBlocks() : sleep(RECEIPT_POLL_INTERVAL_MS));
    }
    throw new Error(`transaction ${hash} was not mined within ${RECEIPT_TIMEOUT_MS} ms`);
  }

  /** Resolves once `transactions` are mined, and throws if one reverts. While mining is paused, it mines them. */
  async function mineTransactions(transactions) {
    const hashes = await Promise.all(transactions.map(submitTransaction));
    for (const hash of hashes) {
      const receipt = await waitForReceipt(hash);
      if (receipt.status !== 1) {
        throw new Error(`transaction ${hash} to ${receipt.to} reverted`);
      }
    }
  }

  return {
    provider,
    submitTransaction,
    mineTransactions,
    mine: mineBlocks,
    isMiningPaused,

    /** Adds `amounts`, such as `{ ETH: '2', USDC: '1000' }`, to the balances of `address`. */
    fund(address, amounts) {
      const entries = Object.entries(amounts);
      return mineTransactions(entries.map(([symbol, amount]) => buildFundingTransaction(address, symbol, amount)));
    },

    /** Returns the balance in base units. */
    getBalance(address, symbol) {
      if (symbol === 'ETH') {
        return provider.getBalance(address);
      }
      return new Contract(getTokenBySymbol(symbol).address, tokenInterface, provider).balanceOf(address);
    },

    async getPrice(symbol) {
      return Number(formatUnits(await market.getPrice(getPoolTokenAddress(symbol)), PRICE_DECIMALS));
    },

    setPrice(symbol, priceUsd) {
      return mineTransactions([buildPriceTransaction(symbol, priceUsd)]);
    },

    /** Adds a round to each feed in `rates`, such as `{ EUR: 1.08 }`. */
    setExchangeRates(rates) {
      return mineTransactions(
        Object.entries(rates).map(([feedName, rate]) => ({
          to: FEEDS[feedName],
          data: feedInterface.encodeFunctionData('setAnswer', [parseUnits(rate.toFixed(FEED_DECIMALS), FEED_DECIMALS)]),
        })),
      );
    },

    /** Returns the accounts, blocks and transactions as a buffer of the JSON that `--load-state` reads. */
    async dumpState() {
      const compressedHex = await provider.send('anvil_dumpState', []);
      return gunzipSync(Buffer.from(compressedHex.slice(2), 'hex'));
    },

    pauseMining() {
      return provider.send('evm_setIntervalMining', [0]);
    },

    async resumeMining() {
      if (!(await isMiningPaused())) return;
      await mineBlocks();
      if (blockIntervalSeconds) {
        await provider.send('evm_setIntervalMining', [blockIntervalSeconds]);
      } else {
        await provider.send('evm_setAutomine', [true]);
      }
    },
  };
}

module.exports = { buildPriceTransaction, createChainClient, encodePrice };
