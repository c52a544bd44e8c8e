const { spawn } = require('node:child_process');
const { EventEmitter } = require('node:events');
const readline = require('node:readline');

const RECENT_LINE_COUNT = 10;
const STOP_TIMEOUT_MS = 30_000;
/**
 * Runs its arguments as a command, beside a subshell that terminates the command when stdin closes. The kernel closes
 * that pipe however this process ends, SIGKILL included.
 */
const WATCHDOG_SCRIPT = 'exec 3<&0; (read -r _ <&3; kill $$) >/dev/null 2>&1 & exec "$@"';

/**
 * Starts a long-running process that ends no later than this one.
 *
 * @returns `output`, which emits each `line` of stdout and stderr; `failure`, which resolves to an error with the
 *   recent output if the process exits before `stop` is called; and `stop`.
 */
function startProcess(name, command, args, options) {
  const child = spawn('sh', ['-c', WATCHDOG_SCRIPT, name, command, ...args], options);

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
      if (!isStopping) {
        resolve(new Error(`${name} exited with ${signal ?? `code ${exitCode}`}:\n${recentLines.join('\n')}`));
      }
    });
  });

  async function stopProcess() {
    isStopping = true;
    child.kill('SIGTERM');
    const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await closed;
    clearTimeout(killTimer);
  }

  return { output, failure, stop: stopProcess };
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
