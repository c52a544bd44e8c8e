// SPDX-License-Identifier: MIT
pragma solidity 0.8.39;

import {Settlement, SettlementFixture} from "./support/SettlementFixture.sol";

contract RoutesTest is SettlementFixture {
    address private intermediateToken;
    Settlement.Order private order;

    function setUp() public override {
        super.setUp();
        intermediateToken = createToken(18);
        createV2Pool(src, RESERVE, intermediateToken, RESERVE);
        createV3Pool(intermediateToken, RESERVE, dst, RESERVE);
        order = createOrder();
    }

    function test_FillsThroughMixedV2AndV3Hops() public {
        fillOrder(order, createRoutesThroughIntermediateToken(V3_POOL));

        vm.assertGe(getBalance(dst, maker), calculateMinReceived(order));
    }

    function testFuzz_FillsAcrossSplitRoutes(uint256 v2Amount) public {
        v2Amount = boundValue(v2Amount, 1e18, 99e18);
        Settlement.Route[] memory routes = new Settlement.Route[](2);
        routes[0] = createRoutes(v2Amount, dst, V2_POOL)[0];
        routes[1] = createRoutes(order.srcAmount - v2Amount, dst, V3_POOL)[0];

        fillOrder(order, routes);

        vm.assertEq(getBalance(src, maker), RESERVE - order.srcAmount);
        vm.assertGe(getBalance(dst, maker), calculateMinReceived(order));
    }

    function test_FillsDespiteTokensDonatedToRouter() public {
        mintToken(src, address(router), 1);
        mintToken(intermediateToken, address(router), 1);

        fillOrder(order, createRoutesThroughIntermediateToken(V3_POOL));

        vm.assertGe(getBalance(dst, maker), calculateMinReceived(order));
    }

    function test_RejectsRouteEndingInAnotherToken() public {
        Settlement.Route[] memory routes = createRoutes(order.srcAmount, intermediateToken, V2_POOL);

        assertFillReverts(order, routes, Settlement.RouteTokenMismatch.selector);
    }

    function test_RejectsRouteWithoutHops() public {
        Settlement.Route[] memory routes = new Settlement.Route[](1);
        routes[0].srcAmount = order.srcAmount;

        assertFillReverts(order, routes, Settlement.RouteTokenMismatch.selector);
    }

    function test_RejectsEmptyRouteList() public {
        assertFillReverts(order, new Settlement.Route[](0), Settlement.RouteAmountMismatch.selector);
    }

    function test_RejectsRouteWithZeroAmount() public {
        assertFillReverts(order, createRoutes(0, dst, V2_POOL), Settlement.ZeroAmount.selector);
    }

    function test_RejectsRoutesAboveSrcAmount() public {
        Settlement.Route[] memory routes = createRoutes(order.srcAmount + 1, dst, V2_POOL);

        assertFillReverts(order, routes, Settlement.RouteAmountMismatch.selector);
    }

    function test_RejectsRoutesBelowSrcAmount() public {
        Settlement.Route[] memory routes = createRoutes(order.srcAmount - 1, dst, V2_POOL);

        assertFillReverts(order, routes, Settlement.RouteAmountMismatch.selector);
    }

    function test_RejectsPoolTooThinForInput() public {
        createThinV3Pool(src, dst);
        order.targetRate = 1;
        Settlement.Route[] memory routes = createRoutes(order.srcAmount, dst, THIN_V3_POOL);

        assertFillReverts(order, routes, Settlement.InputNotFullySpent.selector);
    }

    function test_RejectsPoolTooThinForIntermediateAmount() public {
        createThinV3Pool(intermediateToken, dst);
        order.targetRate = 1;
        Settlement.Route[] memory routes = createRoutesThroughIntermediateToken(THIN_V3_POOL);

        assertFillReverts(order, routes, Settlement.InputNotFullySpent.selector);
    }

    function createRoutesThroughIntermediateToken(uint24 lastPoolFee) private view returns (Settlement.Route[] memory) {
        return createTwoHopRoutes(
            order.srcAmount, Settlement.Hop(intermediateToken, V2_POOL), Settlement.Hop(dst, lastPoolFee)
        );
    }
}
