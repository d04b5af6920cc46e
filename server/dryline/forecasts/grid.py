"""Geometry of regular latitude-longitude grids."""

import math
from dataclasses import dataclass, replace


@dataclass(frozen=True)
class Bounds:
    """An area in degrees. `west` is greater than `east` where it crosses longitude 180."""

    south: float
    west: float
    north: float
    east: float


@dataclass(frozen=True)
class Grid:
    """Cells in rows from south to north, and within a row from west to east.

    `south` and `west` locate the centre of the first cell. A cell covers the points that are
    within half a step of its centre, and its index is `row * column_count + column`.
    """

    south: float
    west: float
    lat_step: float
    lon_step: float
    row_count: int
    column_count: int

    @property
    def north(self) -> float:
        return self.south + (self.row_count - 1) * self.lat_step

    @property
    def east(self) -> float:
        return normalize_longitude(self.west + (self.column_count - 1) * self.lon_step)

    @property
    def cell_count(self) -> int:
        return self.row_count * self.column_count

    @property
    def is_cyclic(self) -> bool:
        """Whether the last column is adjacent to the first."""
        return self.column_count == round(360 / self.lon_step)

    def find_cell_index(self, *, lat: float, lon: float) -> int | None:
        row, column = self._find_row(lat), self._find_column(lon)
        if 0 <= row < self.row_count and column < self.column_count:
            return row * self.column_count + column
        return None

    def list_neighborhood(self, cell_index: int) -> list[int]:
        """Return the indexes of the existing cells among the 3 × 3 centred on `cell_index`."""
        center_row, center_column = divmod(cell_index, self.column_count)
        columns = [center_column - 1, center_column, center_column + 1]
        if self.is_cyclic:
            columns = [column % self.column_count for column in columns]
        return [
            row * self.column_count + column
            for row in (center_row - 1, center_row, center_row + 1)
            for column in columns
            if 0 <= row < self.row_count and 0 <= column < self.column_count
        ]

    def crop(self, bounds: Bounds) -> "Grid | None":
        """Return the cells that overlap `bounds`, plus a margin of one cell on each side.

        The margin completes the 3 × 3 neighborhood of each point within `bounds`.
        """
        south_row, north_row = self._find_row(bounds.south), self._find_row(bounds.north)
        columns = self._select_columns(bounds)
        if north_row < 0 or south_row >= self.row_count or not columns:
            return None
        first_row, last_row = max(south_row - 1, 0), min(north_row + 1, self.row_count - 1)
        return replace(
            self,
            south=self.south + first_row * self.lat_step,
            west=normalize_longitude(self.west + columns.start * self.lon_step),
            row_count=last_row - first_row + 1,
            column_count=len(columns),
        )

    def locate_subgrid(self, subgrid: "Grid") -> tuple[list[int], list[int]]:
        """Return the rows and the columns of this grid that make up a result of `crop`."""
        first_row, first_column = self._find_row(subgrid.south), self._find_column(subgrid.west)
        rows = [first_row + row for row in range(subgrid.row_count)]
        columns = [first_column + column for column in range(subgrid.column_count)]
        return rows, [column % self.column_count for column in columns]

    def __str__(self) -> str:
        return (
            f"{self.row_count} × {self.column_count} cells of "
            f"{self.lat_step:g}° × {self.lon_step:g}°, "
            f"latitude {self.south:g} to {self.north:g}, longitude {self.west:g} to {self.east:g}"
        )

    def _find_row(self, lat: float) -> int:
        return math.floor((lat - self.south) / self.lat_step + 0.5)

    def _find_column(self, lon: float) -> int:
        """Count eastward. The result is `column_count` or more for a longitude off the grid."""
        column = math.floor((lon - self.west + self.lon_step / 2) % 360 / self.lon_step)
        return column % self.column_count if self.is_cyclic else column

    def _select_columns(self, bounds: Bounds) -> range:
        """Include the margin. On a cyclic grid the range can continue past either end."""
        width = bounds.east - bounds.west + (360 if bounds.west > bounds.east else 0)
        west_column = self._find_column(bounds.west)
        columns = [
            column
            for column in range(self.column_count)
            if column == west_column
            or (self.west + (column - 0.5) * self.lon_step - bounds.west) % 360 <= width
        ]
        if not columns:
            return range(0)
        if self.is_cyclic:
            return range(west_column - 1, west_column + len(columns) + 1)[: self.column_count]
        return range(max(columns[0] - 1, 0), min(columns[-1] + 2, self.column_count))


def normalize_longitude(lon: float) -> float:
    return (lon + 180) % 360 - 180
