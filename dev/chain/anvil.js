const { on } = require('node:events');

const { startProcess } = require('../childProcess');
const { CHAIN_ID } = require('./accounts');
const { getFoundryExecutable } = require('./foundry');

const BASE_ARGS = [
  '--host=127.0.0.1',
  `--chain-id=${CHAIN_ID}`,
  '--hardfork=osaka',
  '--enable-tx-gas-limit',
  // Keeps about as much state as a default node. Without it, anvil writes gigabytes of old states to disk.
  '--prune-history=64',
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
async function startAnvil(port, args) {
  const anvil = startProcess('anvil', getFoundryExecutable('anvil'), [...BASE_ARGS, `--port=${port}`, ...args]);
  const url = await Promise.race([readListeningUrl(anvil.output), anvil.failure]);
  return { url, failure: anvil.failure, stop: anvil.stop };
}

module.exports = { startAnvil };
