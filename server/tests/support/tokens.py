"""Functions that only the local chain's test tokens have."""

from koban.catalog.abi import ContractFunction

# Makes transfers from and to an account revert. Anyone may call it.
SET_BLOCKED = ContractFunction("setBlocked", ["address", "bool"])
