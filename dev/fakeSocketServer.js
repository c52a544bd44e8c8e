const { once } = require('node:events');

const { WebSocketServer } = require('ws');

/**
 * Starts a stand-in for the server's /ws endpoint on a free loopback port. Each connection replays the next of
 * `scripts` after its first message. A step is an array of events, sent as one frame, or 'disconnect'.
 */
async function startFakeSocketServer(scripts) {
  const remainingScripts = [...scripts];
  const receivedMessages = [];
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0, path: '/ws' });

  server.on('connection', socket => {
    const script = remainingScripts.shift() ?? [];
    socket.on('message', data => receivedMessages.push(JSON.parse(data)));
    socket.once('message', () => replayScript(socket, script));
  });
  await once(server, 'listening');

  async function stopServer() {
    server.clients.forEach(socket => socket.terminate());
    server.close();
    await once(server, 'close');
  }

  return { apiUrl: `http://127.0.0.1:${server.address().port}`, receivedMessages, stop: stopServer };
}

function replayScript(socket, script) {
  for (const step of script) {
    if (step === 'disconnect') {
      socket.close();
    } else {
      socket.send(JSON.stringify(step));
    }
  }
}

module.exports = { startFakeSocketServer };
