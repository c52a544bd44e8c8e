// Starts everything that the app needs on this machine, and stops it on Ctrl-C.
const { raceWithFailure, waitForTerminationSignal } = require('../childProcess');
const { getDevPorts } = require('../stack/ports');
const { SetupError } = require('../stack/SetupError');
const { startStack } = require('../stack/startStack');

function printUrls(urls) {
  console.log(`
Koban is running. Open ${urls.console}

  App with dev console  ${urls.console}
  App alone             ${urls.preview}
  API                   ${urls.api}
  Local chain           ${urls.chain}

For a phone or simulator, run \`npm start\`, then \`npm run android\` or \`npm run ios\` in another terminal.
Ctrl-C saves the chain and stops everything.
`);
}

async function runStack() {
  let stack = null;
  const stopRequested = waitForTerminationSignal().then(() => {
    // During startup there is nothing to save, and exiting terminates the child processes.
    if (!stack) process.exit(130);
  });

  console.log('Starting Koban. The first start seeds the chain and compiles the app, which takes a minute or two.');
  stack = await startStack({ ports: getDevPorts(), isInteractive: true });
  printUrls(stack.urls);

  try {
    await raceWithFailure(stopRequested, stack.failure);
  } finally {
    console.log('Saving the chain and stopping.');
    await stack.stop();
  }
}

runStack().catch(error => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
});
