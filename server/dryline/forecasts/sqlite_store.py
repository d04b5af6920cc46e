"""Reads points from the forecast database. WAL mode keeps an import from blocking these reads."""

from collections.abc import Sequence
from datetime import datetime
from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import Engine, func, select
from sqlalchemy.orm import Session

from dryline.errors import ForecastStaleError, PointNotCoveredError
from dryline.forecasts.database import StoredCell, StoredGrid, create_forecast_engine
from dryline.forecasts.hours import SECONDS_PER_HOUR, from_epoch_hour
from dryline.forecasts.records import (
    FIXED_POINT_SCALE,
    align_records,
    decode_records,
    get_known_mask,
)
from dryline.forecasts.solar import compute_daylight
from dryline.forecasts.store import POINT_HOUR_DTYPE, ForecastQuery, PointSeries

KPH_PER_MPS = 3.6
WET_HOUR_MIN_PRECIP_MM = 0.2


class SqliteForecastStore:
    def __init__(self, engine: Engine) -> None:
        self._engine = engine
        # `PRAGMA data_version` is comparable only between calls on the same connection.
        self._revision_connection = engine.raw_connection()

    def load_series(self, query: ForecastQuery) -> PointSeries:
        epoch_hours = query.period.epoch_hours
        records = np.zeros(len(epoch_hours), POINT_HOUR_DTYPE)
        with Session(self._engine) as session:
            cells = _find_current_cells(session.scalars(select(StoredGrid)).all(), query)
            for grid, cell_index in cells:
                is_unfilled = ~records["is_known"]
                cell_records = _load_cell(session, grid, cell_index, epoch_hours)
                records[is_unfilled] = cell_records[is_unfilled]

        midpoints = (np.array(epoch_hours) + 0.5) * SECONDS_PER_HOUR
        records["is_day"] = compute_daylight(midpoints, lat=query.lat, lon=query.lon)
        return PointSeries(records=records, expires_at=min(grid.expires_at for grid, _ in cells))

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


def _find_current_cells(
    grids: Sequence[StoredGrid], query: ForecastQuery
) -> list[tuple[StoredGrid, int]]:
    """Return the point's cell index in each current grid, finest grid first, then newest."""
    covering_cells = [
        (grid, cell_index)
        for grid in sorted(grids, key=_rank_grid)
        if (cell_index := grid.geometry.find_cell_index(lat=query.lat, lon=query.lon)) is not None
    ]
    if not covering_cells:
        raise PointNotCoveredError
    current_cells = [
        (grid, index) for grid, index in covering_cells if query.now <= grid.expires_at
    ]
    if not current_cells:
        raise ForecastStaleError
    return current_cells


def _rank_grid(grid: StoredGrid) -> tuple[float, int]:
    # Rounded, because steps computed from different corner coordinates differ in their last bits.
    cell_area = round(grid.geometry.lat_step * grid.geometry.lon_step, 9)
    return cell_area, -grid.latest_run_hour


def _load_cell(
    session: Session, grid: StoredGrid, cell_index: int, epoch_hours: range
) -> NDArray[np.void]:
    """Return one POINT_HOUR_DTYPE record for each of `epoch_hours`, without `is_day`."""
    records = np.zeros(len(epoch_hours), POINT_HOUR_DTYPE)
    rows = session.execute(
        select(StoredCell.cell_index, StoredCell.terrain_elevation_m, StoredCell.records).where(
            StoredCell.grid_id == grid.id,
            StoredCell.cell_index.in_(grid.geometry.list_neighborhood(cell_index)),
        )
    ).all()
    stored_indexes = [row.cell_index for row in rows]
    # A cell without any known hour has no row.
    if cell_index not in stored_indexes:
        return records

    # The chance of rain also counts the hour before the first and the hour after the last.
    padded_hours = range(epoch_hours.start - 1, epoch_hours.stop + 1)
    decoded_records = decode_records([row.records for row in rows], len(grid.epoch_hours))
    neighborhood = align_records(decoded_records, grid.epoch_hours, padded_hours)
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
    records["cloud_pct"] = stored["cloud_pct"] / FIXED_POINT_SCALE
    return records


def _compute_chance_of_rain(neighborhood: NDArray[np.void]) -> NDArray[np.float64]:
    """Return the percentage of wet amounts among those known at T − 1, T and T + 1."""
    is_known = get_known_mask(neighborhood)
    is_wet = is_known & (neighborhood["precip_mm"] / FIXED_POINT_SCALE >= WET_HOUR_MIN_PRECIP_MM)
    known_counts = np.convolve(is_known.sum(axis=0), np.ones(3), mode="valid")
    wet_counts = np.convolve(is_wet.sum(axis=0), np.ones(3), mode="valid")
    return np.asarray(100 * wet_counts / np.maximum(known_counts, 1))
