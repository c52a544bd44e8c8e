"""The durable sender of the operator's own transactions: order fills and gift payouts."""
