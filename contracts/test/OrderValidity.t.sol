// SPDX-License-Identifier: MIT
pragma solidity 0.8.39;

import {Settlement, SettlementFixture} from "./support/SettlementFixture.sol";

contract OrderValidityTest is SettlementFixture {
    function test_RejectsReplay() public {
        fillOrder(createOrder());

        assertFillReverts(createOrder(), Settlement.NonceAlreadyUsed.selector);
    }

    function test_RejectsInvalidatedNonce() public {
        Settlement.Order memory order = createOrder();

        vm.prank(maker);
        settlement.invalidateNonce(order.nonce);

        assertFillReverts(order, Settlement.NonceAlreadyUsed.selector);
    }

    function test_IgnoresInvalidationByAnotherAccount() public {
        Settlement.Order memory order = createOrder();
        vm.prank(OTHER_ACCOUNT);
        settlement.invalidateNonce(order.nonce);

        fillOrder(order);

        vm.assertGe(getBalance(dst, maker), calculateMinReceived(order));
    }

    function test_RejectsInvalidationOfFilledOrder() public {
        Settlement.Order memory order = createOrder();
        fillOrder(order);

        vm.prank(maker);
        vm.expectPartialRevert(Settlement.NonceAlreadyUsed.selector);
        settlement.invalidateNonce(order.nonce);
    }

    function test_FillsOneSecondBeforeExpiry() public {
        Settlement.Order memory order = createOrder();
        vm.warp(order.expiresAt - 1);

        fillOrder(order);

        vm.assertGe(getBalance(dst, maker), calculateMinReceived(order));
    }

    function test_RejectsOrderAtExpiry() public {
        Settlement.Order memory order = createOrder();

        vm.warp(order.expiresAt);

        assertFillReverts(order, Settlement.OrderExpired.selector);
    }

    function test_RejectsZeroSrcAmount() public {
        Settlement.Order memory order = createOrder();
        order.srcAmount = 0;

        assertFillReverts(order, new Settlement.Route[](0), Settlement.ZeroAmount.selector);
    }

    function test_RejectsZeroTargetRate() public {
        Settlement.Order memory order = createOrder();
        order.targetRate = 0;

        assertFillReverts(order, Settlement.ZeroAmount.selector);
    }

    function test_RejectsCallersOtherThanExecutor() public {
        Settlement.Order memory order = createOrder();
        bytes memory signature = signOrder(order);
        address[4] memory callers = [OWNER, FEE_RECIPIENT, maker, OTHER_ACCOUNT];

        for (uint256 i = 0; i < callers.length; i++) {
            vm.prank(callers[i]);
            vm.expectRevert(abi.encodeWithSelector(Settlement.CallerNotExecutor.selector, callers[i]));
            settlement.fill(order, signature, createRoutes(order.srcAmount, dst, V2_POOL), 0);
        }
    }
}
