/** @jest-environment node */
const { id } = require('ethers');

const { claimDatabase, reconcileDatabase, saveCheckpoint } = require('./checkpoint');
const {
  createDatabaseIfMissing,
  dropDatabase,
  generateTemporaryDatabaseUrl,
  parseDatabaseUrl,
  runSql,
} = require('./database');

const databaseUrl = generateTemporaryDatabaseUrl();

function createFakeChain(chainName) {
  const head = { hash: id(chainName) };
  return { provider: { getBlock: async blockId => (['latest', head.hash].includes(blockId) ? head : null) } };
}

async function countRows() {
  const statement = 'SELECT (SELECT count(*) FROM users), (SELECT count(*) FROM limit_orders)';
  const [[userCount, orderCount]] = await runSql(databaseUrl, statement);
  return { userCount, orderCount };
}

function createTables() {
  return runSql(databaseUrl, 'CREATE TABLE users AS SELECT 1; CREATE TABLE limit_orders AS SELECT 1');
}

beforeAll(() => createDatabaseIfMissing(databaseUrl));

afterEach(() => {
  const { name } = parseDatabaseUrl(databaseUrl);
  return runSql(databaseUrl, `DROP TABLE users, limit_orders; COMMENT ON DATABASE ${name} IS NULL`);
});

afterAll(() => dropDatabase(databaseUrl));

describe('claimDatabase', () => {
  test('refuses a database that already had tables', async () => {
    await createTables();

    await expect(claimDatabase(databaseUrl)).rejects.toThrow('set DATABASE_URL to a new one');
  });

  test('accepts a database that it claimed when it was empty', async () => {
    await claimDatabase(databaseUrl);
    await createTables();

    await expect(claimDatabase(databaseUrl)).resolves.toBeUndefined();
  });
});

describe('reconcileDatabase', () => {
  beforeEach(async () => {
    await createTables();
    await saveCheckpoint(databaseUrl, createFakeChain('saved'));
  });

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
});
