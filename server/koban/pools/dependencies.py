from typing import Annotated, cast

from fastapi import Depends
from fastapi.requests import HTTPConnection

from koban.pools.registry import PoolRegistry


async def get_pool_registry(connection: HTTPConnection) -> PoolRegistry:
    return cast(PoolRegistry, connection.app.state.pool_registry)


PoolRegistryDep = Annotated[PoolRegistry, Depends(get_pool_registry)]
