// SPDX-License-Identifier: MIT
pragma solidity 0.8.39;

/// @notice The function of WETH9 that the settlement calls.
interface IWETH {
    function withdraw(uint256 amount) external;
}
