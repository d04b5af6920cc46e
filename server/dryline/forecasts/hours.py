"""The forecast time axis. An epoch hour is a count of whole hours since 1970-01-01T00:00Z."""

import math
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta, timezone
from functools import lru_cache
from zoneinfo import ZoneInfo

SECONDS_PER_HOUR = 3600
FORECAST_DAY_COUNT = 10
HISTORY_HOUR_COUNT = 48
MAX_RUN_AGE_HOURS = 48


@dataclass(frozen=True)
class ForecastPeriod:
    """The hours from 48 hours before today's local midnight to the end of the last day."""

    today: date
    next_midnight: datetime
    epoch_hours: range
    local_times: tuple[datetime, ...]
    iso_local_times: tuple[str, ...]


def to_epoch_hour(instant: datetime) -> int:
    """Return the first epoch hour that starts at or after `instant`."""
    return math.ceil(instant.timestamp() / SECONDS_PER_HOUR)


def from_epoch_hour(epoch_hour: int) -> datetime:
    return datetime.fromtimestamp(epoch_hour * SECONDS_PER_HOUR, UTC)


def format_utc_time(instant: datetime) -> str:
    return f"{instant.astimezone(UTC):%Y-%m-%d %H:%M} UTC"


@lru_cache(maxsize=512)
def build_forecast_period(today: date, time_zone: ZoneInfo, day_count: int) -> ForecastPeriod:
    # Adding days to a ZoneInfo datetime keeps its wall time across a daylight-saving change.
    midnight = datetime.combine(today, time.min, time_zone)
    epoch_hours = range(
        to_epoch_hour(midnight) - HISTORY_HOUR_COUNT,
        to_epoch_hour(midnight + timedelta(days=day_count)),
    )
    local_times = tuple(_to_local_time(epoch_hour, time_zone) for epoch_hour in epoch_hours)
    return ForecastPeriod(
        today=today,
        next_midnight=(midnight + timedelta(days=1)).astimezone(UTC),
        epoch_hours=epoch_hours,
        local_times=local_times,
        iso_local_times=tuple(local_time.isoformat() for local_time in local_times),
    )


def _to_local_time(epoch_hour: int, time_zone: ZoneInfo) -> datetime:
    # Datetimes that share a ZoneInfo compare and subtract by wall time, which is wrong across a
    # daylight-saving change. With fixed offsets they behave as instants.
    local_time = from_epoch_hour(epoch_hour).astimezone(time_zone)
    return local_time.astimezone(timezone(local_time.utcoffset() or timedelta()))
