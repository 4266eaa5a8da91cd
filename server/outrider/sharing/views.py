"""The contact page. It renders its panel on the server and refetches it when the trip changes."""

from typing import Any

from apiflask import APIBlueprint
from flask import Response, render_template

from outrider.geodata.region import find_region
from outrider.incidents.escalation import open_overdue_incidents
from outrider.places.reverse import find_locality
from outrider.sharing.schemas import ShareStatus
from outrider.sharing.service import get_share_state

TITLES = {
    ShareStatus.RIDING: "{name} is riding",
    ShareStatus.NO_SIGNAL: "No signal from {name}",
    ShareStatus.INCIDENT: "{name} may have crashed",
    ShareStatus.ARRIVED: "{name} has arrived",
    ShareStatus.ENDED: "{name}’s trip has ended",
    ShareStatus.UNAVAILABLE: "This trip is no longer shared",
}

blueprint = APIBlueprint("sharing", __name__, enable_openapi=False)


@blueprint.get("/share/<token>", strict_slashes=False)
def show_contact_page(token: str) -> str:
    return render_template("share/page.html", page=build_page_state(token))


@blueprint.get("/share/<token>/state")
def get_page_state(token: str) -> dict[str, Any]:
    return build_page_state(token)


@blueprint.after_request
def hide_referrer(response: Response) -> Response:
    """The URL holds the token."""
    response.headers["Referrer-Policy"] = "no-referrer"
    return response


def build_page_state(token: str) -> dict[str, Any]:
    # The worker does this too, but its outage must not hide an alert.
    open_overdue_incidents()
    state = get_share_state(token)
    position, region = state.incident or state.position, find_region()
    town = find_locality(position.lat, position.lon).town if position else None
    return state.model_dump(mode="json") | {
        "title": TITLES[state.status].format(name=state.rider_name),
        "panel_html": render_template("share/panel.html", state=state, town=town),
        "has_road_data": bool(
            position and region and region.has_road_near(position.lat, position.lon)
        ),
    }
