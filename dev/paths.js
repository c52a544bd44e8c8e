const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
/** Holds chain state and compiler output. Git ignores it, and deleting it is safe. */
const STATE_DIRECTORY = path.join(ROOT_DIRECTORY, '.dev');

// server/poetry.toml keeps the virtual environment inside the project.
const PYTHON_EXECUTABLE = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const KOBAN_EXECUTABLE = path.join(SERVER_DIRECTORY, '.venv/bin/koban');

module.exports = { KOBAN_EXECUTABLE, PYTHON_EXECUTABLE, ROOT_DIRECTORY, SERVER_DIRECTORY, STATE_DIRECTORY };
