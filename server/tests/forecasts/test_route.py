from unittest.mock import patch

import pytest

from tests.eccodes import requires_eccodes
from tests.forecasts.builders import CENTER, GLOBAL_GRID, RUN_TIME, get_time, to_kelvin

pytestmark = requires_eccodes

# Local midnight at CENTER, in hours after RUN_TIME.
MIDNIGHT_HOUR = 22


@pytest.fixture
def get_forecast(client, time_machine):
    def send_request(*, now=RUN_TIME, headers=None, **parameters):
        time_machine.move_to(now, tick=False)
        return client.get("/forecast", params=CENTER | parameters, headers=headers)

    return send_request


def test_row_has_the_documented_fields(import_run, get_forecast):
    import_run(
        temperature=to_kelvin(20, 20), wind_u=[-5, -5], gust=[20, 20], precipitation=[0, 0.25]
    )

    assert get_forecast(elevationM=3000).json() == [
        {
            "time": "2026-07-01T02:00:00+02:00",
            "tempC": 13.5,
            "windKph": 18,
            "gustKph": 72,
            "windDeg": 90,
            "precipMm": 0.25,
            "chanceRain": 100,
            "cloudPct": 0,
            "isDay": False,
            "hazards": ["strongGusts"],
        }
    ]


def test_zero_utc_offset_is_written_as_digits(import_run, get_forecast):
    import_run(grid=GLOBAL_GRID)

    [row] = get_forecast(lat=64.15, lon=-21.94).json()

    assert row["time"] == "2026-07-01T00:00:00+00:00"


def test_point_outside_every_grid_gives_404(import_run, get_forecast):
    import_run()

    response = get_forecast(lat=0)

    assert (response.status_code, response.json()["code"]) == (404, "point_not_covered")


def test_run_over_48_hours_old_gives_503_although_cached(import_run, get_forecast):
    import_run()

    statuses = [get_forecast(now=get_time(hours)).status_code for hours in (47.99, 48.01, 48)]

    assert statuses == [200, 503, 200]


@pytest.mark.parametrize(
    ("field", "value"), [("lat", 90.1), ("lat", "nan"), ("lon", -180.1), ("elevationM", 9001)]
)
def test_invalid_parameter_is_named(get_forecast, field, value):
    response = get_forecast(**{field: value})

    assert (response.status_code, response.json()["field"]) == (422, field)


@pytest.mark.parametrize(
    ("accept_encoding", "expected"),
    [("br, gzip", "gzip"), ("gzip;q=0.5", "gzip"), ("identity", None), ("gzip;q=0, br", None)],
)
def test_body_is_gzipped_only_if_the_client_accepts_it(
    import_run, get_forecast, accept_encoding, expected
):
    import_run()

    response = get_forecast(headers={"Accept-Encoding": accept_encoding})

    assert response.headers.get("Content-Encoding") == expected
    assert len(response.json()) == 1


class TestCache:
    def test_repeated_request_does_not_read_the_store(
        self, import_run, get_forecast, forecast_store
    ):
        import_run()
        expected = get_forecast().json()

        with patch.object(forecast_store, "load_series", side_effect=AssertionError):
            assert get_forecast(now=get_time(MIDNIGHT_HOUR - 0.01)).json() == expected

    def test_elevation_is_part_of_the_key(self, import_run, get_forecast):
        import_run()

        assert get_forecast(elevationM=1000).json() != get_forecast(elevationM=2000).json()

    def test_import_is_visible_in_the_next_response(self, import_run, get_forecast):
        import_run(cloud=[10, 10])
        get_forecast()

        import_run(cloud=[90, 90])

        assert get_forecast().json()[0]["cloudPct"] == 90

    def test_first_import_ends_the_404(self, import_run, get_forecast):
        assert get_forecast().status_code == 404

        import_run()

        assert get_forecast().status_code == 200

    def test_hours_of_an_older_run_follow_the_clock(self, import_run, get_forecast):
        import_run(range(0, 55, 6), run_hour=0)
        import_run(run_hour=24)

        row_counts = [len(get_forecast(now=get_time(hour)).json()) for hour in (47.9, 48.1, 49)]

        assert row_counts == [54, 48, 49]

    def test_period_follows_the_clock_across_local_midnight(self, import_run, get_forecast):
        import_run(run_hour=-30)
        import_run(run_hour=0)

        row_counts = [
            len(get_forecast(now=get_time(MIDNIGHT_HOUR + offset_hours)).json())
            for offset_hours in (-0.01, 0, -0.01)
        ]

        assert row_counts == [2, 1, 2]
