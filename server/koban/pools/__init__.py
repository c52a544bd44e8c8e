"""In-memory copies of the Uniswap V2 and V3 pools between catalog tokens."""
