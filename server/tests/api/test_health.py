from datetime import timedelta

import pytest
import requests

from dev.processes import find_free_port
from dev.services import delete_redis_keys
from outrider.clock import get_utc_now
from outrider.database import db
from outrider.jobs import check_deadlines
from tests.factories import create_trip, report_crash


@pytest.fixture(autouse=True)
def clear_heartbeat(redis_prefix):
    delete_redis_keys(f"{redis_prefix}:worker-heartbeat")


@pytest.mark.usefixtures("region_directory")
def test_status_is_ok_when_every_component_works(client):
    check_deadlines()

    assert client.get("/health").json["status"] == "ok"


@pytest.mark.usefixtures("region_directory")
def test_missing_heartbeat_degrades_the_status(client):
    response = client.get("/health")

    assert (response.status_code, response.json["status"]) == (200, "degraded")
    assert response.json["is_worker_up"] is False


def test_missing_region_is_explained(client):
    health = client.get("/health").json

    assert health["is_region_loaded"] is False
    assert "geodata build" in health["region_error"]


def test_redis_outage_degrades_the_status(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "redis_url", f"redis://127.0.0.1:{find_free_port()}")

    response = client.get("/health")

    assert (response.status_code, response.json["is_redis_up"]) == (200, False)


def test_oldest_open_incident_is_reported(client, rider):
    report_crash(rider, create_trip(rider)).opened_at = get_utc_now() - timedelta(minutes=10)
    db.session.commit()

    assert client.get("/health").json["oldest_open_incident_age_s"] >= 600


def test_database_outage_is_a_503(start_api):
    url = start_api(database_url=f"postgresql+psycopg://127.0.0.1:{find_free_port()}/outrider")

    response = requests.get(f"{url}/health")

    assert (response.status_code, response.json()["status"]) == (503, "down")
