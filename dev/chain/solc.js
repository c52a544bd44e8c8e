#!/usr/bin/env node
// The part of solc's command line that forge uses, over the `solc` npm package, whose own CLI rejects forge's flags.
const fs = require('node:fs');
const solc = require('solc');

if (process.argv.includes('--version')) {
  console.log(`Version: ${solc.version()}`);
} else {
  console.log(solc.compile(fs.readFileSync(0, 'utf8')));
}
