// Runs forge with the given arguments and exits with its exit code.
const { spawnSync } = require('node:child_process');

const { getFoundryExecutable } = require('../chain/foundry');
const { ROOT_DIRECTORY } = require('../paths');

const forge = spawnSync(getFoundryExecutable('forge'), process.argv.slice(2), {
  cwd: ROOT_DIRECTORY,
  stdio: 'inherit',
});
if (forge.error) {
  throw forge.error;
}
process.exitCode = forge.status ?? 1;
