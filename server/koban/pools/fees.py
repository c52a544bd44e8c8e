"""Pool fees, in millionths of the input."""

FEE_DENOMINATOR = 1_000_000
V2_FEE = 3_000

# The tick spacing of each V3 fee tier that is enabled on mainnet.
V3_TICK_SPACING_BY_FEE = {100: 1, 500: 10, 3_000: 60, 10_000: 200}
