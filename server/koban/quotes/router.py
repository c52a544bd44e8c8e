from fastapi import APIRouter, Request

from koban.pools.dependencies import get_pool_registry
from koban.queries import describe_query, parse_query
from koban.quotes.schemas import Quote, QuoteQuery
from koban.quotes.service import create_quote

router = APIRouter(tags=["quotes"])


@router.get("/quote", openapi_extra=describe_query(QuoteQuery))
async def get_quote(request: Request) -> Quote:
    """Return the routes with the highest output net of gas for selling exactly `srcAmount`."""
    query = parse_query(request, QuoteQuery)
    registry = await get_pool_registry(request)
    return create_quote(registry.get_graph(), query.src_token, query.dst_token, query.src_amount)
