// Generated from server/koban/catalog by `npm run generate`. Do not edit.
export const CONTRACTS = {
  "weth": "0xC02aaA39b223FE8D0A0e5C4F27eAD9083C756Cc2",
  "multicall3": "0xcA11bde05977b3631167028862bE2a173976CA11",
  "uniswapV2Factory": "0x5C69bEe701ef814a2B6a3EDD4B1652CB9cc5aA6f",
  "uniswapV3Factory": "0x1F98431c8aD98523631AE4a59f267346ea31F984",
  "quoterV2": "0x61fFE014bA17989E743c5F6cB21bF9697530B21e",
  "tickLens": "0xbfd8137f7d1516D3ea5cA83523914859ec47F573",
  "swapRouter02": "0x68b3465833fb72A70ecDF485E0e4C7bD8665Fc45"
};

export const TOKENS = [
  {
    "address": "0xEeeeeEeeeEeEeeEeEeEeeEEEeeeeEeeeeeeeEEeE",
    "symbol": "ETH",
    "name": "Ether",
    "decimals": 18,
    "priceId": "eth",
    "logoUrl": "eth.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x2260FAC5E5542a773Aa44fBCfeDf7C193bc2C599",
    "symbol": "WBTC",
    "name": "Wrapped Bitcoin",
    "decimals": 8,
    "priceId": "wbtc",
    "logoUrl": "wbtc.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0xA0b86991c6218b36c1d19D4a2e9Eb0cE3606eB48",
    "symbol": "USDC",
    "name": "USD Coin",
    "decimals": 6,
    "priceId": "usdc",
    "logoUrl": "usdc.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0xdAC17F958D2ee523a2206206994597C13D831ec7",
    "symbol": "USDT",
    "name": "Tether",
    "decimals": 6,
    "priceId": "usdt",
    "logoUrl": "usdt.png",
    "swappable": true,
    "requiresApprovalReset": true
  },
  {
    "address": "0x514910771AF9Ca656af840dff83E8264EcF986CA",
    "symbol": "LINK",
    "name": "Chainlink",
    "decimals": 18,
    "priceId": "link",
    "logoUrl": "link.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x1f9840a85d5aF5bf1D1762F925BDADdC4201F984",
    "symbol": "UNI",
    "name": "Uniswap",
    "decimals": 18,
    "priceId": "uni",
    "logoUrl": "uni.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x7Fc66500c84A76Ad7e9c93437bFc5Ac33E2DDaE9",
    "symbol": "AAVE",
    "name": "Aave",
    "decimals": 18,
    "priceId": "aave",
    "logoUrl": "aave.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x6B175474E89094C44Da98b954EedeAC495271d0F",
    "symbol": "DAI",
    "name": "Dai",
    "decimals": 18,
    "priceId": "dai",
    "logoUrl": "dai.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0xC02aaA39b223FE8D0A0e5C4F27eAD9083C756Cc2",
    "symbol": "WETH",
    "name": "Wrapped Ether",
    "decimals": 18,
    "priceId": "eth",
    "logoUrl": "weth.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x6982508145454Ce325dDbE47a25d4ec3d2311933",
    "symbol": "PEPE",
    "name": "Pepe",
    "decimals": 18,
    "priceId": "pepe",
    "logoUrl": "pepe.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x95aD61b0a150d79219dCF64E1E6Cc01f0B64C4cE",
    "symbol": "SHIB",
    "name": "Shiba Inu",
    "decimals": 18,
    "priceId": "shib",
    "logoUrl": "shib.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x5A98FcBEA516Cf06857215779Fd812CA3beF1B32",
    "symbol": "LDO",
    "name": "Lido DAO",
    "decimals": 18,
    "priceId": "ldo",
    "logoUrl": "ldo.png",
    "swappable": true,
    "requiresApprovalReset": true
  },
  {
    "address": "0xB50721BCf8d664c30412Cfbc6cf7a15145234ad1",
    "symbol": "ARB",
    "name": "Arbitrum",
    "decimals": 18,
    "priceId": "arb",
    "logoUrl": "arb.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0xC18360217D8F7Ab5e7c516566761Ea12Ce7F9D72",
    "symbol": "ENS",
    "name": "Ethereum Name Service",
    "decimals": 18,
    "priceId": "ens",
    "logoUrl": "ens.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x1aBaEA1f7C830bD89Acc67eC4af516284b1bC33c",
    "symbol": "EURC",
    "name": "Euro Coin",
    "decimals": 6,
    "priceId": "eurc",
    "logoUrl": "eurc.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x68749665FF8D2d112Fa859AA293F07A622782F38",
    "symbol": "XAUT",
    "name": "Tether Gold",
    "decimals": 6,
    "priceId": "xaut",
    "logoUrl": "xaut.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x7f39C581F595B53c5cb19bD0b3f8dA6c935E2Ca0",
    "symbol": "wstETH",
    "name": "Wrapped Staked Ether",
    "decimals": 18,
    "priceId": "wsteth",
    "logoUrl": "wsteth.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0xD533a949740bb3306d119CC777fa900bA034cd52",
    "symbol": "CRV",
    "name": "Curve DAO",
    "decimals": 18,
    "priceId": "crv",
    "logoUrl": "crv.png",
    "swappable": true,
    "requiresApprovalReset": true
  },
  {
    "address": "0x455e53CBB86018Ac2B8092FdCd39d8444aFFC3F6",
    "symbol": "POL",
    "name": "Polygon",
    "decimals": 18,
    "priceId": "pol",
    "logoUrl": "pol.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0xc00e94Cb662C3520282E6f5717214004A7f26888",
    "symbol": "COMP",
    "name": "Compound",
    "decimals": 18,
    "priceId": "comp",
    "logoUrl": "comp.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0xc944E90C64B2c07662A292be6244BDf05Cda44a7",
    "symbol": "GRT",
    "name": "The Graph",
    "decimals": 18,
    "priceId": "grt",
    "logoUrl": "grt.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0xC011a73ee8576Fb46F5E1c5751cA3B9Fe0af2a6F",
    "symbol": "SNX",
    "name": "Synthetix",
    "decimals": 18,
    "priceId": "snx",
    "logoUrl": "snx.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x6B3595068778DD592e39A122f4f5a5cF09C90fE2",
    "symbol": "SUSHI",
    "name": "Sushi",
    "decimals": 18,
    "priceId": "sushi",
    "logoUrl": "sushi.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x0bc529c00C6401aEF6D220BE8C6Ea1667F6Ad93e",
    "symbol": "YFI",
    "name": "Yearn",
    "decimals": 18,
    "priceId": "yfi",
    "logoUrl": "yfi.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x111111111117dC0aa78b770fA6A738034120C302",
    "symbol": "1INCH",
    "name": "1inch",
    "decimals": 18,
    "priceId": "1inch",
    "logoUrl": "1inch.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x3c3a81e81dc49A522A592e7622A7E711c06bf354",
    "symbol": "MNT",
    "name": "Mantle",
    "decimals": 18,
    "priceId": "mnt",
    "logoUrl": "mnt.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0xCa14007Eff0dB1f8135f4C25B34De49AB0d42766",
    "symbol": "STRK",
    "name": "Starknet",
    "decimals": 18,
    "priceId": "strk",
    "logoUrl": "strk.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0xF57e7e7C23978C3cAEC3C3548E3D615c346e79fF",
    "symbol": "IMX",
    "name": "Immutable",
    "decimals": 18,
    "priceId": "imx",
    "logoUrl": "imx.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0xaea46A60368A7bD060eec7DF8CBa43b7EF41Ad85",
    "symbol": "FET",
    "name": "Fetch.ai",
    "decimals": 18,
    "priceId": "fet",
    "logoUrl": "fet.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x4a220E6096B25EADb88358cb44068A3248254675",
    "symbol": "QNT",
    "name": "Quant",
    "decimals": 18,
    "priceId": "qnt",
    "logoUrl": "qnt.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0xA0b73E1Ff0B80914AB6fe0444E65848C4C34450b",
    "symbol": "CRO",
    "name": "Cronos",
    "decimals": 8,
    "priceId": "cro",
    "logoUrl": "cro.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0xd1d2Eb1B1e90B638588728b4130137D262C87cae",
    "symbol": "GALA",
    "name": "Gala",
    "decimals": 8,
    "priceId": "gala",
    "logoUrl": "gala.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x3845badAde8e6dFF049820680d1F14bD3903a5d0",
    "symbol": "SAND",
    "name": "The Sandbox",
    "decimals": 18,
    "priceId": "sand",
    "logoUrl": "sand.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x0F5D2fB29fb7d3CFeE444a200298f468908cC942",
    "symbol": "MANA",
    "name": "Decentraland",
    "decimals": 18,
    "priceId": "mana",
    "logoUrl": "mana.png",
    "swappable": true,
    "requiresApprovalReset": true
  },
  {
    "address": "0xBB0E17EF65F82Ab018d8EDd776e8DD940327B28b",
    "symbol": "AXS",
    "name": "Axie Infinity",
    "decimals": 18,
    "priceId": "axs",
    "logoUrl": "axs.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x4d224452801ACEd8B2F0aebE155379bb5D594381",
    "symbol": "APE",
    "name": "ApeCoin",
    "decimals": 18,
    "priceId": "ape",
    "logoUrl": "ape.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x5283D291DBCF85356A21bA090E6db59121208b44",
    "symbol": "BLUR",
    "name": "Blur",
    "decimals": 18,
    "priceId": "blur",
    "logoUrl": "blur.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x767FE9EDC9E0dF98E07454847909b5E959D7ca0E",
    "symbol": "ILV",
    "name": "Illuvium",
    "decimals": 18,
    "priceId": "ilv",
    "logoUrl": "ilv.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x6810e776880C02933D47DB1b9fc05908e5386b96",
    "symbol": "GNO",
    "name": "Gnosis",
    "decimals": 18,
    "priceId": "gno",
    "logoUrl": "gno.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x5aFE3855358E112B5647B952709E6165e1c1eEEe",
    "symbol": "SAFE",
    "name": "Safe",
    "decimals": 18,
    "priceId": "safe",
    "logoUrl": "safe.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0xDEf1CA1fb7FBcDC777520aa7f396b4E015F497aB",
    "symbol": "COW",
    "name": "CoW Protocol",
    "decimals": 18,
    "priceId": "cow",
    "logoUrl": "cow.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x808507121B80c02388fAd14726482e061B8da827",
    "symbol": "PENDLE",
    "name": "Pendle",
    "decimals": 18,
    "priceId": "pendle",
    "logoUrl": "pendle.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0xD33526068D116cE69F19A9ee46F0bd304F21A51f",
    "symbol": "RPL",
    "name": "Rocket Pool",
    "decimals": 18,
    "priceId": "rpl",
    "logoUrl": "rpl.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x58b6A8A3302369DAEc383334672404Ee733aB239",
    "symbol": "LPT",
    "name": "Livepeer",
    "decimals": 18,
    "priceId": "lpt",
    "logoUrl": "lpt.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x0D8775F648430679A709E98d2b0Cb6250d2887EF",
    "symbol": "BAT",
    "name": "Basic Attention Token",
    "decimals": 18,
    "priceId": "bat",
    "logoUrl": "bat.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0xE41d2489571d322189246DaFA5ebDe1F4699F498",
    "symbol": "ZRX",
    "name": "0x Protocol",
    "decimals": 18,
    "priceId": "zrx",
    "logoUrl": "zrx.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x04Fa0d235C4abf4BcF4787aF4CF447DE572eF828",
    "symbol": "UMA",
    "name": "UMA",
    "decimals": 18,
    "priceId": "uma",
    "logoUrl": "uma.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x1776e1F26f98b1A5dF9cD347953a26dd3Cb46671",
    "symbol": "NMR",
    "name": "Numeraire",
    "decimals": 18,
    "priceId": "nmr",
    "logoUrl": "nmr.png",
    "swappable": true,
    "requiresApprovalReset": true
  },
  {
    "address": "0x607F4C5BB672230e8672085532f7e901544a7375",
    "symbol": "RLC",
    "name": "iExec RLC",
    "decimals": 9,
    "priceId": "rlc",
    "logoUrl": "rlc.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x7DD9c5Cba05E151C895FDe1CF355C9A1D5DA6429",
    "symbol": "GLM",
    "name": "Golem",
    "decimals": 18,
    "priceId": "glm",
    "logoUrl": "glm.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x7420B4b9a0110cdC71fB720908340C03F9Bc03EC",
    "symbol": "JASMY",
    "name": "JasmyCoin",
    "decimals": 18,
    "priceId": "jasmy",
    "logoUrl": "jasmy.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x626E8036dEB333b408Be468F951bdB42433cBF18",
    "symbol": "AIOZ",
    "name": "AIOZ Network",
    "decimals": 18,
    "priceId": "aioz",
    "logoUrl": "aioz.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x4691937a7508860F876c9c0a2a617E7d9E945D4B",
    "symbol": "WOO",
    "name": "WOO Network",
    "decimals": 18,
    "priceId": "woo",
    "logoUrl": "woo.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0xB62132e35a6c13ee1EE0f84dC5d40bad8d815206",
    "symbol": "NEXO",
    "name": "Nexo",
    "decimals": 18,
    "priceId": "nexo",
    "logoUrl": "nexo.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x00c83aeCC790e8a4453e5dD3B0B4b3680501a7A7",
    "symbol": "SKL",
    "name": "SKALE",
    "decimals": 18,
    "priceId": "skl",
    "logoUrl": "skl.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x69af81e73A73B40adF4f3d4223Cd9b1ECE623074",
    "symbol": "MASK",
    "name": "Mask Network",
    "decimals": 18,
    "priceId": "mask",
    "logoUrl": "mask.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x320623b8E4fF03373931769A31Fc52A4E78B5d70",
    "symbol": "RSR",
    "name": "Reserve Rights",
    "decimals": 18,
    "priceId": "rsr",
    "logoUrl": "rsr.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x467719aD09025FcC6cF6F8311755809d45a5E5f3",
    "symbol": "AXL",
    "name": "Axelar",
    "decimals": 6,
    "priceId": "axl",
    "logoUrl": "axl.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x18aAA7115705e8be94bfFEBDE57Af9BFc265B998",
    "symbol": "AUDIO",
    "name": "Audius",
    "decimals": 18,
    "priceId": "audio",
    "logoUrl": "audio.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x25f8087EAD173b73D6e8B84329989A8eEA16CF73",
    "symbol": "YGG",
    "name": "Yield Guild Games",
    "decimals": 18,
    "priceId": "ygg",
    "logoUrl": "ygg.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x6DEA81C8171D0bA574754EF6F8b412F2Ed88c54D",
    "symbol": "LQTY",
    "name": "Liquity",
    "decimals": 18,
    "priceId": "lqty",
    "logoUrl": "lqty.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0xd9Fcd98c322942075A5C3860693e9f4f03AAE07b",
    "symbol": "EUL",
    "name": "Euler",
    "decimals": 18,
    "priceId": "eul",
    "logoUrl": "eul.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x88dF592F8eb5D7Bd38bFeF7dEb0fBc02cf3778a0",
    "symbol": "TRB",
    "name": "Tellor",
    "decimals": 18,
    "priceId": "trb",
    "logoUrl": "trb.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0xB64ef51C888972c908CFacf59B47C1AfBC0Ab8aC",
    "symbol": "STORJ",
    "name": "Storj Token",
    "decimals": 8,
    "priceId": "storj",
    "logoUrl": "storj.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0xCC8Fa225D80b9c7D42F96e9570156c65D6cAAa25",
    "symbol": "SLP",
    "name": "Smooth Love Potion",
    "decimals": 0,
    "priceId": "slp",
    "logoUrl": "slp.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x595832F8FC6BF59c85C527fEC3740A1b7a361269",
    "symbol": "POWR",
    "name": "Powerledger",
    "decimals": 6,
    "priceId": "powr",
    "logoUrl": "powr.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x8290333ceF9e6D528dD5618Fb97a76f268f3EDD4",
    "symbol": "ANKR",
    "name": "Ankr",
    "decimals": 18,
    "priceId": "ankr",
    "logoUrl": "ankr.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0xfF20817765cB7f73d4bde2e66e067E58D11095C2",
    "symbol": "AMP",
    "name": "Amp",
    "decimals": 18,
    "priceId": "amp",
    "logoUrl": "amp.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0xaA7a9CA87d3694B5755f213B5D04094b8d0F0A6F",
    "symbol": "TRAC",
    "name": "OriginTrail",
    "decimals": 18,
    "priceId": "trac",
    "logoUrl": "trac.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x8f8221aFbB33998d8584A2B05749bA73c37a938a",
    "symbol": "REQ",
    "name": "Request",
    "decimals": 18,
    "priceId": "req",
    "logoUrl": "req.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x8207c1FfC5B6804F6024322CcF34F29c3541Ae26",
    "symbol": "OGN",
    "name": "Origin Protocol",
    "decimals": 18,
    "priceId": "ogn",
    "logoUrl": "ogn.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0xDe30da39c46104798bB5aA3fe8B9e0e1F348163F",
    "symbol": "GTC",
    "name": "Gitcoin",
    "decimals": 18,
    "priceId": "gtc",
    "logoUrl": "gtc.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0xEd04915c23f00A313a544955524EB7DBD823143d",
    "symbol": "ACH",
    "name": "Alchemy Pay",
    "decimals": 8,
    "priceId": "ach",
    "logoUrl": "ach.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x55296f69f40Ea6d20E478533C15A6B08B654E758",
    "symbol": "XYO",
    "name": "XYO Network",
    "decimals": 18,
    "priceId": "xyo",
    "logoUrl": "xyo.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x84cA8bc7997272c7CfB4D0Cd3D55cd942B3c9419",
    "symbol": "DIA",
    "name": "DIA",
    "decimals": 18,
    "priceId": "dia",
    "logoUrl": "dia.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0xccC8cb5229B0ac8069C51fd58367Fd1e622aFD97",
    "symbol": "GODS",
    "name": "Gods Unchained",
    "decimals": 18,
    "priceId": "gods",
    "logoUrl": "gods.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x6c3ea9036406852006290770BEdFcAbA0e23A0e8",
    "symbol": "PYUSD",
    "name": "PayPal USD",
    "decimals": 6,
    "priceId": "pyusd",
    "logoUrl": "pyusd.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x4c9EDD5852cd905f086C759E8383e09bff1E68B3",
    "symbol": "USDe",
    "name": "Ethena USDe",
    "decimals": 18,
    "priceId": "usde",
    "logoUrl": "usde.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x40D16FC0246aD3160Ccc09B8D0D3A2cD28aE6C2f",
    "symbol": "GHO",
    "name": "Aave GHO",
    "decimals": 18,
    "priceId": "gho",
    "logoUrl": "gho.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x5f98805A4E8be255a32880FDeC7F6728C6568bA0",
    "symbol": "LUSD",
    "name": "Liquity USD",
    "decimals": 18,
    "priceId": "lusd",
    "logoUrl": "lusd.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x056Fd409E1d7A124BD7017459dFEa2F387b6d5Cd",
    "symbol": "GUSD",
    "name": "Gemini Dollar",
    "decimals": 2,
    "priceId": "gusd",
    "logoUrl": "gusd.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0xae78736Cd615f374D3085123A210448E74Fc6393",
    "symbol": "rETH",
    "name": "Rocket Pool ETH",
    "decimals": 18,
    "priceId": "reth",
    "logoUrl": "reth.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0xBe9895146f7AF43049ca1c1AE358B0541Ea49704",
    "symbol": "cbETH",
    "name": "Coinbase Staked ETH",
    "decimals": 18,
    "priceId": "cbeth",
    "logoUrl": "cbeth.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0xaaeE1A9723aaDB7afA2810263653A34bA2C21C7a",
    "symbol": "MOG",
    "name": "Mog Coin",
    "decimals": 18,
    "priceId": "mog",
    "logoUrl": "mog.png",
    "swappable": true,
    "requiresApprovalReset": false
  },
  {
    "address": "0x761D38e5ddf6ccf6Cf7c55759d5210750B5D60F3",
    "symbol": "ELON",
    "name": "Dogelon Mars",
    "decimals": 18,
    "priceId": "elon",
    "logoUrl": "elon.png",
    "swappable": true,
    "requiresApprovalReset": false
  }
];
