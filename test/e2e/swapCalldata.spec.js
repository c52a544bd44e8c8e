// Runs the app's quote validation and calldata against the server's quotes and Uniswap's contracts, without the UI.
const { Interface, parseEther, toQuantity, Wallet } = require('ethers');

const { MARKET_ADDRESS } = require('../../dev/chain/accounts');
const { CONTRACTS, ETHER, getTokenBySymbol, TOKENS, WETH } = require('../../src/ethereum/catalog');
const { createApproveIntent } = require('../../src/ethereum/intents');
const { createSwapIntent } = require('../../src/ethereum/swapIntent');
const { DEFAULT_SLIPPAGE_BPS } = require('../../src/ethereum/swapRules');
const { validateQuote } = require('../../src/ethereum/swapValidation');
const { createHop, createQuote } = require('../quotes');
const { expect, test: baseTest } = require('./fixtures');

const [DAI, GUSD, SUSHI] = ['DAI', 'GUSD', 'SUSHI'].map(getTokenBySymbol);

const setupInterface = new Interface([
  'function createPool(address, address, uint24) returns (address)',
  'function initialize(uint160)',
  'function mintPosition(address, int24, int24, uint128)',
  'function burnPosition(address, int24, int24, uint128)',
]);

const test = baseTest.extend({
  /** A funded account that sends the app's intents. */
  trader: async ({ chain, request, server }, use) => {
    const { address } = Wallet.createRandom();
    // While mining is paused, each batch of transactions is mined at once.
    await chain.pauseMining();
    await chain.provider.send('anvil_impersonateAccount', [address]);
    await chain.fund(address, { ETH: '100' });

    async function fetchQuote(srcToken, dstToken, amount) {
      const params = { srcToken: srcToken.address, dstToken: dstToken.address, srcAmount: amount.toString() };
      const quote = await (await request.get(`${server.url}/quote`, { params })).json();
      validateQuote(quote, params);
      return { ...quote, requestedAt: Date.now() };
    }

    /** Mines each quote's approval and swap, then waits until the server has seen them. */
    async function executeSwaps(quotes) {
      const calls = quotes.flatMap(listIntents).map(intent => intent.call);
      await chain.mineTransactions(
        calls.map(call => ({ ...call, from: address, value: toQuantity(call.value), gas: toQuantity(2e6) })),
      );
      const blockNumber = await chain.provider.getBlockNumber();
      await expect
        .poll(async () => (await fetchQuote(ETHER, WETH, 1n)).blockNumber)
        .toBeGreaterThanOrEqual(blockNumber);
    }

    await use({
      address,
      fetchQuote,
      swap: executeSwaps,
      simulate: quote => chain.provider.call({ ...createSwapIntent(quote, DEFAULT_SLIPPAGE_BPS).call, from: address }),
      getBalance: token => chain.getBalance(address, token.symbol),
    });
  },
});

function listIntents(quote) {
  const intent = createSwapIntent(quote, DEFAULT_SLIPPAGE_BPS);
  if (intent.kind !== 'swap' || quote.srcToken === ETHER.address) {
    return [intent];
  }
  return [
    createApproveIntent({ token: { address: quote.srcToken }, spender: intent.to, amount: quote.srcAmount }),
    intent,
  ];
}

async function listRouterHoldings(chain) {
  const balances = await Promise.all(TOKENS.map(token => chain.getBalance(CONTRACTS.swapRouter02, token.symbol)));
  return TOKENS.filter((token, index) => balances[index] > 0n).map(token => token.symbol);
}

/** Creates a 1% pool of WETH and `token` with a few thousand wei of liquidity. Returns a function that empties it. */
async function createDustPool(chain, token) {
  const encodeCall = (to, name, args) => ({ to, data: setupInterface.encodeFunctionData(name, args) });
  const creation = encodeCall(CONTRACTS.uniswapV3Factory, 'createPool', [WETH.address, token.address, 10_000]);
  const [pool] = setupInterface.decodeFunctionResult('createPool', await chain.provider.call(creation));
  const position = [pool, -200, 200, 1_000_000];
  await chain.mineTransactions([
    creation,
    encodeCall(pool, 'initialize', [2n ** 96n]),
    encodeCall(MARKET_ADDRESS, 'mintPosition', position),
  ]);
  return () => chain.mineTransactions([encodeCall(MARKET_ADDRESS, 'burnPosition', position)]);
}

test('ether swaps to every catalog token and back', async ({ chain, trader }) => {
  const tokens = TOKENS.filter(token => token !== ETHER);
  const initialEther = await trader.getBalance(ETHER);

  const buyQuotes = await Promise.all(tokens.map(token => trader.fetchQuote(ETHER, token, parseEther('0.02'))));
  await trader.swap(buyQuotes);
  const balances = await Promise.all(tokens.map(trader.getBalance));
  tokens.forEach((token, index) => {
    expect(Number(balances[index]) / Number(buyQuotes[index].dstAmount), token.symbol).toBeCloseTo(1, 2);
  });

  await trader.swap(await Promise.all(tokens.map((token, index) => trader.fetchQuote(token, ETHER, balances[index]))));
  expect(await Promise.all(tokens.map(trader.getBalance))).toEqual(tokens.map(() => 0n));
  expect(await trader.getBalance(ETHER)).toBeGreaterThan(initialEther - parseEther('0.2'));
  expect(await listRouterHoldings(chain)).toEqual([]);
});

test('a split over routes that mix V2 and V3 pays exactly the quoted amount', async ({ chain, trader }) => {
  await trader.swap([await trader.fetchQuote(ETHER, SUSHI, parseEther('20'))]);
  const quote = await trader.fetchQuote(SUSHI, GUSD, await trader.getBalance(SUSHI));
  expect(quote.routes.length).toBeGreaterThan(1);
  expect(new Set(quote.routes[0].hops.map(hop => hop.protocol)).size).toBe(2);

  await trader.swap([quote]);

  expect(await trader.getBalance(GUSD)).toBe(BigInt(quote.dstAmount));
  expect(await listRouterHoldings(chain)).toEqual([]);
});

test('a split reverts when its routes together pay less than the minimum', async ({ trader }) => {
  const quote = await trader.fetchQuote(ETHER, SUSHI, parseEther('20'));
  const dstAmount = String((BigInt(quote.dstAmount) * 101n) / 100n);
  expect(quote.routes.length).toBeGreaterThan(1);

  await expect(trader.simulate({ ...quote, dstAmount })).rejects.toThrow('Insufficient token');
});

test('a swap reverts after its deadline', async ({ trader }) => {
  const quote = await trader.fetchQuote(ETHER, DAI, parseEther('1'));

  await expect(trader.simulate({ ...quote, requestedAt: Date.now() - 3_600_000 })).rejects.toThrow(
    'Transaction too old',
  );
});

test('ether that an exhausted pool does not take returns to the sender', async ({ chain, trader }) => {
  const dstToken = getTokenBySymbol('GHO');
  const emptyPool = await createDustPool(chain, dstToken);
  const hops = [createHop(WETH, dstToken, { fee: 10_000 })];

  await trader.swap([createQuote({ dstToken, srcAmount: parseEther('5'), dstAmount: 1n, hops })]);
  await emptyPool();

  expect(await trader.getBalance(ETHER)).toBeGreaterThan(parseEther('99.9'));
  expect(await listRouterHoldings(chain)).toEqual([]);
});

test('an intermediate token that an exhausted pool does not take goes to the sender', async ({ chain, trader }) => {
  const dstToken = getTokenBySymbol('LUSD');
  const emptyPool = await createDustPool(chain, dstToken);
  await chain.fund(trader.address, { DAI: '1000' });
  const hops = [createHop(DAI, WETH), createHop(WETH, dstToken, { fee: 10_000 })];

  await trader.swap([createQuote({ srcToken: DAI, dstToken, srcAmount: parseEther('1000'), dstAmount: 1n, hops })]);
  await emptyPool();

  expect(await trader.getBalance(WETH)).toBeGreaterThan(parseEther('0.3'));
  expect(await listRouterHoldings(chain)).toEqual([]);
});
