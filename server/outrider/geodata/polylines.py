"""The encoded polyline format on arrays.

The `polyline` package loops in Python, and would take a third of the time of a fast route.
"""

import numpy as np

from outrider.geodata.lines import Floats
from outrider.geometry import POLYLINE_PRECISION

SCALE = 10**POLYLINE_PRECISION
ASCII_OFFSET = 63
CHUNK_BITS = 5
CHUNK_MASK = 0x1F
CONTINUATION_BIT = 0x20
# Six chunks hold a difference of 360 degrees.
CHUNK_SHIFTS = CHUNK_BITS * np.arange(6, dtype=np.int32)


def encode_line(line: Floats) -> str:
    deltas = np.diff(np.rint(line * SCALE), axis=0, prepend=0).astype(np.int32).ravel()
    values = np.where(deltas < 0, ~(deltas << 1), deltas << 1)
    # One row per chunk position: NumPy is slow along a short last axis.
    remainders = values >> CHUNK_SHIFTS[:, None]
    is_used = remainders > 0
    is_used[0] = True
    remainders = remainders.T[is_used.T]
    chunks = (remainders & CHUNK_MASK) + CONTINUATION_BIT * (remainders > CHUNK_MASK)
    return bytes((chunks + ASCII_OFFSET).astype(np.uint8)).decode()


def decode_line(encoded: str) -> Floats:
    chunks = np.frombuffer(encoded.encode(), dtype=np.uint8).astype(np.int64) - ASCII_OFFSET
    ends = np.flatnonzero(chunks < CONTINUATION_BIT) + 1
    starts = np.concatenate([[0], ends[:-1]])
    shifts = CHUNK_BITS * (np.arange(len(chunks)) - np.repeat(starts, ends - starts))
    values = np.add.reduceat((chunks & CHUNK_MASK) << shifts, starts)
    deltas = np.where(values & 1, ~(values >> 1), values >> 1)
    line: Floats = np.cumsum(deltas.reshape(-1, 2), axis=0) / SCALE
    return line
