import flask_migrate
import pytest
from sqlalchemy import inspect, update
from sqlalchemy.exc import IntegrityError

from dev.services import create_temporary_database
from outrider.app import create_app
from outrider.community.models import CommunityRide
from outrider.database import db
from outrider.riders.models import Rider
from outrider.trips.models import Trip
from tests.factories import create_community_ride, create_trip


@pytest.fixture
def empty_database(session_settings):
    with create_temporary_database() as database_url:
        url = database_url.replace("postgresql://", "postgresql+psycopg://")
        with create_app(session_settings.model_copy(update={"database_url": url})).app_context():
            yield
            db.engine.dispose()


@pytest.mark.usefixtures("empty_database")
def test_downgrade_removes_every_table():
    flask_migrate.upgrade()

    flask_migrate.downgrade(revision="base")

    assert inspect(db.engine).get_table_names() == ["alembic_version"]


@pytest.mark.usefixtures("empty_database")
def test_upgrade_after_a_downgrade_matches_the_models():
    flask_migrate.upgrade()
    flask_migrate.downgrade(revision="base")
    flask_migrate.upgrade()

    flask_migrate.check()  # Exits when the schema differs from the models.


# `flask db check` does not compare CHECK constraints.
@pytest.mark.parametrize(
    ("model", "values"),
    [
        (Rider, {"medical_notes": "x" * 301}),
        (Trip, {"status": "ended"}),
        (CommunityRide, {"title": "ab"}),
        (CommunityRide, {"description": "x" * 1001}),
        (CommunityRide, {"bend_score": 101}),
    ],
)
def test_database_enforces_its_check_constraints(rider, model, values):
    create_trip(rider)
    create_community_ride(rider)

    with pytest.raises(IntegrityError, match="violates check constraint"):
        db.session.execute(update(model).values(values))
