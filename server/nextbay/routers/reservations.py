from fastapi import APIRouter

from nextbay.routers.dependencies import PathId, ReadContext, WriteContext
from nextbay.schemas.reservations import (
    HeldReservation,
    ReservationCreate,
    ReservationOutput,
    ReservationUpdate,
)
from nextbay.services import reservation_queries, reservations

router = APIRouter(prefix="/reservations", tags=["reservations"])


@router.get("")
async def list_reservations(context: ReadContext) -> list[HeldReservation]:
    """List the caller's reservations with 90 days of history, latest start first."""
    return await reservation_queries.list_held_reservations(context)


@router.post("", status_code=201)
async def create_reservation(context: WriteContext, body: ReservationCreate) -> ReservationOutput:
    return ReservationOutput.model_validate(await reservations.create_reservation(context, body))


@router.patch("/{id}")
async def update_reservation(
    context: WriteContext, reservation_id: PathId, body: ReservationUpdate
) -> ReservationOutput:
    reservation = await reservations.update_reservation(context, reservation_id, body)
    return ReservationOutput.model_validate(reservation)


@router.post("/{id}/complete")
async def complete_reservation(context: WriteContext, reservation_id: PathId) -> ReservationOutput:
    reservation = await reservations.complete_reservation(context, reservation_id)
    return ReservationOutput.model_validate(reservation)


@router.delete("/{id}", status_code=204)
async def cancel_reservation(context: WriteContext, reservation_id: PathId) -> None:
    await reservations.cancel_reservation(context, reservation_id)
