// Starts a seeded chain for pytest or a benchmark, and prints its details as one line of JSON. Arguments go to anvil.
// The chain stops on a signal or when stdin closes, so it cannot outlive its parent process.
const { once } = require('node:events');

const { waitForTerminationSignal } = require('../childProcess');
const { ACCOUNTS, CHAIN_ID, MARKET_ADDRESS, SETTLEMENT_ADDRESS } = require('./accounts');
const { startChain } = require('./startChain');

async function serveChain() {
  const stopRequested = Promise.race([waitForTerminationSignal(), once(process.stdin.resume(), 'end')]);
  const chain = await startChain({ anvilArgs: process.argv.slice(2) });
  console.log(
    JSON.stringify({
      url: chain.url,
      chainId: CHAIN_ID,
      settlementAddress: SETTLEMENT_ADDRESS,
      marketAddress: MARKET_ADDRESS,
      accounts: ACCOUNTS,
    }),
  );

  await stopRequested;
  await chain.stop();
  process.stdin.destroy();
}

serveChain();
