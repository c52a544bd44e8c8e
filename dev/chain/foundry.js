const ARCHITECTURE_NAMES = { x64: 'amd64', arm64: 'arm64' };

/**
 * Returns the path of the native `anvil` or `forge` executable. The wrappers in node_modules/.bin are unusable: they
 * exit with 0 when the tool fails, and leave it running after SIGHUP.
 */
function getFoundryExecutable(toolName) {
  const packageName = `@foundry-rs/${toolName}-${process.platform}-${ARCHITECTURE_NAMES[process.arch]}`;
  return require.resolve(`${packageName}/bin/${toolName}`);
}

module.exports = { getFoundryExecutable };
