"""Jobs write a few devices per transaction, so that requests never wait long for the write lock."""

import time
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from itertools import islice
from typing import TypeVar

from sqlalchemy.orm import Session

from dryline.database import SessionFactory, begin_write

DEVICES_PER_TRANSACTION = 50
LOCK_RELEASE_SECONDS = 0.005

Item = TypeVar("Item")


def split_into_batches(items: Iterable[Item], batch_size: int) -> Iterator[list[Item]]:
    # itertools.batched needs Python 3.12.
    iterator = iter(items)
    while batch := list(islice(iterator, batch_size)):
        yield batch


class BatchWriter:
    """Opens write transactions that are at least `LOCK_RELEASE_SECONDS` apart.

    SQLite's waiting writers poll instead of queueing, so consecutive transactions starve them.
    """

    def __init__(self, session_factory: SessionFactory) -> None:
        self._session_factory = session_factory
        self._next_start_seconds = time.monotonic()

    @contextmanager
    def begin_transaction(self) -> Iterator[Session]:
        time.sleep(max(0, self._next_start_seconds - time.monotonic()))
        with begin_write(self._session_factory) as session:
            yield session
        self._next_start_seconds = time.monotonic() + LOCK_RELEASE_SECONDS
