from datetime import UTC, datetime


def test_health_is_ok_without_a_forecast(client):
    response = client.get("/health")

    assert response.status_code == 200
    assert response.json() == {"status": "ok", "forecastRunTime": None, "forecastAgeHours": None}


def test_health_reports_the_age_of_a_stale_run(client, forecast_store, monkeypatch, time_machine):
    run_time = datetime(2026, 7, 1, tzinfo=UTC)
    monkeypatch.setattr(forecast_store, "get_latest_run_time", lambda: run_time)
    time_machine.move_to(datetime(2026, 7, 4, 0, 30, tzinfo=UTC), tick=False)

    assert client.get("/health").json() == {
        "status": "ok",
        "forecastRunTime": "2026-07-01T00:00:00Z",
        "forecastAgeHours": 72.5,
    }
