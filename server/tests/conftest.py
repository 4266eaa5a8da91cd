import contextvars
from contextlib import ExitStack

import pytest
from flask import has_app_context
from flask.testing import FlaskClient
from hypothesis import settings as hypothesis_settings

from dev.mail_sink import run_mail_sink
from dev.processes import find_free_port, run_api
from dev.services import create_temporary_database, create_temporary_redis_prefix, migrate_database
from dev.settings import RELAXED_RATE_LIMITS, create_dev_settings
from outrider.app import create_app
from outrider.config import get_settings
from outrider.database import Base, db
from tests.factories import create_auth_headers, create_rider

pytest_plugins = ["tests.region_fixtures"]

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


class IsolatedClient(FlaskClient):
    """Gives each request its own application context and database session, as in production."""

    def open(self, *args, **kwargs):
        response = contextvars.Context().run(super().open, *args, **kwargs | {"buffered": True})
        if has_app_context():  # False while a redirect is followed.
            db.session.expire_all()
        return response


@pytest.fixture(scope="session")
def redis_prefix():
    with create_temporary_redis_prefix() as prefix:
        yield prefix


@pytest.fixture(scope="session")
def session_mail_sink():
    with run_mail_sink(find_free_port()) as sink:
        yield sink


@pytest.fixture(scope="session")
def session_settings(redis_prefix, session_mail_sink, tmp_path_factory):
    directory = tmp_path_factory.mktemp("server")
    with create_temporary_database() as database_url:
        yield create_dev_settings(
            database_url=database_url,
            redis_prefix=redis_prefix,
            public_url="http://localhost",
            mail_port=session_mail_sink.smtp_port,
            geodata_dir=directory / "no-region",
            tile_cache_dir=directory / "tiles",
            **RELAXED_RATE_LIMITS,
        )


@pytest.fixture(scope="session")
def app_without_region(session_settings):
    app = create_app(session_settings)
    migrate_database(app)
    return app


@pytest.fixture(scope="session")
def app_with_region(app_without_region, session_settings, region_directory):
    return create_app(session_settings.model_copy(update={"geodata_dir": region_directory}))


@pytest.fixture
def app(request):
    """The app, in an application context, with empty tables.

    It serves the bundled region only in a test that uses the `region_directory` fixture.
    """
    has_region = "region_directory" in request.fixturenames
    app = request.getfixturevalue("app_with_region" if has_region else "app_without_region")
    app.test_client_class = IsolatedClient
    with app.app_context():
        yield app
        db.session.rollback()
        for table in reversed(Base.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()


@pytest.fixture
def settings(app):
    """The app's settings. Change one with `monkeypatch.setattr(settings, name, value)`."""
    return get_settings()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def mail_sink(session_mail_sink):
    session_mail_sink.messages.clear()
    return session_mail_sink


@pytest.fixture
def rider(app):
    return create_rider()


@pytest.fixture
def rider_client(app, rider):
    """A client that is signed in as `rider`."""
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = create_auth_headers(rider)["Authorization"]
    return client


@pytest.fixture
def start_api(settings):
    """A function that runs gunicorn on the test database and returns its URL."""
    with ExitStack() as stack:

        def start(process_count=1, **overrides):
            port = find_free_port()
            url = f"http://127.0.0.1:{port}"
            api_settings = settings.model_copy(update={"public_url": url, **overrides})
            stack.enter_context(run_api(api_settings, port, process_count))
            return url

        yield start
