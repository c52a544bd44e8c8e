// SPDX-License-Identifier: MIT
pragma solidity 0.8.39;

import {IERC20} from "@openzeppelin/contracts/token/ERC20/IERC20.sol";
import {Address} from "@openzeppelin/contracts/utils/Address.sol";
import {Math} from "@openzeppelin/contracts/utils/math/Math.sol";

import {LimitOrderSettlement as Settlement} from "../../LimitOrderSettlement.sol";
import {UniswapFixture} from "./UniswapFixture.sol";

/// @notice A settlement, a funded maker, and a V2 and a V3 pool in which one `src` is worth one `dst`.
abstract contract SettlementFixture is UniswapFixture {
    address internal constant ETHER = 0xEeeeeEeeeEeEeeEeEeEeeEEEeeeeEeeeeeeeEEeE;
    address internal constant OWNER = address(0x1001);
    address internal constant EXECUTOR = address(0x1002);
    address internal constant FEE_RECIPIENT = address(0x1003);
    address internal constant OTHER_ACCOUNT = address(0x1004);
    uint256 internal constant MAKER_KEY = 0xA11CE;
    uint256 internal constant RESERVE = 1_000_000e18;

    address internal maker = vm.addr(MAKER_KEY);
    Settlement internal settlement = new Settlement(router, weth, OWNER, EXECUTOR, FEE_RECIPIENT);
    address internal src;
    address internal dst;

    function setUp() public virtual {
        setUpPair(createToken(18), RESERVE, createToken(18), RESERVE);
    }

    /// @dev Replaces `src` and `dst`. The maker gets `srcReserve` and approves all of it.
    function setUpPair(address srcToken, uint256 srcReserve, address dstToken, uint256 dstReserve) internal {
        (src, dst) = (srcToken, dstToken);
        createV2Pool(src, srcReserve, dst, dstReserve);
        createV3Pool(src, srcReserve, dst, dstReserve);
        mintToken(src, maker, srcReserve);
        approveSettlement(srcReserve);
    }

    function approveSettlement(uint256 amount) internal {
        vm.prank(maker);
        Address.functionCall(src, abi.encodeCall(IERC20.approve, (address(settlement), amount)));
    }

    /// @dev Sells 100 `src` for at least 99 `dst`, which either pool can pay.
    function createOrder() internal view returns (Settlement.Order memory) {
        return Settlement.Order({
            maker: maker,
            src: src,
            dst: dst,
            srcAmount: 100e18,
            targetRate: 0.99e36,
            nonce: 1,
            expiresAt: block.timestamp + 1 days
        });
    }

    function signOrder(Settlement.Order memory order) internal view returns (bytes memory) {
        (uint8 v, bytes32 r, bytes32 s) = vm.sign(MAKER_KEY, settlement.hashOrder(order));
        return abi.encodePacked(r, s, v);
    }

    function createRoutes(uint256 srcAmount, address tokenOut, uint24 poolFee)
        internal
        pure
        returns (Settlement.Route[] memory routes)
    {
        routes = new Settlement.Route[](1);
        routes[0] = Settlement.Route(srcAmount, new Settlement.Hop[](1));
        routes[0].hops[0] = Settlement.Hop(tokenOut, poolFee);
    }

    function createTwoHopRoutes(uint256 srcAmount, Settlement.Hop memory firstHop, Settlement.Hop memory secondHop)
        internal
        pure
        returns (Settlement.Route[] memory routes)
    {
        routes = new Settlement.Route[](1);
        routes[0] = Settlement.Route(srcAmount, new Settlement.Hop[](2));
        routes[0].hops[0] = firstHop;
        routes[0].hops[1] = secondHop;
    }

    function fillOrder(Settlement.Order memory order) internal {
        fillOrder(order, createRoutes(order.srcAmount, dst, V2_POOL));
    }

    function fillOrder(Settlement.Order memory order, Settlement.Route[] memory routes) internal {
        bytes memory signature = signOrder(order);
        vm.prank(EXECUTOR);
        settlement.fill(order, signature, routes, 0);
    }

    function assertFillReverts(Settlement.Order memory order, bytes4 expectedError) internal {
        assertFillReverts(order, createRoutes(order.srcAmount, dst, V2_POOL), expectedError);
    }

    function assertFillReverts(Settlement.Order memory order, Settlement.Route[] memory routes, bytes4 expectedError)
        internal
    {
        bytes memory signature = signOrder(order);
        vm.prank(EXECUTOR);
        vm.expectPartialRevert(expectedError);
        settlement.fill(order, signature, routes, 0);
    }

    function getBalance(address token, address account) internal view returns (uint256) {
        return token == ETHER ? account.balance : IERC20(token).balanceOf(account);
    }

    /// @dev The constant-product formula with V2's 0.3% fee, for a pool that holds RESERVE of each token.
    function calculateV2Output(uint256 srcAmount) internal pure returns (uint256) {
        return (srcAmount * 997 * RESERVE) / (RESERVE * 1000 + srcAmount * 997);
    }

    /// @dev The signed output less the 0.1% fee.
    function calculateMinReceived(Settlement.Order memory order) internal pure returns (uint256) {
        uint256 signedOutput = Math.ceilDiv(order.srcAmount * order.targetRate, 1e36);
        return signedOutput - signedOutput / 1000;
    }
}
