from contextlib import ExitStack, closing

import pytest

from dev.processes import find_free_port, run_api
from tests.live_client import LiveClient


@pytest.fixture(scope="module")
def api_url(app_without_region, session_settings):
    """One gunicorn worker. An event that the test's own process publishes crosses Redis."""
    port = find_free_port()
    url = f"http://127.0.0.1:{port}"
    overrides = {"public_url": url, "extra_origins": ["http://localhost:8081"]}
    with run_api(session_settings.model_copy(update=overrides), port):
        yield url


@pytest.fixture
def connect(app, api_url):
    with ExitStack() as stack:
        yield lambda *args, **kwargs: stack.enter_context(
            closing(LiveClient(api_url, *args, **kwargs))
        )
