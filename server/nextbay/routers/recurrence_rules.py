from typing import Annotated

from fastapi import APIRouter, Query

from nextbay.routers.dependencies import PathId, WriteContext
from nextbay.schemas.recurrence_rules import (
    OccurrenceSkip,
    RecurrenceRuleInput,
    RecurrenceRuleOutput,
)
from nextbay.schemas.reservations import ReservationConfirmation
from nextbay.services import recurrence_rules

router = APIRouter(prefix="/spaces/{id}/recurrence-rule", tags=["recurrence rules"])


@router.put("")
async def set_recurrence_rule(
    context: WriteContext, space_id: PathId, body: RecurrenceRuleInput
) -> RecurrenceRuleOutput:
    """Create, change, pause or resume the weekly schedule of an own space."""
    rule = await recurrence_rules.set_recurrence_rule(context, space_id, body)
    return RecurrenceRuleOutput.model_validate(rule)


@router.post("/skip")
async def skip_occurrence(
    context: WriteContext, space_id: PathId, body: OccurrenceSkip
) -> RecurrenceRuleOutput:
    rule = await recurrence_rules.skip_occurrence(context, space_id, body)
    return RecurrenceRuleOutput.model_validate(rule)


@router.delete("", status_code=204)
async def delete_recurrence_rule(
    context: WriteContext, space_id: PathId, query: Annotated[ReservationConfirmation, Query()]
) -> None:
    await recurrence_rules.delete_recurrence_rule(
        context, space_id, query.confirmed_reservation_ids
    )
