import pytest

from tests.incident_factories import create_console_client, create_operator


@pytest.fixture
def console(app):
    """A client that is signed in to the console."""
    return create_console_client(app, create_operator())
