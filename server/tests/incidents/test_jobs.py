import pytest

from dev.processes import find_free_port
from outrider import jobs
from outrider.app import create_app
from outrider.jobs import JOBS, check_deadlines, get_worker_heartbeat_age_s
from outrider.logs import RedactingFormatter
from tests.incident_factories import create_overdue_countdown


@pytest.mark.parametrize("name", [job.function.__name__ for job in JOBS])
def test_scheduled_job_runs_as_a_task(app, name):
    celery = app.extensions["celery"]

    result = celery.tasks[celery.conf.beat_schedule[name]["task"]].apply()

    assert result.get() is True


def test_failed_job_logs_no_personal_data(app, monkeypatch, caplog):
    rider_email = "camille@example.com"

    def raise_error():
        raise ValueError(f"Failing row contains ({rider_email})")

    monkeypatch.setattr(jobs, "open_overdue_incidents", raise_error)

    app.extensions["celery"].tasks["check_deadlines"].apply()

    log_text = "".join(map(RedactingFormatter().format, caplog.records))
    assert "ValueError" in log_text
    assert rider_email not in log_text


def test_deadline_check_opens_incidents_and_records_a_heartbeat(rider):
    incident = create_overdue_countdown(rider)

    check_deadlines()

    assert incident.status == "open"
    assert get_worker_heartbeat_age_s() is not None


def test_heartbeat_is_unknown_while_redis_is_down(settings):
    redis_url = f"redis://127.0.0.1:{find_free_port()}"

    with create_app(settings.model_copy(update={"redis_url": redis_url})).app_context():
        assert get_worker_heartbeat_age_s() is None
