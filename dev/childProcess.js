const { spawn } = require('node:child_process');
const { EventEmitter } = require('node:events');
const readline = require('node:readline');

const RECENT_LINE_COUNT = 40;
const STOP_TIMEOUT_MS = 30_000;

/**
 * Starts a long-running process that ends no later than this one.
 *
 * @returns `output`, which emits each `line` of stdout and stderr; `failure`, which resolves to an error with the
 *   recent output if the process exits before `stop` is called; and `stop`.
 */
function startProcess(name, command, args, options) {
  const child = spawn(command, args, { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
  const terminate = () => child.kill('SIGTERM');
  process.once('exit', terminate);

  const output = new EventEmitter();
  let recentLines = [];
  for (const input of [child.stdout, child.stderr]) {
    readline.createInterface({ input }).on('line', line => {
      recentLines = [...recentLines, line].slice(-RECENT_LINE_COUNT);
      output.emit('line', line);
    });
  }

  let isStopping = false;
  const closed = new Promise(resolve => child.once('close', resolve));
  const failure = new Promise(resolve => {
    child.once('error', resolve);
    child.once('close', (exitCode, signal) => {
      process.off('exit', terminate);
      if (!isStopping) {
        resolve(new Error(`${name} exited with ${signal ?? `code ${exitCode}`}:\n${recentLines.join('\n')}`));
      }
    });
  });

  async function stop() {
    isStopping = true;
    terminate();
    const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await closed;
    clearTimeout(killTimer);
  }

  return { output, failure, stop };
}

/** Returns the result of `promise`, unless `failure` from `startProcess` comes first. Then it throws that error. */
function raceWithFailure(promise, failure) {
  return Promise.race([promise, failure.then(error => Promise.reject(error))]);
}

/** Resolves on the first signal that asks this process to end. Later signals are ignored, so cleanup can finish. */
function waitForTerminationSignal() {
  return new Promise(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, resolve);
    }
  });
}

module.exports = { raceWithFailure, startProcess, waitForTerminationSignal };
