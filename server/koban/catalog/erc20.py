"""The ERC-20 interface, and the events that WETH9 adds to it."""

from koban.catalog.abi import ContractFunction, compute_event_topic

DECIMALS = ContractFunction("decimals", [], ["uint256"])
TOTAL_SUPPLY = ContractFunction("totalSupply", [], ["uint256"])
BALANCE_OF = ContractFunction("balanceOf", ["address"], ["uint256"])
ALLOWANCE = ContractFunction("allowance", ["address", "address"], ["uint256"])
TRANSFER = ContractFunction("transfer", ["address", "uint256"], ["bool"])
APPROVE = ContractFunction("approve", ["address", "uint256"], ["bool"])

TRANSFER_TOPIC = compute_event_topic("Transfer(address,address,uint256)")
DEPOSIT_TOPIC = compute_event_topic("Deposit(address,uint256)")
WITHDRAWAL_TOPIC = compute_event_topic("Withdrawal(address,uint256)")
