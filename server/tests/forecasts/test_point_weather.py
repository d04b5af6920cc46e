"""The values that the store and the service derive for a point."""

from math import nan

import pytest

from dryline.errors import PointNotCoveredError
from dryline.forecasts.grid import Bounds
from dryline.forecasts.schemas import Hazard
from tests.eccodes import requires_eccodes
from tests.forecasts.builders import CENTER, RUN_TIME, build_values, get_time, to_kelvin
from tests.scoring.builders import HOUR_ADAPTER

pytestmark = requires_eccodes


@pytest.mark.parametrize(("elevation_m", "expected"), [(None, 22), (3000, 15.5), (0, 35)])
def test_temperature_changes_by_6_5_degrees_per_km_from_the_terrain(
    import_run, load_values, elevation_m, expected
):
    import_run(temperature=to_kelvin(22, 22), orography=[2000])

    assert load_values("temp_c", elevation_m=elevation_m) == [expected]


def test_hazards_use_the_corrected_temperature(import_run, load_values):
    import_run(temperature=to_kelvin(6, 6), precipitation=[0, 2], orography=[2000])

    assert load_values("hazards") == [[]]
    assert load_values("hazards", elevation_m=3000) == [[Hazard.ICE, Hazard.SNOW]]


def test_temperature_never_rounds_to_negative_zero(import_run, load_values):
    import_run(temperature=to_kelvin(-0.03, 0))

    assert str(load_values("temp_c")) == "[0.0]"


def test_wind_direction_is_where_the_wind_comes_from(import_run, load_values):
    import_run(range(5), wind_u=[0, -5, 0, 5, 0], wind_v=[-5, 0, 5, 0, 0])

    assert load_values("wind_deg") == [0, 90, 180, 270]


def test_reversing_wind_is_interpolated_through_calm(import_run, load_values):
    import_run([0, 4], wind_u=[10, -10])

    assert load_values("wind_kph") == [36, 18, 0, 18]


def test_gusts_are_never_below_the_wind(import_run, load_values):
    import_run(wind_u=[6, 6], wind_v=[8, 8], gust=[5, 5])

    assert load_values("gust_kph") == [36]


def test_daylight_is_evaluated_at_the_midpoint_of_the_hour(import_run, load_hours):
    import_run(range(0, 25, 6))

    # The sun rises at 05:27 and sets at 21:17.
    assert [hour.time.hour for hour in load_hours() if hour.is_day] == list(range(5, 21))


@pytest.mark.parametrize(
    ("options", "expected"),
    [({}, "2026-07-12T23:00:00+02:00"), ({"day_count": 4}, "2026-07-06T23:00:00+02:00")],
)
def test_run_that_is_48_hours_old_still_reaches_the_end_of_the_last_day(
    import_run, load_values, options, expected
):
    import_run(range(0, 301, 6))

    assert load_values("time", now=get_time(48), **options)[-1].isoformat() == expected


class TestChanceOfRain:
    def test_each_wet_neighbor_counts_in_three_hours(self, import_run, load_values):
        total_mm = build_values({(1, 1): 1, (3, 2): 1, (2, 3): 1})

        import_run(range(6), precipitation=[0, 0, 0, total_mm, total_mm, total_mm])

        assert load_values("chance_rain") == [0, 11, 11, 11, 0]

    def test_cells_two_steps_away_do_not_count(self, import_run, load_values):
        import_run(precipitation=[0, build_values({(0, 2): 5, (2, 4): 5})])

        assert load_values("chance_rain") == [0]

    @pytest.mark.parametrize(("precip_mm", "expected"), [(0.199, 0), (0.2, 100)])
    def test_hour_is_wet_from_0_2_mm(self, import_run, load_values, precip_mm, expected):
        import_run(precipitation=[0, precip_mm])

        assert load_values("chance_rain") == [expected]

    def test_exactly_0_2_mm_is_wet_after_a_large_total(self, import_run, load_values):
        import_run(range(3), precipitation=[0, 100, 100.2])

        assert load_values("chance_rain") == [100, 100]

    def test_neighbors_outside_the_bounds_count(self, import_run, load_values):
        total_mm = build_values({(1, 2): 1, (3, 2): 1, (2, 1): 1, (2, 3): 1})

        import_run(precipitation=[0, total_mm], bounds=Bounds(46.4, 10.4, 46.6, 10.6))

        assert load_values("chance_rain") == [44]

    def test_cells_outside_the_grid_or_without_values_do_not_count(self, import_run, load_values):
        import_run(precipitation=[0, build_values({(0, 1): 1, (1, 1): nan})])

        assert load_values("chance_rain", {"lat": 46, "lon": 10}) == [33]


class TestMissingValues:
    def test_hour_with_a_missing_value_is_absent(self, import_run, load_values):
        import_run(range(4), cloud=[0, build_values({(2, 2): nan}), 0, 0])

        assert load_values("time") == [get_time(0), get_time(2)]

    def test_cell_without_orography_is_not_covered(self, import_run, load_hours):
        import_run(orography=[build_values({(2, 2): nan})])

        with pytest.raises(PointNotCoveredError):
            load_hours()

    def test_mostly_masked_grid_serves_its_other_cells(self, import_run, load_values):
        import_run(cloud=[build_values({(2, 2): 30}, default=nan), 0])

        assert load_values("cloud_pct") == [30]


def test_route_and_alert_check_get_the_same_hours(import_run, forecast_service):
    import_run(wind_u=[-5, -5], gust=[20, 20], precipitation=[0, 0.25], cloud=[30, 30])

    forecast = forecast_service.load_forecast(**CENTER, elevation_m=None, now=RUN_TIME)

    expected_rows = [HOUR_ADAPTER.dump_python(hour, mode="json") for hour in forecast.list_hours()]
    assert forecast.list_json_rows() == expected_rows
