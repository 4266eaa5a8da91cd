"""The three formulas, on any list of candidates."""

from typing import NamedTuple

import pytest
from hypothesis import given
from hypothesis import strategies as st

from outrider.routing.modes import rank_candidates
from outrider.schemas import RouteMode


class Rating(NamedTuple):
    duration_s: int
    bend_score: float


candidate_lists = st.lists(
    st.builds(Rating, st.integers(600, 1200) | st.integers(0, 100_000), st.floats(0, 100)),
    min_size=1,
)


def list_eligible(candidates):
    fastest_s = min(candidate.duration_s for candidate in candidates)
    return [candidate for candidate in candidates if candidate.duration_s <= 1.5 * fastest_s]


def normalise(value, values):
    return 0 if max(values) == min(values) else (value - min(values)) / (max(values) - min(values))


@given(candidate_lists)
def test_fast_picks_the_shortest_duration(candidates):
    winner = rank_candidates(candidates, RouteMode.FAST)[0]

    assert winner.duration_s == min(candidate.duration_s for candidate in candidates)


@given(candidate_lists)
def test_fun_picks_the_highest_score_within_the_limit(candidates):
    winner = rank_candidates(candidates, RouteMode.FUN)[0]

    assert winner.bend_score == max(candidate.bend_score for candidate in list_eligible(candidates))


@given(candidate_lists)
def test_compromise_maximises_the_balance_of_score_and_duration(candidates):
    durations, scores = zip(*list_eligible(candidates), strict=True)

    def get_balance(item):
        return 0.5 * normalise(item.bend_score, scores) - 0.5 * normalise(
            item.duration_s, durations
        )

    winner = rank_candidates(candidates, RouteMode.COMPROMISE)[0]

    assert get_balance(winner) == pytest.approx(max(map(get_balance, list_eligible(candidates))))


@given(candidate_lists, st.sampled_from(RouteMode))
def test_a_ranking_holds_exactly_the_candidates_within_the_limit(candidates, mode):
    assert sorted(rank_candidates(candidates, mode)) == sorted(list_eligible(candidates))


def test_exactly_one_and_a_half_times_the_fastest_is_allowed():
    candidates = [Rating(1000, 5), Rating(1500, 20), Rating(1501, 40)]

    assert rank_candidates(candidates, RouteMode.FUN)[0] == Rating(1500, 20)


def test_fun_prefers_the_quicker_of_two_equal_scores():
    candidates = [Rating(1200, 20), Rating(1100, 20), Rating(1000, 5)]

    assert rank_candidates(candidates, RouteMode.FUN)[0] == Rating(1100, 20)
