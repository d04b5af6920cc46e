from datetime import date
from typing import get_args

import pytest

from dryline.alerts.push_text import TRANSLATIONS
from dryline.forecasts.schemas import Hazard
from dryline.schemas import Language
from tests.alerts.builders import FRIDAY, NOW, SATURDAY, SUNDAY, build_destination, build_device


@pytest.fixture
def send_push(runner, push_sender):
    def run_job_and_get_message(now=NOW, **device_overrides):
        runner.save_devices(build_device(**device_overrides))
        runner.run_job(now)
        [message] = push_sender.messages
        return message

    return run_job_and_get_message


@pytest.mark.parametrize(
    ("language", "expected_title", "expected_body"),
    [
        ("en", "Stelvio Pass scores 95 on Saturday", "Best time 06:00–10:00 · and 2 more"),
        ("de", "Stelvio Pass: 95 Punkte am Samstag", "Beste Zeit 06:00–10:00 · und 2 weitere"),
    ],
)
def test_push_leads_with_the_best_alert(runner, send_push, language, expected_title, expected_body):
    runner.forecast_service.scores = {FRIDAY: 88, SATURDAY: 95, SUNDAY: 90}

    message = send_push(language=language)

    assert (message.title, message.body) == (expected_title, expected_body)


def test_equal_scores_lead_with_the_earliest_day_without_hazards(runner, send_push):
    runner.forecast_service.scores = {FRIDAY: 90, SATURDAY: 90, SUNDAY: 90}
    runner.forecast_service.get_weather = lambda local_time: {
        "hazards": ["ice"] if local_time.date() == FRIDAY else []
    }

    assert send_push().title.endswith("Saturday")


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [
        ("en", "Watch for strong gusts and heavy rain"),
        ("de", "Achtung: starke Böen und Starkregen"),
    ],
)
def test_push_names_the_hazards_of_hours_6_to_20(runner, send_push, language, expected_text):
    hazards = {5: ["ice"], 6: ["strongGusts"], 20: ["strongGusts", "heavyRain"], 21: ["snow"]}
    runner.forecast_service.get_weather = lambda local_time: {
        "hazards": hazards.get(local_time.hour, [])
    }

    assert send_push(language=language).body.endswith(f"10:00 · {expected_text}")


@pytest.mark.parametrize(
    ("language", "catalog_id", "expected_body"),
    [
        ("en", "stelvio-pass", "Best time 06:00–10:00 · Usually closed"),
        ("de", "stelvio-pass", "Beste Zeit 06:00–10:00 · Meist gesperrt"),
        ("en", "unknown-road", "Best time 06:00–10:00"),
        ("en", None, "Best time 06:00–10:00"),
    ],
)
def test_push_names_the_usual_closure_of_the_ride_date(
    runner, send_push, language, catalog_id, expected_body
):
    runner.forecast_service.scores = {date(2026, 11, 1): 90}
    destinations = [build_destination(catalog_id=catalog_id)]

    message = send_push(NOW.replace(month=10, day=31), language=language, destinations=destinations)

    assert message.body == expected_body


def test_destination_name_is_not_interpreted(send_push):
    name = '{score} %s <b>"Großglockner"</b> 🏍'

    message = send_push(destinations=[build_destination(name=name)])

    assert message.title == f"{name} scores 90 on Saturday"


@pytest.mark.parametrize("language", get_args(Language))
def test_every_hazard_has_a_name(language):
    assert set(TRANSLATIONS[language].hazard_names) == set(Hazard)
