// SPDX-License-Identifier: MIT
pragma solidity ^0.8.28;

import {IERC20Metadata} from "@openzeppelin/contracts/token/ERC20/extensions/IERC20Metadata.sol";
import {Math} from "@openzeppelin/contracts/utils/math/Math.sol";
import {IUniswapV2Factory} from "@uniswap/v2-core/contracts/interfaces/IUniswapV2Factory.sol";
import {IUniswapV2Pair} from "@uniswap/v2-core/contracts/interfaces/IUniswapV2Pair.sol";
import {IUniswapV3Factory} from "@uniswap/v3-core/contracts/interfaces/IUniswapV3Factory.sol";
import {IUniswapV3Pool} from "@uniswap/v3-core/contracts/interfaces/IUniswapV3Pool.sol";

import {TestTrader} from "./TestTrader.sol";

/// @notice Creates the local chain's pools and moves their prices by real swaps.
/// @dev Prices are US dollars per whole token, times 1e18. A token's first pool defines its price.
contract TestMarket is TestTrader {
    struct Pairing {
        address pool;
        address otherToken;
    }

    uint256 private constant Q96 = 2 ** 96;
    int24 private constant MAX_TICK = 887272;

    address private immutable v3Factory;
    mapping(address token => uint256) private initialPrices;
    mapping(address token => Pairing) private pricingPairings;
    /// The pools that must move with a token's price. Pools of tokens that are priced in it follow by themselves.
    mapping(address token => Pairing[]) private dependentPairings;

    constructor(address weth_, address v2Factory_, address v3Factory_) TestTrader(weth_, v2Factory_) {
        v3Factory = v3Factory_;
    }

    function listToken(address token, uint256 initialPrice) external {
        initialPrices[token] = initialPrice;
    }

    /// @param fee The V3 fee tier, or 0 for a V2 pair.
    /// @param depthUsd The value of each virtual reserve, in whole dollars. A swap of 1% of it has about 1% impact.
    function createPool(address token, address quoteToken, uint24 fee, uint256 depthUsd) external {
        (address token0, address token1) = token < quoteToken ? (token, quoteToken) : (quoteToken, token);
        address pool = fee == 0 ? createV2Pair(token0, token1, depthUsd) : createV3Pool(token0, token1, fee, depthUsd);

        if (pricingPairings[token].pool == address(0)) pricingPairings[token] = Pairing(pool, quoteToken);
        dependentPairings[token].push(Pairing(pool, quoteToken));
        if (pricingPairings[token].otherToken != quoteToken) dependentPairings[quoteToken].push(Pairing(pool, token));
    }

    function setPrice(address token, uint256 price) external {
        require(pricingPairings[token].pool != address(0), "token is the unit of account");
        Pairing[] memory pairings = dependentPairings[token];
        for (uint256 index = 0; index < pairings.length; index++) {
            address otherToken = pairings[index].otherToken;
            uint256 tokenValue = price * getUnit(otherToken);
            uint256 otherValue = getPrice(otherToken) * getUnit(token);
            uint160 sqrtPrice =
                token < otherToken ? encodeSqrtRatio(tokenValue, otherValue) : encodeSqrtRatio(otherValue, tokenValue);
            movePool(pairings[index].pool, sqrtPrice);
        }
    }

    function getPrice(address token) public view returns (uint256) {
        Pairing memory pairing = pricingPairings[token];
        if (pairing.pool == address(0)) return initialPrices[token];

        uint256 sqrtPrice = getSqrtPrice(pairing.pool);
        (uint256 numerator, uint256 denominator) = token < pairing.otherToken ? (sqrtPrice, Q96) : (Q96, sqrtPrice);
        uint256 scaledPrice = Math.mulDiv(getPrice(pairing.otherToken) * getUnit(token), numerator, denominator);
        return Math.mulDiv(scaledPrice, numerator, denominator) / getUnit(pairing.otherToken);
    }

    function createV2Pair(address token0, address token1, uint256 depthUsd) private returns (address pair) {
        pair = IUniswapV2Factory(v2Factory).createPair(token0, token1);
        fund(pair, token0, convertFromUsd(token0, depthUsd));
        fund(pair, token1, convertFromUsd(token1, depthUsd));
        IUniswapV2Pair(pair).mint(address(this));
    }

    /// @dev Splits the liquidity equally between the full range and three ranges around the price.
    function createV3Pool(address token0, address token1, uint24 fee, uint256 depthUsd) private returns (address) {
        IUniswapV3Pool pool = IUniswapV3Pool(IUniswapV3Factory(v3Factory).createPool(token0, token1, fee));
        pool.initialize(encodeSqrtRatio(getPrice(token0) * getUnit(token1), getPrice(token1) * getUnit(token0)));
        uint128 liquidity = uint128(Math.sqrt(convertFromUsd(token0, depthUsd) * convertFromUsd(token1, depthUsd)) / 4);

        int24 spacing = pool.tickSpacing();
        int24 maxTick = (MAX_TICK / spacing) * spacing;
        mintPosition(pool, -maxTick, maxTick, liquidity);

        (, int24 centerTick,,,,,) = pool.slot0();
        centerTick -= centerTick % spacing;
        for (int24 halfWidth = 4 * spacing; halfWidth <= 100 * spacing; halfWidth *= 5) {
            mintPosition(pool, centerTick - halfWidth, centerTick + halfWidth, liquidity);
        }
        return address(pool);
    }

    function movePool(address pool, uint160 targetSqrtPrice) private {
        uint160 sqrtPrice = getSqrtPrice(pool);
        if (sqrtPrice == targetSqrtPrice) return;

        bool zeroForOne = targetSqrtPrice < sqrtPrice;
        if (!isV2Pair(pool)) {
            IUniswapV3Pool(pool).swap(address(this), zeroForOne, type(int128).max, targetSqrtPrice, "");
            return;
        }
        (uint256 reserve0, uint256 reserve1,) = IUniswapV2Pair(pool).getReserves();
        uint256 feelessAmountIn = zeroForOne
            ? Math.mulDiv(reserve0, sqrtPrice, targetSqrtPrice) - reserve0
            : Math.mulDiv(reserve1, targetSqrtPrice, sqrtPrice) - reserve1;
        // The 0.3% fee reduces only the output, which accounts for half of the price move.
        swapV2(IUniswapV2Pair(pool), zeroForOne, (feelessAmountIn * 2000) / 1997);
    }

    function getSqrtPrice(address pool) private view returns (uint160 sqrtPrice) {
        if (isV2Pair(pool)) {
            (uint256 reserve0, uint256 reserve1,) = IUniswapV2Pair(pool).getReserves();
            return encodeSqrtRatio(reserve1, reserve0);
        }
        (sqrtPrice,,,,,,) = IUniswapV3Pool(pool).slot0();
    }

    function convertFromUsd(address token, uint256 valueUsd) private view returns (uint256) {
        return (valueUsd * 1e18 * getUnit(token)) / getPrice(token);
    }

    function getUnit(address token) private view returns (uint256) {
        return 10 ** IERC20Metadata(token).decimals();
    }

    /// @dev Returns sqrt(numerator / denominator) in Q64.96. The shifts preserve precision for small operands.
    function encodeSqrtRatio(uint256 numerator, uint256 denominator) private pure returns (uint160) {
        return uint160(Math.mulDiv(Math.sqrt(numerator << 96), Q96, Math.sqrt(denominator << 96)));
    }
}
