"""Concurrent jobs, killed processes, a hanging gateway and a full disk."""

import signal
import sqlite3
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, time, timedelta
from unittest.mock import DEFAULT, patch

import pytest
from sqlalchemy.exc import OperationalError

from dev.device_client import DeviceClient
from dryline.alerts.batches import DEVICES_PER_TRANSACTION
from dryline.alerts.delivery import LEASE_DURATION
from dryline.alerts.gorush import GorushPushSender
from dryline.alerts.models import AlertCheck, AlertRecord
from dryline.alerts.push import PushOutcome
from tests.alerts.builders import (
    NOW,
    SATURDAY,
    JobRunner,
    build_destination,
    build_device,
    build_devices,
    run_before_each_batch,
)
from tests.full_disk import simulate_full_disk

JOB_COMMAND = [sys.executable, "-m", "dryline", "run-alert-job"]
PROCESS_TIMEOUT_SECONDS = 60
FULL_DISK_ERROR = sqlite3.OperationalError("database or disk is full")
DEVICE_COUNT = 3 * DEVICES_PER_TRANSACTION


@pytest.fixture
def multi_batch_runner(runner):
    runner.save_devices(*build_devices(DEVICE_COUNT - 1))
    return runner


@pytest.fixture
def sending_job(runner, blocking_gateway, job_environment):
    """A `run-alert-job` process that waits for the gateway, and the notification that it posted."""
    now = datetime.now(UTC)
    runner.save_devices(build_device(quiet_start=time(0), quiet_end=time(0)))
    runner.forecast_service.scores = {now.date() + timedelta(days=2): 90}
    runner.run_check(now)
    with subprocess.Popen(JOB_COMMAND, env=job_environment) as process:
        body = blocking_gateway.request_bodies.get(timeout=PROCESS_TIMEOUT_SECONDS)
        yield process, body["notifications"][0]
        process.kill()


def assert_one_push_per_device(push_sender):
    tokens = [message.token for message in push_sender.messages]
    assert len(tokens) == len(set(tokens)) == DEVICE_COUNT


def test_jobs_in_concurrent_threads_send_one_push_per_device(multi_batch_runner, push_sender):
    with ThreadPoolExecutor() as executor:
        for future in [executor.submit(multi_batch_runner.run_job) for _ in range(3)]:
            future.result()

    assert_one_push_per_device(push_sender)


@pytest.mark.usefixtures("sending_job")
def test_alert_that_another_process_is_sending_is_skipped(runner, push_sender):
    runner.run_job(datetime.now(UTC))

    assert push_sender.messages == []


def test_job_process_records_its_push(sending_job, blocking_gateway, load_rows):
    process, _ = sending_job

    blocking_gateway.response_event.set()
    process.wait(PROCESS_TIMEOUT_SECONDS)

    assert [alert.sent_at is not None for alert in load_rows(AlertRecord)] == [True]


def test_killed_delivery_is_repeated_with_the_same_push_id(sending_job, runner, push_sender):
    process, notification = sending_job
    process.kill()
    process.wait()

    runner.run_delivery(datetime.now(UTC) + LEASE_DURATION)

    assert [message.id for message in push_sender.messages] == [notification["notif_id"]]


def test_push_that_times_out_is_sent_by_the_next_delivery(
    runner, session_factory, push_sender, blocking_gateway
):
    hanging_sender = GorushPushSender(
        gateway_url=blocking_gateway.url, ios_bundle_id="com.dryline", timeout_seconds=0.05
    )
    assert JobRunner(session_factory, hanging_sender).run_job().failed_push_count == 1

    runner.run_delivery()

    assert len(push_sender.messages) == 1


def test_hanging_gateway_does_not_block_device_writes(client, sending_job):
    process, _ = sending_job

    response = DeviceClient(client).register(pushToken="other-token")

    assert response.status_code == 201
    assert process.poll() is None


def test_killed_check_is_completed_by_the_next(
    multi_batch_runner, settings, push_sender, load_rows, pytestconfig
):
    command = [sys.executable, "-m", "tests.alerts.killed_check", settings.data_directory]
    assert subprocess.call(command, cwd=pytestconfig.rootpath) == -signal.SIGKILL
    assert load_rows(AlertCheck) == []

    multi_batch_runner.run_job()

    assert_one_push_per_device(push_sender)


def test_check_that_fails_on_a_full_disk_is_completed_by_the_next(
    multi_batch_runner, session_factory, push_sender, load_rows
):
    with simulate_full_disk(session_factory), pytest.raises(OperationalError, match="disk is full"):
        multi_batch_runner.run_check()
    assert load_rows(AlertCheck) == []

    multi_batch_runner.run_job()

    assert_one_push_per_device(push_sender)


@pytest.mark.parametrize(
    ("commit_results", "expected_push_count"),
    [([FULL_DISK_ERROR], 1), ([DEFAULT, FULL_DISK_ERROR], 2)],
    ids=["before sending", "after sending"],
)
def test_delivery_that_fails_on_a_full_disk_is_repeated_with_one_push_id(
    runner, session_factory, push_sender, commit_results, expected_push_count
):
    runner.run_check()
    dialect = session_factory.kw["bind"].dialect
    with (
        patch.object(dialect, "do_commit", wraps=dialect.do_commit, side_effect=commit_results),
        pytest.raises(OperationalError),
    ):
        runner.run_delivery()

    runner.run_delivery(NOW + 2 * LEASE_DURATION)

    push_ids = [message.id for message in push_sender.messages]
    assert push_ids == [push_ids[0]] * expected_push_count


@pytest.mark.parametrize("is_deleted", [True, False], ids=["deleted", "switched off"])
def test_destination_removed_between_read_and_write_raises_no_alert(runner, load_rows, is_deleted):
    edited_device = build_device(
        destinations=[] if is_deleted else [build_destination(alerts_on=False)]
    )

    with run_before_each_batch(lambda: runner.save_devices(edited_device)):
        runner.run_check()

    assert load_rows(AlertRecord) == []


def test_alert_cancelled_while_it_is_being_sent_is_not_sent_again(runner, push_sender):
    def cancel_alert():
        runner.forecast_service.scores = {SATURDAY: 50}
        runner.run_job()
        return PushOutcome.SENT

    runner.run_check()
    runner.run_delivery_with(cancel_alert)
    runner.forecast_service.scores = {SATURDAY: 90}

    runner.run_job()

    assert push_sender.messages == []
