"""The binary format of a cell's hourly weather."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray

# One hour of one cell. `lead_hours` counts from the start of the run that the hour came from, so
# of two records of the same hour the newer has the smaller value. The other fields are
# fixed-point numbers: the value in the named unit times FIXED_POINT_SCALE.
STORED_HOUR_DTYPE = np.dtype(
    [
        ("lead_hours", "<u2"),
        ("temp_c", "<i2"),
        ("wind_u_mps", "<i2"),
        ("wind_v_mps", "<i2"),
        ("gust_mps", "<u2"),
        ("precip_mm", "<u2"),
        ("cloud_pct", "<u2"),
    ]
)
FIXED_POINT_SCALE = 100
UNKNOWN_LEAD_HOURS = 0xFFFF


def create_unknown_records(cell_count: int, hour_count: int) -> NDArray[np.void]:
    records = np.zeros((cell_count, hour_count), STORED_HOUR_DTYPE)
    records["lead_hours"] = UNKNOWN_LEAD_HOURS
    return records


def decode_records(
    blobs: Sequence[bytes], *, stored_hours: range, target_hours: range
) -> NDArray[np.void]:
    """Return a row for each blob and a column for each of `target_hours`, stored or not."""
    stored = np.frombuffer(b"".join(blobs), STORED_HOUR_DTYPE).reshape(
        len(blobs), len(stored_hours)
    )
    records = create_unknown_records(len(blobs), len(target_hours))
    overlap = stored[:, _slice_overlap(stored_hours, target_hours)]
    records[:, _slice_overlap(target_hours, stored_hours)] = overlap
    return records


def _slice_overlap(epoch_hours: range, other_hours: range) -> slice:
    """Return the indexes into `epoch_hours` of the hours that are also in `other_hours`."""
    return slice(
        max(other_hours.start - epoch_hours.start, 0), max(other_hours.stop - epoch_hours.start, 0)
    )
