from typing import Annotated

from fastapi import APIRouter, Query

from koban.pools.dependencies import PoolRegistryDep
from koban.quotes.schemas import Quote
from koban.quotes.service import create_quote
from koban.schemas import Address, PositiveAmount

router = APIRouter(tags=["quotes"])


@router.get("/quote")
async def get_quote(
    registry: PoolRegistryDep,
    src_token: Annotated[Address, Query(alias="srcToken")],
    dst_token: Annotated[Address, Query(alias="dstToken")],
    src_amount: Annotated[PositiveAmount, Query(alias="srcAmount")],
) -> Quote:
    """Return the routes with the highest output net of gas for selling exactly `srcAmount`."""
    return create_quote(registry.get_graph(), src_token, dst_token, src_amount)
