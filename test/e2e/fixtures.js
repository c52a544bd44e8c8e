const { randomBytes } = require('node:crypto');

const { expect, test: baseTest } = require('@playwright/test');

const { createChainClient } = require('../../dev/chain/chainClient');
const { runServerCommand } = require('../../dev/stack/server');
const { createAppDriver } = require('./support/appDriver');
const { createMailClient } = require('./support/mailClient');

const test = baseTest.extend({
  /** The `urls` and `serverEnv` of the stack that globalSetup.js started. */
  stack: async ({}, use) => use(JSON.parse(process.env.KOBAN_STACK)),

  baseURL: async ({ stack }, use) => use(stack.urls.preview),

  // Each test is a separate client to the server's rate limits. RFC 3849 reserves this prefix for examples.
  extraHTTPHeaders: async ({}, use) => {
    const generateGroup = () => randomBytes(2).toString('hex');
    await use({ 'X-Forwarded-For': `2001:db8:${generateGroup()}:${generateGroup()}::1` });
  },

  /** The chain client. After the test, mining resumes and the prices that it set return to their previous values. */
  chain: async ({ stack }, use) => {
    const chain = createChainClient(stack.urls.chain, { blockIntervalSeconds: 1 });
    const previousPrices = [];

    async function setPrice(symbol, priceUsd) {
      previousPrices.unshift([symbol, await chain.getPrice(symbol)]);
      await chain.setPrice(symbol, priceUsd);
    }
    await use({ ...chain, setPrice });

    await chain.resumeMining();
    for (const [symbol, priceUsd] of previousPrices) {
      await chain.setPrice(symbol, priceUsd);
    }
  },

  mail: async ({ stack }, use) => use(createMailClient(stack.urls.console)),

  server: async ({ stack }, use) => {
    await use({ url: stack.urls.api, runCli: (...args) => runServerCommand(stack.serverEnv, args) });
  },

  /** Drives the app in `page`, and fails the test if the app throws an uncaught error. */
  app: async ({ page, chain, mail }, use) => {
    const uncaughtErrors = [];
    page.on('pageerror', error => uncaughtErrors.push(error.stack));
    await use(createAppDriver({ page, chain, mail }));
    expect(uncaughtErrors).toEqual([]);
  },
});

module.exports = { expect, test };
