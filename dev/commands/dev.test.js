/** @jest-environment node */
const { spawnSync } = require('node:child_process');
const { once } = require('node:events');
const net = require('node:net');

const { findFreePorts, getPortVariableName } = require('../stack/ports');

/** This directory has no PostgreSQL socket, like the socket directory of a stopped server. */
const STOPPED_DATABASE_URL = `postgresql:///koban_dev?host=${encodeURIComponent(__dirname)}`;

async function runLauncher(envOverrides) {
  const ports = Object.entries(await findFreePorts());
  const portEnv = Object.fromEntries(ports.map(([serviceName, port]) => [getPortVariableName(serviceName), port]));
  const env = { ...process.env, ...portEnv, DATABASE_URL: STOPPED_DATABASE_URL, ...envOverrides };
  const { status, stderr } = spawnSync('node', [require.resolve('./dev')], { env, encoding: 'utf8' });
  return { exitCode: status, errorLines: stderr.trim().split('\n') };
}

test('says in one line how to start a stopped PostgreSQL', async () => {
  const result = await runLauncher({ DATABASE_URL: STOPPED_DATABASE_URL });

  expect(result).toEqual({ exitCode: 1, errorLines: [expect.stringMatching(/^PostgreSQL is not running: start it/)] });
});

test('says in one line what DATABASE_URL must look like', async () => {
  const result = await runLauncher({ DATABASE_URL: 'sqlite:///koban.db' });

  expect(result).toEqual({ exitCode: 1, errorLines: [expect.stringMatching(/^DATABASE_URL is invalid: use/)] });
});

test('says in one line which port is taken and how to choose another', async () => {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();

  const result = await runLauncher({ KOBAN_API_PORT: port });
  server.close();

  expect(result).toEqual({
    exitCode: 1,
    errorLines: [`Port ${port} is in use: stop the program that listens on it, or set KOBAN_API_PORT.`],
  });
});
