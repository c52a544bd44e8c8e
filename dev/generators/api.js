const { execFileSync } = require('node:child_process');

const { PYTHON_EXECUTABLE, SERVER_DIRECTORY } = require('../paths');

const PRINT_OPENAPI =
  'import json; from koban.main import create_base_app; print(json.dumps(create_base_app().openapi()))';

/** Returns the server's OpenAPI document and the app's types for it, as file contents by path. */
async function generateApi() {
  const { default: generateTypes, astToString } = await import('openapi-typescript');
  const document = JSON.parse(execFileSync(PYTHON_EXECUTABLE, ['-c', PRINT_OPENAPI], { cwd: SERVER_DIRECTORY }));
  return {
    'server/openapi.json': `${JSON.stringify(document, null, 2)}\n`,
    'src/api/schema.d.ts': [
      '// Generated from server/openapi.json by `npm run generate`. Do not edit.',
      astToString(await generateTypes(document)),
    ].join('\n'),
  };
}

module.exports = { generateApi };
