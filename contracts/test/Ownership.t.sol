// SPDX-License-Identifier: MIT
pragma solidity 0.8.39;

import {Ownable} from "@openzeppelin/contracts/access/Ownable.sol";

import {Settlement, SettlementFixture} from "./support/SettlementFixture.sol";

contract OwnershipTest is SettlementFixture {
    function test_ReplacedExecutorCannotFill() public {
        vm.prank(OWNER);
        settlement.setExecutor(OTHER_ACCOUNT);

        assertFillReverts(createOrder(), Settlement.CallerNotExecutor.selector);
    }

    function test_NewFeeRecipientGetsFee() public {
        vm.prank(OWNER);
        settlement.setFeeRecipient(OTHER_ACCOUNT);

        fillOrder(createOrder());

        vm.assertEq(getBalance(dst, OTHER_ACCOUNT), calculateV2Output(100e18) / 1000);
    }

    function test_OnlyOwnerSetsExecutor() public {
        vm.prank(EXECUTOR);
        vm.expectPartialRevert(Ownable.OwnableUnauthorizedAccount.selector);
        settlement.setExecutor(OTHER_ACCOUNT);
    }

    function test_OnlyOwnerSetsFeeRecipient() public {
        vm.prank(EXECUTOR);
        vm.expectPartialRevert(Ownable.OwnableUnauthorizedAccount.selector);
        settlement.setFeeRecipient(OTHER_ACCOUNT);
    }

    function test_RejectsZeroFeeRecipient() public {
        vm.prank(OWNER);
        vm.expectPartialRevert(Settlement.InvalidFeeRecipient.selector);
        settlement.setFeeRecipient(address(0));
    }

    function test_RejectsSettlementAsFeeRecipient() public {
        vm.prank(OWNER);
        vm.expectPartialRevert(Settlement.InvalidFeeRecipient.selector);
        settlement.setFeeRecipient(address(settlement));
    }
}
