import pytest

from tests.factories import create_auth_headers, create_community_ride, create_rider


@pytest.fixture
def author(app):
    return create_rider(display_name="Zoë O'Brien", consent_community=True)


def list_titles(client, headers=None, **query):
    page = client.get("/community-rides", query_string=query, headers=headers).json
    return [ride["title"] for ride in page["items"]]


def test_public_ride_is_listed_for_another_rider(rider_client, author):
    create_community_ride(author)

    (ride,) = rider_client.get("/community-rides").json["items"]

    assert (ride["author_name"], ride["is_mine"]) == ("Zoë O'Brien", False)


def test_pages_run_newest_first(rider_client, author):
    for title in ("First", "Second", "Third"):
        create_community_ride(author, title=title)

    cursor = rider_client.get("/community-rides?limit=2").json["next_cursor"]

    assert list_titles(rider_client, limit=2) == ["Third", "Second"]
    assert list_titles(rider_client, limit=2, cursor=cursor) == ["First"]


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ({"region": "Tyrol"}, ["Long", "Medium"]),
        ({"mode": "fast"}, ["Medium"]),
        ({"min_distance_m": 50_000}, ["Long", "Medium"]),
        ({"max_distance_m": 50_000}, ["Medium", "Short"]),
        ({"region": "Tyrol", "mode": "fun", "min_distance_m": 1}, ["Long"]),
        ({"region": "%"}, []),
    ],
)
def test_filters_select_rides(rider_client, author, query, expected_titles):
    create_community_ride(author, title="Short", region="Bavaria", distance_m=5000)
    create_community_ride(
        author, title="Medium", region="Tyrol", distance_m=50_000, route_mode="fast"
    )
    create_community_ride(author, title="Long", region="Tyrol", distance_m=150_000)

    assert list_titles(rider_client, **query) == expected_titles


def test_private_ride_is_visible_only_to_its_author(client, rider_client, author):
    ride = create_community_ride(author, title="Secret", is_public=False)

    assert list_titles(rider_client) == []
    assert rider_client.get(f"/community-rides/{ride.id}").status_code == 404
    assert list_titles(client, create_auth_headers(author), mine="true") == ["Secret"]


def test_withdrawing_consent_hides_rides_at_once(client, rider_client, author):
    ride = create_community_ride(author)

    client.patch("/me", json={"consent_community": False}, headers=create_auth_headers(author))

    assert list_titles(rider_client) == []
    assert rider_client.get(f"/community-rides/{ride.id}").status_code == 404
    assert rider_client.get("/community-rides/regions").json["items"] == []


def test_regions_are_those_of_listed_rides(rider_client, author):
    for region in ("Tyrol", "Bavaria", "Tyrol"):
        create_community_ride(author, region=region)
    create_community_ride(author, region="Corsica", is_public=False)

    assert rider_client.get("/community-rides/regions").json["items"] == ["Bavaria", "Tyrol"]


def test_author_edits_a_ride(rider, rider_client):
    ride = create_community_ride(rider, description="Gravel")

    rider_client.patch(f"/community-rides/{ride.id}", json={"title": "<b>Èze</b>"})

    assert (ride.title, ride.description) == ("<b>Èze</b>", "Gravel")


@pytest.mark.parametrize(
    "change", [{"title": " ab "}, {"title": "x" * 81}, {"description": "x" * 1001}, {"title": None}]
)
def test_text_outside_its_limits_is_refused(rider, rider_client, change):
    response = rider_client.patch(
        f"/community-rides/{create_community_ride(rider).id}", json=change
    )

    assert response.json["fields"].keys() == change.keys()


def test_deleted_ride_disappears_for_others(client, rider_client, author):
    ride = create_community_ride(author)

    client.delete(f"/community-rides/{ride.id}", headers=create_auth_headers(author))

    assert list_titles(rider_client) == []


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_only_the_author_changes_a_public_ride(rider_client, author, method):
    url = f"/community-rides/{create_community_ride(author, title='Original').id}"

    assert rider_client.open(url, method=method, json={"title": "Changed"}).status_code == 404
    assert list_titles(rider_client) == ["Original"]
