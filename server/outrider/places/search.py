"""Place search."""

from outrider.places.schemas import Place


def search_places(text: str, origin: tuple[float, float] | None = None) -> list[Place]:
    return []
