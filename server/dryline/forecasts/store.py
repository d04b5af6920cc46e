"""The interface between the forecast service and a source of hourly weather."""

from collections.abc import Hashable
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

import numpy as np
from numpy.typing import NDArray

from dryline.forecasts.hours import ForecastPeriod

# One unrounded hour at a point. `temp_c` applies at `terrain_elevation_m`, which belongs to the
# hour because consecutive hours can come from different grids.
POINT_HOUR_DTYPE = np.dtype(
    [
        ("is_known", np.bool_),
        ("terrain_elevation_m", np.float64),
        ("temp_c", np.float64),
        ("wind_kph", np.float64),
        ("gust_kph", np.float64),
        ("wind_deg", np.float64),
        ("precip_mm", np.float64),
        ("chance_rain", np.float64),
        ("cloud_pct", np.float64),
        ("is_day", np.bool_),
    ]
)


@dataclass(frozen=True)
class ForecastQuery:
    lat: float
    lon: float
    # The service applies the elevation correction. A store that has no terrain of its own reports
    # this value as `terrain_elevation_m`, so that its temperatures are served unchanged.
    elevation_m: float | None
    period: ForecastPeriod
    now: datetime


@dataclass(frozen=True)
class PointSeries:
    """One POINT_HOUR_DTYPE record for each hour of a query's period.

    `expires_at` is the instant at which the same query gets a different result without a change
    of the store's revision.
    """

    records: NDArray[np.void]
    expires_at: datetime


class ForecastStore(Protocol):
    def load_series(self, query: ForecastQuery) -> PointSeries:
        """Return the weather at a point, or raise PointNotCoveredError or ForecastStaleError."""

    def get_revision(self) -> Hashable:
        """Return a value that changes with the content. Runs on the event loop: must not block."""

    def get_latest_run_time(self) -> datetime | None:
        """Return the reference time of the newest model run, or None for an empty store."""
