/** @jest-environment node */
const { id } = require('ethers');

const { reconcileDatabase, saveCheckpoint } = require('./checkpoint');
const { createDatabaseIfMissing, dropDatabase, generateTemporaryDatabaseUrl, runSql } = require('./database');

let databaseUrl;

function createFakeChain(chainName) {
  const head = { hash: id(chainName) };
  return { provider: { getBlock: async blockId => (['latest', head.hash].includes(blockId) ? head : null) } };
}

async function countRows() {
  const statement = 'SELECT (SELECT count(*) FROM users), (SELECT count(*) FROM limit_orders)';
  const [[userCount, orderCount]] = await runSql(databaseUrl, statement);
  return { userCount, orderCount };
}

beforeEach(async () => {
  databaseUrl = generateTemporaryDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await runSql(databaseUrl, 'CREATE TABLE users AS SELECT 1; CREATE TABLE limit_orders AS SELECT 1');
  await saveCheckpoint(databaseUrl, createFakeChain('saved'));
});

afterEach(() => dropDatabase(databaseUrl));

test('keeps every row when the chain contains the checkpoint', async () => {
  await reconcileDatabase(databaseUrl, createFakeChain('saved'));

  expect(await countRows()).toEqual({ userCount: 1, orderCount: 1 });
});

test('deletes only chain-derived rows when the chain was reseeded', async () => {
  await reconcileDatabase(databaseUrl, createFakeChain('reseeded'));

  expect(await countRows()).toEqual({ userCount: 1, orderCount: 0 });
});

test('deletes chain-derived rows after a run that saved no checkpoint', async () => {
  await reconcileDatabase(databaseUrl, createFakeChain('saved'));

  await reconcileDatabase(databaseUrl, createFakeChain('saved'));

  expect(await countRows()).toEqual({ userCount: 1, orderCount: 0 });
});
