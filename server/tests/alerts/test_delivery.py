import json
from dataclasses import asdict
from datetime import datetime, timedelta
from unittest.mock import Mock
from uuid import uuid4

import pytest

from dev.device_client import DESTINATION_ID, DEVICE_ID, PUSH_TOKEN
from dryline.alerts.batches import DEVICES_PER_TRANSACTION
from dryline.alerts.models import AlertRecord
from dryline.alerts.push import PushOutcome
from dryline.devices.models import Device
from tests.alerts.builders import (
    FRIDAY,
    NOW,
    SATURDAY,
    SUNDAY,
    build_destination,
    build_device,
    build_devices,
)


def test_push_names_the_token_destination_and_date(runner, push_sender):
    runner.run_job()

    [message] = push_sender.messages
    assert message.token == PUSH_TOKEN
    assert message.data == {"destinationId": DESTINATION_ID, "date": "2026-07-04"}


def test_push_lists_its_other_alerts_latest_first(runner, push_sender):
    runner.forecast_service.scores = {FRIDAY: 88, SATURDAY: 95, SUNDAY: 90}

    runner.run_job()

    [message] = push_sender.messages
    assert message.data["otherAlerts"] == f"{DESTINATION_ID}:2026-07-05,{DESTINATION_ID}:2026-07-03"


def test_push_for_many_alerts_fits_the_payload_limit(runner, push_sender):
    destinations = [build_destination(id=str(uuid4()), name="🏍" * 60) for _ in range(100)]
    runner.save_devices(build_device(destinations=destinations))

    runner.run_job()

    [message] = push_sender.messages
    assert len(json.dumps(asdict(message))) < 4096


def test_later_jobs_send_no_second_push_for_a_date(runner, push_sender):
    for elapsed_hour_count in (0, 0, 24):
        runner.run_job(NOW + timedelta(hours=elapsed_hour_count))

    assert len(push_sender.messages) == 1


def test_every_alert_of_a_push_is_marked_as_sent(runner, load_rows):
    runner.forecast_service.scores = {FRIDAY: 88, SATURDAY: 95, SUNDAY: 90}

    runner.run_job()

    assert [alert.sent_at is not None for alert in load_rows(AlertRecord)] == [True] * 3


def test_summary_counts_roads_days_and_pushes(runner):
    runner.forecast_service.scores = {FRIDAY: 88, SATURDAY: 95}

    assert str(runner.run_job()) == (
        "Roads scored: 1, skipped: 0. Qualifying days: 2. Pushes sent: 1, failed: 0."
    )


def test_without_a_gateway_nothing_is_marked_as_sent(runner, load_rows):
    runner.push_sender = None

    runner.run_job()

    assert [alert.sent_at for alert in load_rows(AlertRecord)] == [None]


def test_alert_waits_for_the_device_to_register_a_token(runner, push_sender):
    runner.save_devices(build_device(push_token=None))
    runner.run_job()
    runner.save_devices(build_device(push_token="new-token"))

    runner.run_delivery()

    assert [message.token for message in push_sender.messages] == ["new-token"]


@pytest.mark.parametrize(
    ("now_text", "expected_count"), [("2026-07-04T23:59+02:00", 1), ("2026-07-05T00:00+02:00", 0)]
)
def test_pending_alert_is_dropped_once_its_date_has_passed_at_the_destination(
    runner, push_sender, load_rows, now_text, expected_count
):
    runner.save_devices(build_device(time_zone="America/Toronto"))
    runner.run_check()

    runner.run_delivery(datetime.fromisoformat(now_text))

    assert len(push_sender.messages) == len(load_rows(AlertRecord)) == expected_count


@pytest.mark.parametrize("failure", [PushOutcome.FAILED, RuntimeError])
def test_failed_push_is_sent_by_the_next_delivery(runner, push_sender, failure):
    runner.run_check()
    runner.run_delivery_with(Mock(side_effect=[failure]))

    runner.run_delivery()

    assert len(push_sender.messages) == 1


def test_failed_batch_does_not_stop_the_next(runner, load_rows):
    runner.save_devices(*build_devices(DEVICES_PER_TRANSACTION))
    runner.run_check()

    runner.run_delivery_with(Mock(side_effect=[RuntimeError, PushOutcome.SENT]))

    assert sum(alert.sent_at is not None for alert in load_rows(AlertRecord)) == 1


def test_unregistered_token_is_cleared(runner, load_rows):
    runner.run_check()

    runner.run_delivery_with(lambda: PushOutcome.UNREGISTERED)

    assert [device.push_token for device in load_rows(Device)] == [None]


def test_token_replaced_during_the_request_is_kept(runner, load_rows):
    def replace_token():
        runner.save_devices(build_device(push_token="new-token"))
        return PushOutcome.UNREGISTERED

    runner.run_check()

    runner.run_delivery_with(replace_token)

    assert [device.push_token for device in load_rows(Device)] == ["new-token"]


@pytest.mark.parametrize("column_name", ["time_zone", "language", "riding_style"])
class TestDeviceWithAnInvalidValue:
    @pytest.fixture(autouse=True)
    def run_job(self, runner, column_name):
        runner.save_devices(build_device(**{column_name: "invalid"}), *build_devices(1))
        runner.run_job()

    def test_does_not_stop_the_others(self, push_sender):
        assert [message.token for message in push_sender.messages] == ["token-0000"]

    def test_is_logged_without_its_id_or_token(self, caplog):
        [log_text] = map(caplog.handler.format, caplog.get_records("setup"))

        assert DEVICE_ID not in log_text
        assert PUSH_TOKEN not in log_text
