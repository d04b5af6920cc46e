from dataclasses import replace

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dryline.forecasts.grid import Bounds, Grid, normalize_longitude

GLOBE = Grid(south=-90, west=0, lat_step=1, lon_step=1, row_count=181, column_count=360)
EUROPE = Grid(south=30, west=-20, lat_step=1, lon_step=1, row_count=41, column_count=61)


def find_cell_center(grid, lat, lon):
    cell_index = grid.find_cell_index(lat=lat, lon=lon) if grid else None
    if cell_index is None:
        return None
    row, column = divmod(cell_index, grid.column_count)
    return grid.south + row * grid.lat_step, normalize_longitude(grid.west + column * grid.lon_step)


@pytest.mark.parametrize(
    ("grid", "point", "expected"),
    [
        (EUROPE, (46.6, 10.4), (47, 10)),
        (EUROPE, (29.6, -20.4), (30, -20)),
        (GLOBE, (90, 180), (90, -180)),
        (GLOBE, (-90, -180), (-90, -180)),
        (GLOBE, (0, -0.4), (0, 0)),
        (GLOBE, (0, -0.6), (0, -1)),
    ],
)
def test_point_belongs_to_the_nearest_cell(grid, point, expected):
    assert find_cell_center(grid, *point) == expected


@pytest.mark.parametrize("point", [(29.4, 0), (70.6, 0), (50, -20.6), (50, 40.6), (50, 180)])
def test_point_over_half_a_step_outside_has_no_cell(point):
    assert find_cell_center(EUROPE, *point) is None


def test_neighborhood_ends_at_the_edges_of_a_regional_grid():
    assert EUROPE.list_neighborhood(0) == [0, 1, 61, 62]


def test_neighborhood_wraps_around_a_global_grid():
    assert sorted(GLOBE.list_neighborhood(0)) == [0, 1, 359, 360, 361, 719]


@pytest.mark.parametrize(
    ("grid", "bounds", "expected"),
    [
        pytest.param(GLOBE, (-40, -75, -30, -65), (-41, -76, -29, -64), id="negative"),
        pytest.param(GLOBE, (40, -10, 50, 10), (39, -11, 51, 11), id="across 0"),
        pytest.param(GLOBE, (-20, 170, -10, -170), (-21, 169, -9, -169), id="across 180"),
        pytest.param(GLOBE, (-90, -180, 90, 180), (-90, 179, 90, 178), id="everything"),
        pytest.param(GLOBE, (46.1, 10.1, 46.2, 10.2), (45, 9, 47, 11), id="within one cell"),
        pytest.param(EUROPE, (0, -60, 50, 0), (30, -20, 51, 1), id="partly outside"),
    ],
)
def test_crop_keeps_the_cells_within_the_bounds_and_a_margin(grid, bounds, expected):
    cropped = grid.crop(Bounds(*bounds))

    assert (cropped.south, cropped.west, cropped.north, cropped.east) == expected


@pytest.mark.parametrize("bounds", [Bounds(0, 0, 10, 10), Bounds(40, 100, 50, 120)])
def test_crop_without_overlap_gives_none(bounds):
    assert EUROPE.crop(bounds) is None


def build_degrees_strategy(minimum, maximum):
    return st.integers(4 * minimum, 4 * maximum).map(lambda quarter_count: quarter_count / 4)


@given(
    grid=st.builds(replace, st.sampled_from([GLOBE, EUROPE]), west=st.integers(-180, 179)),
    lon=build_degrees_strategy(-180, 180),
    west_margin=build_degrees_strategy(0, 179),
    east_margin=build_degrees_strategy(0, 179),
)
def test_crop_does_not_change_the_cell_of_a_point_within_the_bounds(
    grid, lon, west_margin, east_margin
):
    west, east = normalize_longitude(lon - west_margin), normalize_longitude(lon + east_margin)

    cropped = grid.crop(Bounds(40, west, 50, east))

    assert find_cell_center(cropped, 45, lon) == find_cell_center(grid, 45, lon)
