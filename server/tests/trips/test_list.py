from datetime import timedelta

import pytest

from outrider.clock import get_utc_now
from tests.factories import create_ended_trip, create_trip


def create_trip_days_ago(rider, day_count, **columns):
    return create_ended_trip(rider, started_at=get_utc_now() - timedelta(days=day_count), **columns)


def fetch_page(client, **query):
    page = client.get("/trips", query_string=query).json
    return [trip["id"] for trip in page["items"]], page["next_cursor"]


def test_list_is_empty_for_a_new_rider(rider_client):
    assert rider_client.get("/trips").json == {"items": [], "next_cursor": None}


def test_list_has_ended_trips_newest_first(rider, rider_client):
    older, newer = create_trip_days_ago(rider, 2), create_trip_days_ago(rider, 1)
    create_trip(rider)

    assert fetch_page(rider_client) == ([str(newer.id), str(older.id)], None)


def test_pages_cover_trips_that_started_at_the_same_time(rider, rider_client):
    started_at = get_utc_now() - timedelta(days=1)
    trip_ids = [str(create_ended_trip(rider, started_at=started_at).id) for _ in range(4)]

    first_ids, cursor = fetch_page(rider_client, limit=2)
    second_ids, last_cursor = fetch_page(rider_client, limit=2, cursor=cursor)

    assert (sorted(first_ids + second_ids), last_cursor) == (sorted(trip_ids), None)


def test_cursor_survives_the_deletion_of_its_trip(rider, rider_client):
    older, newer = create_trip_days_ago(rider, 2), create_trip_days_ago(rider, 1)
    _, cursor = fetch_page(rider_client, limit=1)

    rider_client.delete(f"/trips/{newer.id}")

    assert fetch_page(rider_client, cursor=cursor) == ([str(older.id)], None)


@pytest.mark.parametrize(
    "query", [{"cursor": "abc"}, {"cursor": "é"}, {"cursor": "W10="}, {"limit": 0}, {"limit": 101}]
)
def test_invalid_page_query_is_refused(rider_client, query):
    assert rider_client.get("/trips", query_string=query).json["fields"].keys() == query.keys()


def test_totals_sum_the_trips_since_a_time(rider, rider_client):
    for day_count in (1, 2, 40):
        create_trip_days_ago(rider, day_count, distance_m=1000)
    since = (get_utc_now() - timedelta(days=30)).isoformat()

    totals = rider_client.get("/trips/totals", query_string={"since": since}).json

    assert totals == {"trip_count": 2, "distance_m": 2000, "duration_s": 3600}


def test_totals_are_zero_without_trips(rider_client):
    totals = rider_client.get("/trips/totals").json

    assert totals == {"trip_count": 0, "distance_m": 0, "duration_s": 0}
