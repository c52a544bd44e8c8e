// SPDX-License-Identifier: MIT
pragma solidity 0.8.39;

import {Ownable, Ownable2Step} from "@openzeppelin/contracts/access/Ownable2Step.sol";
import {IERC20, SafeERC20} from "@openzeppelin/contracts/token/ERC20/utils/SafeERC20.sol";
import {Address} from "@openzeppelin/contracts/utils/Address.sol";
import {ReentrancyGuardTransient} from "@openzeppelin/contracts/utils/ReentrancyGuardTransient.sol";
import {ECDSA} from "@openzeppelin/contracts/utils/cryptography/ECDSA.sol";
import {EIP712} from "@openzeppelin/contracts/utils/cryptography/EIP712.sol";
import {Math} from "@openzeppelin/contracts/utils/math/Math.sol";

import {ISwapRouter02} from "./interfaces/ISwapRouter02.sol";
import {IWETH} from "./interfaces/IWETH.sol";

/// @title LimitOrderSettlement
/// @notice Fills signed limit orders through Uniswap. Funds stay in the maker's wallet until the fill.
/// @dev Invariants, which hold for any executor and any owner:
///  1. A maker's tokens move only for an unexpired order that the maker signed, and once per nonce.
///  2. A fill takes exactly `srcAmount` and pays at least `srcAmount * targetRate`, less FEE_BPS.
///  3. A fill leaves no balance in this contract, which never grants an allowance.
contract LimitOrderSettlement is EIP712, Ownable2Step, ReentrancyGuardTransient {
    using SafeERC20 for IERC20;

    struct Order {
        address maker;
        address src;
        address dst; // An ERC-20 token, or ETHER.
        uint256 srcAmount;
        uint256 targetRate; // Base units of dst per base unit of src, times RATE_SCALE.
        uint256 nonce;
        uint256 expiresAt; // Unix seconds. The order is expired from this timestamp on.
    }

    struct Hop {
        address tokenOut;
        uint24 poolFee; // A Uniswap V3 fee tier, or V2_POOL.
    }

    struct Route {
        uint256 srcAmount;
        Hop[] hops;
    }

    address public constant ETHER = 0xEeeeeEeeeEeEeeEeEeEeeEEEeeeeEeeeeeeeEEeE;
    uint256 public constant RATE_SCALE = 1e36;
    uint256 public constant FEE_BPS = 10;

    uint256 private constant BPS_DENOMINATOR = 10_000;
    uint24 private constant V2_POOL = 0;
    /// @dev As `amountIn`, makes SwapRouter02 swap its own whole balance of the input token.
    uint256 private constant ROUTER_BALANCE = 0;
    bytes32 private constant ORDER_TYPEHASH = keccak256(
        "Order(address maker,address src,address dst,uint256 srcAmount,uint256 targetRate,uint256 nonce,uint256 expiresAt)"
    );

    ISwapRouter02 public immutable router;
    address public immutable weth;

    /// @notice The only account that may fill, which is what makes an off-chain cancellation effective.
    address public executor;
    address public feeRecipient;
    mapping(address maker => mapping(uint256 nonce => bool)) public isNonceUsed;

    /// @param dstAmount What the maker received, after `feeAmount` was deducted.
    event OrderFilled(address indexed maker, uint256 indexed nonce, uint256 dstAmount, uint256 feeAmount);
    event NonceInvalidated(address indexed maker, uint256 indexed nonce);
    event ExecutorChanged(address executor);
    event FeeRecipientChanged(address feeRecipient);

    error CallerNotExecutor(address caller);
    error InvalidSignature();
    error OrderExpired(uint256 expiresAt);
    error NonceAlreadyUsed(uint256 nonce);
    error ZeroAmount();
    error RouteTokenMismatch(address lastToken, address expectedToken);
    error RouteAmountMismatch(uint256 routedAmount, uint256 srcAmount);
    error InputNotFullySpent(address token);
    error InsufficientOutput(uint256 output, uint256 requiredOutput);
    error InvalidFeeRecipient(address feeRecipient);
    error UnexpectedEther(address sender);

    constructor(ISwapRouter02 router_, address weth_, address owner_, address executor_, address feeRecipient_)
        EIP712("Koban Limit Orders", "1")
        Ownable(owner_)
    {
        router = router_;
        weth = weth_;
        _setExecutor(executor_);
        _setFeeRecipient(feeRecipient_);
    }

    receive() external payable {
        require(msg.sender == weth, UnexpectedEther(msg.sender));
    }

    /// @notice Swaps the whole of `order` along `routes` and pays the output to the maker, less the fee.
    /// @param minOutput The executor's slippage bound. It can raise the signed minimum, never lower it.
    function fill(Order calldata order, bytes calldata signature, Route[] calldata routes, uint256 minOutput)
        external
        nonReentrant
    {
        require(msg.sender == executor, CallerNotExecutor(msg.sender));
        _consumeOrder(order, signature);

        uint256 output = _swapRoutes(order, routes);
        uint256 signedOutput = Math.mulDiv(order.srcAmount, order.targetRate, RATE_SCALE, Math.Rounding.Ceil);
        uint256 requiredOutput = Math.max(signedOutput, minOutput);
        require(output >= requiredOutput, InsufficientOutput(output, requiredOutput));

        _payOutput(order, output);
    }

    /// @notice Makes the caller's order with `nonce` unfillable, without relying on the executor.
    function invalidateNonce(uint256 nonce) external {
        _consumeNonce(msg.sender, nonce);
        emit NonceInvalidated(msg.sender, nonce);
    }

    /// @notice Replaces the executor. The zero address stops all fills.
    function setExecutor(address newExecutor) external onlyOwner {
        _setExecutor(newExecutor);
    }

    function setFeeRecipient(address newFeeRecipient) external onlyOwner {
        _setFeeRecipient(newFeeRecipient);
    }

    /// @notice Returns the EIP-712 digest that the maker signs.
    function hashOrder(Order calldata order) public view returns (bytes32) {
        return _hashTypedDataV4(keccak256(abi.encode(ORDER_TYPEHASH, order)));
    }

    /// @dev Uses ecrecover even if the maker has code, so that accounts delegated under EIP-7702 can trade.
    function _consumeOrder(Order calldata order, bytes calldata signature) private {
        require(ECDSA.recoverCalldata(hashOrder(order), signature) == order.maker, InvalidSignature());
        require(order.srcAmount > 0 && order.targetRate > 0, ZeroAmount());
        require(block.timestamp < order.expiresAt, OrderExpired(order.expiresAt));
        _consumeNonce(order.maker, order.nonce);
    }

    function _consumeNonce(address maker, uint256 nonce) private {
        require(!isNonceUsed[maker][nonce], NonceAlreadyUsed(nonce));
        isNonceUsed[maker][nonce] = true;
    }

    /// @return output The measured increase of this contract's balance. The router's return values are not trusted.
    function _swapRoutes(Order calldata order, Route[] calldata routes) private returns (uint256 output) {
        address outputToken = order.dst == ETHER ? weth : order.dst;
        uint256 balanceBefore = IERC20(outputToken).balanceOf(address(this));
        uint256 routedAmount = 0;

        for (uint256 i = 0; i < routes.length; i++) {
            Route calldata route = routes[i];
            address lastToken = route.hops.length == 0 ? address(0) : route.hops[route.hops.length - 1].tokenOut;
            require(lastToken == outputToken, RouteTokenMismatch(lastToken, outputToken));
            require(route.srcAmount > 0, ZeroAmount());

            routedAmount += route.srcAmount;
            IERC20(order.src).safeTransferFrom(order.maker, address(router), route.srcAmount);
            _swapHops(order.src, route.hops);
        }

        require(routedAmount == order.srcAmount, RouteAmountMismatch(routedAmount, order.srcAmount));
        return IERC20(outputToken).balanceOf(address(this)) - balanceBefore;
    }

    /// @dev Each hop spends the router's balance. The last one pays this contract.
    function _swapHops(address tokenIn, Hop[] calldata hops) private {
        for (uint256 i = 0; i < hops.length; i++) {
            address recipient = i == hops.length - 1 ? address(this) : address(router);
            _swapHop(tokenIn, hops[i], recipient);
            // A V3 pool that runs out of liquidity leaves input in the router, where anyone could take it.
            require(IERC20(tokenIn).balanceOf(address(router)) == 0, InputNotFullySpent(tokenIn));
            tokenIn = hops[i].tokenOut;
        }
    }

    function _swapHop(address tokenIn, Hop calldata hop, address recipient) private {
        if (hop.poolFee == V2_POOL) {
            address[] memory path = new address[](2);
            path[0] = tokenIn;
            path[1] = hop.tokenOut;
            router.swapExactTokensForTokens({amountIn: ROUTER_BALANCE, amountOutMin: 0, path: path, to: recipient});
        } else {
            router.exactInputSingle(
                ISwapRouter02.ExactInputSingleParams({
                    tokenIn: tokenIn,
                    tokenOut: hop.tokenOut,
                    fee: hop.poolFee,
                    recipient: recipient,
                    amountIn: ROUTER_BALANCE,
                    amountOutMinimum: 0,
                    sqrtPriceLimitX96: 0
                })
            );
        }
    }

    function _payOutput(Order calldata order, uint256 output) private {
        uint256 feeAmount = (output * FEE_BPS) / BPS_DENOMINATOR;
        uint256 dstAmount = output - feeAmount;
        emit OrderFilled(order.maker, order.nonce, dstAmount, feeAmount);

        if (order.dst == ETHER) IWETH(weth).withdraw(output);
        if (feeAmount > 0) _transfer(order.dst, feeRecipient, feeAmount);
        _transfer(order.dst, order.maker, dstAmount);
    }

    function _transfer(address token, address recipient, uint256 amount) private {
        if (token == ETHER) Address.sendValue(payable(recipient), amount);
        else IERC20(token).safeTransfer(recipient, amount);
    }

    function _setExecutor(address newExecutor) private {
        executor = newExecutor;
        emit ExecutorChanged(newExecutor);
    }

    function _setFeeRecipient(address newFeeRecipient) private {
        require(newFeeRecipient != address(0) && newFeeRecipient != address(this), InvalidFeeRecipient(newFeeRecipient));
        feeRecipient = newFeeRecipient;
        emit FeeRecipientChanged(newFeeRecipient);
    }
}
