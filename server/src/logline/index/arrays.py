"""Array types and functions that the indexes share."""

from pathlib import Path
from typing import Any

import numpy as np
from numpy.typing import NDArray

Rows = NDArray[np.intp]
Mask = NDArray[np.bool_]
Floats = NDArray[np.float32]


def map_array(path: Path) -> NDArray[Any]:
    """Memory-map a .npy file, so that worker processes share its pages."""
    # A plain ndarray view avoids the overhead that np.memmap adds to each indexing operation.
    return np.asarray(np.load(path, mmap_mode="r"))


def find_top_indices(values: Floats, count: int) -> Rows:
    """Return the indices of the `count` largest values, in no particular order."""
    if len(values) <= count:
        return np.arange(len(values))
    return np.argpartition(-values, count)[:count]
