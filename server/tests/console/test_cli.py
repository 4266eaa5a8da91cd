import pytest

from tests.incident_factories import create_open_incident, post_action


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["operators", *arguments])


def test_added_operator_is_listed_with_a_normalized_email(run_command):
    run_command("add", "Ines@Example.com", "--name", "Inès Weber")

    assert run_command("list").output == "ines@example.com\tInès Weber\n"


def test_adding_again_without_a_name_keeps_the_name(run_command, operator):
    run_command("add", operator.email)

    assert run_command("list").output == "samir@example.com\tSamir Okafor\n"


@pytest.mark.parametrize("arguments", [("add", "ines"), ("remove", "nobody@example.com")])
def test_invalid_email_is_a_usage_error(run_command, arguments):
    result = run_command(*arguments)

    assert result.exit_code == 2
    assert "EMAIL" in result.output


def test_removal_ends_the_session_and_frees_the_incident(run_command, rider, operator, console):
    incident = create_open_incident(rider)
    post_action(console, incident, "take")

    run_command("remove", operator.email)

    assert console.get("/console/api/queue").status_code == 401
    assert incident.operator_id is None
    assert incident.timeline[-1].operator_name == "Samir Okafor"
