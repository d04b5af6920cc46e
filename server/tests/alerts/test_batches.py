from unittest.mock import patch

import pytest

from dryline.alerts.batches import LOCK_RELEASE_SECONDS, BatchWriter


@pytest.mark.parametrize(
    ("elapsed_seconds", "expected_sleep_seconds"),
    [(0, LOCK_RELEASE_SECONDS), (0.002, LOCK_RELEASE_SECONDS - 0.002), (1, 0)],
)
def test_next_transaction_waits_for_the_rest_of_the_release_interval(
    session_factory, elapsed_seconds, expected_sleep_seconds
):
    with patch("dryline.alerts.batches.time") as time:
        time.monotonic.return_value = 0
        writer = BatchWriter(session_factory)
        for start_seconds in (0, elapsed_seconds):
            time.monotonic.return_value = start_seconds
            with writer.begin_transaction():
                pass

    time.sleep.assert_called_with(expected_sleep_seconds)
