"""Keyset pagination, newest first."""

import base64
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from outrider.database import db
from outrider.errors import InvalidInputError
from outrider.schemas import RequestModel, Timestamp

CURSOR_ADAPTER = TypeAdapter(tuple[Timestamp, UUID])


class PageQuery(RequestModel):
    cursor: str | None = Field(default=None, max_length=200)
    limit: int = Field(default=20, ge=1, le=100)


@dataclass(frozen=True)
class Page[Row]:
    items: list[Row]
    next_cursor: str | None


def fetch_page[Row](
    statement: Select[Row],
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    query: PageQuery,
) -> Page[Row]:
    if query.cursor:
        statement = statement.where(tuple_(time_column, id_column) < decode_cursor(query.cursor))
    statement = statement.order_by(time_column.desc(), id_column.desc()).limit(query.limit + 1)
    rows = list(db.session.scalars(statement))
    if len(rows) <= query.limit:
        return Page(rows, None)
    last_row = rows[query.limit - 1]
    cursor = encode_cursor(getattr(last_row, time_column.key), getattr(last_row, id_column.key))
    return Page(rows[: query.limit], cursor)


def encode_cursor(time: datetime, row_id: UUID) -> str:
    return base64.urlsafe_b64encode(CURSOR_ADAPTER.dump_json((time, row_id))).decode()


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return CURSOR_ADAPTER.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidInputError({"cursor": "Pass the next_cursor of the previous page."}) from None
