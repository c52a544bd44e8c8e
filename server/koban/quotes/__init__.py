"""Swap quotes, computed from the in-memory pools with no request to the node."""
