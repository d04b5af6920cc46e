import os
import sys
from datetime import UTC, datetime
from unittest.mock import patch

import pytest

from dev.app import create_dev_app
from dev.device_client import (
    DESTINATION_ID,
    PUSH_TOKEN,
    build_destination_body,
    build_device_body,
)
from dev.server_process import run_server_process

FORECAST_PATH = "/forecast?lat=46.53&lon=10.45"


@pytest.fixture
def app(settings):
    app = create_dev_app(settings.data_directory)
    yield app
    app.state.dev_controls.reset_state()


def set_state(client, **changes):
    return client.patch("/dev/state", json=changes).raise_for_status().json()


def run_temporary_server(temporary_directory):
    command = [sys.executable, "-m", "dev", "--temporary"]
    return run_server_process(command, os.environ | {"TMPDIR": str(temporary_directory)})


def trigger_alert(client, device):
    set_state(client, scenario="alert-day", now="2020-07-02T10:00:00Z")
    device.put_destination()
    client.post("/dev/alert-job").raise_for_status()


def test_scenario_change_shows_in_the_next_forecast(client):
    client.get(FORECAST_PATH)

    set_state(client, scenario="overcast")

    assert {hour["cloudPct"] for hour in client.get(FORECAST_PATH).json()} == {90}


def test_state_lists_the_scenarios(client):
    assert "overcast" in client.get("/dev/state").json()["scenarios"]


def test_patch_keeps_the_fields_that_it_omits(client):
    set_state(client, scenario="overcast")

    assert set_state(client, delayMs=5)["scenario"] == "overcast"


def test_forced_failure_exempts_health_and_dev_routes(client):
    set_state(client, isFailing=True)

    statuses = [client.get(path).status_code for path in (FORECAST_PATH, "/health", "/dev/state")]

    assert statuses == [500, 200, 200]


def test_delay_applies_to_api_routes(client):
    set_state(client, delayMs=12_000)

    with patch("dev.controls.asyncio.sleep") as sleep:
        client.get("/geocode?q=Bormio")

    sleep.assert_any_await(12)


def test_alert_job_records_its_push(client, device):
    trigger_alert(client, device)

    (push,) = client.get("/dev/pushes").json()
    assert push["token"] == PUSH_TOKEN
    assert push["data"] == {"destinationId": DESTINATION_ID, "date": "2020-07-04"}


def test_devices_are_listed_as_they_were_sent(client, device):
    device.put_destination()

    expected_destination = build_destination_body(id=DESTINATION_ID)
    expected_device = build_device_body(id=device.id, destinations=[expected_destination])
    assert client.get("/dev/devices").json() == [expected_device]


@pytest.mark.parametrize("path", ["/dev/devices", "/dev/pushes"])
def test_reset_empties_the_list(client, device, path):
    trigger_alert(client, device)

    client.post("/dev/reset")

    assert client.get(path).json() == []


def test_reset_restores_the_real_clock(client):
    set_state(client, now="2020-07-02T10:00:00Z")

    client.post("/dev/reset")

    assert datetime.now(UTC).year > 2020


def test_temporary_server_prints_its_address(tmp_path):
    with run_temporary_server(tmp_path) as server:
        assert server.log_path.read_text() == f"Dryline dev server: {server.url}\n"


def test_temporary_server_leaves_no_files(tmp_path):
    with run_temporary_server(tmp_path):
        assert any(tmp_path.iterdir())

    assert not any(tmp_path.iterdir())
