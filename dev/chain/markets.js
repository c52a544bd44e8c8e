// The local chain's starting prices and pools. The figures are made up, at the order of magnitude of mainnet's.

/** `TestMarket.createPool` creates a V2 pair for this fee. */
const V2 = 0;

/**
 * Each layout lists a token's pools as [quote symbol, fee, share of the token's depth]. The first pool defines the
 * token's price, so a token that has only WETH pools follows ether.
 */
const POOL_LAYOUTS = {
  unitOfAccount: [],
  ether: [
    ['USDC', 500, 0.6],
    ['USDC', 3000, 0.3],
    ['USDC', V2, 0.1],
  ],
  majorStablecoin: [
    ['USDC', 100, 0.9],
    ['WETH', 500, 0.08],
    ['WETH', V2, 0.02],
  ],
  stablecoin: [
    ['USDC', 500, 0.98],
    ['USDC', V2, 0.02],
  ],
  stakedEther: [
    ['WETH', 500, 0.98],
    ['WETH', V2, 0.02],
  ],
  major: [
    ['USDC', 3000, 0.15],
    ['WETH', 3000, 0.55],
    ['WETH', 500, 0.2],
    ['WETH', V2, 0.1],
  ],
  mostlyV3: [
    ['WETH', 3000, 0.8],
    ['WETH', V2, 0.2],
  ],
  mostlyV2: [
    ['WETH', V2, 0.8],
    ['WETH', 10_000, 0.2],
  ],
};

/** [price in USD, depth in USD] by layout and symbol. A swap of 1% of the depth has about 1% price impact. */
const LISTINGS = {
  unitOfAccount: { USDC: [1, 0] },
  ether: { WETH: [2900, 400e6] },
  majorStablecoin: { USDT: [1.0002, 900e6], DAI: [0.9998, 400e6] },
  stablecoin: {
    EURC: [1.08, 40e6],
    PYUSD: [0.9999, 60e6],
    USDe: [1.0004, 90e6],
    GHO: [0.9993, 30e6],
    LUSD: [1.0021, 12e6],
    GUSD: [0.9997, 3e6],
    XAUT: [4120, 25e6],
  },
  stakedEther: { wstETH: [3552, 250e6], rETH: [3349, 60e6], cbETH: [3236, 30e6] },
  major: { WBTC: [91_400, 220e6], LINK: [14.62, 40e6], UNI: [7.84, 24e6], AAVE: [212.4, 18e6] },
  mostlyV3: {
    LDO: [1.184, 6e6],
    ARB: [0.4362, 4e6],
    ENS: [19.37, 5e6],
    CRV: [0.6418, 4.5e6],
    POL: [0.2375, 5.5e6],
    COMP: [46.18, 2.4e6],
    GRT: [0.09412, 1.6e6],
    SNX: [0.8146, 1.2e6],
    YFI: [5312, 900e3],
    '1INCH': [0.2284, 1.8e6],
    MNT: [0.9627, 3.2e6],
    STRK: [0.1493, 1.1e6],
    IMX: [0.5731, 1.3e6],
    FET: [0.6852, 3.6e6],
    QNT: [94.65, 2.8e6],
    GALA: [0.01673, 950e3],
    MANA: [0.2918, 620e3],
    AXS: [2.436, 480e3],
    APE: [0.5917, 1.4e6],
    BLUR: [0.08264, 540e3],
    GNO: [138.7, 1.5e6],
    SAFE: [0.4127, 870e3],
    COW: [0.3348, 1.7e6],
    PENDLE: [3.872, 2.9e6],
    RPL: [5.619, 2.1e6],
    LPT: [6.284, 760e3],
    BAT: [0.1637, 420e3],
    ZRX: [0.2451, 390e3],
    UMA: [1.273, 310e3],
    NMR: [12.46, 450e3],
    RLC: [1.058, 280e3],
    GLM: [0.2493, 360e3],
    AIOZ: [0.3126, 830e3],
    NEXO: [1.214, 2.2e6],
    SKL: [0.02386, 190e3],
    MASK: [1.342, 340e3],
    RSR: [0.007149, 680e3],
    AXL: [0.3365, 410e3],
    LQTY: [0.9284, 570e3],
    EUL: [6.137, 1.25e6],
    STORJ: [0.2647, 150e3],
    POWR: [0.1629, 130e3],
    ANKR: [0.01584, 210e3],
    TRAC: [0.4273, 520e3],
    GTC: [0.3158, 120e3],
    DIA: [0.4836, 260e3],
  },
  mostlyV2: {
    PEPE: [0.000009846, 22e6],
    SHIB: [0.00001237, 7e6],
    MOG: [0.0000008412, 6.5e6],
    ELON: [0.00000012, 4.2e6],
    SUSHI: [0.7293, 880e3],
    CRO: [0.1146, 1.05e6],
    SAND: [0.2784, 720e3],
    ILV: [13.52, 640e3],
    JASMY: [0.01468, 930e3],
    WOO: [0.07125, 240e3],
    AUDIO: [0.06281, 370e3],
    YGG: [0.1742, 430e3],
    TRB: [33.74, 170e3],
    AMP: [0.003627, 290e3],
    REQ: [0.1283, 140e3],
    OGN: [0.05872, 220e3],
    ACH: [0.02046, 330e3],
    // Shallow on purpose: a $1,000 swap has over 5% price impact, and a 1 ETH swap over 15%.
    GODS: [0.1264, 14e3],
    XYO: [0.01037, 14e3],
    SLP: [0.001842, 14e3],
  },
};

/** `{ priceUsd, isPegged, pools }` by symbol. Every quote token precedes the tokens that are paired with it. */
const MARKETS = {};
for (const [layoutName, listings] of Object.entries(LISTINGS)) {
  for (const [symbol, [priceUsd, depthUsd]] of Object.entries(listings)) {
    MARKETS[symbol] = {
      priceUsd,
      isPegged: ['unitOfAccount', 'majorStablecoin', 'stablecoin', 'stakedEther'].includes(layoutName),
      pools: POOL_LAYOUTS[layoutName].map(([quoteSymbol, fee, share]) => ({
        quoteSymbol,
        fee,
        depthUsd: Math.round(depthUsd * share),
      })),
    };
  }
}

/** US dollars per unit, by the feed's name in contracts.json. */
const EXCHANGE_RATES = { USDC: 1, EUR: 1.08, GBP: 1.27 };

module.exports = { EXCHANGE_RATES, MARKETS };
