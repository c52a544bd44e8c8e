const { CONTRACTS, TOKENS } = require('../chain/catalog');

const HEADER = '// Generated from server/koban/catalog by `npm run generate`. Do not edit.';

/** Returns the app's copy of the catalog and its logo index, as file contents by path. */
function generateCatalog() {
  const logoEntries = TOKENS.map(({ logoUrl }) => `  '${logoUrl}': require('./${logoUrl}'),`);
  return {
    'src/ethereum/generated/catalog.js': [
      HEADER,
      `export const CONTRACTS = ${JSON.stringify(CONTRACTS, null, 2)};\n`,
      `export const TOKENS = ${JSON.stringify(TOKENS, null, 2)};\n`,
    ].join('\n'),
    'assets/tokens/index.js': [HEADER, 'export const TOKEN_LOGOS = {', ...logoEntries, '};\n'].join('\n'),
  };
}

module.exports = { generateCatalog };
