"""The stored form of hourly weather: arrays with a row for each cell and a column for each hour."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray

# One hour of one cell. `lead_hours` counts from the start of the run that the hour came from, so
# of two records of the same hour the newer has the smaller value. `is_wet` is stored because
# rounding can move `precip_mm` across its threshold. The other fields are fixed-point numbers: the
# value in the named unit times FIXED_POINT_SCALE.
STORED_HOUR_DTYPE = np.dtype(
    [
        ("lead_hours", "<u2"),
        ("temp_c", "<i2"),
        ("wind_u_mps", "<i2"),
        ("wind_v_mps", "<i2"),
        ("gust_mps", "<u2"),
        ("precip_mm", "<u2"),
        ("cloud_fraction", "u1"),
        ("is_wet", "?"),
    ]
)
FIXED_POINT_SCALE = 100
UNKNOWN_LEAD_HOURS = 0xFFFF


def create_unknown_records(cell_count: int, hour_count: int) -> NDArray[np.void]:
    records = np.zeros((cell_count, hour_count), STORED_HOUR_DTYPE)
    records["lead_hours"] = UNKNOWN_LEAD_HOURS
    return records


def decode_records(blobs: Sequence[bytes], hour_count: int) -> NDArray[np.void]:
    return np.frombuffer(b"".join(blobs), STORED_HOUR_DTYPE).reshape(len(blobs), hour_count)


def get_known_mask(records: NDArray[np.void]) -> NDArray[np.bool_]:
    return np.asarray(records["lead_hours"] != UNKNOWN_LEAD_HOURS)


def align_records(
    records: NDArray[np.void], source_hours: range, target_hours: range
) -> NDArray[np.void]:
    """Return a column for each of `target_hours`. Those not in `source_hours` are unknown."""
    aligned_records = create_unknown_records(len(records), len(target_hours))
    overlap = records[:, _slice_overlap(source_hours, target_hours)]
    aligned_records[:, _slice_overlap(target_hours, source_hours)] = overlap
    return aligned_records


def _slice_overlap(epoch_hours: range, other_hours: range) -> slice:
    """Return the indexes into `epoch_hours` of the hours that are also in `other_hours`."""
    return slice(
        max(other_hours.start - epoch_hours.start, 0), max(other_hours.stop - epoch_hours.start, 0)
    )
