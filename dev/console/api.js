const { isAddress } = require('ethers');
const express = require('express');

const { TOKENS } = require('../chain/catalog');
const { createExplorer } = require('./explorer');
const { createSampleCodes, createSamples } = require('./samples');

/** Larger moves can exhaust a pool's ticks or the transaction's gas. */
const MAX_PRICE_FACTOR = 10;

function sendError(error, _request, response, _next) {
  response.status(400).json({ message: error.shortMessage ?? error.message });
}

/** The endpoints behind the console's page. Playwright reads the inbox through them too. */
function createApiRouter({ chain, simulator, mailServer, serverEnv, urls }) {
  const explorer = createExplorer(chain.provider);
  const router = express.Router().use(express.json());
  let sampleCodes = null;

  router.get('/setup', async (_request, response) => {
    response.json({ previewUrl: urls.preview, tokens: TOKENS, samples: await createSamples() });
  });

  router.get('/mining', async (_request, response) => {
    response.json({ blockNumber: await chain.provider.getBlockNumber(), isPaused: await chain.isMiningPaused() });
  });

  router.put('/mining', async ({ body }, response) => {
    await (body.isPaused ? chain.pauseMining() : chain.resumeMining());
    response.json({});
  });

  router.post('/funding', async ({ body }, response) => {
    if (!isAddress(body.address)) throw new Error('Create a wallet in the app first, or paste an address.');
    await chain.fund(body.address, body.amounts);
    response.json({});
  });

  router.get('/prices/:symbol', async ({ params }, response) => {
    response.json({ priceUsd: await chain.getPrice(params.symbol) });
  });

  router.get('/held-prices', (_request, response) => response.json(Object.fromEntries(simulator.heldPrices)));

  router.put('/held-prices/:symbol', async ({ params, body }, response) => {
    const factor = body.priceUsd / (await chain.getPrice(params.symbol));
    if (!(factor >= 1 / MAX_PRICE_FACTOR && factor <= MAX_PRICE_FACTOR)) {
      throw new Error(`Enter a price within a factor of ${MAX_PRICE_FACTOR} of the current one.`);
    }
    await simulator.holdPrice(params.symbol, body.priceUsd);
    response.json({});
  });

  router.delete('/held-prices/:symbol', ({ params }, response) => {
    simulator.releasePrice(params.symbol);
    response.json({});
  });

  router.get('/mail', (_request, response) => response.json(mailServer.messages));

  router.get('/codes', async (_request, response) => {
    sampleCodes ??= await createSampleCodes(serverEnv);
    response.json(sampleCodes);
  });

  router.put('/codes', async (_request, response) => {
    sampleCodes = await createSampleCodes(serverEnv);
    response.json(sampleCodes);
  });

  router.get('/transactions', async (_request, response) => response.json(await explorer.listTransactions()));

  router.get('/transactions/:hash', async ({ params }, response) => {
    response.json(await explorer.getTransaction(params.hash));
  });

  return router.use(sendError);
}

module.exports = { createApiRouter };
