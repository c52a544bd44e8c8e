const { execFileSync } = require('node:child_process');
const path = require('node:path');

const swapRouterArtifact = require('@uniswap/swap-router-contracts/artifacts/contracts/SwapRouter02.sol/SwapRouter02.json');
const v2FactoryArtifact = require('@uniswap/v2-core/build/UniswapV2Factory.json');
const wethArtifact = require('@uniswap/v2-periphery/build/WETH9.json');
const v3FactoryArtifact = require('@uniswap/v3-core/artifacts/contracts/UniswapV3Factory.sol/UniswapV3Factory.json');
const quoterArtifact = require('@uniswap/v3-periphery/artifacts/contracts/lens/QuoterV2.sol/QuoterV2.json');
const tickLensArtifact = require('@uniswap/v3-periphery/artifacts/contracts/lens/TickLens.sol/TickLens.json');
const { ContractFactory, Interface, parseEther, toQuantity, ZeroAddress } = require('ethers');

const settlementArtifact = require('../../server/koban/catalog/LimitOrderSettlement.json');
const { ROOT_DIRECTORY } = require('../paths');
const { ACCOUNTS, MARKET_ADDRESS } = require('./accounts');
const { CONTRACTS, FEEDS, getTokenBySymbol } = require('./catalog');
const { encodePrice } = require('./chainClient');
const { getFoundryExecutable } = require('./foundry');
const { MARKETS } = require('./markets');

const MARKET_BALANCE_WEI = parseEther('1000000000');
const TREASURY_BALANCE_USD = 1_000_000;

/** Returns the deviations from ERC-20 that `token` has on mainnet, as `TestToken.Quirks`. */
function getQuirks({ symbol, requiresApprovalReset }) {
  return {
    noReturnValue: symbol === 'USDT',
    returnsFalseOnFailure: ['BAT', 'LDO', 'ZRX'].includes(symbol),
    requiresApprovalReset,
    uint96Allowance: ['COMP', 'GTC', 'UNI'].includes(symbol),
  };
}

function compileTestContracts(outputDirectory) {
  const args = ['build', `--out=${outputDirectory}`, `--cache-path=${outputDirectory}`];
  execFileSync(getFoundryExecutable('forge'), args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, FOUNDRY_PROFILE: 'chain' },
  });
  const readArtifact = name => require(path.join(outputDirectory, `${name}.sol`, `${name}.json`));
  return {
    feed: readArtifact('TestFeed'),
    market: readArtifact('TestMarket'),
    multicall: readArtifact('Multicall3'),
    token: readArtifact('TestToken'),
  };
}

/** Returns each contract to deploy as [address, artifact, constructor arguments]. */
function listDeployments(artifacts) {
  const { weth, uniswapV2Factory, uniswapV3Factory } = CONTRACTS;
  const testTokens = Object.keys(MARKETS)
    .map(getTokenBySymbol)
    .filter(token => token.address !== weth);
  return [
    [weth, wethArtifact, []],
    [CONTRACTS.multicall3, artifacts.multicall, []],
    [uniswapV2Factory, v2FactoryArtifact, [ZeroAddress]],
    [uniswapV3Factory, v3FactoryArtifact, []],
    [CONTRACTS.quoterV2, quoterArtifact, [uniswapV3Factory, weth]],
    [CONTRACTS.tickLens, tickLensArtifact, []],
    [CONTRACTS.swapRouter02, swapRouterArtifact, [uniswapV2Factory, uniswapV3Factory, ZeroAddress, weth]],
    [MARKET_ADDRESS, artifacts.market, [weth, uniswapV2Factory, uniswapV3Factory]],
    ...Object.values(FEEDS).map(address => [address, artifacts.feed, []]),
    ...testTokens.map(token => [
      token.address,
      artifacts.token,
      [token.name, token.symbol, token.decimals, getQuirks(token)],
    ]),
  ];
}

async function buildInitCode({ abi, bytecode }, args) {
  const transaction = await new ContractFactory(abi, bytecode).getDeployTransaction(...args);
  return transaction.data;
}

/**
 * Deploys contracts at chosen addresses by running each one's init code there: a call returns the runtime code, and a
 * transaction initializes the storage.
 */
async function deployAtAddresses(chain, deployments) {
  const runtimeCodes = new Map();
  for (const [address, artifact, args] of deployments) {
    await chain.provider.send('anvil_setCode', [address, await buildInitCode(artifact, args)]);
    runtimeCodes.set(address, await chain.provider.call({ to: address }));
  }
  await chain.mineTransactions(deployments.map(([address]) => ({ to: address })));
  for (const [address, runtimeCode] of runtimeCodes) {
    await chain.provider.send('anvil_setCode', [address, runtimeCode]);
  }
}

function buildCall(to, artifact, functionName, args) {
  return { to, data: new Interface(artifact.abi).encodeFunctionData(functionName, args) };
}

async function createPools(chain, marketArtifact) {
  // Uniswap's governance added the 0.01% tier after deployment.
  const transactions = [buildCall(CONTRACTS.uniswapV3Factory, v3FactoryArtifact, 'enableFeeAmount', [100, 1])];
  for (const [symbol, { priceUsd, pools }] of Object.entries(MARKETS)) {
    const { address } = getTokenBySymbol(symbol);
    transactions.push(buildCall(MARKET_ADDRESS, marketArtifact, 'listToken', [address, encodePrice(priceUsd)]));
    for (const { quoteSymbol, fee, depthUsd } of pools) {
      const args = [address, getTokenBySymbol(quoteSymbol).address, fee, depthUsd];
      transactions.push(buildCall(MARKET_ADDRESS, marketArtifact, 'createPool', args));
    }
  }
  await chain.provider.send('anvil_setBalance', [MARKET_ADDRESS, toQuantity(MARKET_BALANCE_WEI)]);
  await chain.mineTransactions(transactions);
}

async function deploySettlement(chain) {
  const { owner, executor, feeRecipient } = ACCOUNTS;
  const args = [CONTRACTS.swapRouter02, CONTRACTS.weth, owner.address, executor.address, feeRecipient.address];
  await chain.mineTransactions([{ from: owner.address, data: await buildInitCode(settlementArtifact, args) }]);
}

function fundTreasury(chain) {
  const amounts = Object.entries(MARKETS).map(([symbol, { priceUsd }]) => [
    symbol,
    (TREASURY_BALANCE_USD / priceUsd).toFixed(0),
  ]);
  return chain.fund(ACCOUNTS.treasury.address, Object.fromEntries(amounts));
}

/** Deploys every contract and pool to the empty `chain`. Compiler output goes to `outputDirectory`. */
async function seedChain(chain, outputDirectory) {
  const artifacts = compileTestContracts(outputDirectory);
  await deployAtAddresses(chain, listDeployments(artifacts));
  await createPools(chain, artifacts.market);
  await deploySettlement(chain);
  await fundTreasury(chain);
}

module.exports = { seedChain };
