"""A refused import names the file and the cause, and leaves the store unchanged."""

from dataclasses import replace
from math import nan

import pytest

from dev.grib_writer import DEFAULT_GRID, build_message, build_run_messages, get_sample_path
from dryline.forecasts.grid import Bounds
from dryline.forecasts.importing.errors import ForecastImportError
from tests.eccodes import requires_eccodes
from tests.forecasts.builders import build_values, get_time

pytestmark = requires_eccodes


@pytest.fixture
def valid_path(write_file):
    return write_file(build_run_messages([0, 1]))


@pytest.fixture
def assert_refused(import_files, forecast_store):
    def assert_last_path_is_named(*paths, cause, **options):
        with pytest.raises(ForecastImportError, match=cause) as error:
            import_files(*paths, **options)
        assert str(error.value).startswith(f"{paths[-1]}: ")
        assert forecast_store.get_latest_run_time() is None

    return assert_last_path_is_named


@pytest.mark.parametrize(
    ("transform", "cause"),
    [
        (lambda content: content[:-20], "truncated"),
        (lambda content: content + b"GR", "no complete message starts at byte"),
        (lambda content: content + bytes(200) + content, "no complete message starts at byte"),
        (lambda content: content + content[10:], "no complete message starts at byte"),
        (lambda content: bytes(4) + content[4:], "no complete message starts at byte 0"),
        (lambda content: b"", "empty"),
        (lambda content: b"<html>404 Not Found</html>", "not a GRIB file"),
        (lambda content: get_sample_path("GRIB1").read_bytes(), "GRIB1"),
    ],
)
def test_refuses_unreadable_file_after_a_valid_one(assert_refused, valid_path, transform, cause):
    path = valid_path.with_name("download.grib2")
    path.write_bytes(transform(valid_path.read_bytes()))

    assert_refused(valid_path, path, cause=cause)


def test_refuses_nonexistent_file(assert_refused, tmp_path):
    assert_refused(tmp_path / "absent.grib2", cause="No such file")


@pytest.mark.parametrize(
    ("variable", "description"),
    [
        ("temperature", "2 m temperature"),
        ("wind_u", "10 m u-wind"),
        ("wind_v", "10 m v-wind"),
        ("gust", "wind gust"),
        ("precipitation", "accumulated precipitation"),
        ("cloud", "total cloud cover"),
        ("orography", "orography"),
    ],
)
def test_refuses_missing_variable(assert_refused, write_file, variable, description):
    path = write_file(build_run_messages([0, 1], **{variable: None}))

    assert_refused(path, cause=f"missing variables: {description} ")


@pytest.mark.parametrize(
    ("values", "expected"),
    [
        ({"gust": [5, None, None]}, r"wind gust \(5 of 6 hours\)"),
        ({"temperature": [290, 290, None]}, r"2 m temperature \(4 of 6 hours\)"),
        ({"precipitation": [0, 1, None]}, r"accumulated precipitation \(5 of 6 hours\)"),
    ],
)
def test_refuses_variable_missing_from_most_hours(assert_refused, write_file, values, expected):
    path = write_file(build_run_messages([0, 1, 6], **values))

    assert_refused(path, cause=f"most hours lack a variable: {expected}$")


def test_refuses_variables_without_a_common_cell(assert_refused, write_file):
    gust, cloud = build_values({(0, 0): nan}), build_values({(0, 0): 0}, default=nan)
    path = write_file(build_run_messages([0, 1], gust=[gust, 0], cloud=[cloud, 0]))

    assert_refused(path, cause="no hour has every variable in the same cell")


INVALID_MESSAGES_BY_CAUSE = {
    "mislabelled precipitation: statistical processing is 255": build_message(
        "precipitation", 1, 1, 0, typeOfStatisticalProcessing=255
    ),
    "mislabelled 2 m temperature: -251.15 °C": build_message("temperature", 22),
    "gridType is rotated_ll": build_message("cloud", 0, gridDefinitionTemplateNumber=1),
    "gridType is lambert": build_message("cloud", 0, gridDefinitionTemplateNumber=30),
    "scanningMode 32": build_message("cloud", 0, jPointsAreConsecutive=1),
    "indicatorOfUnitOfTimeRange is 3": build_message("cloud", 0, indicatorOfUnitOfTimeRange=3),
    "different models": build_message("cloud", 0, centre=78),
}


@pytest.mark.parametrize("cause", INVALID_MESSAGES_BY_CAUSE)
def test_refuses_invalid_message(assert_refused, write_file, valid_path, cause):
    assert_refused(valid_path, write_file([INVALID_MESSAGES_BY_CAUSE[cause]]), cause=cause)


def test_refuses_hourly_amounts_labelled_as_run_totals(assert_refused, write_file):
    path = write_file(build_run_messages([0, 1, 2], precipitation=[0, 8, 1]))

    assert_refused(path, cause="mislabelled precipitation: the total decreases by 7.0 mm")


def test_refuses_single_step(assert_refused, write_file):
    assert_refused(write_file(build_run_messages([6])), cause="two consecutive steps")


def test_refuses_files_from_different_runs(assert_refused, write_file, valid_path):
    path = write_file(build_run_messages([2]), run_time=get_time(6))

    assert_refused(valid_path, path, cause="different runs: .* 06:00 UTC.* 00:00 UTC")


def test_refuses_files_on_different_grids(assert_refused, write_file, valid_path):
    path = write_file(build_run_messages([2]), grid=replace(DEFAULT_GRID, west=11))

    assert_refused(valid_path, path, cause="different grids")


def test_refuses_run_dated_far_in_the_future(assert_refused, valid_path):
    assert_refused(valid_path, now=get_time(-49), cause="more than 48 hours in the future")


def test_refuses_bounds_outside_the_grid(assert_refused, valid_path):
    assert_refused(valid_path, bounds=Bounds(0, 0, 10, 10), cause="--bounds does not overlap")


def test_refuses_to_run_without_eccodes(assert_refused, valid_path, monkeypatch, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))

    assert_refused(valid_path, cause="grib_filter is not on PATH. Install ecCodes")
