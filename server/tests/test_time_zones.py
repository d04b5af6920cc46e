from datetime import datetime, timedelta
from zoneinfo import ZoneInfoNotFoundError

import pytest

from dryline.time_zones import load_time_zone


def test_zone_has_its_name_as_key():
    assert load_time_zone("Asia/Kolkata").key == "Asia/Kolkata"


def test_zone_has_its_utc_offset():
    zone = load_time_zone("Asia/Kolkata")

    assert datetime(2026, 7, 4, tzinfo=zone).utcoffset() == timedelta(hours=5, minutes=30)


@pytest.mark.parametrize("name", ["", "Europe", "Mars/Olympus_Mons", "../zones"])
def test_unknown_name_is_rejected(name):
    with pytest.raises(ZoneInfoNotFoundError):
        load_time_zone(name)
