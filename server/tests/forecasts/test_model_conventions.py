"""Each weather service's GRIB2 conventions, from the file to the served hour."""

from dataclasses import replace

import pytest

from dev.grib_writer import DEFAULT_GRID, build_message, build_run_messages
from dryline.errors import PointNotCoveredError
from dryline.forecasts.grid import Bounds
from tests.eccodes import requires_eccodes
from tests.forecasts.builders import GLOBAL_GRID, build_cell_indexes, get_time

pytestmark = requires_eccodes


def override_keys(messages, **keys):
    return [replace(message, keys={**message.keys, **keys}) for message in messages]


class TestEcmwf:
    @pytest.fixture(autouse=True)
    def import_ecmwf_run(self, write_file, import_files):
        messages = [
            *build_run_messages([0, 3], precipitation=None, cloud=None, gust=None, orography=None),
            build_message("precipitation", 0.006, 3, start_step=0, parameterNumber=193),
            build_message("cloud", 0.4, 0, parameterNumber=192, typeOfFirstFixedSurface=1),
            build_message("cloud", 1, 3, parameterNumber=192, typeOfFirstFixedSurface=1),
            build_message("gust", 0, 0, start_step=0, typeOfStatisticalProcessing=2),
            build_message("gust", 10, 3, start_step=2, typeOfStatisticalProcessing=2),
            # Also ecCodes' default marker of a missing value.
            build_message("orography", 9999, parameterNumber=4),
        ]
        import_files(write_file(override_keys(messages, centre=98)))

    def test_precipitation_is_converted_from_metres(self, load_values):
        assert load_values("precip_mm") == [2, 2, 2]

    def test_cloud_is_converted_from_a_fraction(self, load_values):
        assert load_values("cloud_pct") == [40, 60, 80]

    def test_orography_is_converted_from_geopotential(self, load_values):
        assert load_values("temp_c", elevation_m=1020) == [22, 22, 22]

    def test_first_gust_maximum_applies_from_step_0(self, load_values):
        assert load_values("gust_kph") == [36, 36, 36]


class TestIcon:
    def test_steps_in_minutes_keep_only_whole_hours(self, write_file, import_files, load_values):
        precipitation_keys = {"parameterNumber": 52, "indicatorOfUnitForTimeRange": 0}
        messages = build_run_messages([0, 60, 120], precipitation=None) + [
            build_message("precipitation", total_mm, minutes, start_step=0, **precipitation_keys)
            for minutes, total_mm in [(60, 1), (120, 3), (75, 1.5)]
        ]

        import_files(write_file(override_keys(messages, indicatorOfUnitOfTimeRange=0)))

        assert load_values("precip_mm") == [1, 2]

    def test_orography_can_come_from_a_file_of_an_earlier_run(
        self, write_file, import_files, load_values
    ):
        orography = build_message("orography", 1000, parameterNumber=6)

        import_files(
            write_file([orography], run_time=get_time(-240)),
            write_file(build_run_messages([0, 1], orography=None)),
        )

        assert load_values("temp_c", elevation_m=2000) == [15.5]


def test_zero_padding_after_a_message_is_accepted(write_file, import_files, load_values):
    path = write_file(build_run_messages([0, 1]))
    path.write_bytes((path.read_bytes() + bytes(119)) * 2)

    import_files(path)

    assert load_values("temp_c") == [22]


def test_cloud_is_clipped_to_0_through_100(import_run, load_values):
    import_run([0, 1, 2], cloud=[-0.8, 100.8, 0])

    assert load_values("cloud_pct") == [0, 100]


UNRELATED_MESSAGES = {
    "temperature at 80 m": build_message("temperature", 250, scaledValueOfFirstFixedSurface=80),
    "temperature on a pressure level": build_message(
        "temperature", 250, typeOfFirstFixedSurface=100
    ),
    "maximum temperature": build_message("temperature", 1, 1, 0, typeOfStatisticalProcessing=2),
    "ensemble spread": build_message("temperature", 1, productDefinitionTemplateNumber=2),
    "land mask in discipline 2": build_message("temperature", 1, discipline=2),
    "wind at 100 m": build_message("wind_u", 30, scaledValueOfFirstFixedSurface=100),
    "boundary layer cloud": build_message("cloud", 80, typeOfFirstFixedSurface=211),
    "GFS freezing rain flag": build_message("precipitation", 1, 1, 0, parameterNumber=193),
    "instantaneous precipitation rate": build_message("precipitation", 1, parameterNumber=52),
    "mean precipitation rate": build_message(
        "precipitation", 1, 1, 0, typeOfStatisticalProcessing=0
    ),
}


@pytest.mark.parametrize("message", UNRELATED_MESSAGES.values(), ids=UNRELATED_MESSAGES.keys())
def test_other_fields_of_a_full_file_are_ignored(import_run, load_hours, message):
    import_run(extra_messages=[message])

    [hour] = load_hours()
    assert (hour.temp_c, hour.wind_kph, hour.cloud_pct, hour.precip_mm) == (22, 0, 0, 0)


def test_repeated_accumulation_counts_once(import_run, load_values):
    import_run(precipitation=[None, 2], extra_messages=[build_message("precipitation", 2, 1, 0)])

    assert load_values("precip_mm") == [2]


def test_order_of_files_and_messages_does_not_matter(write_file, import_files, load_values):
    messages = build_run_messages([0, 1, 2], precipitation=[0, 1, 3])[::-1]

    import_files(write_file(messages[1::2]), write_file(messages[::2]))

    assert load_values("precip_mm") == [1, 2]


NORTHWARD_SCAN_KEYS = {
    "jScansPositively": 1,
    "latitudeOfFirstGridPointInDegrees": DEFAULT_GRID.south,
    "latitudeOfLastGridPointInDegrees": DEFAULT_GRID.north,
}
WESTWARD_SCAN_KEYS = {
    "iScansNegatively": 1,
    "longitudeOfFirstGridPointInDegrees": DEFAULT_GRID.east,
    "longitudeOfLastGridPointInDegrees": DEFAULT_GRID.west,
}


@pytest.mark.parametrize(
    ("scan_keys", "first_point"),
    [
        ({}, {"lat": 47, "lon": 10}),
        (NORTHWARD_SCAN_KEYS, {"lat": 46, "lon": 10}),
        (WESTWARD_SCAN_KEYS, {"lat": 47, "lon": 11}),
    ],
)
def test_first_value_belongs_to_the_corner_where_the_scan_starts(
    import_run, load_values, scan_keys, first_point
):
    # The writer emits the last row first, so the file starts with cell 20.
    cloud = build_message("cloud", build_cell_indexes(DEFAULT_GRID), **scan_keys)

    import_run(cloud=[None, 0], extra_messages=[cloud])

    assert load_values("cloud_pct", first_point) == [20]


@pytest.mark.parametrize(
    ("first_lon", "point", "expected_cell_index"),
    [
        (0, {"lat": -90, "lon": -30}, 11),
        (0, {"lat": 90, "lon": 180}, 78),
        (180, {"lat": -90, "lon": -180}, 0),
        (180, {"lat": 0, "lon": 179}, 36),
        (180, {"lat": 0, "lon": 0}, 42),
    ],
)
def test_global_grid_can_start_at_longitude_0_or_180(
    import_run, load_values, first_lon, point, expected_cell_index
):
    grid = replace(GLOBAL_GRID, west=first_lon)

    import_run(grid=grid, cloud=[build_cell_indexes(grid), 0])

    assert load_values("cloud_pct", point) == [expected_cell_index]


@pytest.mark.parametrize(
    ("first_lon", "west", "east", "expected"), [(0, -30, 30, [47, 37]), (180, 150, -120, [47, 38])]
)
def test_bounds_can_cross_the_first_column(
    import_run, load_values, first_lon, west, east, expected
):
    grid = replace(GLOBAL_GRID, west=first_lon)

    import_run(grid=grid, bounds=Bounds(-30, west, 30, east), cloud=[build_cell_indexes(grid), 0])

    assert [load_values("cloud_pct", {"lat": 0, "lon": lon})[0] for lon in (west, east)] == expected


def test_point_outside_the_bounds_and_their_margin_is_not_covered(import_run, load_hours):
    import_run(bounds=Bounds(46, 10, 46.1, 10.1))

    with pytest.raises(PointNotCoveredError):
        load_hours()
