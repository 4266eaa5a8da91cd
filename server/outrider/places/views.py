from apiflask import APIBlueprint

from outrider.auth.guards import rider_auth
from outrider.places.reverse import describe_position
from outrider.places.schemas import PlaceDescription, PlaceList, PlaceQuery, ReverseQuery
from outrider.places.search import search_places

blueprint = APIBlueprint("places", __name__)


@blueprint.get("/places")
@blueprint.auth_required(rider_auth)
@blueprint.input(PlaceQuery, location="query", arg_name="query")
@blueprint.output(PlaceList)
def list_places(query: PlaceQuery) -> PlaceList:
    """Search towns, streets, passes, fuel stations and landmarks"""
    origin = None if query.lat is None or query.lon is None else (query.lat, query.lon)
    return PlaceList(items=search_places(query.q, origin))


@blueprint.get("/reverse")
@blueprint.auth_required(rider_auth)
@blueprint.input(ReverseQuery, location="query", arg_name="query")
@blueprint.output(PlaceDescription)
def get_place_description(query: ReverseQuery) -> PlaceDescription:
    """Describe a position by its road, town and country"""
    return describe_position(query.lat, query.lon)
