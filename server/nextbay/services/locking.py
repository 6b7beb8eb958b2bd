"""The locking rule.

Every write to a building's data holds that building's lock, and reads the caller's membership
and the clock after it has the lock. A write that also needs the user's lock takes that one first.
Both are advisory locks that last until the transaction ends.

Rows that no other member's write reads need no building lock: the flags on a user's own
notifications, and a deleted account's history in a former building.
"""

from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from nextbay.clock import Clock
from nextbay.services.building_state import advance_building_state
from nextbay.services.callers import Caller, identify_caller
from nextbay.services.events import publish_building_event
from nextbay.tokens import TokenClaims

ACQUIRE_LOCK = text("SELECT pg_advisory_xact_lock(hashtextextended(:key, 0))")


async def lock_building(session: AsyncSession, building_id: UUID) -> None:
    await session.execute(ACQUIRE_LOCK, {"key": f"building:{building_id}"})


async def lock_user(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(ACQUIRE_LOCK, {"key": f"user:{user_id}"})


async def begin_user_write(session: AsyncSession, claims: TokenClaims, clock: Clock) -> Caller:
    await lock_user(session, claims.user_id)
    return await identify_caller(session, claims, clock())


async def begin_building_write(session: AsyncSession, claims: TokenClaims, clock: Clock) -> Caller:
    """Lock the caller's building, if there is one, and bring its state up to date."""
    caller = await identify_caller(session, claims, clock())
    locked_building_id = None
    # A second iteration means that the caller moved to another building during the wait.
    while caller.member and caller.member.building_id != locked_building_id:
        locked_building_id = caller.member.building_id
        await lock_building(session, locked_building_id)
        caller = await identify_caller(session, claims, clock())
    if caller.member:
        await advance_building_state(caller.member)
        await publish_building_event(session, caller.member.building_id)
    return caller


async def begin_account_write(session: AsyncSession, claims: TokenClaims, clock: Clock) -> Caller:
    """Lock the user and then the building, for a write that changes both."""
    await lock_user(session, claims.user_id)
    return await begin_building_write(session, claims, clock)
