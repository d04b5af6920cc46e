"""Prints seeded random forecasts with their Python scores, one JSON object per line.

The app's parity test runs `python -m tests.scoring.random_days FORECAST_COUNT`.
"""

import sys
from datetime import UTC, datetime, timedelta, timezone
from random import Random

from pydantic_core import to_json

from dryline.forecasts.schemas import HourWeather
from dryline.scoring.hour_score import ScoreOptions
from dryline.scoring.riding_days import list_riding_days
from dryline.scoring.service import score_day
from dryline.time_zones import load_time_zone
from tests.scoring.builders import HOUR_ADAPTER

DAY_COUNT = 10
ROW_COUNT = (2 + DAY_COUNT) * 24
# Whole, half and quarter-hour offsets, both hemispheres, and a 30-minute daylight-saving change.
TIME_ZONE_NAMES = [
    "Europe/Rome",
    "America/Denver",
    "America/Santiago",
    "Asia/Kolkata",
    "Asia/Kathmandu",
    "Australia/Lord_Howe",
    "Pacific/Auckland",
    "UTC",
]


def generate_hours(random, first_time):
    time_zone = load_time_zone(random.choice(TIME_ZONE_NAMES))
    daylight_hours = range(random.randint(0, 10), random.randint(14, 24))
    # A low share leaves most values ideal, which produces ties and means that end in .5.
    random_value_share = random.choice([0.05, 0.3, 1])

    def draw_value(ideal_value, minimum, maximum):
        is_random = random.random() < random_value_share
        return round(random.uniform(minimum, maximum), 1) if is_random else ideal_value

    for index in range(ROW_COUNT):
        local_time = (first_time + timedelta(hours=index)).astimezone(time_zone)
        is_present = random.random() < 0.99
        if is_present:
            yield HourWeather(
                time=local_time.replace(tzinfo=timezone(local_time.utcoffset())),
                temp_c=draw_value(22, -5, 42),
                wind_kph=draw_value(0, 0, 60),
                gust_kph=draw_value(0, 0, 80),
                wind_deg=int(draw_value(90, 0, 359)),
                precip_mm=draw_value(0, 0, 8) if random.random() < 0.1 else 0,
                chance_rain=int(draw_value(0, 0, 100)),
                cloud_pct=int(draw_value(0, 0, 100)),
                is_day=local_time.hour in daylight_hours,
                hazards=[],
            )


def generate_case(random):
    first_time = datetime(2026, 1, 1, tzinfo=UTC) + timedelta(hours=random.randrange(365 * 24))
    now = first_time + timedelta(days=2, minutes=random.randrange(60))
    hours = list(generate_hours(random, first_time))
    options = ScoreOptions(
        riding_style=random.choice(["touring", "sport"]),
        bearing_deg=random.choice([None, 0, random.randrange(360)]),
        shaded=random.choice([False, True]),
    )
    days = list_riding_days(hours, now=now, day_count=DAY_COUNT)
    return {
        "hours": [HOUR_ADAPTER.dump_python(hour, mode="json") for hour in hours],
        "options": {
            "ridingStyle": options.riding_style,
            "bearingDeg": options.bearing_deg,
            "shaded": options.shaded,
            "nowMs": now.timestamp() * 1000,
        },
        "scoredDays": [
            {
                "date": day.ride_date,
                "score": day_score.score,
                "bestWindowStart": f"{day_score.window_start:%H:%M}",
                "bestWindowEnd": f"{day_score.window_end:%H:%M}",
                "isIncomplete": day.is_incomplete,
            }
            for day in days
            if (day_score := score_day(day, options=options, now=now))
        ],
    }


if __name__ == "__main__":
    for seed in range(int(sys.argv[1])):
        print(to_json(generate_case(Random(seed)), by_alias=True).decode())
