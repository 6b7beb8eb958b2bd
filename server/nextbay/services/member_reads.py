"""Reads in one round trip, where a session takes four: BEGIN, the caller, the query and COMMIT.

The statement is a transaction of its own under the member role, so row-level security applies
and `nextbay.user_id` ends with it.
"""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import RowMapping, Select, literal_column, select, true

from nextbay.database import Database
from nextbay.services.callers import (
    IDENTIFY_CALLER,
    create_membership_error,
    create_revoked_session_error,
)
from nextbay.tokens import TokenClaims

CALLER = IDENTIFY_CALLER.cte("caller")


def build_member_read(query: Select[*tuple[Any, ...]]) -> Select[*tuple[Any, ...]]:
    """Join the caller to `query`, which must filter by a column of CALLER and select an `id`."""
    # OFFSET 0 keeps the planner from reordering the join. If `query` ran before CALLER,
    # `nextbay.user_id` would be unset and the policies would hide every row.
    rows = query.offset(literal_column("0")).lateral()
    return select(CALLER.c.role, rows).outerjoin_from(CALLER, rows, true())


async def execute_member_read(
    database: Database,
    claims: TokenClaims,
    statement: Select[*tuple[Any, ...]],
    parameters: Mapping[str, object],
) -> list[RowMapping]:
    """Run a `statement` from `build_member_read`, and return the rows of its query."""
    async with database.autocommit_member_engine.connect() as connection:
        result = await connection.execute(
            statement, {"auth_session_id": claims.auth_session_id, **parameters}
        )
    rows = result.mappings().all()
    if not rows:
        raise create_revoked_session_error()
    if rows[0]["role"] is None:
        raise create_membership_error(claims.user_id)
    # If the query matches nothing, the outer join leaves one row that holds only the caller.
    return [row for row in rows if row["id"] is not None]
