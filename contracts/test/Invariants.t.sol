// SPDX-License-Identifier: MIT
pragma solidity 0.8.39;

import {IERC20} from "@openzeppelin/contracts/token/ERC20/IERC20.sol";

import {Settlement, SettlementFixture} from "./support/SettlementFixture.sol";

/// @notice Random sequences of fills by an executor that also tries wrong amounts, thin pools and used nonces.
/// forge-config: default.invariant.fail-on-revert = true
contract InvariantsTest is SettlementFixture {
    struct FuzzSelector {
        address addr;
        bytes4[] selectors;
    }

    uint256 private constant NONCE_COUNT = 24;

    uint256 private soldAmount;
    mapping(uint256 nonce => uint256) private nonceUseCounts;
    uint256 private underpaidFillCount;

    function setUp() public override {
        super.setUp();
        createThinV3Pool(src, dst);
        createV3Pool(dst, RESERVE, weth, RESERVE);
    }

    /// @dev forge calls `targetContracts` and `targetSelectors` to learn which functions to fuzz.
    function targetContracts() public view returns (address[] memory targets) {
        targets = new address[](1);
        targets[0] = address(this);
    }

    function targetSelectors() public view returns (FuzzSelector[] memory targets) {
        targets = new FuzzSelector[](1);
        targets[0] = FuzzSelector(address(this), new bytes4[](2));
        targets[0].selectors[0] = this.attemptFill.selector;
        targets[0].selectors[1] = this.attemptInvalidation.selector;
    }

    function attemptFill(uint256 seed) external {
        Settlement.Order memory order = createOrder();
        order.nonce = drawValue(seed, "nonce", 0, NONCE_COUNT - 1);
        order.dst = [dst, weth, ETHER][drawValue(seed, "dst", 0, 2)];
        order.srcAmount = drawValue(seed, "srcAmount", 1, 10_000e18);
        order.targetRate = drawValue(seed, "targetRate", 0.8e36, 1.02e36);
        bytes memory signature = signOrder(order);
        uint256 balanceBefore = getBalance(order.dst, maker);

        vm.prank(EXECUTOR);
        try settlement.fill(order, signature, drawRoutes(seed, order), 0) {
            soldAmount += order.srcAmount;
            nonceUseCounts[order.nonce]++;
            if (getBalance(order.dst, maker) - balanceBefore < calculateMinReceived(order)) underpaidFillCount++;
        } catch {
            // A rejected fill records nothing, so the invariants show that it moved nothing.
        }
    }

    function attemptInvalidation(uint256 nonce) external {
        nonce = boundValue(nonce, 0, NONCE_COUNT - 1);
        if (settlement.isNonceUsed(maker, nonce)) return;

        vm.prank(maker);
        settlement.invalidateNonce(nonce);
        nonceUseCounts[nonce]++;
    }

    function test_RandomAttemptsIncludeSuccessfulFills() public {
        for (uint256 seed = 0; seed < 16; seed++) {
            this.attemptFill(seed);
        }

        vm.assertGt(soldAmount, 0);
    }

    function invariant_MakerReceivesAtLeastSignedOutputLessFee() public view {
        vm.assertEq(underpaidFillCount, 0);
    }

    function invariant_MakerPaysOnlyForFilledOrders() public view {
        vm.assertEq(getBalance(src, maker), RESERVE - soldAmount);
    }

    function invariant_NonceIsUsedAtMostOnce() public view {
        for (uint256 nonce = 0; nonce < NONCE_COUNT; nonce++) {
            vm.assertGe(1, nonceUseCounts[nonce]);
        }
    }

    function invariant_SettlementAndRouterKeepNoBalance() public view {
        address[4] memory tokens = [src, dst, weth, ETHER];
        for (uint256 i = 0; i < tokens.length; i++) {
            vm.assertEq(getBalance(tokens[i], address(settlement)), 0);
            vm.assertEq(getBalance(tokens[i], address(router)), 0);
        }
    }

    function invariant_SettlementGrantsNoAllowance() public view {
        address[3] memory tokens = [src, dst, weth];
        for (uint256 i = 0; i < tokens.length; i++) {
            vm.assertEq(IERC20(tokens[i]).allowance(address(settlement), address(router)), 0);
        }
    }

    function drawRoutes(uint256 seed, Settlement.Order memory order) private view returns (Settlement.Route[] memory) {
        bool isAmountAltered = drawValue(seed, "isAmountAltered", 0, 4) == 0;
        uint256 amount = isAmountAltered ? drawValue(seed, "routeAmount", 0, 2 * order.srcAmount) : order.srcAmount;
        uint24 poolFee = [V2_POOL, V3_POOL, THIN_V3_POOL][drawValue(seed, "poolFee", 0, 2)];

        if (order.dst == dst) return createRoutes(amount, dst, poolFee);
        return createTwoHopRoutes(amount, Settlement.Hop(dst, poolFee), Settlement.Hop(weth, V3_POOL));
    }

    /// @dev Derives independent uniform values from one fuzzed seed.
    function drawValue(uint256 seed, string memory name, uint256 min, uint256 max) private pure returns (uint256) {
        return boundValue(uint256(keccak256(abi.encode(seed, name))), min, max);
    }
}
