const { once } = require('node:events');
const fs = require('node:fs');
const net = require('node:net');

const { KOBAN_EXECUTABLE } = require('../paths');
const { getPortVariableName } = require('./ports');
const { SetupError } = require('./SetupError');

async function checkPortIsFree(serviceName, port) {
  const server = net.createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    const variableName = getPortVariableName(serviceName);
    throw new SetupError(`Port ${port} is in use: stop the program that listens on it, or set ${variableName}.`);
  }
  await once(server.close(), 'close');
}

/** Throws a `SetupError` if the server's packages are missing or one of `ports` is taken. */
async function checkPrerequisites(ports) {
  if (!fs.existsSync(KOBAN_EXECUTABLE)) {
    throw new SetupError("The server's packages are not installed: run `poetry -C server install`.");
  }
  for (const [serviceName, port] of Object.entries(ports)) {
    await checkPortIsFree(serviceName, port);
  }
}

module.exports = { checkPrerequisites };
