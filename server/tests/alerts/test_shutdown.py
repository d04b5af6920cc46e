"""SIGTERM to a real `dryline serve` process while one of its jobs runs."""

import os
import sys
from contextlib import ExitStack
from datetime import UTC, datetime, timedelta
from time import monotonic, sleep

import pytest
from sqlalchemy import update

from dev.server_process import run_server_process
from dryline.alerts.batches import DEVICES_PER_TRANSACTION
from dryline.alerts.models import AlertCheck, AlertRecord
from dryline.database import begin_write
from dryline.devices.models import Device
from tests.alerts.builders import build_devices
from tests.eccodes import requires_eccodes

# The server leads a process group of its own, which its child processes inherit.
SERVE_COMMAND = [
    sys.executable,
    "-c",
    "import os; from dryline.cli import cli; os.setpgrp(); cli()",
    "serve",
]
TIMEOUT_SECONDS = 60


def wait_until(predicate):
    deadline = monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert monotonic() < deadline, f"predicate is still false after {TIMEOUT_SECONDS} s"
        sleep(0.02)


@pytest.fixture
def start_server(job_environment):
    with ExitStack() as stack:
        yield lambda: stack.enter_context(run_server_process(SERVE_COMMAND, job_environment))


def test_batch_in_flight_is_recorded_and_the_next_is_not_sent(
    runner, session_factory, start_server, blocking_gateway, load_rows
):
    now = datetime.now(UTC)
    runner.save_devices(*build_devices(DEVICES_PER_TRANSACTION))
    with begin_write(session_factory) as session:
        session.execute(update(Device).values(quiet_start=Device.quiet_end))
    runner.forecast_service.scores = {now.date() + timedelta(days=2): 90}
    runner.run_check(now)
    server = start_server()
    blocking_gateway.request_bodies.get(timeout=TIMEOUT_SECONDS)

    server.process.terminate()
    wait_until(lambda: "Stopping the alert jobs" in server.log_path.read_text())
    blocking_gateway.response_event.set()
    server.process.wait(TIMEOUT_SECONDS)

    pending_alerts = [alert for alert in load_rows(AlertRecord) if alert.sent_at is None]
    assert [alert.leased_until for alert in pending_alerts] == [None]
    assert blocking_gateway.request_bodies.empty()


@requires_eccodes
@pytest.mark.usefixtures("current_global_run")
class TestCheckDueAtStartUp:
    def test_completes_without_a_signal(self, start_server, load_rows):
        start_server()

        wait_until(lambda: load_rows(AlertCheck))

    def test_is_terminated_with_the_server(self, start_server, session_factory):
        server = start_server()

        # The write lock keeps the check from completing.
        with begin_write(session_factory):
            server.process.terminate()
            server.process.wait(TIMEOUT_SECONDS)

            with pytest.raises(ProcessLookupError):
                os.killpg(server.process.pid, 0)
        assert "Alert check exited" not in server.log_path.read_text()
