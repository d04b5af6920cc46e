from datetime import date

import pytest

from dryline.catalog.service import find_road, is_usually_closed


def test_finds_a_road_by_id():
    assert find_road("stelvio-pass").name == "Stelvio Pass"


def test_finds_no_road_for_an_unknown_id():
    assert find_road("unknown-pass") is None


@pytest.mark.parametrize(
    ("from_month", "through_month", "expected_months"),
    [
        pytest.param(11, 5, [1, 2, 3, 4, 5, 11, 12], id="across the new year"),
        pytest.param(6, 9, [6, 7, 8, 9], id="southern winter"),
        pytest.param(2, 2, [2], id="one month"),
        pytest.param(None, None, [], id="open all year"),
    ],
)
def test_a_closure_includes_its_first_and_last_month(from_month, through_month, expected_months):
    closure = {"closed_from_month": from_month, "closed_through_month": through_month}
    road = find_road("stelvio-pass").model_copy(update=closure)

    months = [month for month in range(1, 13) if is_usually_closed(road, date(2026, month, 1))]

    assert months == expected_months
