import pytest
import requests

from dev.console_client import ConsoleClient
from tests.factories import create_auth_headers
from tests.faults.deployment import Deployment
from tests.incident_factories import create_operator


@pytest.fixture(scope="module")
def running_deployment(app_without_region, session_settings):
    with Deployment(session_settings).run() as deployment:
        yield deployment


@pytest.fixture
def deployment(app, running_deployment):
    """Each test also checks that the jobs resume by themselves after its fault."""
    running_deployment.wait_for_heartbeat()
    yield running_deployment
    running_deployment.wait_for_heartbeat()


@pytest.fixture
def console(deployment, mail_sink):
    return ConsoleClient(deployment.url, create_operator().email, mail_sink)


@pytest.fixture
def send_request(deployment, rider):
    """A function that sends a request as `rider`'s phone, on a new connection."""
    headers = create_auth_headers(rider)
    return lambda method, path, body=None: requests.request(
        method, deployment.url + path, json=body, headers=headers, timeout=15
    )
