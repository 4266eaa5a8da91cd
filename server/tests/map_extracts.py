"""Writes small OpenStreetMap extracts for the place and tile builds."""

import osmium
from osmium.osm.mutable import Node, Relation, Way


class ExtractBuilder:
    """Positions are (lat, lon). None stands for a node that the extract's edge cut off."""

    def __init__(self):
        self.node_ids = {}
        self.node_tags = {}
        self.ways = []
        self.relations = []

    def add_node(self, position, **tags):
        self.node_tags[self.get_node_id(position)] = tags

    def add_way(self, positions, **tags):
        node_ids = [self.get_node_id(position) for position in positions]
        self.ways.append(Way(id=len(self.ways) + 1, nodes=node_ids, tags=tags))
        return len(self.ways)

    def add_relation(self, way_ids, **tags):
        members = [("w", way_id, "") for way_id in way_ids]
        self.relations.append(Relation(id=len(self.relations) + 1, members=members, tags=tags))

    def get_node_id(self, position):
        return self.node_ids.setdefault(position, len(self.node_ids) + 1)

    def write(self, directory):
        path = directory / "extract.osm.pbf"
        with osmium.SimpleWriter(path) as writer:
            for position, node_id in self.node_ids.items():
                if position is not None:
                    tags = self.node_tags.get(node_id, {})
                    writer.add(Node(id=node_id, location=position[::-1], tags=tags))
            for item in [*self.ways, *self.relations]:
                writer.add(item)
        return path


def build_square(lat, lon, radius_deg):
    """Return a closed, anticlockwise ring."""
    corners = [(-1, -1), (-1, 1), (1, 1), (1, -1), (-1, -1)]
    return [(lat + north * radius_deg, lon + east * radius_deg) for north, east in corners]
