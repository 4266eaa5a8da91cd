import pytest

from outrider.riders.export import RiderExport
from tests.factories import create_contact, create_ended_trip, create_trip, report_crash
from tests.populated_account import MARKER, create_populated_account, dump_tables

OPERATOR_TABLES = {"operators", "operator_sessions"}


@pytest.fixture
def account(app):
    return create_populated_account()


def list_tables_with_rows():
    return {name for name, rows in dump_tables().items() if rows}


def test_no_table_holds_data_after_deletion(client, account):
    assert list_tables_with_rows() == dump_tables().keys() - OPERATOR_TABLES

    assert client.delete("/me", headers=account.headers).status_code == 204

    assert list_tables_with_rows() == set()


def test_deletion_revokes_the_session(client, account):
    client.delete("/me", headers=account.headers)

    assert client.get("/me", headers=account.headers).status_code == 401


def test_deletion_keeps_the_data_of_other_riders(client, rider):
    create_contact(rider)
    create_trip(rider)
    rows_before = dump_tables()

    client.delete("/me", headers=create_populated_account().headers)

    assert dump_tables() == rows_before


def test_unresolved_incident_blocks_deletion(rider, rider_client):
    report_crash(rider, create_trip(rider))

    response = rider_client.delete("/me")

    assert (response.status_code, response.json["code"]) == (409, "incident_unresolved")


def test_export_holds_every_object_of_the_account(client, account):
    text = client.get("/me/export", headers=account.headers).text

    assert [name for name, row_id in account.ids.items() if row_id not in text] == []
    assert RiderExport.model_validate_json(text).support_messages[0].subject == MARKER


def test_export_has_the_timed_points_of_each_trip(client, account):
    create_ended_trip(account.rider)

    trips = client.get("/me/export", headers=account.headers).json["trips"]

    assert [len(trip["points"]) for trip in trips] == [100, 0]
    assert trips[0]["points"][0].keys() == {"t", "lat", "lon", "accuracy_m"}


def test_export_of_a_new_account_is_valid(rider_client):
    assert RiderExport.model_validate_json(rider_client.get("/me/export").text).trips == []
