"""Token prices, candles and market statistics, derived from Uniswap pools and Chainlink feeds."""
