from datetime import UTC, datetime

import pytest

from dev.forecast_store import FakeForecastStore
from dev.scenarios import Scenario
from dryline.alerts.check import run_check
from dryline.alerts.models import AlertRecord


@pytest.fixture
def forecast_store():
    return FakeForecastStore(Scenario.ALERT_DAY)


@pytest.fixture(autouse=True)
def _create_pending_alert(app, device, session_factory):
    device.put_destination()
    run_check(
        session_factory=session_factory,
        forecast_service=app.state.forecast_service,
        now=datetime.now(UTC),
    )


def test_editing_a_destination_keeps_its_pending_alert(device, load_rows):
    device.put_destination(name="Renamed")

    assert len(load_rows(AlertRecord)) == 1


def test_switching_alerts_off_drops_the_pending_alert(device, load_rows):
    device.put_destination(alertsOn=False)

    assert load_rows(AlertRecord) == []


def test_deleting_the_destination_drops_the_pending_alert(device, load_rows):
    device.delete_destination()

    assert load_rows(AlertRecord) == []


def test_deleting_the_device_drops_the_pending_alert(device, load_rows):
    device.unregister()

    assert load_rows(AlertRecord) == []
