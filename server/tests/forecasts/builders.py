from datetime import UTC, datetime, timedelta

import numpy as np

from dev.grib_writer import DEFAULT_GRID
from dryline.forecasts.grid import Grid

RUN_TIME = datetime(2026, 7, 1, tzinfo=UTC)
GLOBAL_GRID = Grid(south=-90, west=0, lat_step=30, lon_step=30, row_count=7, column_count=12)
# The centre of DEFAULT_GRID, in row 2 and column 2.
CENTER = {"lat": 46.5, "lon": 10.5}


def get_time(hours_after_run):
    return RUN_TIME + timedelta(hours=hours_after_run)


def to_kelvin(*temps_c):
    return [temp_c + 273.15 for temp_c in temps_c]


def build_values(values_by_cell, default=0):
    """Return one field of DEFAULT_GRID. The keys of `values_by_cell` are (row, column)."""
    values = np.full((DEFAULT_GRID.row_count, DEFAULT_GRID.column_count), default, float)
    for cell, value in values_by_cell.items():
        values[cell] = value
    return values


def build_cell_indexes(grid):
    """Return a field in which each cell's value is its index."""
    return np.arange(grid.cell_count).reshape(grid.row_count, grid.column_count)
