import pytest

from tests.incident_factories import create_console_client, create_operator


@pytest.fixture
def operator(app):
    return create_operator(email="samir@example.com")


@pytest.fixture
def console(app, operator):
    """A client that is signed in as `operator`."""
    return create_console_client(app, operator)
