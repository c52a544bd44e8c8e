// SPDX-License-Identifier: MIT
pragma solidity 0.8.39;

import {ECDSA} from "@openzeppelin/contracts/utils/cryptography/ECDSA.sol";

import {Settlement, SettlementFixture} from "./support/SettlementFixture.sol";

contract SignatureTest is SettlementFixture {
    Settlement.Order private order;
    bytes private signature;

    function setUp() public override {
        super.setUp();
        order = createOrder();
        signature = signOrder(order);
    }

    /// @dev Runs the test's alteration, then asserts that the original signature no longer fills.
    modifier invalidatesSignature() {
        _;
        vm.prank(EXECUTOR);
        vm.expectPartialRevert(Settlement.InvalidSignature.selector);
        settlement.fill(order, signature, createRoutes(order.srcAmount, dst, V2_POOL), 0);
    }

    function testFuzz_RejectsAlteredMaker(uint256 seed) public invalidatesSignature {
        order.maker = alterAddress(order.maker, seed);
    }

    function testFuzz_RejectsAlteredSrc(uint256 seed) public invalidatesSignature {
        order.src = alterAddress(order.src, seed);
    }

    function testFuzz_RejectsAlteredDst(uint256 seed) public invalidatesSignature {
        order.dst = alterAddress(order.dst, seed);
    }

    function testFuzz_RejectsAlteredSrcAmount(uint256 seed) public invalidatesSignature {
        order.srcAmount = alterInteger(order.srcAmount, seed);
    }

    function testFuzz_RejectsAlteredTargetRate(uint256 seed) public invalidatesSignature {
        order.targetRate = alterInteger(order.targetRate, seed);
    }

    function testFuzz_RejectsAlteredNonce(uint256 seed) public invalidatesSignature {
        order.nonce = alterInteger(order.nonce, seed);
    }

    function testFuzz_RejectsAlteredExpiry(uint256 seed) public invalidatesSignature {
        order.expiresAt = alterInteger(order.expiresAt, seed);
    }

    function test_RejectsSignatureForAnotherChain() public invalidatesSignature {
        vm.chainId(1);
    }

    function test_RejectsSignatureForAnotherContract() public invalidatesSignature {
        settlement = new Settlement(router, weth, OWNER, EXECUTOR, FEE_RECIPIENT);
    }

    function test_RejectsUnrecoverableSignatureForZeroMaker() public {
        order.maker = address(0);

        vm.prank(EXECUTOR);
        vm.expectPartialRevert(ECDSA.ECDSAInvalidSignature.selector);
        settlement.fill(order, new bytes(65), createRoutes(order.srcAmount, dst, V2_POOL), 0);
    }

    function test_AcceptsMakerDelegatedUnderEip7702() public {
        vm.etch(maker, abi.encodePacked(hex"ef0100", OTHER_ACCOUNT));

        fillOrder(order);

        vm.assertGe(getBalance(dst, maker), calculateMinReceived(order));
    }

    function alterAddress(address value, uint256 seed) private pure returns (address) {
        return address(uint160(value) ^ uint160(boundValue(seed, 1, type(uint160).max)));
    }

    function alterInteger(uint256 value, uint256 seed) private pure returns (uint256) {
        return value ^ boundValue(seed, 1, type(uint256).max);
    }
}
