"""Jobs write a few devices per transaction, so that requests never wait long for the write lock."""

import time
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from typing import TypeVar

from sqlalchemy.orm import Session

from dryline.database import SessionFactory, begin_write

DEVICES_PER_TRANSACTION = 50
LOCK_RELEASE_SECONDS = 0.005

Item = TypeVar("Item")


def split_into_batches(items: Sequence[Item], batch_size: int) -> Iterator[Sequence[Item]]:
    # itertools.batched needs Python 3.12.
    for start_index in range(0, len(items), batch_size):
        yield items[start_index : start_index + batch_size]


@contextmanager
def begin_batch_write(session_factory: SessionFactory) -> Iterator[Session]:
    """Open a write transaction, and sleep after its commit.

    SQLite's waiting writers poll instead of queueing, so consecutive transactions starve them.
    """
    with begin_write(session_factory) as session:
        yield session
    time.sleep(LOCK_RELEASE_SECONDS)
