"""Turns the engine's manoeuvres into the steps that a rider needs."""

from collections.abc import Sequence

import numpy as np

from outrider.geodata.engine_types import Directions, Manoeuvre
from outrider.geodata.lines import Floats, Integers
from outrider.routing.schemas import Step

# Step distances are rounded, so a manoeuvre is looked for at these index offsets, nearest first.
NEARBY_INDEX_OFFSETS = np.array(sorted(range(-10, 11), key=abs))

GENTLE_MODIFIERS = ("straight", "slight left", "slight right")
ROUNDABOUT_TYPES = ("roundabout", "rotary")
ROUNDABOUT_EXIT_TYPES = ("exit roundabout", "exit rotary")


def locate_manoeuvres(directions: Directions) -> list[int]:
    """Return the index in `directions.line` of each manoeuvre."""
    offsets_m = np.cumulative_sum(directions.path.lengths_m, include_initial=True)
    distances_m = [manoeuvre.distance_m for manoeuvre in directions.manoeuvres[:-1]]
    expected_m = np.cumulative_sum(distances_m, include_initial=True)
    nearby = (offsets_m.searchsorted(expected_m)[:, None] + NEARBY_INDEX_OFFSETS).clip(
        0, len(offsets_m) - 1
    )
    positions = np.array([manoeuvre.position for manoeuvre in directions.manoeuvres])
    errors = np.abs(directions.line[nearby] - positions[:, None]).sum(axis=2)
    indices = np.maximum.accumulate(nearby[np.arange(len(nearby)), errors.argmin(axis=1)])
    return [0, *indices[1:-1].tolist(), len(offsets_m) - 1]


def build_steps(
    manoeuvres: Sequence[Manoeuvre],
    indices: Sequence[int],
    offsets_m: Floats,
    directed_strokes: Integers,
) -> list[Step]:
    """`indices` locates each manoeuvre on the line.

    `directed_strokes` holds twice the stroke id of each segment, plus 1 if ridden against it.
    """
    steps: list[Step] = []
    for number, (manoeuvre, index) in enumerate(zip(manoeuvres, indices, strict=True)):
        stays_on_road = (
            0 < index < len(directed_strokes)
            and directed_strokes[index - 1] == directed_strokes[index]
        )
        is_terminal = number in (0, len(manoeuvres) - 1)
        if manoeuvre.type == "depart" and not is_terminal and _is_u_turn(directed_strokes, index):
            manoeuvre = manoeuvre._replace(type="continue", modifier="uturn")
        if is_terminal or _needs_instruction(manoeuvre, steps[-1], stays_on_road):
            steps.append(_create_step(manoeuvre, float(offsets_m[index])))
        else:
            steps[-1].duration_s = round(steps[-1].duration_s + manoeuvre.duration_s, 1)
    return steps


def _is_u_turn(directed_strokes: Integers, index: int) -> bool:
    return bool(directed_strokes[index - 1] == directed_strokes[index] ^ 1)


def _needs_instruction(manoeuvre: Manoeuvre, previous: Step, stays_on_road: bool) -> bool:
    # These two mark a via point.
    if manoeuvre.type in ("depart", "arrive"):
        return False
    if manoeuvre.is_ferry != previous.is_ferry:
        return True
    if manoeuvre.type in ROUNDABOUT_EXIT_TYPES:
        return previous.type not in ROUNDABOUT_TYPES
    if manoeuvre.type == "continue":
        return not stays_on_road and manoeuvre.modifier != "straight"
    if manoeuvre.type in ("new name", "notification"):
        return not stays_on_road and manoeuvre.modifier not in GENTLE_MODIFIERS
    if manoeuvre.type == "turn":
        return not (stays_on_road and manoeuvre.modifier == "straight")
    return True


def _create_step(manoeuvre: Manoeuvre, offset_m: float) -> Step:
    return Step(
        # A change of name that gets this far is a turn at a junction.
        type="turn" if manoeuvre.type == "new name" else manoeuvre.type,
        modifier=manoeuvre.modifier,
        exit=manoeuvre.exit,
        name=manoeuvre.name,
        ref=manoeuvre.ref,
        destinations=manoeuvre.destinations,
        rotary_name=manoeuvre.rotary_name,
        is_ferry=manoeuvre.is_ferry,
        bearing_after=manoeuvre.bearing_after,
        lat=manoeuvre.position[0],
        lon=manoeuvre.position[1],
        offset_m=round(offset_m, 1),
        duration_s=manoeuvre.duration_s,
    )
