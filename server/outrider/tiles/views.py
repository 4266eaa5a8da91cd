from apiflask import APIBlueprint

blueprint = APIBlueprint("tiles", __name__)
