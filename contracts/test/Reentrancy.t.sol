// SPDX-License-Identifier: MIT
pragma solidity 0.8.39;

import {ERC20} from "@openzeppelin/contracts/token/ERC20/ERC20.sol";
import {ReentrancyGuardTransient} from "@openzeppelin/contracts/utils/ReentrancyGuardTransient.sol";

import {Settlement, SettlementFixture} from "./support/SettlementFixture.sol";

/// @notice A token that makes one configured call when it is next transferred or receives ether.
contract ReentrantToken is ERC20("Reentrant", "REENTRANT") {
    address private target;
    bytes private callData;
    bytes public revertData;

    receive() external payable {
        runCallback();
    }

    function mint(address recipient, uint256 amount) external {
        _mint(recipient, amount);
    }

    function setCallback(address target_, bytes calldata callData_) external {
        target = target_;
        callData = callData_;
    }

    function transfer(address recipient, uint256 amount) public override returns (bool) {
        runCallback();
        return super.transfer(recipient, amount);
    }

    function runCallback() private {
        address callTarget = target;
        if (callTarget == address(0)) return;
        delete target;
        (, revertData) = callTarget.call(callData);
    }
}

/// @dev The reentrant contract is the executor, so only the reentrancy guard stands in its way.
contract ReentrancyTest is SettlementFixture {
    ReentrantToken private reentrantToken = new ReentrantToken();

    function setUp() public override {
        setUpPair(createToken(18), RESERVE, weth, RESERVE);
        createV2Pool(src, RESERVE, address(reentrantToken), RESERVE);
        createV2Pool(address(reentrantToken), RESERVE, weth, RESERVE);
        vm.prank(OWNER);
        settlement.setExecutor(address(reentrantToken));

        Settlement.Order memory nestedOrder = createOrder();
        nestedOrder.nonce = 2;
        Settlement.Route[] memory nestedRoutes = createRoutes(nestedOrder.srcAmount, weth, V3_POOL);
        reentrantToken.setCallback(
            address(settlement), abi.encodeCall(Settlement.fill, (nestedOrder, signOrder(nestedOrder), nestedRoutes, 0))
        );
    }

    function test_RejectsFillFromTokenTransferHook() public {
        Settlement.Order memory order = createOrder();
        Settlement.Route[] memory routes = createTwoHopRoutes(
            order.srcAmount, Settlement.Hop(address(reentrantToken), V2_POOL), Settlement.Hop(weth, V2_POOL)
        );

        assertNestedFillReverts(order, routes);
    }

    function test_RejectsFillFromEtherPayout() public {
        vm.prank(OWNER);
        settlement.setFeeRecipient(address(reentrantToken));
        Settlement.Order memory order = createOrder();
        order.dst = ETHER;

        assertNestedFillReverts(order, createRoutes(order.srcAmount, weth, V2_POOL));
    }

    function assertNestedFillReverts(Settlement.Order memory order, Settlement.Route[] memory routes) private {
        bytes memory signature = signOrder(order);
        vm.prank(address(reentrantToken));
        settlement.fill(order, signature, routes, 0);

        vm.assertEq(bytes4(reentrantToken.revertData()), ReentrancyGuardTransient.ReentrancyGuardReentrantCall.selector);
    }
}
