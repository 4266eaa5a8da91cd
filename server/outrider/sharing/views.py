"""The contact page."""

from apiflask import APIBlueprint

blueprint = APIBlueprint("sharing", __name__, enable_openapi=False)
