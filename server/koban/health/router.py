from fastapi import APIRouter, Request, Response

from koban.database import SessionDep
from koban.errors import ErrorResponse
from koban.health.schemas import Health
from koban.health.service import check_health
from koban.settings import SettingsDep

router = APIRouter(tags=["health"])


@router.get("/health", responses={503: {"model": Health | ErrorResponse}})
async def get_health(request: Request, response: Response, session: SessionDep, settings: SettingsDep) -> Health:
    health = await check_health(session, request.app.state.block_follower, settings.max_block_age_seconds)
    if health.status == "unavailable":
        response.status_code = 503
    return health
