// SPDX-License-Identifier: MIT
pragma solidity 0.8.39;

import {IERC20, SafeERC20} from "@openzeppelin/contracts/token/ERC20/utils/SafeERC20.sol";
import {Address} from "@openzeppelin/contracts/utils/Address.sol";
import {Create2} from "@openzeppelin/contracts/utils/Create2.sol";
import {Math} from "@openzeppelin/contracts/utils/math/Math.sol";

import {TestToken} from "dev/chain/contracts/TestToken.sol";
import {ISwapRouter02} from "../../interfaces/ISwapRouter02.sol";
import {Test} from "./Test.sol";

interface IV2Factory {
    function createPair(address tokenA, address tokenB) external returns (IV2Pair);
}

interface IV2Pair {
    function mint(address to) external returns (uint256);
}

interface IV3Factory {
    function createPool(address tokenA, address tokenB, uint24 fee) external returns (IV3Pool);
}

interface IV3Pool {
    function initialize(uint160 sqrtPriceX96) external;
    function mint(address recipient, int24 tickLower, int24 tickUpper, uint128 amount, bytes calldata data) external;
    function token0() external view returns (address);
    function token1() external view returns (address);
}

/// @notice Deploys Uniswap's published bytecode, and creates tokens and pools.
abstract contract UniswapFixture is Test {
    uint24 internal constant V2_POOL = 0;
    uint24 internal constant V3_POOL = 3000;
    uint24 internal constant THIN_V3_POOL = 500;
    int24 private constant MAX_USABLE_TICK = 887_220;

    address internal weth = deployArtifact("v2-periphery/build/WETH9.json", "");
    IV2Factory private v2Factory =
        IV2Factory(deployArtifact("v2-core/build/UniswapV2Factory.json", abi.encode(address(0))));
    IV3Factory private v3Factory =
        IV3Factory(deployArtifact("v3-core/artifacts/contracts/UniswapV3Factory.sol/UniswapV3Factory.json", ""));
    ISwapRouter02 internal router = ISwapRouter02(
        deployArtifact(
            "swap-router-contracts/artifacts/contracts/SwapRouter02.sol/SwapRouter02.json",
            abi.encode(v2Factory, v3Factory, address(0), weth)
        )
    );

    function uniswapV3MintCallback(uint256 amount0, uint256 amount1, bytes calldata) external {
        mintToken(IV3Pool(msg.sender).token0(), msg.sender, amount0);
        mintToken(IV3Pool(msg.sender).token1(), msg.sender, amount1);
    }

    function deployArtifact(string memory path, bytes memory constructorArgs) private returns (address) {
        string memory artifact = vm.readFile(string.concat("node_modules/@uniswap/", path));
        bytes memory bytecode = vm.parseBytes(vm.parseJsonString(artifact, ".bytecode"));
        return Create2.deploy({amount: 0, salt: 0, bytecode: bytes.concat(bytecode, constructorArgs)});
    }

    function createToken(uint8 decimals) internal returns (address) {
        TestToken.Quirks memory noQuirks;
        return address(new TestToken("Token", "TOKEN", decimals, noQuirks));
    }

    function createNonstandardToken(TestToken.Quirks memory quirks) internal returns (address) {
        return address(new TestToken("Token", "TOKEN", 18, quirks));
    }

    function mintToken(address token, address recipient, uint256 amount) internal {
        if (token != weth) return TestToken(token).mint(recipient, amount);

        vm.deal(address(this), amount);
        Address.functionCallWithValue(weth, abi.encodeWithSignature("deposit()"), amount);
        SafeERC20.safeTransfer(IERC20(weth), recipient, amount);
    }

    function createV2Pool(address tokenA, uint256 reserveA, address tokenB, uint256 reserveB) internal {
        IV2Pair pair = v2Factory.createPair(tokenA, tokenB);
        mintToken(tokenA, address(pair), reserveA);
        mintToken(tokenB, address(pair), reserveB);
        pair.mint(address(this));
    }

    /// @dev The liquidity covers the full price range.
    function createV3Pool(address tokenA, uint256 reserveA, address tokenB, uint256 reserveB) internal {
        (uint256 reserve0, uint256 reserve1) = tokenA < tokenB ? (reserveA, reserveB) : (reserveB, reserveA);
        IV3Pool pool = v3Factory.createPool(tokenA, tokenB, V3_POOL);
        pool.initialize(uint160((Math.sqrt(reserve1) << 96) / Math.sqrt(reserve0)));
        pool.mint(address(this), -MAX_USABLE_TICK, MAX_USABLE_TICK, uint128(Math.sqrt(reserve0 * reserve1)), "");
    }

    /// @dev The pool has a rate of 1 and runs out of liquidity after about 0.5e18 of either token.
    function createThinV3Pool(address tokenA, address tokenB) internal {
        IV3Pool pool = v3Factory.createPool(tokenA, tokenB, THIN_V3_POOL);
        pool.initialize(1 << 96);
        pool.mint(address(this), -10, 10, 1_000e18, "");
    }
}
