const { EventEmitter, once } = require('node:events');
const path = require('node:path');
const express = require('express');
const { createProxyMiddleware } = require('http-proxy-middleware');
const Metro = require('metro');

const HOST = '127.0.0.1';
const BUNDLE_PATH = '/dev/preview/index.bundle?platform=web&dev=true&minify=false';

/** Forwards /api, its socket included, so that the page and the API share an origin. */
function createApiProxy(apiUrl) {
  return createProxyMiddleware({ target: apiUrl, pathFilter: '/api', pathRewrite: { '^/api': '' } });
}

/** Metro destroys every upgrade but its own, so it listens on an emitter that gets only those. */
function routeUpgrades(server, metro, apiProxy) {
  const metroUpgrades = new EventEmitter();
  metro.attachHmrServer(metroUpgrades);
  server.on('upgrade', (request, socket, head) => {
    if (request.url === '/hot') {
      metroUpgrades.emit('upgrade', request, socket, head);
    } else {
      apiProxy.upgrade(request, socket, head);
    }
  });
}

async function buildBundle(url) {
  const response = await fetch(url + BUNDLE_PATH);
  const body = await response.text();
  if (!response.ok) throw new Error(`The preview bundle failed to build: ${JSON.parse(body).message}`);
}

/** Serves the app for a browser, and resolves once its bundle is built. With `isWatching`, the page reloads on save. */
async function startPreview({ port = 0, apiUrl, config, isWatching = false }) {
  const metroConfig = await Metro.loadConfig({ config: require.resolve('./metro.config') });
  const metro = await Metro.createConnectMiddleware(metroConfig, { watch: isWatching });
  const apiProxy = createApiProxy(apiUrl);

  const app = express();
  app.get('/', (_request, response) => response.sendFile('index.html', { root: __dirname }));
  app.get('/settings.json', (_request, response) => response.json({ config, isWatching }));
  app.use('/fonts', express.static(path.join(metroConfig.projectRoot, 'assets/fonts')));
  app.use(apiProxy);
  app.use(metro.middleware);

  const server = app.listen(port, HOST);
  const sockets = new Set();
  routeUpgrades(server, metro, apiProxy);
  server.on('connection', socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });

  async function stopPreview() {
    server.close();
    sockets.forEach(socket => socket.destroy());
    await metro.end();
  }

  try {
    await once(server, 'listening');
    const url = `http://${HOST}:${server.address().port}`;
    await buildBundle(url);
    return { url, stop: stopPreview };
  } catch (error) {
    await stopPreview();
    throw error;
  }
}

module.exports = { startPreview };
