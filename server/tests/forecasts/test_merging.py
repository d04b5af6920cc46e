"""Several runs and grids in one store. Each run's cloud cover identifies it."""

from dataclasses import replace
from math import nan

import pytest
from sqlalchemy import func, select

from dev.grib_writer import DEFAULT_GRID
from dryline.errors import ForecastStaleError
from dryline.forecasts.database import StoredCell, create_forecast_engine
from tests.eccodes import requires_eccodes
from tests.forecasts.builders import GLOBAL_GRID, build_values, get_time

pytestmark = requires_eccodes


@pytest.fixture
def import_marked_run(import_run):
    def import_with_cloud(cloud_pct, *, hour_count, **options):
        steps = [*range(0, hour_count, 6), hour_count]
        return import_run(steps, cloud=[cloud_pct] * len(steps), **options)

    return import_with_cloud


@pytest.fixture
def count_stored_bytes(settings):
    engine = create_forecast_engine(settings.data_directory)

    def sum_record_lengths():
        with engine.connect() as connection:
            return connection.scalar(select(func.sum(func.length(StoredCell.records))))

    yield sum_record_lengths
    engine.dispose()


def test_new_run_replaces_its_hours_and_keeps_earlier_ones(import_marked_run, load_values):
    import_marked_run(1, run_hour=0, hour_count=4)
    import_marked_run(2, run_hour=2, hour_count=3)

    assert load_values("cloud_pct") == [1, 1, 2, 2, 2]


def test_short_run_keeps_the_later_hours_of_a_longer_one(import_marked_run, load_values):
    import_marked_run(1, run_hour=0, hour_count=4)
    import_marked_run(2, run_hour=1, hour_count=2)

    assert load_values("cloud_pct") == [1, 2, 2, 1]


@pytest.mark.parametrize("run_hours", [(2, 1, 0), (0, 2, 1), (2, 0, 1)])
def test_each_hour_comes_from_its_newest_run_in_any_import_order(
    import_marked_run, load_values, run_hours
):
    for run_hour in run_hours:
        import_marked_run(run_hour, run_hour=run_hour, hour_count=3)

    assert load_values("cloud_pct") == [0, 1, 2, 2, 2]


def test_importing_a_run_again_replaces_it(import_marked_run, load_values):
    import_marked_run(1, hour_count=2)
    import_marked_run(2, hour_count=2)

    assert load_values("cloud_pct") == [2, 2]


def test_older_run_does_not_change_the_latest_run_time(import_run, forecast_service):
    import_run(run_hour=6)
    import_run(run_hour=0)

    assert forecast_service.get_latest_run_time() == get_time(6)


@pytest.mark.parametrize("run_hours", [(0, 1), (1, 0)])
def test_terrain_comes_from_the_newest_run_in_any_import_order(import_run, load_values, run_hours):
    orography_by_run_hour = {0: 1000, 1: 2000}
    for run_hour in run_hours:
        import_run(run_hour=run_hour, orography=[orography_by_run_hour[run_hour]])

    assert load_values("temp_c", elevation_m=2000) == [22, 22]


@pytest.mark.parametrize(("now_hour", "expected_count"), [(48, 54), (48.5, 48), (50, 50)])
def test_run_over_48_hours_old_provides_only_hours_that_have_ended(
    import_marked_run, load_values, now_hour, expected_count
):
    import_marked_run(1, run_hour=0, hour_count=54)
    import_marked_run(2, run_hour=24, hour_count=1)

    times = load_values("time", now=get_time(now_hour))

    assert times == [get_time(hour) for hour in range(expected_count)]


def test_run_just_before_local_midnight_keeps_the_whole_history(import_marked_run, load_values):
    import_marked_run(1, run_hour=0, hour_count=96)
    import_marked_run(2, run_hour=93, hour_count=1)

    first_time, *_ = load_values("time", now=get_time(93.9))

    assert first_time.isoformat() == "2026-07-02T00:00:00+02:00"


def test_store_stops_growing_once_days_expire(import_run, count_stored_bytes):
    import_run(run_hour=0)
    import_run(run_hour=96)
    byte_count = count_stored_bytes()

    import_run(run_hour=120)

    assert count_stored_bytes() == byte_count


class TestGridThatIsNoLongerImported:
    OTHER_GRID = replace(DEFAULT_GRID, south=0)

    def test_its_cells_are_removed_once_all_hours_expire(self, import_run, count_stored_bytes):
        import_run(run_hour=0)
        byte_count = count_stored_bytes()

        import_run(run_hour=96, grid=self.OTHER_GRID)

        assert count_stored_bytes() == byte_count

    def test_its_points_are_still_reported_as_stale(self, import_run, load_hours):
        import_run(run_hour=0)
        import_run(run_hour=96, grid=self.OTHER_GRID)

        with pytest.raises(ForecastStaleError):
            load_hours(now=get_time(96))


class TestOverlappingGrids:
    def test_each_hour_comes_from_the_finest_grid_that_has_it(self, import_marked_run, load_values):
        import_marked_run(1, run_hour=0, hour_count=2)
        import_marked_run(2, run_hour=1, hour_count=3, grid=GLOBAL_GRID)

        assert load_values("cloud_pct") == [1, 1, 2, 2]

    def test_equal_spacing_prefers_the_newer_run(self, import_marked_run, load_values):
        import_marked_run(1, run_hour=0, hour_count=3)
        import_marked_run(2, run_hour=1, hour_count=1, grid=replace(DEFAULT_GRID, row_count=4))

        assert load_values("cloud_pct") == [1, 2, 1]

    def test_stale_fine_grid_is_ignored(self, import_marked_run, load_values):
        import_marked_run(1, run_hour=0, hour_count=3)
        import_marked_run(2, run_hour=1, hour_count=2, grid=GLOBAL_GRID)

        assert load_values("cloud_pct", now=get_time(48.5)) == [2, 2]

    def test_masked_cell_falls_back_to_a_coarser_grid(self, import_marked_run, load_values):
        import_marked_run(1, hour_count=1, orography=[build_values({(2, 2): nan})])
        import_marked_run(2, hour_count=1, grid=GLOBAL_GRID)

        assert load_values("cloud_pct") == [2]

    def test_each_hour_is_corrected_from_the_terrain_of_its_grid(self, import_run, load_values):
        import_run([0, 1], orography=[2000])
        import_run([0, 2], orography=[1000], grid=GLOBAL_GRID)

        assert load_values("temp_c", elevation_m=2000) == [22, 15.5]
