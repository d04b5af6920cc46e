"""The cases that the app's tests run too."""

import json
from datetime import datetime
from pathlib import Path

import pytest

from dryline.scoring.hour_score import ScoreOptions
from dryline.scoring.service import score_day
from tests.scoring.builders import build_today

CASE_FILE = json.loads(Path(__file__).with_name("cases.json").read_bytes())
CASES = [CASE_FILE["defaults"] | case for case in CASE_FILE["cases"]]
NOW = datetime.fromisoformat("2026-07-04T05:00+02:00")


def build_case_day(case):
    overrides_by_hour = {(row["dayOffset"], row["hour"]): row["weather"] for row in case["rows"]}

    def get_weather(local_time):
        day_offset = (local_time.date() - NOW.date()).days
        overrides = overrides_by_hour.get((day_offset, local_time.hour), {})
        is_day = local_time.hour in range(*case["daylight"])
        return None if overrides is None else case["weather"] | {"isDay": is_day} | overrides

    return build_today(NOW, get_weather=get_weather)


@pytest.mark.parametrize("riding_style", ["touring", "sport"])
@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_score_and_window_match_the_case(case, riding_style):
    options = ScoreOptions(riding_style, case["bearingDeg"], case["shaded"])

    result = score_day(build_case_day(case), options=options, now=NOW)

    window = (
        [f"{result.window_start:%H:%M}", f"{result.window_end:%H:%M}"] if result else [None, None]
    )
    assert (result.score if result else None) == case["expectedScores"][riding_style]
    assert window == case["expectedWindow"]
