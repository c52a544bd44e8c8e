const { execFileSync } = require('node:child_process');
const path = require('node:path');

const { getFoundryExecutable } = require('../chain/foundry');
const { ROOT_DIRECTORY, STATE_DIRECTORY } = require('../paths');

const SOURCE_PATH = 'contracts/LimitOrderSettlement.sol';
const ARTIFACT_PATH = path.join(STATE_DIRECTORY, 'forge/out/LimitOrderSettlement.sol/LimitOrderSettlement.json');

/** Returns the settlement contract's artifact for the server and its ABI for the app, as file contents by path. */
function generateContract() {
  execFileSync(getFoundryExecutable('forge'), ['build', SOURCE_PATH], { cwd: ROOT_DIRECTORY });
  const { abi, bytecode } = require(ARTIFACT_PATH);
  return {
    'server/koban/catalog/LimitOrderSettlement.json': `${JSON.stringify({ abi, bytecode: bytecode.object }, null, 2)}\n`,
    'src/ethereum/generated/settlementAbi.js': [
      `// Generated from ${SOURCE_PATH} by \`npm run generate\`. Do not edit.`,
      `export const SETTLEMENT_ABI = ${JSON.stringify(abi, null, 2)};\n`,
    ].join('\n'),
  };
}

module.exports = { generateContract };
