// SPDX-License-Identifier: MIT
pragma solidity ^0.8.28;

/// @notice A freely mintable ERC-20 that can reproduce the ways in which mainnet tokens deviate from the standard.
contract TestToken {
    struct Quirks {
        /// `transfer`, `transferFrom` and `approve` return no data (USDT).
        bool noReturnValue;
        /// A transfer above the balance or allowance returns false instead of reverting (ZRX).
        bool returnsFalseOnFailure;
        /// `approve` reverts when it would change one nonzero allowance to another (USDT).
        bool requiresApprovalReset;
        /// Allowances have 96 bits, and `type(uint256).max` is stored as `type(uint96).max` (UNI).
        bool uint96Allowance;
    }

    string public name;
    string public symbol;
    uint8 public decimals;
    uint256 public totalSupply;
    mapping(address owner => uint256) public balanceOf;
    mapping(address owner => mapping(address spender => uint256)) public allowance;
    mapping(address account => bool) public isBlocked;
    Quirks private quirks;

    event Transfer(address indexed from, address indexed to, uint256 value);
    event Approval(address indexed owner, address indexed spender, uint256 value);

    constructor(string memory name_, string memory symbol_, uint8 decimals_, Quirks memory quirks_) {
        name = name_;
        symbol = symbol_;
        decimals = decimals_;
        quirks = quirks_;
    }

    function mint(address to, uint256 amount) external {
        totalSupply += amount;
        balanceOf[to] += amount;
        emit Transfer(address(0), to, amount);
    }

    /// @notice Makes transfers from and to `account` revert, like an issuer's blocklist (USDC).
    function setBlocked(address account, bool blocked) external {
        isBlocked[account] = blocked;
    }

    function approve(address spender, uint256 amount) external returns (bool) {
        if (quirks.requiresApprovalReset) {
            require(amount == 0 || allowance[msg.sender][spender] == 0, "allowance must be reset to 0 first");
        }
        if (amount == type(uint256).max) amount = getUnlimitedAllowance();
        require(amount <= getUnlimitedAllowance(), "amount exceeds 96 bits");

        allowance[msg.sender][spender] = amount;
        emit Approval(msg.sender, spender, amount);
        return reportSuccess();
    }

    function transfer(address to, uint256 amount) external returns (bool) {
        if (balanceOf[msg.sender] < amount) return reportFailure("amount exceeds balance");

        moveBalance(msg.sender, to, amount);
        return reportSuccess();
    }

    function transferFrom(address from, address to, uint256 amount) external returns (bool) {
        uint256 currentAllowance = allowance[from][msg.sender];
        if (currentAllowance < amount) return reportFailure("amount exceeds allowance");
        if (balanceOf[from] < amount) return reportFailure("amount exceeds balance");

        if (currentAllowance != getUnlimitedAllowance()) allowance[from][msg.sender] = currentAllowance - amount;
        moveBalance(from, to, amount);
        return reportSuccess();
    }

    function moveBalance(address from, address to, uint256 amount) private {
        require(!isBlocked[from] && !isBlocked[to], "account is blocked");
        balanceOf[from] -= amount;
        balanceOf[to] += amount;
        emit Transfer(from, to, amount);
    }

    function getUnlimitedAllowance() private view returns (uint256) {
        return quirks.uint96Allowance ? type(uint96).max : type(uint256).max;
    }

    function reportSuccess() private view returns (bool) {
        if (quirks.noReturnValue) {
            // Ends the external call with empty return data.
            assembly {
                return(0, 0)
            }
        }
        return true;
    }

    function reportFailure(string memory reason) private view returns (bool) {
        require(quirks.returnsFalseOnFailure, reason);
        return false;
    }
}
