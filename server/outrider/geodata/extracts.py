"""Merges OpenStreetMap extracts into the one file that a region keeps."""

from collections.abc import Sequence
from pathlib import Path

import osmium
from osmium.osm import Node, Relation, Way

from outrider.geodata.errors import GeodataError


def merge_extracts(extracts: Sequence[Path], output_path: Path) -> None:
    for extract in extracts:
        _validate_extract(extract)
    with osmium.SimpleWriter(
        osmium.io.File(str(output_path), "pbf,add_metadata=version")
    ) as writer:
        if len(extracts) == 1:
            osmium.apply(extracts[0], writer)
        else:
            _write_union(extracts, writer)


def _validate_extract(extract: Path) -> None:
    try:
        osmium.apply(extract, osmium.filter.EmptyTagFilter())
    except (RuntimeError, ValueError) as error:
        raise GeodataError(
            f"{extract} is truncated or is not an OpenStreetMap extract: {error}"
        ) from error


def _write_union(extracts: Sequence[Path], writer: osmium.SimpleWriter) -> None:
    previous_key = (0, 0)
    for copies in osmium.zip_processors(*map(osmium.FileProcessor, extracts)):
        entities = [copy for copy in copies if isinstance(copy, Node | Way | Relation)]
        entity = entities[0] if len(entities) == 1 else max(entities, key=_rank_copy)
        key = ("nwr".index(entity.type_str()), entity.id)
        if key <= previous_key:
            raise GeodataError(
                f"{extracts[copies.index(entity)]} is not sorted by type and id: "
                f"{entity.type_str()}{entity.id} is out of order"
            )
        previous_key = key
        writer.add(entity)


def _rank_copy(entity: Node | Way | Relation) -> tuple[int, int]:
    """Prefer the newest copy, then the one that its extract's edge cut least."""
    if isinstance(entity, Way):
        return entity.version, len(entity.nodes)
    if isinstance(entity, Relation):
        return entity.version, len(entity.members)
    return entity.version, 0
