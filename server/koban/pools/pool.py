from koban.pools.v2_pool import V2Pool
from koban.pools.v3_pool import V3Pool

Pool = V2Pool | V3Pool
