// Keeps the development database consistent with the local chain. A clean shutdown records the chain's last block. If
// the next start cannot find that block, the chain was reseeded or not saved, and rows derived from it are invalid.
const { runSql } = require('./database');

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

// The checkpoint is a schema comment, so that the database has no table that the migrations lack.
async function readCheckpoint(databaseUrl) {
  const [[comment]] = await runSql(databaseUrl, "SELECT obj_description('public'::regnamespace, 'pg_namespace')");
  return comment?.match(/^0x[0-9a-f]{64}$/)?.[0];
}

async function saveCheckpoint(databaseUrl, chain) {
  const { hash } = await chain.provider.getBlock('latest');
  await runSql(databaseUrl, `COMMENT ON SCHEMA public IS '${hash}'`);
}

async function deleteChainRows(databaseUrl) {
  const rows = await runSql(databaseUrl, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const tableNames = rows.flat().filter(tableName => !PRESERVED_TABLES.includes(tableName));
  await runSql(databaseUrl, `TRUNCATE ${tableNames.map(tableName => `"${tableName}"`).join(', ')}`);
}

/** Deletes the chain-derived rows unless `chain` contains the checkpoint, and then clears the checkpoint. */
async function reconcileDatabase(databaseUrl, chain) {
  const blockHash = await readCheckpoint(databaseUrl);
  if (!blockHash || !(await chain.provider.getBlock(blockHash))) {
    await deleteChainRows(databaseUrl);
  }
  await runSql(databaseUrl, 'COMMENT ON SCHEMA public IS NULL');
}

module.exports = { reconcileDatabase, saveCheckpoint };
