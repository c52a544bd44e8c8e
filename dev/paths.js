const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
/** Holds chain state, compiler output and logs. Git ignores it, and deleting it is safe. */
const STATE_DIRECTORY = path.join(ROOT_DIRECTORY, '.dev');

module.exports = { ROOT_DIRECTORY, SERVER_DIRECTORY, STATE_DIRECTORY };
