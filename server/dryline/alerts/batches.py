"""Jobs write a few devices per transaction, so that requests never wait long for the write lock."""

from collections.abc import Iterator, Sequence
from typing import TypeVar

DEVICES_PER_TRANSACTION = 50

Item = TypeVar("Item")


def split_into_batches(items: Sequence[Item], batch_size: int) -> Iterator[Sequence[Item]]:
    # itertools.batched needs Python 3.12.
    for start_index in range(0, len(items), batch_size):
        yield items[start_index : start_index + batch_size]
