"""Arrays of Shapely geometries."""

import numpy as np
import shapely
from numpy.typing import ArrayLike, NDArray

type Geometries = NDArray[np.object_]


def create_points(xy_pairs: ArrayLike) -> Geometries:
    """`xy_pairs` may be empty."""
    return np.asarray(shapely.points(np.asarray(xy_pairs, dtype=np.float64).reshape(-1, 2)))
