"""Fixtures that the tests of every package share."""

from contextlib import closing

import hypothesis
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select

from dev.clock import get_current_hour
from dev.data_directory import DEV_DATA_DIRECTORY, create_temporary_data_directory
from dev.device_client import DEVICE_ID, DeviceClient
from dev.grib_writer import write_model_run
from dev.push_sender import RecordingPushSender
from dryline.app import create_app
from dryline.database import open_database
from dryline.forecasts.importing.importer import import_model_run
from dryline.forecasts.sqlite_store import open_forecast_store
from dryline.geocoding.place_index import open_place_index
from dryline.settings import Settings
from tests.forecasts.builders import GLOBAL_GRID

hypothesis.settings.register_profile("deterministic", derandomize=True, deadline=None)
hypothesis.settings.load_profile("deterministic")


@pytest.fixture(scope="session")
def place_index():
    with closing(open_place_index(DEV_DATA_DIRECTORY)) as place_index:
        yield place_index


@pytest.fixture
def settings():
    with create_temporary_data_directory() as data_directory:
        yield Settings(
            data_directory=data_directory, push_gateway_url=None, rate_limit_per_minute=0
        )


@pytest.fixture
def session_factory(settings):
    with open_database(settings.data_directory) as session_factory:
        yield session_factory


@pytest.fixture
def load_rows(session_factory):
    def load_model_rows(model):
        with session_factory() as session:
            return session.scalars(select(model)).all()

    return load_model_rows


@pytest.fixture
def forecast_store(settings):
    with closing(open_forecast_store(settings.data_directory)) as forecast_store:
        yield forecast_store


@pytest.fixture
def current_global_run(settings, tmp_path):
    """Import a run that is current by the real clock, and so also in a subprocess."""
    grib_path = tmp_path / "global.grib2"
    run_time = get_current_hour()
    write_model_run(grib_path, run_time=run_time, grid=GLOBAL_GRID)
    import_model_run([grib_path], data_directory=settings.data_directory, now=run_time)


@pytest.fixture
def push_sender():
    return RecordingPushSender()


@pytest.fixture
def app(settings, forecast_store, push_sender):
    return create_app(settings, forecast_store, push_sender)


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def device(client):
    """A client for a device that is already registered."""
    device = DeviceClient(client, DEVICE_ID)
    device.register().raise_for_status()
    return device
