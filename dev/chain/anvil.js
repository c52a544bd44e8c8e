const { on } = require('node:events');

const { raceWithFailure, startProcess } = require('../childProcess');
const { CHAIN_ID } = require('./accounts');
const { getFoundryExecutable } = require('./foundry');

const BASE_ARGS = [
  '--host=127.0.0.1',
  `--chain-id=${CHAIN_ID}`,
  '--hardfork=osaka',
  '--enable-tx-gas-limit',
  // Keeps as much state as a default geth. Without it, anvil writes gigabytes of old states to disk.
  '--prune-history=128',
];

async function readListeningUrl(output) {
  for await (const [line] of on(output, 'line')) {
    const match = line.match(/^Listening on (\S+)/);
    if (match) {
      return `http://${match[1]}`;
    }
  }
}

/** Starts anvil on `port`, or on a free port if `port` is 0, and resolves once it listens. */
async function startAnvil(port, extraArgs, spawnOptions) {
  const args = [...BASE_ARGS, `--port=${port}`, ...extraArgs];
  const anvil = startProcess('anvil', getFoundryExecutable('anvil'), args, spawnOptions);
  const url = await raceWithFailure(readListeningUrl(anvil.output), anvil.failure);
  return { url, failure: anvil.failure, stop: anvil.stop };
}

module.exports = { startAnvil };
