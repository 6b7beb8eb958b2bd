from typing import Literal

from fastapi import APIRouter
from sqlalchemy import text

from nextbay.routers.dependencies import MemberTransaction
from nextbay.schemas.base import OutputSchema

router = APIRouter(tags=["health"])


class HealthOutput(OutputSchema):
    status: Literal["ok"]


@router.get("/health")
async def check_health(session: MemberTransaction) -> HealthOutput:
    await session.execute(text("SELECT 1"))
    return HealthOutput(status="ok")
