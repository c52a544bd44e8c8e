const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const { toBeHex, toQuantity } = require('ethers');

const { ROOT_DIRECTORY, STATE_DIRECTORY } = require('../paths');
const { CHAIN_ID } = require('./accounts');
const { startAnvil } = require('./anvil');
const { createChainClient } = require('./chainClient');

const CACHE_DIRECTORY = path.join(STATE_DIRECTORY, 'chain');
/** Lets each seeding step fit in one block. */
const SEEDING_BLOCK_GAS_LIMIT = 10_000_000_000;

/** The files that determine the genesis state. */
const INPUT_PATHS = [
  'dev/chain/accounts.js',
  'dev/chain/contracts/TestFeed.sol',
  'dev/chain/contracts/TestMarket.sol',
  'dev/chain/contracts/TestToken.sol',
  'dev/chain/contracts/TestTrader.sol',
  'dev/chain/genesis.js',
  'dev/chain/markets.js',
  'dev/chain/seed.js',
  'server/koban/catalog/LimitOrderSettlement.json',
  'server/koban/catalog/contracts.json',
  'server/koban/catalog/tokens.json',
];

/** Returns the path of the cached file `name` that belongs to the current inputs. */
function getCachePath(name) {
  const hash = createHash('sha256');
  for (const inputPath of INPUT_PATHS) {
    hash.update(fs.readFileSync(path.join(ROOT_DIRECTORY, inputPath)));
  }
  return path.join(CACHE_DIRECTORY, `${name}-${hash.digest('hex').slice(0, 12)}.json`);
}

/** Converts a state dump to a genesis file, which has the same accounts but no block history. */
function convertDumpToGenesis(dump) {
  const { accounts } = JSON.parse(dump);
  const alloc = {};
  for (const [address, { nonce, balance, code, storage }] of Object.entries(accounts)) {
    const slots = Object.entries(storage).map(([slot, value]) => [toBeHex(slot, 32), toBeHex(value, 32)]);
    alloc[address] = { nonce: toQuantity(nonce), balance, code, storage: Object.fromEntries(slots) };
  }
  return { config: { chainId: CHAIN_ID }, alloc };
}

async function buildGenesis(buildDirectory) {
  // Loaded here because Uniswap's artifacts are large, and most runs find the genesis file in the cache.
  const { seedChain } = require('./seed');
  const anvil = await startAnvil(0, ['--no-mining', `--gas-limit=${SEEDING_BLOCK_GAS_LIMIT}`]);
  try {
    const chain = createChainClient(anvil.url);
    await seedChain(chain, buildDirectory);
    return convertDumpToGenesis(await chain.dumpState());
  } finally {
    await anvil.stop();
  }
}

/**
 * Returns the path of the seeded genesis file, building it if its inputs changed. Concurrent callers are safe: each
 * builds in its own directory and publishes the file by an atomic rename.
 */
async function ensureGenesis() {
  const genesisPath = getCachePath('genesis');
  if (fs.existsSync(genesisPath)) {
    return genesisPath;
  }

  fs.mkdirSync(CACHE_DIRECTORY, { recursive: true });
  const buildDirectory = fs.mkdtempSync(path.join(CACHE_DIRECTORY, 'build-'));
  try {
    const buildPath = path.join(buildDirectory, 'genesis.json');
    fs.writeFileSync(buildPath, JSON.stringify(await buildGenesis(buildDirectory)));
    fs.renameSync(buildPath, genesisPath);
  } finally {
    fs.rmSync(buildDirectory, { recursive: true });
  }
  return genesisPath;
}

module.exports = { ensureGenesis, getCachePath };
