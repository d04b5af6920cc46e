from itertools import accumulate
from math import nan

import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from dryline.forecasts.importing.interpolation import interpolate_hours
from dryline.forecasts.importing.precipitation import (
    distribute_precipitation,
    round_conserving_total,
)


def compute_rounded_amounts(fields, epoch_hours):
    return round_conserving_total(distribute_precipitation(fields, epoch_hours))


def convert_cell(convert, values_by_interval, **options):
    """Return one cell's hours, from 0 to the end of the last interval."""
    fields = {interval: np.float32([value]) for interval, value in values_by_interval.items()}
    hourly_values = convert(fields, range(max(end for _, end in fields)), **options)
    return hourly_values[:, 0].tolist()


def assert_hours_equal(actual, expected):
    assert actual == pytest.approx(expected, abs=1e-4, nan_ok=True)


@pytest.mark.parametrize(
    ("values_by_interval", "expected"),
    [
        pytest.param(
            {(0, 0): 0, (1, 1): 5, (4, 4): 8, (10, 10): 2},
            [0, 5, 6, 7, 8, 7, 6, 5, 4, 3],
            id="widening steps are interpolated linearly",
        ),
        pytest.param(
            {(0, 3): 10, (3, 6): 20}, [10] * 3 + [20] * 3, id="an interval fills its hours"
        ),
        pytest.param(
            {(0, 3): 10, (0, 6): 20}, [10] * 3 + [20] * 3, id="the shortest interval is used"
        ),
        pytest.param(
            {(0, 0): 0, (3, 3): 30, (0, 3): 99},
            [0, 10, 20],
            id="instants are preferred to averages",
        ),
        pytest.param({(0, 0): 1, (7, 7): 1}, [1] + [nan] * 6, id="a gap over 6 hours is unknown"),
        pytest.param(
            {(0, 0): 1, (2, 2): nan, (4, 4): 1, (5, 5): 1},
            [1, nan, nan, nan, 1],
            id="a missing value is not interpolated",
        ),
    ],
)
def test_steps_become_hours(values_by_interval, expected):
    assert_hours_equal(convert_cell(interpolate_hours, values_by_interval), expected)


def test_backfill_applies_the_first_value_to_the_first_step():
    hours = convert_cell(interpolate_hours, {(2, 3): 10, (5, 6): 16}, backfill_first_step=True)

    assert_hours_equal(hours, [10, 10, 10, 12, 14, 16])


@pytest.mark.parametrize(
    ("amounts_by_interval", "expected"),
    [
        pytest.param({(0, 1): 1, (0, 2): 3, (0, 5): 12}, [1, 2, 3, 3, 3], id="run totals"),
        pytest.param({(0, 2): 2, (2, 4): 6}, [1, 1, 3, 3], id="consecutive buckets"),
        pytest.param(
            {(0, 6): 6, (6, 9): 6, (6, 12): 15, (0, 12): 21},
            [1] * 6 + [2] * 3 + [3] * 3,
            id="overlapping buckets and run totals",
        ),
        pytest.param({(0, 3): 7, (1, 3): 6}, [1, 3, 3], id="intervals with a common end"),
        pytest.param({(0, 1): 1, (2, 3): 2}, [1, nan, 2], id="a missing bucket is unknown"),
        pytest.param({(0, 7): 7, (0, 8): 9}, [nan] * 7 + [2], id="a gap over 6 hours is unknown"),
        pytest.param(
            {(0, 1): nan, (0, 2): 3, (0, 3): 4},
            [nan, nan, 1],
            id="a missing total affects two steps",
        ),
        pytest.param(
            {(0, 1): 5, (0, 2): 4.9, (0, 3): 5}, [5, 0, 0], id="packing noise is not precipitation"
        ),
        pytest.param({(0, 3): 0.01}, [0, 0.01, 0], id="rounding preserves small amounts"),
    ],
)
def test_accumulations_become_hourly_amounts(amounts_by_interval, expected):
    assert_hours_equal(convert_cell(compute_rounded_amounts, amounts_by_interval), expected)


@given(st.lists(st.tuples(st.sampled_from([1, 3, 6]), st.floats(0, 20)), min_size=1, max_size=40))
def test_amounts_rounded_to_hundredths_sum_to_the_run_total(steps):
    durations, amounts_mm = zip(*steps, strict=True)
    intervals = [(0, end) for end in accumulate(durations)]
    run_totals = dict(zip(intervals, accumulate(amounts_mm), strict=True))

    hourly_mm = np.round(convert_cell(compute_rounded_amounts, run_totals), 2)

    assert hourly_mm.sum() == pytest.approx(sum(amounts_mm), abs=0.0051)
