const { CHAIN_ID, SETTLEMENT_ADDRESS } = require('../chain/accounts');
const { getCachePath } = require('../chain/genesis');
const { startSimulator } = require('../chain/simulator');
const { startChain } = require('../chain/startChain');
const { startConsole } = require('../console/server');
const { startMailServer } = require('../mail/mailServer');
const { seedCandles } = require('../market/seedCandles');
const { startPreview } = require('../preview/server');
const { claimDatabase, reconcileDatabase, saveCheckpoint } = require('./checkpoint');
const { DATABASE_URL, createDatabaseIfMissing, dropDatabase, generateTemporaryDatabaseUrl } = require('./database');
const { findFreePorts, getUrls } = require('./ports');
const { checkPrerequisites } = require('./prerequisites');
const { buildServerEnv, runServerCommand, startServerProcess, waitUntilHealthy } = require('./server');

/** anvil holds about 300 KB of call traces per simulated block, so it keeps only 30 minutes of transactions. */
const TRANSACTION_HISTORY_BLOCKS = 900;

/** Runs and removes every cleanup, newest first, even if one fails. */
async function runCleanups(cleanups) {
  if (cleanups.length === 0) return;
  try {
    await cleanups.pop()();
  } finally {
    await runCleanups(cleanups);
  }
}

async function startServices({ ports, isInteractive, historySymbols }, cleanups) {
  await checkPrerequisites(ports);
  const urls = getUrls(ports);

  const databaseUrl = isInteractive ? DATABASE_URL : generateTemporaryDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  if (isInteractive) {
    await claimDatabase(databaseUrl);
  } else {
    cleanups.push(() => dropDatabase(databaseUrl));
  }

  const chain = await startChain({
    port: ports.chain,
    blockIntervalSeconds: isInteractive ? 2 : 1,
    statePath: isInteractive ? getCachePath('state') : undefined,
    anvilArgs: [`--transaction-block-keeper=${TRANSACTION_HISTORY_BLOCKS}`],
  });
  cleanups.push(chain.stop);

  const mailServer = await startMailServer();
  cleanups.push(mailServer.stop);

  const serverEnv = buildServerEnv({ databaseUrl, chainUrl: chain.url, smtpPort: mailServer.port });
  await runServerCommand(serverEnv, ['migrate']);
  if (isInteractive) {
    await reconcileDatabase(databaseUrl, chain);
    cleanups.push(() => saveCheckpoint(databaseUrl, chain));
  }
  await seedCandles({ databaseUrl, chain, symbols: historySymbols });

  const simulator = startSimulator(chain, { isTrading: isInteractive });
  cleanups.push(simulator.stop);

  const api = startServerProcess(serverEnv, ['api', '--host=127.0.0.1', `--port=${ports.api}`]);
  const worker = startServerProcess(serverEnv, ['worker']);
  cleanups.push(() => Promise.all([api.stop(), worker.stop()]));
  const failure = Promise.race([chain.failure, simulator.failure, api.failure, worker.failure]);

  const devConsole = await startConsole(ports.console, { chain, simulator, mailServer, serverEnv, urls });
  cleanups.push(devConsole.stop);

  const config = { chainId: CHAIN_ID, settlementAddress: SETTLEMENT_ADDRESS, explorerUrl: urls.console };
  const preview = await startPreview({ port: ports.preview, apiUrl: urls.api, config, isWatching: isInteractive });
  cleanups.push(preview.stop);

  await waitUntilHealthy(urls.api, failure);
  return { urls, serverEnv, failure };
}

/**
 * Starts the database, chain, mail server, API, worker, dev console and preview on loopback. If one fails to start,
 * the others are stopped.
 *
 * @param {object} [options]
 * @param {{ chain: number, api: number, preview: number, console: number }} [options.ports] Free ports by default.
 * @param {boolean} [options.isInteractive] An interactive stack keeps its database and chain between runs, simulates
 *   trades and reloads the preview on save. Any other is temporary, and its prices move only on request.
 * @param {string[]} [options.historySymbols] The tokens that get a year of candles. All by default.
 * @returns `urls`, `serverEnv`, `stop`, and `failure`, which resolves to an error if a process exits unexpectedly.
 */
async function startStack({ ports, isInteractive = false, historySymbols } = {}) {
  ports ??= await findFreePorts();
  const cleanups = [];
  const stop = () => runCleanups(cleanups);
  try {
    return { ...(await startServices({ ports, isInteractive, historySymbols }, cleanups)), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

module.exports = { startStack };
