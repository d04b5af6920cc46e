"""The commands, run as real processes."""

import os
import subprocess
import sys
from contextlib import ExitStack

import pytest

from dev.device_client import DEVICE_ID, PUSH_TOKEN, DeviceClient
from dev.server_process import run_server_process

COMMAND = [sys.executable, "-m", "dryline"]


@pytest.fixture(autouse=True)
def _configure_environment(monkeypatch, settings):
    monkeypatch.setenv("DRYLINE_DATA_DIRECTORY", str(settings.data_directory))
    monkeypatch.delenv("DRYLINE_PUSH_GATEWAY_URL", raising=False)


@pytest.fixture
def start_server():
    with ExitStack() as stack:
        yield lambda **variables: stack.enter_context(
            run_server_process([*COMMAND, "serve"], os.environ | variables)
        )


def test_startup_reports_a_missing_gateway(start_server):
    server = start_server()

    assert "DRYLINE_PUSH_GATEWAY_URL is not set" in server.log_path.read_text()


def test_production_server_has_no_dev_route(start_server):
    client = start_server().client

    paths = client.get("/openapi.json").json()["paths"]

    assert [path for path in paths if path.startswith("/dev/")] == []
    assert client.get("/dev/state").status_code == 404


@pytest.fixture
def server_log(start_server):
    server = start_server()
    device = DeviceClient(server.client, DEVICE_ID)
    device.register()
    device.register(alertThreshold=0)
    device.send_request("GET", "/unknown")
    server.client.get("/geocode?q=Bormio")

    server.process.terminate()
    server.process.wait()

    return server.log_path.read_text()


def test_log_has_route_templates(server_log):
    assert "PUT /devices/{deviceId} 201" in server_log


def test_log_has_no_rider_data(server_log):
    assert [text for text in (DEVICE_ID, PUSH_TOKEN, "Bormio") if text in server_log] == []


@pytest.mark.parametrize(
    ("trusted_proxies", "expected_statuses"),
    [("", [200, 429, 429]), ("127.0.0.1", [200, 200, 429])],
)
def test_rate_limit_uses_only_the_address_that_a_trusted_proxy_appended(
    start_server, trusted_proxies, expected_statuses
):
    client = start_server(
        DRYLINE_RATE_LIMIT_PER_MINUTE="1", DRYLINE_TRUSTED_PROXIES=trusted_proxies
    ).client

    statuses = [
        client.get("/geocode?q=Bormio", headers={"X-Forwarded-For": addresses}).status_code
        for addresses in ("192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.2")
    ]

    assert statuses == expected_statuses


def test_acknowledged_write_persists_after_the_server_is_killed(start_server):
    server = start_server()
    DeviceClient(server.client, DEVICE_ID).register()

    server.process.kill()
    client = start_server().client

    assert DeviceClient(client, DEVICE_ID).register().status_code == 200


def test_run_alert_job_prints_its_summary():
    assert "Pushes sent: 0" in subprocess.check_output([*COMMAND, "run-alert-job"], text=True)


@pytest.mark.parametrize("file_name", ["devices.sqlite3", "forecasts.sqlite3"])
def test_corrupt_database_is_named_without_a_traceback(settings, file_name):
    (settings.data_directory / file_name).write_text("not a database")

    result = subprocess.run([*COMMAND, "serve", "--port", "0"], capture_output=True, text=True)

    assert result.returncode == 1
    assert file_name in result.stderr
    assert "Traceback" not in result.stderr
