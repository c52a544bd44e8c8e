// Usage: reactNative.js start|run-android|run-ios [arguments]
// Runs a React Native command with the app configured for the stack of `npm run dev`.
const { execFileSync, spawnSync } = require('node:child_process');

const { CHAIN_ID, SETTLEMENT_ADDRESS } = require('../chain/accounts');
const { ROOT_DIRECTORY } = require('../paths');
const { getDevPorts } = require('../stack/ports');

const args = process.argv.slice(2);
const ports = getDevPorts();
const env = {
  KOBAN_API_URL: `http://localhost:${ports.api}`,
  KOBAN_CHAIN_ID: String(CHAIN_ID),
  KOBAN_SETTLEMENT_ADDRESS: SETTLEMENT_ADDRESS,
  KOBAN_EXPLORER_URL: `http://localhost:${ports.console}`,
  ...process.env,
};

const { status } = spawnSync('npx', ['react-native', ...args], { cwd: ROOT_DIRECTORY, env, stdio: 'inherit' });
process.exitCode = status ?? 1;

if (status === 0 && args[0] === 'run-android') {
  // The stack listens on this machine's loopback interface, which an Android device reaches only through adb.
  for (const port of [ports.api, ports.console]) {
    execFileSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`], { stdio: 'inherit' });
  }
}
