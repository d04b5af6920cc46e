"""A job can outlast a lease or run into quiet hours, so its `now` has to advance."""

from collections.abc import Callable
from datetime import datetime, timedelta
from time import monotonic


def start_clock(start_time: datetime) -> Callable[[], datetime]:
    """Return a function that gives `start_time` plus the whole seconds since this call."""
    start_seconds = monotonic()
    return lambda: start_time + timedelta(seconds=int(monotonic() - start_seconds))
