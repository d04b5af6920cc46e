"""A job's `now` advances, because a lease can expire or quiet hours can start while it runs."""

from collections.abc import Callable
from datetime import datetime, timedelta
from time import monotonic


def start_clock(start_time: datetime) -> Callable[[], datetime]:
    """Return a function that gives `start_time` plus the whole seconds since this call."""
    start_seconds = monotonic()
    return lambda: start_time + timedelta(seconds=int(monotonic() - start_seconds))
