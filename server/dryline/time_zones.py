"""IANA time zones from the locked tzdata package.

`ZoneInfo(name)` prefers the operating system's database, which can be years out of date.
"""

from functools import cache
from importlib.resources import files
from zoneinfo import ZoneInfo, ZoneInfoNotFoundError


@cache
def load_time_zone_names() -> frozenset[str]:
    return frozenset(files("tzdata").joinpath("zones").read_text(encoding="utf-8").split())


@cache
def load_time_zone(name: str) -> ZoneInfo:
    """Raises ZoneInfoNotFoundError if `name` is not an IANA time zone name."""
    if name not in load_time_zone_names():
        raise ZoneInfoNotFoundError(f"Unknown IANA time zone: {name!r}")
    with files("tzdata.zoneinfo").joinpath(name).open("rb") as zone_file:
        return ZoneInfo.from_file(zone_file, key=name)
