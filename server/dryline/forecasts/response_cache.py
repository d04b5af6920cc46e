"""Encoded `/forecast` bodies. Building one costs many times more than sending it."""

import gzip
from collections.abc import Hashable
from dataclasses import dataclass
from datetime import datetime

from cachetools import LRUCache
from fastapi.concurrency import run_in_threadpool
from pydantic_core import to_json

from dryline.forecasts.service import ForecastService

# A body is at most about 6 KB, so the cache stays under 25 MB.
MAX_ENTRY_COUNT = 4096
# The default of 9 takes twice as long, for a body that is about 5% smaller.
GZIP_LEVEL = 7


@dataclass(frozen=True)
class _CacheEntry:
    gzipped_body: bytes
    revision: Hashable
    created_at: datetime
    expires_at: datetime

    def is_valid(self, revision: Hashable, now: datetime) -> bool:
        # The lower bound covers a clock that is set back across midnight.
        return self.revision == revision and self.created_at <= now < self.expires_at


class ForecastResponseCache:
    """Only the event loop's thread accesses the entries, so they need no lock."""

    def __init__(self, service: ForecastService) -> None:
        self._service = service
        self._entries: LRUCache[Hashable, _CacheEntry] = LRUCache(MAX_ENTRY_COUNT)

    async def load_gzipped_body(
        self, *, lat: float, lon: float, elevation_m: float | None, now: datetime
    ) -> bytes:
        # Read before the forecast: an import that commits in between then invalidates the entry.
        revision = self._service.get_revision()
        key = (lat, lon, elevation_m)
        entry = self._entries.get(key)
        if entry is None or not entry.is_valid(revision, now):
            entry = await run_in_threadpool(self._build_entry, lat, lon, elevation_m, revision, now)
            self._entries[key] = entry
        return entry.gzipped_body

    def _build_entry(
        self, lat: float, lon: float, elevation_m: float | None, revision: Hashable, now: datetime
    ) -> _CacheEntry:
        forecast = self._service.load_forecast(lat=lat, lon=lon, elevation_m=elevation_m, now=now)
        return _CacheEntry(
            gzipped_body=gzip.compress(to_json(forecast.list_json_rows()), GZIP_LEVEL),
            revision=revision,
            created_at=now,
            expires_at=forecast.expires_at,
        )
