const getPort = require('get-port');

const DEFAULT_PORTS = { chain: 8545, api: 8000, preview: 8080, console: 8090 };

function getPortVariableName(serviceName) {
  return `KOBAN_${serviceName.toUpperCase()}_PORT`;
}

/** Returns the ports of `npm run dev`: the defaults, overridden by variables such as KOBAN_API_PORT. */
function getDevPorts() {
  return Object.fromEntries(
    Object.entries(DEFAULT_PORTS).map(([serviceName, defaultPort]) => [
      serviceName,
      Number(process.env[getPortVariableName(serviceName)] ?? defaultPort),
    ]),
  );
}

async function findFreePorts() {
  const ports = {};
  for (const serviceName of Object.keys(DEFAULT_PORTS)) {
    ports[serviceName] = await getPort({ host: '127.0.0.1' });
  }
  return ports;
}

function getUrls(ports) {
  return Object.fromEntries(
    Object.entries(ports).map(([serviceName, port]) => [serviceName, `http://127.0.0.1:${port}`]),
  );
}

module.exports = { findFreePorts, getDevPorts, getUrls, getPortVariableName };
