from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Enum,
    ForeignKeyConstraint,
    MetaData,
    Text,
    literal_column,
)
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from nextbay.scheduling.intervals import Interval


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda enum_class: [member.value for member in enum_class],
        ),
    }


class IntervalColumns:
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]

    @property
    def interval(self) -> Interval:
        return Interval(self.start_at, self.end_at)


class ProfileColumns:
    """Columns of User that Membership copies, because a member cannot read another User."""

    display_name: Mapped[str]
    apartment: Mapped[str]
    notify_new_free: Mapped[bool] = mapped_column(default=True)
    notify_my_space: Mapped[bool] = mapped_column(default=True)
    notify_space_requests: Mapped[bool] = mapped_column(default=True)

    def copy_profile_from(self, source: "ProfileColumns") -> None:
        self.display_name = source.display_name
        self.apartment = source.apartment
        self.notify_new_free = source.notify_new_free
        self.notify_my_space = source.notify_my_space
        self.notify_space_requests = source.notify_space_requests


def create_building_foreign_key(column: str, referenced_column: str) -> ForeignKeyConstraint:
    """Reference a row of the same building. A single-column key would accept any building's."""
    referenced_table = referenced_column.partition(".")[0]
    return ForeignKeyConstraint(
        [column, "building_id"],
        [referenced_column, f"{referenced_table}.building_id"],
        ondelete="CASCADE",
    )


def inline_enum(value: StrEnum) -> ColumnElement[Any]:
    """Render `value` as a SQL literal. A bound parameter cannot match a partial index."""
    return literal_column(f"'{value}'")
