/** @jest-environment node */
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const net = require('node:net');

const { startProcess } = require('./childProcess');

test('reports the exit code and last output of a process that exits by itself', async () => {
  const { failure } = startProcess('service', 'sh', ['-c', 'echo "port is taken" >&2; exit 3']);

  expect((await failure).message).toBe('service exited with code 3:\nport is taken');
});

test('terminates a detached process when its parent is killed', async () => {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const childScript = `require('node:net').connect(${server.address().port}, '127.0.0.1')`;
  const parentScript = `require('./childProcess').startProcess('child', 'node', ['-e', "${childScript}"], { detached: true })`;
  const parent = spawn('node', ['-e', parentScript], { cwd: __dirname });
  const [childConnection] = await once(server, 'connection');
  server.close();

  parent.kill('SIGKILL');

  await expect(once(childConnection.resume(), 'end')).resolves.toEqual([]);
});
