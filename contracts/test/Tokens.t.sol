// SPDX-License-Identifier: MIT
pragma solidity 0.8.39;

import {SafeERC20} from "@openzeppelin/contracts/token/ERC20/utils/SafeERC20.sol";

import {TestToken} from "dev/chain/contracts/TestToken.sol";
import {Settlement, SettlementFixture} from "./support/SettlementFixture.sol";

contract TokensTest is SettlementFixture {
    TestToken.Quirks private quirks;

    function test_FillsTokensThatReturnNothing() public {
        quirks.noReturnValue = true;
        setUpPair(createNonstandardToken(quirks), RESERVE, createNonstandardToken(quirks), RESERVE);
        Settlement.Order memory order = createOrder();

        fillOrder(order);

        vm.assertGe(getBalance(dst, maker), calculateMinReceived(order));
    }

    function test_RejectsTransferThatReturnsFalse() public {
        quirks.returnsFalseOnFailure = true;
        setUpPair(createNonstandardToken(quirks), RESERVE, createToken(18), RESERVE);

        approveSettlement(0);

        assertFillReverts(createOrder(), SafeERC20.SafeERC20FailedOperation.selector);
    }

    function testFuzz_FillsTokensWithZeroToEighteenDecimals(uint8 srcDecimals, uint8 dstDecimals, bool isV3) public {
        srcDecimals = uint8(boundValue(srcDecimals, 0, 18));
        dstDecimals = uint8(boundValue(dstDecimals, 0, 18));
        uint256 srcUnit = 10 ** srcDecimals;
        uint256 dstUnit = 10 ** dstDecimals;
        setUpPair(createToken(srcDecimals), 1e8 * srcUnit, createToken(dstDecimals), 4e8 * dstUnit);
        Settlement.Order memory order = createOrder();
        order.srcAmount = 1_000 * srcUnit;
        order.targetRate = (3.9e36 * dstUnit) / srcUnit;

        fillOrder(order, createRoutes(order.srcAmount, dst, isV3 ? V3_POOL : V2_POOL));

        vm.assertGe(getBalance(dst, maker), calculateMinReceived(order));
        vm.assertEq(getBalance(dst, address(settlement)), 0);
    }
}
