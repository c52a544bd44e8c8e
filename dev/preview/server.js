const { once } = require('node:events');
const fs = require('node:fs');
const path = require('node:path');
const express = require('express');
const { createProxyMiddleware } = require('http-proxy-middleware');
const Metro = require('metro');
const metroConfig = require('./metro.config');

const HOST = '127.0.0.1';
const BUNDLE_PATH = '/dev/preview/index.bundle?platform=web&dev=true&minify=false';

/** Forwards /api, its socket included, so that the page and the API share an origin. */
function createApiProxy(apiUrl) {
  return createProxyMiddleware({ target: apiUrl, pathFilter: '/api', pathRewrite: { '^/api': '' } });
}

/** Sends a server-sent event whenever a file in src/ changes. */
function streamSourceChanges(_request, response) {
  const sourceDirectory = path.join(metroConfig.projectRoot, 'src');
  const watcher = fs.watch(sourceDirectory, { recursive: true }, () => response.write('data: change\n\n'));
  watcher.on('error', () => response.end());
  response.on('close', () => watcher.close());
  response.type('text/event-stream').flushHeaders();
}

async function buildBundle(url) {
  const response = await fetch(url + BUNDLE_PATH);
  const body = await response.text();
  if (!response.ok) throw new Error(`The preview bundle failed to build: ${JSON.parse(body).message}`);
}

/** Serves the app for a browser, and resolves once its bundle is built. With `isWatching`, the page reloads on save. */
async function startPreview({ port = 0, apiUrl, config, isWatching = false }) {
  const metro = await Metro.createConnectMiddleware(metroConfig, { watch: isWatching });
  const apiProxy = createApiProxy(apiUrl);

  const app = express();
  app.get('/', (_request, response) => response.sendFile('index.html', { root: __dirname }));
  app.get('/settings.json', (_request, response) => response.json({ config, isWatching }));
  app.get('/changes', streamSourceChanges);
  app.use('/fonts', express.static(path.join(metroConfig.projectRoot, 'assets/fonts')));
  app.use(apiProxy);
  app.use(metro.middleware);

  const server = app.listen(port, HOST);
  const sockets = new Set();
  server.on('upgrade', apiProxy.upgrade);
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
