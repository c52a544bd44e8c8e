// Usage: generate.js [--check] [catalog] [contract] [api]
// Writes the generated files. With --check, writes nothing and fails if one is out of date.
const fs = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');

const { generateApi } = require('../generators/api');
const { generateCatalog } = require('../generators/catalog');
const { generateContract } = require('../generators/contract');
const { ROOT_DIRECTORY } = require('../paths');

const GENERATORS = { catalog: generateCatalog, contract: generateContract, api: generateApi };

function updateFile(relativePath, content, isCheckOnly) {
  const filePath = path.join(ROOT_DIRECTORY, relativePath);
  if (fs.existsSync(filePath) && fs.readFileSync(filePath, 'utf8') === content) {
    return;
  }
  if (isCheckOnly) {
    console.error(`${relativePath} is out of date: run \`npm run generate\`.`);
    process.exitCode = 1;
    return;
  }
  fs.writeFileSync(filePath, content);
  console.log(`Wrote ${relativePath}`);
}

async function generateFiles() {
  const { values, positionals } = parseArgs({ options: { check: { type: 'boolean' } }, allowPositionals: true });
  const generatorNames = positionals.length > 0 ? positionals : Object.keys(GENERATORS);
  for (const generatorName of generatorNames) {
    if (!GENERATORS[generatorName]) {
      throw new Error(`generator must be one of ${Object.keys(GENERATORS).join(', ')}, got ${generatorName}`);
    }
    for (const [relativePath, content] of Object.entries(await GENERATORS[generatorName]())) {
      updateFile(relativePath, content, values.check);
    }
  }
}

generateFiles();
