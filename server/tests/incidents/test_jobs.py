import pytest

from dev.processes import find_free_port
from outrider.app import create_app
from outrider.jobs import JOBS, check_deadlines, get_worker_heartbeat_age_s
from tests.incident_factories import create_overdue_countdown


@pytest.mark.parametrize("name", [job.function.__name__ for job in JOBS])
def test_scheduled_job_runs_as_a_task(app, name):
    celery = app.extensions["celery"]

    result = celery.tasks[celery.conf.beat_schedule[name]["task"]].apply()

    assert result.successful()


def test_deadline_check_opens_incidents_and_records_a_heartbeat(rider):
    incident = create_overdue_countdown(rider)

    check_deadlines()

    assert incident.status == "open"
    assert get_worker_heartbeat_age_s() is not None


def test_heartbeat_is_unknown_while_redis_is_down(settings):
    redis_url = f"redis://127.0.0.1:{find_free_port()}"

    with create_app(settings.model_copy(update={"redis_url": redis_url})).app_context():
        assert get_worker_heartbeat_age_s() is None
