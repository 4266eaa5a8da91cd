"""The three route modes, as a ranking of candidates."""

from collections.abc import Sequence
from typing import Protocol

from outrider.schemas import RouteMode

MAX_DURATION_RATIO = 1.5


class Rated(Protocol):
    @property
    def duration_s(self) -> float: ...

    @property
    def bend_score(self) -> float: ...


def rank_candidates[Item: Rated](candidates: Sequence[Item], mode: RouteMode) -> list[Item]:
    """Return the candidates within 1.5 times the shortest duration, the mode's winner first."""
    fastest_s = min(candidate.duration_s for candidate in candidates)
    eligible = [item for item in candidates if item.duration_s <= MAX_DURATION_RATIO * fastest_s]
    durations = _normalise([candidate.duration_s for candidate in eligible])
    scores = _normalise([candidate.bend_score for candidate in eligible])

    def get_value(index: int) -> tuple[float, ...]:
        candidate = eligible[index]
        match mode:
            case RouteMode.FAST:
                return -candidate.duration_s, candidate.bend_score
            case RouteMode.FUN:
                return candidate.bend_score, -candidate.duration_s
            case RouteMode.COMPROMISE:
                return 0.5 * scores[index] - 0.5 * durations[index], -candidate.duration_s

    return [eligible[index] for index in sorted(range(len(eligible)), key=get_value, reverse=True)]


def _normalise(values: list[float]) -> list[float]:
    lowest, highest = min(values), max(values)
    return [(value - lowest) / (highest - lowest) if highest > lowest else 0 for value in values]
