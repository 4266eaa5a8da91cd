"""Operator accounts. `email` is always normalized."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from outrider.console.models import Operator
from outrider.database import db


def add_operator(email: str, name: str | None = None) -> Operator:
    """Create the operator, or rename the one that has this email."""
    name = (name or "").strip()
    db.session.execute(
        insert(Operator)
        .values(email=email, name=name or email.partition("@")[0])
        .on_conflict_do_update(
            index_elements=[Operator.email], set_={"name": name or Operator.name}
        )
    )
    db.session.commit()
    query = select(Operator).where(Operator.email == email)
    return db.session.scalars(query.execution_options(populate_existing=True)).one()


def find_operator(email: str) -> Operator | None:
    return db.session.scalar(select(Operator).where(Operator.email == email))


def list_operators() -> list[Operator]:
    return list(db.session.scalars(select(Operator).order_by(Operator.email)))


def remove_operator(operator: Operator) -> None:
    """Delete the account. The database ends its sessions and returns its incidents to the queue."""
    db.session.delete(operator)
    db.session.commit()
