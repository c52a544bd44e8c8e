"""Limit orders: signed off chain, matched on every block and filled through LimitOrderSettlement."""
