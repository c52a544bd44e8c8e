const fs = require('node:fs');

const { startAnvil } = require('./anvil');
const { createChainClient } = require('./chainClient');
const { ensureGenesis } = require('./genesis');
const { EXCHANGE_RATES } = require('./markets');

const BLOCK_GAS_LIMIT = 60_000_000;
/** The distance from anvil's latest block to its finalized block. */
const FINALITY_BLOCK_COUNT = 64;

function getUnixTime() {
  return Math.floor(Date.now() / 1000);
}

/**
 * Starts the seeded local chain, with its clock at the current time and fresh feed answers.
 *
 * @param {object} [options]
 * @param {number} [options.port] 0 selects a free port.
 * @param {number} [options.blockIntervalSeconds] If undefined, each transaction is mined at once.
 * @param {string} [options.statePath] The file that `stop` saves the chain to, and that a later start restores.
 * @param {string[]} [options.anvilArgs]
 * @returns The members of `createChainClient`, with `url`, `failure` and `stop`.
 */
async function startChain({ port = 0, blockIntervalSeconds, statePath, anvilArgs = [] } = {}) {
  const isPersistent = statePath !== undefined;
  const isRestored = isPersistent && fs.existsSync(statePath);
  const stateArg = isRestored ? `--load-state=${statePath}` : `--init=${await ensureGenesis()}`;
  const args = [stateArg, '--no-mining', `--timestamp=${getUnixTime()}`, ...anvilArgs];
  // A detached anvil does not receive the terminal's Ctrl-C, so it lives until its state is saved.
  const anvil = await startAnvil(port, args, { detached: isPersistent });

  const chain = createChainClient(anvil.url, { blockIntervalSeconds });
  await chain.provider.send('anvil_setLoggingEnabled', [false]);
  // A restored state overrides the command line's clock and gas limit.
  await chain.provider.send('evm_setTime', [getUnixTime()]);
  await chain.provider.send('evm_setBlockGasLimit', [BLOCK_GAS_LIMIT]);
  await chain.setExchangeRates(EXCHANGE_RATES);
  if (isRestored) {
    // The file holds only the latest state, but the server also reads nonces at the finalized block.
    await chain.mine(FINALITY_BLOCK_COUNT);
  }
  await chain.resumeMining();

  async function saveAndStop() {
    try {
      fs.writeFileSync(`${statePath}.partial`, await chain.dumpState());
      fs.renameSync(`${statePath}.partial`, statePath);
    } finally {
      await anvil.stop();
    }
  }

  return { ...chain, url: anvil.url, failure: anvil.failure, stop: isPersistent ? saveAndStop : anvil.stop };
}

module.exports = { startChain };
