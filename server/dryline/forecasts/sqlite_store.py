"""Reads points from the forecast database. WAL mode keeps an import from blocking these reads."""

from collections.abc import Sequence
from datetime import datetime
from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import Engine, bindparam, func, select
from sqlalchemy.orm import Session

from dryline.errors import ForecastStaleError, PointNotCoveredError
from dryline.forecasts.database import StoredCell, StoredGrid, create_forecast_engine
from dryline.forecasts.hours import (
    MAX_RUN_AGE_HOURS,
    SECONDS_PER_HOUR,
    from_epoch_hour,
    to_epoch_hour,
)
from dryline.forecasts.records import (
    FIXED_POINT_SCALE,
    UNKNOWN_LEAD_HOURS,
    align_records,
    decode_records,
    get_known_mask,
)
from dryline.forecasts.solar import compute_daylight
from dryline.forecasts.store import POINT_HOUR_DTYPE, ForecastQuery, PointSeries

KPH_PER_MPS = 3.6

_SELECT_GRIDS = select(StoredGrid)
_SELECT_CELLS = select(
    StoredCell.cell_index, StoredCell.terrain_elevation_m, StoredCell.records
).where(
    StoredCell.grid_id == bindparam("grid_id"), StoredCell.cell_index.in_(bindparam("cell_indexes"))
)


class SqliteForecastStore:
    def __init__(self, engine: Engine) -> None:
        self._engine = engine
        # `PRAGMA data_version` is comparable only between calls on the same connection.
        self._revision_connection = engine.raw_connection()

    def load_series(self, query: ForecastQuery) -> PointSeries:
        with Session(self._engine) as session:
            cells = _find_covering_cells(session.scalars(_SELECT_GRIDS).all(), query)
            current_series = [
                _load_cell(session, grid, cell_index, query)
                for grid, cell_index in cells
                if query.now <= grid.expires_at
            ]

        epoch_hours = query.period.epoch_hours
        records = np.zeros(len(epoch_hours), POINT_HOUR_DTYPE)
        for series in current_series:
            np.copyto(records, series.records, where=~records["is_known"])
        if not records["is_known"].any():
            has_stale_grid = len(current_series) < len(cells)
            raise ForecastStaleError if has_stale_grid else PointNotCoveredError

        midpoints = (np.array(epoch_hours) + 0.5) * SECONDS_PER_HOUR
        records["is_day"] = compute_daylight(midpoints, lat=query.lat, lon=query.lon)
        return PointSeries(records, min(series.expires_at for series in current_series))

    def get_revision(self) -> int:
        cursor = self._revision_connection.cursor()
        cursor.execute("PRAGMA data_version")
        return int(cursor.fetchall()[0][0])

    def get_latest_run_time(self) -> datetime | None:
        with Session(self._engine) as session:
            run_hour = session.scalar(select(func.max(StoredGrid.latest_run_hour)))
        return None if run_hour is None else from_epoch_hour(run_hour)

    def close(self) -> None:
        self._revision_connection.close()
        self._engine.dispose()


def open_forecast_store(data_directory: Path) -> SqliteForecastStore:
    """Open or create the store. Raises ForecastDatabaseError. The caller closes the result."""
    return SqliteForecastStore(create_forecast_engine(data_directory))


def _find_covering_cells(
    grids: Sequence[StoredGrid], query: ForecastQuery
) -> list[tuple[StoredGrid, int]]:
    """Return the point's cell index in each grid, finest grid first, then newest."""
    return [
        (grid, cell_index)
        for grid in sorted(grids, key=_rank_grid)
        if (cell_index := grid.geometry.find_cell_index(lat=query.lat, lon=query.lon)) is not None
    ]


def _rank_grid(grid: StoredGrid) -> tuple[float, int]:
    # Rounded, because steps computed from different corner coordinates differ in their last bits.
    cell_area = round(grid.geometry.lat_step * grid.geometry.lon_step, 9)
    return cell_area, -grid.latest_run_hour


def _load_cell(
    session: Session, grid: StoredGrid, cell_index: int, query: ForecastQuery
) -> PointSeries:
    """Return the series of one grid, without `is_day`."""
    epoch_hours = query.period.epoch_hours
    records = np.zeros(len(epoch_hours), POINT_HOUR_DTYPE)
    parameters = {"grid_id": grid.id, "cell_indexes": grid.geometry.list_neighborhood(cell_index)}
    rows = session.connection().execute(_SELECT_CELLS, parameters).all()
    stored_indexes = [row.cell_index for row in rows]
    # A cell without any known hour has no row.
    if cell_index not in stored_indexes:
        return PointSeries(records, grid.expires_at)

    # The chance of rain also counts the hour before the first and the hour after the last.
    padded_hours = range(epoch_hours.start - 1, epoch_hours.stop + 1)
    decoded_records = decode_records([row.records for row in rows], len(grid.epoch_hours))
    neighborhood = align_records(decoded_records, grid.epoch_hours, padded_hours)
    is_stale, expires_at = _find_stale_records(neighborhood, padded_hours, grid, query.now)
    neighborhood["lead_hours"][is_stale] = UNKNOWN_LEAD_HOURS
    center_index = stored_indexes.index(cell_index)
    stored = neighborhood[center_index, 1:-1]
    wind_u_mps = stored["wind_u_mps"] / FIXED_POINT_SCALE
    wind_v_mps = stored["wind_v_mps"] / FIXED_POINT_SCALE

    records["is_known"] = get_known_mask(stored)
    records["terrain_elevation_m"] = rows[center_index].terrain_elevation_m
    records["temp_c"] = stored["temp_c"] / FIXED_POINT_SCALE
    records["wind_kph"] = np.hypot(wind_u_mps, wind_v_mps) * KPH_PER_MPS
    records["gust_kph"] = stored["gust_mps"] / FIXED_POINT_SCALE * KPH_PER_MPS
    # The components point to where the wind blows; the direction names where it comes from.
    records["wind_deg"] = np.degrees(np.arctan2(wind_u_mps, wind_v_mps)) + 180
    records["precip_mm"] = stored["precip_mm"] / FIXED_POINT_SCALE
    records["chance_rain"] = _compute_chance_of_rain(neighborhood)
    records["cloud_pct"] = stored["cloud_fraction"] / FIXED_POINT_SCALE * 100
    return PointSeries(records, expires_at)


def _find_stale_records(
    records: NDArray[np.void], epoch_hours: range, grid: StoredGrid, now: datetime
) -> tuple[NDArray[np.bool_], datetime]:
    """Return a mask of the stale records, and the instant until which it holds.

    A current grid keeps the hours of older runs where its latest run has none. Such a record is
    stale from the expiry of its own run until its hour ends, and then counts as past weather.
    """
    now_hour = now.timestamp() / SECONDS_PER_HOUR
    start_hours = np.array(epoch_hours)
    end_hours = start_hours + 1
    run_expiry_hours = start_hours - records["lead_hours"] + MAX_RUN_AGE_HOURS
    is_upcoming = get_known_mask(records) & (now_hour < end_hours)
    is_stale = is_upcoming & (now_hour > run_expiry_hours)
    change_hours = np.where(is_stale, end_hours, run_expiry_hours)[is_upcoming]
    next_change_hour = change_hours.min(initial=to_epoch_hour(grid.expires_at))
    return is_stale, from_epoch_hour(int(next_change_hour))


def _compute_chance_of_rain(neighborhood: NDArray[np.void]) -> NDArray[np.float64]:
    """Return the percentage of wet amounts among those known at T − 1, T and T + 1."""
    is_known = get_known_mask(neighborhood)
    is_wet = is_known & neighborhood["is_wet"]
    known_counts = np.convolve(is_known.sum(axis=0), np.ones(3), mode="valid")
    wet_counts = np.convolve(is_wet.sum(axis=0), np.ones(3), mode="valid")
    return np.asarray(100 * wet_counts / np.maximum(known_counts, 1))
