const { once } = require('node:events');
const path = require('node:path');

const express = require('express');

const { ROOT_DIRECTORY } = require('../paths');
const { createApiRouter } = require('./api');

const PUBLIC_DIRECTORY = path.join(__dirname, 'public');

/** Serves the dev console, and at /tx/<hash> the target of the app's block explorer link. */
async function startConsole(port, services) {
  const app = express();
  app.use('/api', createApiRouter(services));
  app.use('/assets', express.static(path.join(ROOT_DIRECTORY, 'assets')));
  app.get('/tx/:hash', (_request, response) => response.sendFile('transaction.html', { root: PUBLIC_DIRECTORY }));
  app.use(express.static(PUBLIC_DIRECTORY));

  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');

  function stopConsole() {
    server.close();
    server.closeAllConnections();
  }
  return { stop: stopConsole };
}

module.exports = { startConsole };
