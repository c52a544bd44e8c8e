// SPDX-License-Identifier: MIT
pragma solidity ^0.8.28;

import {IUniswapV2Pair} from "@uniswap/v2-core/contracts/interfaces/IUniswapV2Pair.sol";
import {IWETH} from "@uniswap/v2-periphery/contracts/interfaces/IWETH.sol";
import {IUniswapV3Pool} from "@uniswap/v3-core/contracts/interfaces/IUniswapV3Pool.sol";

import {TestToken} from "./TestToken.sol";

/// @notice Swaps and provides liquidity with unlimited funds: it mints test tokens and wraps its own ether.
contract TestTrader {
    uint160 private constant MIN_SQRT_RATIO = 4295128739;
    uint160 private constant MAX_SQRT_RATIO = 1461446703485210103287273052203988822378723970342;

    address internal immutable weth;
    address internal immutable v2Factory;

    constructor(address weth_, address v2Factory_) {
        weth = weth_;
        v2Factory = v2Factory_;
    }

    function fund(address recipient, address token, uint256 amount) public {
        if (token == weth) {
            IWETH(weth).deposit{value: amount}();
            IWETH(weth).transfer(recipient, amount);
        } else {
            TestToken(token).mint(recipient, amount);
        }
    }

    /// @notice Sells `amountIn` to `pool`, which may be a V2 pair or a V3 pool.
    function swap(address pool, bool zeroForOne, uint256 amountIn) external {
        if (isV2Pair(pool)) {
            swapV2(IUniswapV2Pair(pool), zeroForOne, amountIn);
        } else {
            uint160 priceLimit = zeroForOne ? MIN_SQRT_RATIO + 1 : MAX_SQRT_RATIO - 1;
            IUniswapV3Pool(pool).swap(address(this), zeroForOne, int256(amountIn), priceLimit, "");
        }
    }

    function mintPosition(IUniswapV3Pool pool, int24 lowerTick, int24 upperTick, uint128 liquidity) public {
        pool.mint(address(this), lowerTick, upperTick, liquidity, "");
    }

    function burnPosition(IUniswapV3Pool pool, int24 lowerTick, int24 upperTick, uint128 liquidity) external {
        pool.burn(lowerTick, upperTick, liquidity);
    }

    function uniswapV3MintCallback(uint256 amount0, uint256 amount1, bytes calldata) external {
        fund(msg.sender, IUniswapV3Pool(msg.sender).token0(), amount0);
        fund(msg.sender, IUniswapV3Pool(msg.sender).token1(), amount1);
    }

    function uniswapV3SwapCallback(int256 amount0, int256 amount1, bytes calldata) external {
        if (amount0 > 0) fund(msg.sender, IUniswapV3Pool(msg.sender).token0(), uint256(amount0));
        if (amount1 > 0) fund(msg.sender, IUniswapV3Pool(msg.sender).token1(), uint256(amount1));
    }

    function isV2Pair(address pool) internal view returns (bool) {
        return IUniswapV2Pair(pool).factory() == v2Factory;
    }

    /// @dev Does nothing when `amountIn` is too small to buy one base unit.
    function swapV2(IUniswapV2Pair pair, bool zeroForOne, uint256 amountIn) internal {
        (uint256 reserve0, uint256 reserve1,) = pair.getReserves();
        (uint256 reserveIn, uint256 reserveOut) = zeroForOne ? (reserve0, reserve1) : (reserve1, reserve0);
        uint256 amountOut = (amountIn * 997 * reserveOut) / (reserveIn * 1000 + amountIn * 997);
        if (amountOut == 0) return;

        fund(address(pair), zeroForOne ? pair.token0() : pair.token1(), amountIn);
        pair.swap(zeroForOne ? 0 : amountOut, zeroForOne ? amountOut : 0, address(this), "");
    }
}
