from datetime import UTC, datetime


def get_current_hour() -> datetime:
    """Return the start of the current UTC hour: the reference time of a generated model run."""
    return datetime.now(UTC).replace(minute=0, second=0, microsecond=0)
