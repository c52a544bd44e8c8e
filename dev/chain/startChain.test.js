/** @jest-environment node */
const { randomUUID } = require('node:crypto');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { Interface, Wallet } = require('ethers');

const { ACCOUNTS } = require('./accounts');
const { TOKENS, getTokenBySymbol } = require('./catalog');
const { MARKETS } = require('./markets');
const { startChain } = require('./startChain');

const tokenInterface = new Interface(['function approve(address, uint256)', 'function transfer(address, uint256)']);
const { address } = Wallet.createRandom();
let chain;

function buildTokenCall(symbol, functionName, amount) {
  const data = tokenInterface.encodeFunctionData(functionName, [address, amount]);
  return { from: ACCOUNTS.faucet.address, to: getTokenBySymbol(symbol).address, data };
}

afterEach(() => chain.stop());

describe('a new chain', () => {
  beforeEach(async () => {
    chain = await startChain();
  });

  test('has a pool at the configured price for every catalog ERC-20', async () => {
    for (const { symbol } of TOKENS.filter(token => token.symbol !== 'ETH')) {
      expect((await chain.getPrice(symbol)) / MARKETS[symbol].priceUsd).toBeCloseTo(1, 5);
    }
  });

  test.each([
    ['V3', 'ETH', 3010],
    ['V2', 'PEPE', 0.000008],
  ])('moves a price that a %s pool defines', async (_protocol, symbol, priceUsd) => {
    await chain.setPrice(symbol, priceUsd);

    expect((await chain.getPrice(symbol)) / priceUsd).toBeCloseTo(1, 3);
  });

  test('keeps a transaction pending while mining is paused', async () => {
    await chain.pauseMining();

    await chain.submitTransaction({ to: address, value: '0x1' });

    expect(await chain.provider.send('txpool_status', [])).toMatchObject({ pending: '0x1' });
  });

  test('returns no data from a USDT approval', async () => {
    expect(await chain.provider.call(buildTokenCall('USDT', 'approve', 1))).toBe('0x');
  });

  test('refuses to change a nonzero USDT allowance', async () => {
    await chain.mineTransactions([buildTokenCall('USDT', 'approve', 1)]);

    await expect(chain.provider.call(buildTokenCall('USDT', 'approve', 2))).rejects.toThrow('must be reset to 0');
  });

  test('returns false from a ZRX transfer above the balance', async () => {
    expect(BigInt(await chain.provider.call(buildTokenCall('ZRX', 'transfer', 1)))).toBe(0n);
  });
});

describe('a restored chain', () => {
  const statePath = path.join(os.tmpdir(), `koban-chain-${randomUUID()}.json`);

  afterAll(() => fs.rmSync(statePath));

  beforeEach(async () => {
    fs.rmSync(statePath, { force: true });
    const firstChain = await startChain({ statePath });
    await firstChain.fund(address, { USDC: '25' });
    await firstChain.stop();
    chain = await startChain({ statePath });
  });

  test('keeps its balances', async () => {
    expect(await chain.getBalance(address, 'USDC')).toBe(25_000_000n);
  });

  test('serves the state of its finalized block', async () => {
    expect(await chain.provider.getTransactionCount(ACCOUNTS.owner.address, 'finalized')).toBe(1);
  });
});
