const { execFile } = require('node:child_process');
const { randomBytes } = require('node:crypto');
const path = require('node:path');
const { promisify } = require('node:util');

const { PYTHON_EXECUTABLE } = require('../paths');
const { getDatabaseRemedy } = require('./databaseRemedies');
const { SetupError } = require('./SetupError');

const DATABASE_URL = process.env.DATABASE_URL || 'postgresql:///koban_dev';
/** Splits a connection URI around its database name. `URL` cannot: it rejects a user without a host. */
const URL_PATTERN = /^(?<server>postgres(?:ql)?:\/\/[^/]*)\/(?<name>[\w-]+)(?<query>(?:\?.*)?)$/;

function parseDatabaseUrl(databaseUrl) {
  const match = databaseUrl.match(URL_PATTERN);
  if (!match) {
    throw new SetupError('DATABASE_URL is invalid: use the form postgresql://user:password@host:5432/koban_dev.');
  }
  return match.groups;
}

function replaceDatabaseName(databaseUrl, name) {
  const { server, query } = parseDatabaseUrl(databaseUrl);
  return `${server}/${name}${query}`;
}

/** Runs one statement and returns its rows as arrays. */
async function runSql(databaseUrl, statement) {
  try {
    const { stdout } = await promisify(execFile)(PYTHON_EXECUTABLE, [path.join(__dirname, 'run_sql.py'), statement], {
      env: { ...process.env, DATABASE_URL: databaseUrl },
    });
    return JSON.parse(stdout);
  } catch (error) {
    throw error.stderr ? new SetupError(getDatabaseRemedy(error.stderr)) : error;
  }
}

function runMaintenanceSql(databaseUrl, statement) {
  return runSql(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

/** Returns the URL of a database with an unused name, on the server of `DATABASE_URL`. */
function generateTemporaryDatabaseUrl() {
  return replaceDatabaseName(DATABASE_URL, `koban_temporary_${randomBytes(6).toString('hex')}`);
}

async function createDatabaseIfMissing(databaseUrl) {
  const { name } = parseDatabaseUrl(databaseUrl);
  const rows = await runMaintenanceSql(databaseUrl, `SELECT 1 FROM pg_database WHERE datname = '${name}'`);
  if (rows.length === 0) {
    await runMaintenanceSql(databaseUrl, `CREATE DATABASE "${name}"`);
  }
}

function dropDatabase(databaseUrl) {
  return runMaintenanceSql(databaseUrl, `DROP DATABASE "${parseDatabaseUrl(databaseUrl).name}" WITH (FORCE)`);
}

module.exports = {
  DATABASE_URL,
  createDatabaseIfMissing,
  dropDatabase,
  generateTemporaryDatabaseUrl,
  parseDatabaseUrl,
  runSql,
};
