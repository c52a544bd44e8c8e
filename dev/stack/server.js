const { execFile } = require('node:child_process');
const { setTimeout: sleep } = require('node:timers/promises');
const { promisify } = require('node:util');

const { ACCOUNTS, CHAIN_ID, SETTLEMENT_ADDRESS } = require('../chain/accounts');
const { raceWithFailure, startProcess } = require('../childProcess');
const { KOBAN_EXECUTABLE, SERVER_DIRECTORY } = require('../paths');

const HEALTH_POLL_INTERVAL_MS = 200;
const STARTUP_TIMEOUT_MS = 180_000;

/** Returns the server's settings for the local chain and mail server, as environment variables. */
function buildServerEnv({ databaseUrl, chainUrl, smtpPort }) {
  return {
    DATABASE_URL: databaseUrl,
    NODE_URL: chainUrl,
    // Empty values override what the developer's shell may hold for another deployment.
    BROADCAST_URL: '',
    SMTP_USERNAME: '',
    SMTP_PASSWORD: '',
    CHAIN_ID: String(CHAIN_ID),
    BLOCK_POLL_INTERVAL_SECONDS: '0.25',
    // Quotes and prices stay available while mining is paused.
    MAX_BLOCK_AGE_SECONDS: '86400',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'WARNING',
    SETTLEMENT_ADDRESS,
    EXECUTOR_PRIVATE_KEY: ACCOUNTS.executor.privateKey,
    TREASURY_PRIVATE_KEY: ACCOUNTS.treasury.privateKey,
    SESSION_SECRET: 'session-secret-for-local-development',
    HASH_SECRET: 'hash-secret-for-local-development',
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(smtpPort),
    SMTP_SECURITY: 'none',
    MAIL_FROM: 'Koban <no-reply@koban.example>',
  };
}

function getSpawnOptions(serverEnv) {
  return { cwd: SERVER_DIRECTORY, env: { ...process.env, PYTHONUNBUFFERED: '1', ...serverEnv } };
}

/** Runs `koban ...args` to completion and returns its stdout. */
async function runServerCommand(serverEnv, args) {
  const { stdout } = await promisify(execFile)(KOBAN_EXECUTABLE, args, getSpawnOptions(serverEnv));
  return stdout.trim();
}

/** Starts `koban ...args` and prints its log. See `startProcess` for the result. */
function startServerProcess(serverEnv, args) {
  const name = `koban ${args[0]}`;
  const serverProcess = startProcess(name, KOBAN_EXECUTABLE, args, getSpawnOptions(serverEnv));
  serverProcess.output.on('line', line => console.log(`[${name}] ${line}`));
  return serverProcess;
}

function checkHealth(apiUrl) {
  // The connection is refused until the API has started.
  return fetch(`${apiUrl}/health`).then(
    response => response.ok,
    () => false,
  );
}

/** Resolves once the API at `apiUrl` is healthy, and throws the error of `failure` if that comes first. */
async function waitUntilHealthy(apiUrl, failure) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await checkHealth(apiUrl))) {
    if (Date.now() > deadline) {
      throw new Error(`${apiUrl}/health did not return 200 within ${STARTUP_TIMEOUT_MS} ms`);
    }
    await raceWithFailure(sleep(HEALTH_POLL_INTERVAL_MS), failure);
  }
}

module.exports = { buildServerEnv, runServerCommand, startServerProcess, waitUntilHealthy };
