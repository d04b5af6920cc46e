"""Quiet hours, which are in the phone's time zone."""

from datetime import datetime, time

from dryline.time_zones import load_time_zone


def is_in_quiet_hours(now: datetime, *, time_zone: str, start: time, end: time) -> bool:
    """Quiet hours include `start`, exclude `end` and may cross midnight. Equal times mean none."""
    local_time = now.astimezone(load_time_zone(time_zone)).time()
    if start <= end:
        return start <= local_time < end
    return local_time >= start or local_time < end
