"""An import that is interrupted, or that runs while the store is being read."""

import resource
import signal
import subprocess
import sys
from contextlib import closing, contextmanager
from dataclasses import replace

import pytest

from dev.grib_writer import DEFAULT_GRID, write_model_run
from dryline.forecasts.database import DATABASE_FILE_NAME
from dryline.forecasts.importing.errors import ForecastImportError
from dryline.forecasts.importing.importer import ImportStage
from dryline.forecasts.sqlite_store import open_forecast_store
from tests.eccodes import requires_eccodes
from tests.forecasts.builders import RUN_TIME, get_time

pytestmark = requires_eccodes

# Two batches of cells. One exceeds SQLite's page cache, so uncommitted pages reach the disk.
LARGE_GRID = replace(DEFAULT_GRID, row_count=46, column_count=46)
NEW_RUN_HOUR_COUNT = 96


@pytest.fixture(scope="module")
def new_run_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("runs") / "new.grib2"
    steps = range(0, NEW_RUN_HOUR_COUNT + 1, 6)
    write_model_run(path, run_time=get_time(1), grid=LARGE_GRID, steps=steps)
    return path


@pytest.fixture(autouse=True)
def import_previous_run(import_run):
    import_run(grid=LARGE_GRID, cloud=[50, 50])


@pytest.fixture
def killed_import(new_run_path, settings, pytestconfig):
    command = [sys.executable, "-m", "tests.forecasts.killed_import"]
    process = subprocess.run(
        [*command, new_run_path, settings.data_directory], cwd=pytestconfig.rootpath, timeout=60
    )
    assert process.returncode == -signal.SIGKILL


@contextmanager
def limit_file_size(byte_count):
    """Make writes fail as they do on a full disk."""
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_FSIZE)
    resource.setrlimit(resource.RLIMIT_FSIZE, (byte_count, hard_limit))
    try:
        yield
    finally:
        resource.setrlimit(resource.RLIMIT_FSIZE, (soft_limit, hard_limit))


@pytest.mark.usefixtures("killed_import")
def test_killed_import_leaves_the_store_unchanged(load_values):
    assert load_values("cloud_pct") == [50]


@pytest.mark.usefixtures("killed_import")
def test_killed_import_leaves_no_temporary_file(settings):
    assert [path for path in settings.data_directory.iterdir() if ".sqlite3" not in path.name] == []


@pytest.mark.usefixtures("killed_import")
def test_import_succeeds_after_a_killed_one(import_files, new_run_path, load_hours):
    import_files(new_run_path)

    last_cell = {"lat": LARGE_GRID.north, "lon": LARGE_GRID.east}
    assert len(load_hours(last_cell)) == 1 + NEW_RUN_HOUR_COUNT


@pytest.mark.parametrize(
    ("byte_count", "cause"),
    [
        pytest.param(500_000, "File too large", id="while decoding"),
        pytest.param(2_000_000, f"{DATABASE_FILE_NAME}: cannot write", id="while writing"),
    ],
)
def test_full_disk_leaves_the_store_unchanged(
    import_files, new_run_path, load_values, byte_count, cause
):
    with limit_file_size(byte_count), pytest.raises(ForecastImportError, match=cause):
        import_files(new_run_path)

    assert load_values("cloud_pct") == [50]


def test_store_opens_and_serves_the_previous_run_during_an_import(
    import_files, new_run_path, settings
):
    run_times = []

    def read_while_writing(stage, fraction):
        if stage == ImportStage.WRITING:
            with closing(open_forecast_store(settings.data_directory)) as store:
                run_times.append(store.get_latest_run_time())

    import_files(new_run_path, report_progress=read_while_writing)

    assert run_times == [RUN_TIME, RUN_TIME]


@pytest.mark.usefixtures("forecast_store")
def test_import_releases_the_write_ahead_log_of_an_open_store(import_files, new_run_path, settings):
    import_files(new_run_path)

    assert (settings.data_directory / f"{DATABASE_FILE_NAME}-wal").stat().st_size == 0
