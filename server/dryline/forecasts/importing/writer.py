"""Merges a model run into the forecast database, within the caller's transaction."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from itertools import compress

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import ColumnElement, delete, insert, select
from sqlalchemy.orm import Session

from dryline.forecasts.database import StoredCell, StoredGrid
from dryline.forecasts.grid import Grid
from dryline.forecasts.hours import HISTORY_HOUR_COUNT, from_epoch_hour, to_epoch_hour
from dryline.forecasts.importing.coverage import RunCoverage
from dryline.forecasts.importing.model_run import CellBatch, ModelRun
from dryline.forecasts.records import (
    align_records,
    create_unknown_records,
    decode_records,
    get_known_mask,
)

CELLS_PER_BATCH = 2048
# A response starts before local midnight, which is up to 25 hours ago on a daylight-saving day.
# Its first chance of rain needs one more hour.
RETENTION_HOURS = HISTORY_HOUR_COUNT + 25 + 1


@dataclass(frozen=True)
class ImportSummary:
    grid: Grid
    run_time: datetime
    stored_epoch_hours: list[int]
    unknown_fraction: float
    has_newer_run: bool
    is_stale: bool


def write_run(
    session: Session, run: ModelRun, *, now: datetime, report_progress: Callable[[float], None]
) -> ImportSummary:
    """Store each hour of `run` that no newer run provides, and remove expired hours."""
    _delete_expired_cells(session, now)
    grid = _find_or_create_grid(session, run)
    previous_hours = grid.epoch_hours
    _extend_grid(grid, run, now)

    has_newer_run = grid.latest_run_hour > run.run_hour
    coverage = RunCoverage(hour_count=len(run.epoch_hours), cell_count=run.grid.cell_count)
    is_hour_stored = np.zeros(len(grid.epoch_hours), bool)
    for first_index in range(0, run.grid.cell_count, CELLS_PER_BATCH):
        cell_indexes = range(first_index, min(first_index + CELLS_PER_BATCH, run.grid.cell_count))
        hourly_values = run.compute_hourly_values(cell_indexes)
        coverage.add_batch(hourly_values)
        imported = run.build_batch(hourly_values)
        stored = _load_batch(session, grid, cell_indexes, previous_hours)
        records, is_imported = _merge_records(imported, stored, grid.epoch_hours)
        newer, older = (stored, imported) if has_newer_run else (imported, stored)
        merged = CellBatch(grid.epoch_hours, _merge_terrain(newer, older), records)
        _replace_batch(session, grid, cell_indexes, merged)
        is_hour_stored |= is_imported.any(axis=0)
        report_progress(cell_indexes.stop / run.grid.cell_count)
    coverage.check_completeness()

    return ImportSummary(
        grid=run.grid,
        run_time=from_epoch_hour(run.run_hour),
        stored_epoch_hours=list(compress(grid.epoch_hours, is_hour_stored)),
        unknown_fraction=coverage.unknown_fraction,
        has_newer_run=has_newer_run,
        is_stale=now > grid.expires_at,
    )


def _find_or_create_grid(session: Session, run: ModelRun) -> StoredGrid:
    grid = session.scalar(select(StoredGrid).filter_by(centre=run.centre, geometry=run.grid))
    if grid is None:
        grid = StoredGrid(
            centre=run.centre,
            geometry=run.grid,
            latest_run_hour=run.run_hour,
            start_hour=run.epoch_hours.start,
            stop_hour=run.epoch_hours.start,
        )
        session.add(grid)
        session.flush()
    return grid


def _extend_grid(grid: StoredGrid, run: ModelRun, now: datetime) -> None:
    """Set the grid's hours to those stored or imported, minus the expired ones."""
    grid.latest_run_hour = max(grid.latest_run_hour, run.run_hour)
    oldest_retained_hour = min(grid.latest_run_hour, to_epoch_hour(now)) - RETENTION_HOURS
    grid.start_hour = max(min(grid.start_hour, run.epoch_hours.start), oldest_retained_hour)
    grid.stop_hour = max(grid.stop_hour, run.epoch_hours.stop)


def _delete_expired_cells(session: Session, now: datetime) -> None:
    """Empty the grids that are no longer imported. Their rows remain, so that they give 503."""
    expired_grid_ids = select(StoredGrid.id).where(
        StoredGrid.stop_hour <= to_epoch_hour(now) - RETENTION_HOURS
    )
    session.connection().execute(delete(StoredCell).where(StoredCell.grid_id.in_(expired_grid_ids)))


def _load_batch(
    session: Session, grid: StoredGrid, cell_indexes: range, epoch_hours: range
) -> CellBatch:
    rows = session.execute(
        select(StoredCell.cell_index, StoredCell.terrain_elevation_m, StoredCell.records).where(
            _build_cell_condition(grid, cell_indexes)
        )
    ).all()
    batch_indexes = [cell_indexes.index(row.cell_index) for row in rows]
    terrain_elevation_m = np.full(len(cell_indexes), np.nan, np.float32)
    terrain_elevation_m[batch_indexes] = [row.terrain_elevation_m for row in rows]
    records = create_unknown_records(len(cell_indexes), len(epoch_hours))
    records[batch_indexes] = decode_records([row.records for row in rows], len(epoch_hours))
    return CellBatch(epoch_hours, terrain_elevation_m, records)


def _merge_records(
    imported: CellBatch, stored: CellBatch, epoch_hours: range
) -> tuple[NDArray[np.void], NDArray[np.bool_]]:
    """Return the newest record of each cell and hour, and a mask of those from `imported`."""
    imported_records = align_records(imported.records, imported.epoch_hours, epoch_hours)
    stored_records = align_records(stored.records, stored.epoch_hours, epoch_hours)
    # An unknown hour has the largest lead, so any known one replaces it.
    is_imported = get_known_mask(imported_records) & (
        imported_records["lead_hours"] <= stored_records["lead_hours"]
    )
    return np.where(is_imported, imported_records, stored_records), is_imported


def _merge_terrain(newer: CellBatch, older: CellBatch) -> NDArray[np.float32]:
    is_missing = np.isnan(newer.terrain_elevation_m)
    return np.where(is_missing, older.terrain_elevation_m, newer.terrain_elevation_m)


def _replace_batch(
    session: Session, grid: StoredGrid, cell_indexes: range, batch: CellBatch
) -> None:
    session.execute(delete(StoredCell).where(_build_cell_condition(grid, cell_indexes)))
    rows = [
        {
            "grid_id": grid.id,
            "cell_index": cell_indexes[batch_index],
            "terrain_elevation_m": float(batch.terrain_elevation_m[batch_index]),
            "records": batch.records[batch_index].tobytes(),
        }
        for batch_index in np.flatnonzero(get_known_mask(batch.records).any(axis=1))
    ]
    if rows:
        session.execute(insert(StoredCell), rows)


def _build_cell_condition(grid: StoredGrid, cell_indexes: range) -> ColumnElement[bool]:
    is_in_batch = StoredCell.cell_index.between(cell_indexes[0], cell_indexes[-1])
    return (StoredCell.grid_id == grid.id) & is_in_batch
