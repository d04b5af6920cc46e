from itertools import count

import pytest

from dev.grib_writer import DEFAULT_GRID, build_run_messages, write_grib_file
from dryline.forecasts.importing.importer import import_model_run
from dryline.forecasts.service import ForecastService
from tests.forecasts.builders import CENTER, RUN_TIME, get_time


@pytest.fixture
def write_file(tmp_path):
    file_numbers = count(1)

    def write_numbered_file(messages, run_time=RUN_TIME, grid=DEFAULT_GRID):
        path = tmp_path / f"model_{next(file_numbers)}.grib2"
        write_grib_file(path, messages, run_time=run_time, grid=grid)
        return path

    return write_numbered_file


@pytest.fixture
def import_files(settings):
    def import_into_store(*paths, now=RUN_TIME, **options):
        return import_model_run(paths, data_directory=settings.data_directory, now=now, **options)

    return import_into_store


@pytest.fixture
def import_run(write_file, import_files):
    """Import `build_run_messages(steps, **values)` plus `extra_messages`, at the run's own time."""

    def write_and_import(
        steps=(0, 1), *, extra_messages=(), run_hour=0, grid=DEFAULT_GRID, bounds=None, **values
    ):
        messages = [*build_run_messages(steps, **values), *extra_messages]
        run_time = get_time(run_hour)
        return import_files(write_file(messages, run_time, grid), bounds=bounds, now=run_time)

    return write_and_import


@pytest.fixture
def forecast_service(forecast_store, place_index):
    return ForecastService(forecast_store, place_index)


@pytest.fixture
def load_hours(forecast_service):
    def load_point_hours(point=CENTER, *, elevation_m=None, now=RUN_TIME, **options):
        forecast = forecast_service.load_forecast(
            **point, elevation_m=elevation_m, now=now, **options
        )
        return forecast.list_hours()

    return load_point_hours


@pytest.fixture
def load_values(load_hours):
    def load_attribute_values(attribute, point=CENTER, **options):
        return [getattr(hour, attribute) for hour in load_hours(point, **options)]

    return load_attribute_values
