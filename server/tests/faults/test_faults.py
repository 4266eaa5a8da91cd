"""Under each fault, an incident is open in the console within 3 s of its deadline, exactly once."""

import json
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from datetime import timedelta
from uuid import uuid4

import pytest
import requests
from kombu.exceptions import OperationalError

from dev.processes import wait_until
from outrider.app import create_app
from outrider.clock import get_utc_now
from outrider.database import db
from outrider.incidents.models import Incident
from tests.factories import create_token, create_trip
from tests.incident_factories import (
    build_incident_body,
    build_report_body,
    count_blocked_connections,
    create_open_incident,
    list_events,
    move_time_back,
)
from tests.live_client import LiveClient

MAX_DELAY_S = 3
PHONE_RETRY_INTERVAL_S = 5
DATABASE_OUTAGE_S = 20
# The phone reports a crash that it detected 58.5 s ago, so the deadline is 1.5 s away.
ELAPSED_S = 58.5


@pytest.fixture
def report_crash(send_request, rider):
    trip_id = str(create_trip(rider).id)

    def report(incident_id=None, **fields):
        body = build_incident_body(**{"trip_id": trip_id, "elapsed_s": ELAPSED_S} | fields)
        response = send_request("PUT", f"/incidents/{incident_id or uuid4()}", body)
        response.raise_for_status()
        return response.json()["id"]

    return report


def get_delay_s(incident_id):
    now = get_utc_now()
    return (now - db.session.get(Incident, incident_id).deadline_at).total_seconds()


def assert_opens_on_time(console, incident_id):
    """Poll once a second, as the console does."""
    while not (queue := console.list_queue()) and get_delay_s(incident_id) < MAX_DELAY_S:
        time.sleep(1)
    assert 0 <= get_delay_s(incident_id) < MAX_DELAY_S
    assert [(item["id"], item["status"]) for item in queue] == [(incident_id, "open")]
    assert list_events(incident_id) == ["detected", "deadline_passed"]


def test_silent_phone_and_no_console_read(deployment, console, report_crash):
    with closing(LiveClient(deployment.url, headers=console.get_cookie_header())) as socket:
        incident_id = report_crash()

        socket.wait_for_event("incident:create")

        assert_opens_on_time(console, incident_id)
        assert len(socket.list_payloads("incident:create")) == 1


def test_create_sent_five_times_at_once(console, report_crash):
    with ThreadPoolExecutor(5) as executor:
        (incident_id,) = set(executor.map(report_crash, [uuid4()] * 5))

    assert_opens_on_time(console, incident_id)


@pytest.mark.parametrize("offset_h", [-1, 1])
def test_phone_clock_an_hour_off(console, report_crash, send_request, offset_h):
    incident_id = report_crash()
    phone_time = (get_utc_now() + timedelta(hours=offset_h)).isoformat()

    response = send_request(
        "POST", f"/incidents/{incident_id}/positions", build_report_body(t=phone_time)
    )

    assert response.status_code == 200
    assert_opens_on_time(console, incident_id)


def test_trip_never_synced(console, report_crash):
    assert_opens_on_time(console, report_crash(trip_id=str(uuid4())))


def test_worker_killed(deployment, console, report_crash):
    incident_id = report_crash()

    with deployment.worker.kill_temporarily():
        assert_opens_on_time(console, incident_id)


def test_web_process_restarts(deployment, console, report_crash):
    incident_id = report_crash(elapsed_s=0)
    with deployment.api.kill_temporarily():
        pass
    # Skips the rest of the countdown, whatever time the restart took.
    move_time_back(
        db.session.get(Incident, incident_id), "deadline_at", seconds=-get_delay_s(incident_id) - 1
    )

    assert_opens_on_time(console, incident_id)


def test_web_process_is_down_at_the_deadline(deployment, console, report_crash):
    incident_id = report_crash()

    with deployment.api.kill_temporarily():
        wait_until(lambda: len(list_events(incident_id)) == 2, 15, "the worker to open it")
        assert get_delay_s(incident_id) < MAX_DELAY_S

    assert [item["id"] for item in console.list_queue()] == [incident_id]


def test_redis_flushed(deployment, console, report_crash):
    incident_id = report_crash()

    with deployment.create_redis_client() as client:
        client.flushall()

    assert_opens_on_time(console, incident_id)


def test_redis_frozen(deployment, console, report_crash):
    with deployment.redis.freeze_temporarily():
        assert_opens_on_time(console, report_crash())


def test_redis_frozen_with_twenty_incidents(deployment, console, report_crash):
    with deployment.redis.freeze_temporarily():
        incident_ids = [report_crash() for _ in range(20)]

        wait_until(lambda: len(console.list_queue()) == 20, 15, "20 open incidents")

        assert get_delay_s(incident_ids[-1]) < MAX_DELAY_S


def test_redis_down(deployment, console, report_crash):
    with deployment.redis.kill_temporarily():
        assert_opens_on_time(console, report_crash())


def test_phone_connects_and_reports_by_socket_while_redis_is_down(deployment, console, rider):
    incident_id = str(uuid4())
    auth = {"token": create_token(rider)}

    with deployment.redis.kill_temporarily(), closing(LiveClient(deployment.url, auth)) as phone:
        phone.emit("incident:create", build_incident_body(id=incident_id, elapsed_s=ELAPSED_S))

        assert_opens_on_time(console, incident_id)


def test_phone_retry_outlasts_a_postgresql_outage(deployment, console, report_crash):
    incident_id = uuid4()
    detection_time = time.monotonic() - 45

    with deployment.database.stop_temporarily():
        for _ in range(DATABASE_OUTAGE_S // PHONE_RETRY_INTERVAL_S):
            with pytest.raises(requests.HTTPError, match="503"):
                report_crash(incident_id, elapsed_s=time.monotonic() - detection_time)
            time.sleep(PHONE_RETRY_INTERVAL_S)
    report_crash(incident_id, elapsed_s=time.monotonic() - detection_time)

    assert [item["id"] for item in console.list_queue()] == [str(incident_id)]
    assert list_events(incident_id) == ["detected", "deadline_passed"]


def test_worker_emails_operators_about_an_unattended_incident(console, rider, mail_sink):
    incident = create_open_incident(rider)

    move_time_back(incident, "reminder_due_at", seconds=60)

    wait_until(lambda: str(incident.id) in mail_sink.messages[0].text, 15, "the reminder")


def test_jobs_that_queued_while_the_worker_was_down_expire(deployment):
    queue_key = f"{deployment.settings.redis_prefix}:jobs:celery"

    with deployment.worker.kill_temporarily(), deployment.create_redis_client() as client:
        wait_until(lambda: client.llen(queue_key) >= 2, 15, "beat to queue jobs")
        messages = [json.loads(message) for message in client.lrange(queue_key, 0, -1)]

    assert all(message["headers"]["expires"] for message in messages)


def test_enqueueing_fails_instead_of_blocking_while_redis_is_frozen(deployment):
    task = create_app(deployment.settings).extensions["celery"].tasks["check_deadlines"]

    with deployment.redis.freeze_temporarily(), pytest.raises(OperationalError):
        task.delay()


def test_request_that_waits_on_postgresql_blocks_no_other(rider, console, send_request):
    incident = create_open_incident(rider)
    db.session.refresh(incident, with_for_update=True)

    with ThreadPoolExecutor(1) as executor:
        cancellation = executor.submit(send_request, "POST", f"/incidents/{incident.id}/cancel")
        wait_until(count_blocked_connections, 15, "the request to wait on the row lock")

        assert len(console.list_queue()) == 1
        assert not cancellation.done()
        db.session.rollback()


def test_open_socket_does_not_hold_a_stop(deployment, console):
    process = deployment.api.process

    with (
        closing(LiveClient(deployment.url, headers=console.get_cookie_header())),
        deployment.api.stop_temporarily(),
    ):
        # The helper kills a process that outlives its timeout, which gives another status.
        assert process.returncode == 0
