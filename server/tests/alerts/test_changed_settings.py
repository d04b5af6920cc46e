"""Edits that a rider makes between a check and the delivery of its alert."""

import pytest
from sqlalchemy import update

from dryline.database import begin_write
from dryline.devices.models import Destination, Device
from tests.alerts.builders import run_before_each_batch

for_each_score_input = pytest.mark.parametrize(
    "statement",
    [
        update(Device).values(riding_style="sport"),
        update(Destination).values(bearing_deg=90),
        update(Destination).values(shaded=True),
        update(Destination).values(elevation_m=500),
    ],
    ids=["riding style", "bearing", "shade", "elevation"],
)


@pytest.fixture
def execute_statement(session_factory):
    def execute_and_commit(statement):
        with begin_write(session_factory) as session:
            session.execute(statement)

    return execute_and_commit


@for_each_score_input
def test_score_from_before_an_edit_is_not_sent(runner, push_sender, execute_statement, statement):
    runner.run_check()
    execute_statement(statement)

    runner.run_delivery()

    assert push_sender.messages == []


@for_each_score_input
def test_score_of_a_check_that_overlaps_an_edit_is_not_sent(
    runner, push_sender, execute_statement, statement
):
    with run_before_each_batch(lambda: execute_statement(statement)):
        runner.run_check()

    runner.run_delivery()

    assert push_sender.messages == []


def test_next_check_sends_the_new_score(runner, push_sender, execute_statement):
    runner.forecast_service.get_weather = lambda local_time: {"windKph": 25}
    runner.run_check()
    execute_statement(update(Destination).values(bearing_deg=90))

    runner.run_job()

    assert [message.title for message in push_sender.messages] == [
        "Stelvio Pass scores 85 on Saturday"
    ]


@pytest.mark.parametrize(("threshold", "expected_count"), [(90, 1), (91, 0)])
def test_alert_must_reach_the_current_threshold(
    runner, push_sender, execute_statement, threshold, expected_count
):
    runner.run_check()
    execute_statement(update(Device).values(alert_threshold=threshold))

    runner.run_delivery()

    assert len(push_sender.messages) == expected_count


def test_renamed_destination_is_sent_with_its_new_name(runner, push_sender, execute_statement):
    runner.run_check()
    execute_statement(update(Destination).values(name="Stilfser Joch"))

    runner.run_delivery()

    assert push_sender.messages[0].title.startswith("Stilfser Joch")
