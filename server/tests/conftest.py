"""Fixtures that the tests of every package share."""

import hypothesis
import pytest

from dryline.database import open_database

hypothesis.settings.register_profile("deterministic", derandomize=True, deadline=None)
hypothesis.settings.load_profile("deterministic")


@pytest.fixture
def session_factory(tmp_path):
    with open_database(tmp_path) as session_factory:
        yield session_factory
