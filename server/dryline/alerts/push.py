"""The interface between alert delivery and a push gateway."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from enum import Enum, auto
from typing import Protocol


@dataclass(frozen=True)
class PushMessage:
    """One notification. A retry has the same `id`, so it replaces the first on the phone."""

    id: str
    token: str = field(repr=False)
    platform: str
    title: str
    body: str
    data: dict[str, str]


class PushOutcome(Enum):
    SENT = auto()
    FAILED = auto()
    UNREGISTERED = auto()


class PushSender(Protocol):
    def send_messages(self, messages: Sequence[PushMessage]) -> dict[str, PushOutcome]:
        """Send `messages` and return the outcome of each, keyed by message ID."""
