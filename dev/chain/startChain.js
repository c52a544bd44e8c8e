const fs = require('node:fs');

const { startAnvil } = require('./anvil');
const { createChainClient } = require('./chainClient');
const { ensureGenesis, getCachePath } = require('./genesis');
const { EXCHANGE_RATES } = require('./markets');

const BLOCK_GAS_LIMIT = 60_000_000;

function getUnixTime() {
  return Math.floor(Date.now() / 1000);
}

/**
 * Starts the seeded local chain, with its clock at the current time and fresh feed answers.
 *
 * @param {object} [options]
 * @param {number} [options.port] 0 selects a free port.
 * @param {number} [options.blockIntervalSeconds] If undefined, each transaction is mined at once.
 * @param {boolean} [options.isPersistent] Whether `stop` saves the chain for the next persistent start.
 * @param {string[]} [options.anvilArgs]
 * @returns The members of `createChainClient`, with `url`, `failure` and `stop`.
 */
async function startChain({ port = 0, blockIntervalSeconds, isPersistent = false, anvilArgs = [] } = {}) {
  const statePath = getCachePath('state');
  const isRestored = isPersistent && fs.existsSync(statePath);
  const anvil = await startAnvil(port, [
    '--no-mining',
    `--timestamp=${getUnixTime()}`,
    isRestored ? `--load-state=${statePath}` : `--init=${await ensureGenesis()}`,
    ...(isPersistent ? [`--dump-state=${statePath}`] : []),
    ...anvilArgs,
  ]);

  const chain = createChainClient(anvil.url, { blockIntervalSeconds });
  await chain.provider.send('anvil_setLoggingEnabled', [false]);
  // A restored state overrides the command line's clock and gas limit.
  await chain.provider.send('evm_setTime', [getUnixTime()]);
  await chain.provider.send('evm_setBlockGasLimit', [BLOCK_GAS_LIMIT]);
  await chain.setExchangeRates(EXCHANGE_RATES);
  await chain.resumeMining();
  return { ...chain, ...anvil };
}

module.exports = { startChain };
