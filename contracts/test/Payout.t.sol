// SPDX-License-Identifier: MIT
pragma solidity 0.8.39;

import {Settlement, SettlementFixture} from "./support/SettlementFixture.sol";

contract PayoutTest is SettlementFixture {
    function testFuzz_PaysWholeOutputLessFee(uint256 srcAmount) public {
        Settlement.Order memory order = createOrder();
        order.srcAmount = boundValue(srcAmount, 2, RESERVE);
        order.targetRate = 1;
        uint256 output = calculateV2Output(order.srcAmount);

        fillOrder(order);

        vm.assertEq(getBalance(src, maker), RESERVE - order.srcAmount);
        vm.assertEq(getBalance(dst, maker), output - output / 1000);
        vm.assertEq(getBalance(dst, FEE_RECIPIENT), output / 1000);
    }

    function test_PaysEtherForEtherOrder() public {
        setUpPair(createToken(18), RESERVE, weth, RESERVE);
        Settlement.Order memory order = createOrder();
        order.dst = ETHER;
        uint256 output = calculateV2Output(order.srcAmount);

        fillOrder(order);

        vm.assertEq(maker.balance, output - output / 1000);
        vm.assertEq(FEE_RECIPIENT.balance, output / 1000);
    }

    function test_EmitsReceivedAmountAndFee() public {
        Settlement.Order memory order = createOrder();
        bytes memory signature = signOrder(order);
        uint256 output = calculateV2Output(order.srcAmount);

        vm.expectEmit();
        emit Settlement.OrderFilled(maker, order.nonce, output - output / 1000, output / 1000);
        vm.prank(EXECUTOR);
        settlement.fill(order, signature, createRoutes(order.srcAmount, dst, V2_POOL), 0);
    }

    function testFuzz_FillsAtExactExecutableRate(uint256 srcAmount) public {
        Settlement.Order memory order = createOrderAtExecutableRate(srcAmount);

        fillOrder(order);

        vm.assertEq(getBalance(dst, maker), calculateMinReceived(order));
    }

    function testFuzz_RejectsTargetOneUnitAboveExecutableRate(uint256 srcAmount) public {
        Settlement.Order memory order = createOrderAtExecutableRate(srcAmount);
        order.targetRate += 1;

        assertFillReverts(order, Settlement.InsufficientOutput.selector);
    }

    function test_RejectsOutputBelowExecutorMinimum() public {
        Settlement.Order memory order = createOrder();
        bytes memory signature = signOrder(order);
        uint256 output = calculateV2Output(order.srcAmount);

        vm.prank(EXECUTOR);
        vm.expectRevert(abi.encodeWithSelector(Settlement.InsufficientOutput.selector, output, output + 1));
        settlement.fill(order, signature, createRoutes(order.srcAmount, dst, V2_POOL), output + 1);
    }

    function test_DoesNotCountDonatedTokensAsOutput() public {
        Settlement.Order memory order = createOrder();
        order.targetRate = 1.5e36;

        mintToken(dst, address(settlement), 100e18);

        assertFillReverts(order, Settlement.InsufficientOutput.selector);
    }

    function test_RejectsEtherFromOtherThanWeth() public {
        vm.deal(address(this), 1 ether);

        (, bytes memory revertData) = address(settlement).call{value: 1 ether}("");

        vm.assertEq(bytes4(revertData), Settlement.UnexpectedEther.selector);
    }

    function createOrderAtExecutableRate(uint256 srcAmount) private view returns (Settlement.Order memory order) {
        order = createOrder();
        order.srcAmount = boundValue(srcAmount, 2, RESERVE);
        order.targetRate = (calculateV2Output(order.srcAmount) * 1e36) / order.srcAmount;
    }
}
