// Keeps the development database consistent with the local chain. A clean shutdown records the chain's last block. If
// the next start cannot find that block, the chain was reseeded or not saved, and rows derived from it are invalid.
const { parseDatabaseUrl, runSql } = require('./database');
const { SetupError } = require('./SetupError');

/** The tables whose rows do not depend on the chain. */
const PRESERVED_TABLES = [
  'alembic_version',
  'notification_emails',
  'notifications',
  'price_alerts',
  'user_sessions',
  'users',
  'watch_items',
];

/** The database's comment is this marker, followed by the checkpoint. A table would differ from the migrations. */
const DEV_MARKER = 'koban-dev:';

async function readComment(databaseUrl) {
  const statement = "SELECT shobj_description(oid, 'pg_database') FROM pg_database WHERE datname = current_database()";
  const [[comment]] = await runSql(databaseUrl, statement);
  return comment ?? '';
}

function writeCheckpoint(databaseUrl, blockHash) {
  const { name } = parseDatabaseUrl(databaseUrl);
  return runSql(databaseUrl, `COMMENT ON DATABASE "${name}" IS '${DEV_MARKER}${blockHash}'`);
}

async function listTableNames(databaseUrl) {
  const rows = await runSql(databaseUrl, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  return rows.flat();
}

/** Marks an empty database as the launcher's, and refuses any other that is unmarked, since its rows may matter. */
async function claimDatabase(databaseUrl) {
  if ((await readComment(databaseUrl)).startsWith(DEV_MARKER)) return;
  if ((await listTableNames(databaseUrl)).length > 0) {
    throw new SetupError('The database has tables that `npm run dev` did not create: set DATABASE_URL to a new one.');
  }
  await writeCheckpoint(databaseUrl, '');
}

async function saveCheckpoint(databaseUrl, chain) {
  const { hash } = await chain.provider.getBlock('latest');
  await writeCheckpoint(databaseUrl, hash);
}

async function deleteChainRows(databaseUrl) {
  const tableNames = (await listTableNames(databaseUrl)).filter(tableName => !PRESERVED_TABLES.includes(tableName));
  await runSql(databaseUrl, `TRUNCATE ${tableNames.map(tableName => `"${tableName}"`).join(', ')}`);
}

/** Deletes the chain-derived rows of a claimed database unless `chain` contains its checkpoint, which it clears. */
async function reconcileDatabase(databaseUrl, chain) {
  const blockHash = (await readComment(databaseUrl)).slice(DEV_MARKER.length);
  if (!blockHash || !(await chain.provider.getBlock(blockHash))) {
    await deleteChainRows(databaseUrl);
  }
  await writeCheckpoint(databaseUrl, '');
}

module.exports = { claimDatabase, reconcileDatabase, saveCheckpoint };
