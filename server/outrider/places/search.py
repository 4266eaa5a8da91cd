"""Place search: the index proposes candidates, and a score ranks them."""

import math
import sqlite3
from collections import defaultdict
from difflib import get_close_matches
from itertools import product
from typing import NamedTuple

from outrider.geodata.region import get_region
from outrider.geometry import LatLon, get_distance_m
from outrider.places.coordinates import parse_coordinates
from outrider.places.database import CELL_SIZE_DEG, PLACE_DATABASE, get_cell_token
from outrider.places.names import abbreviate_words, split_words
from outrider.places.reverse import describe_position
from outrider.places.schemas import Place, PlaceKind

RESULT_COUNT = 10
CANDIDATE_COUNT = 150
MAX_WORD_COUNT = 10
MIN_TYPO_SIMILARITY = 0.8
# Scores are in the unit of importance: 1 is a tenfold population.
PROXIMITY_WEIGHT = 1.3
PROXIMITY_SCALE_M = 3_000
# Words that people add or mix up in an address, or add in English to a local name.
OPTIONAL_WORDS = {"rue", "avenue", "boulevard", "route", "chemin", "street", "road", "via", "the"}
OPTIONAL_WORDS |= {"des", "les", "del", "della", "der", "sur"}
OPTIONAL_WORDS |= {"castle", "center", "centre", "city", "town"}


class _Candidate(NamedTuple):
    name: str
    detail: str
    kind: str
    lat: float
    lon: float
    importance: float
    names: str


def search_places(text: str, origin: LatLon | None = None) -> list[Place]:
    """Return the best matches first. With `origin`, nearer places rank higher."""
    region = get_region()
    if position := parse_coordinates(text):
        name, detail = "{:.5f}, {:.5f}".format(*position), describe_position(*position).label
        candidates = [_Candidate(name, detail, PlaceKind.COORDINATES, *position, 0, "")]
    else:
        words = split_words(text)[:MAX_WORD_COUNT]
        candidates = _search_words(PLACE_DATABASE.open(region.directory), words, origin)
    return [
        Place(
            name=item.name,
            detail=item.detail,
            kind=PlaceKind(item.kind),
            lat=item.lat,
            lon=item.lon,
            has_road_data=region.has_road_near(item.lat, item.lon),
        )
        for item in candidates
    ]


def _search_words(
    connection: sqlite3.Connection, words: list[str], origin: LatLon | None
) -> list[_Candidate]:
    """Loosen the query until it matches: no house number, a typing mistake, no common words."""
    letter_words = [word for word in words if word.isalpha()]
    distinctive_words = [w for w in letter_words if len(w) > 2 and w not in OPTIONAL_WORDS]
    attempts = [
        (_find_candidates, words),
        (_find_candidates, letter_words if len("".join(letter_words)) > 2 else []),
        (_find_similar, letter_words if distinctive_words else []),
        (_find_candidates, distinctive_words),
    ]
    for find, attempt_words in attempts:
        if attempt_words and (candidates := find(connection, attempt_words, origin)):
            return _rank_candidates(candidates, attempt_words, origin)
    return []


def _rank_candidates(
    candidates: list[_Candidate], words: list[str], origin: LatLon | None
) -> list[_Candidate]:
    spellings = [words, abbreviate_words(words)]
    candidates.sort(key=lambda item: -_score_candidate(item, spellings, origin))
    distinct: dict[tuple[str, str], _Candidate] = {}
    for item in candidates:
        distinct.setdefault((item.name, item.detail), item)
    return list(distinct.values())[:RESULT_COUNT]


def _find_candidates(
    connection: sqlite3.Connection, words: list[str], origin: LatLon | None
) -> list[_Candidate]:
    """Return the most important matches: of the prefixes, of the whole name, and nearby."""
    spellings = dict.fromkeys([tuple(words), tuple(abbreviate_words(words))])
    prefix_match = " OR ".join(_build_prefix_match(spelling) for spelling in spellings)
    matches = [prefix_match, f'names: ^"{" ".join(words)}"']
    if origin:
        offsets = product((-CELL_SIZE_DEG, 0, CELL_SIZE_DEG), repeat=2)
        cells = [f'"{get_cell_token(origin[0] + lat, origin[1] + lon)}"' for lat, lon in offsets]
        matches.append(f"({prefix_match}) AND cell: ({' OR '.join(cells)})")
    selection = "SELECT * FROM (SELECT rowid FROM place_words(?) ORDER BY rowid LIMIT ?)"
    rows = connection.execute(
        "SELECT name, detail, kind, lat, lon, importance, names FROM places "
        f"WHERE id IN ({' UNION '.join([selection] * len(matches))})",
        [parameter for match in matches for parameter in (match, CANDIDATE_COUNT)],
    )
    return [_Candidate(*row) for row in rows]


def _build_prefix_match(words: tuple[str, ...]) -> str:
    """Every word starts a word of the name or its context, and one of them is in the name.

    Words hold only letters and digits and are quoted, so none is read as FTS5 syntax.
    """
    prefixes = [f'"{word}"*' for word in dict.fromkeys(words)]
    if len(prefixes) == 1:
        return f"names: {prefixes[0]}"
    return f"({{names context}}: ({' AND '.join(prefixes)}) AND names: ({' OR '.join(prefixes)}))"


def _find_similar(
    connection: sqlite3.Connection, words: list[str], origin: LatLon | None
) -> list[_Candidate]:
    """Find names whose start resembles `words`, among those that share their first letters."""
    for prefix_length in (4, 2):
        by_start = defaultdict(list)
        for item in _find_candidates(connection, [word[:prefix_length] for word in words], origin):
            primary_words = _get_primary_name(item.names).split()
            by_start[" ".join(primary_words[: len(words)])].append(item)
            by_start["".join(primary_words)].append(item)
        if starts := get_close_matches(" ".join(words), by_start, 3, MIN_TYPO_SIMILARITY):
            return [item for start in starts for item in by_start[start]]
    return []


def _score_candidate(item: _Candidate, spellings: list[list[str]], origin: LatLon | None) -> float:
    score = item.importance + max(_score_match(item.names, words) for words in spellings)
    if origin:
        distance_m = get_distance_m(origin, (item.lat, item.lon))
        score -= PROXIMITY_WEIGHT * math.log10(1 + distance_m / PROXIMITY_SCALE_M)
    return score


def _score_match(names: str, words: list[str]) -> float:
    phrase = " ".join(words)
    primary = _get_primary_name(names)
    if primary == phrase:
        return 4
    if f"|{phrase}|" in names:
        # Short alternate names are mostly transliterations that match a prefix by accident.
        return 3.5 if len(phrase) > 3 else 1
    if primary.startswith(phrase):
        return 2
    if phrase.startswith(f"{primary} "):  # The whole name, followed by its town or country.
        return 3
    matched_count = sum(f" {word}" in f" {primary}" for word in words)
    # The longer the phrase, the less likely that it starts an alternate name by accident.
    alternate_score = min(len(phrase), 5) / 2 - 1 if f"|{phrase}" in names else -1
    return max(2.2 * matched_count / len(words) - 1, alternate_score)


def _get_primary_name(names: str) -> str:
    return names[1 : names.index("|", 1)]
