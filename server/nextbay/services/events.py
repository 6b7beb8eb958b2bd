"""Publishes invalidation events. PostgreSQL delivers them if and when the transaction commits."""

from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

BUILDING_CHANNEL = "nextbay_building"
USER_CHANNEL = "nextbay_user"
NOTIFY = text("SELECT pg_notify(:channel, :payload)")


async def publish_building_event(session: AsyncSession, building_id: UUID) -> None:
    """Tell the building's connected members to refetch."""
    await session.execute(NOTIFY, {"channel": BUILDING_CHANNEL, "payload": str(building_id)})


async def publish_user_event(session: AsyncSession, user_id: UUID) -> None:
    """Tell the user's sockets that a sign-in or the membership has changed."""
    await session.execute(NOTIFY, {"channel": USER_CHANNEL, "payload": str(user_id)})
