"""Turns a store's series into the rows that the app and the alert check both score."""

from collections.abc import Hashable
from dataclasses import dataclass
from datetime import datetime
from itertools import compress
from typing import Any

import numpy as np
from numpy.typing import NDArray

from dryline.forecasts.hazards import derive_hazards
from dryline.forecasts.hours import FORECAST_DAY_COUNT, ForecastPeriod, build_forecast_period
from dryline.forecasts.schemas import HourWeather
from dryline.forecasts.store import ForecastQuery, ForecastStore
from dryline.geocoding.place_index import PlaceIndex

LAPSE_RATE_C_PER_M = 6.5 / 1000


@dataclass(frozen=True)
class Forecast:
    """A point's weather, valid until `expires_at` unless the store's revision changes first.

    `columns` has the fields of HourWeather after `time`, in order and by JSON name. Like
    `is_known`, each has one value for each hour of `period`.
    """

    period: ForecastPeriod
    columns: dict[str, list[Any]]
    is_known: list[bool]
    expires_at: datetime

    def list_hours(self) -> list[HourWeather]:
        hours = map(HourWeather, self.period.local_times, *self.columns.values())
        return list(compress(hours, self.is_known))

    def list_json_rows(self) -> list[dict[str, object]]:
        """Return the JSON form of `list_hours`, without the cost of serializing each hour."""
        columns = {"time": self.period.iso_local_times, **self.columns}
        known_rows = compress(zip(*columns.values(), strict=True), self.is_known)
        return [dict(zip(columns, row, strict=True)) for row in known_rows]


class ForecastService:
    def __init__(self, store: ForecastStore, place_index: PlaceIndex) -> None:
        self._store = store
        self._place_index = place_index

    def load_forecast(
        self,
        *,
        lat: float,
        lon: float,
        elevation_m: float | None,
        now: datetime,
        day_count: int = FORECAST_DAY_COUNT,
    ) -> Forecast:
        """Return the weather from 48 hours before local midnight through day `day_count`.

        Raises PointNotCoveredError or ForecastStaleError.
        """
        time_zone = self._place_index.find_time_zone(lat=lat, lon=lon)
        period = build_forecast_period(now.astimezone(time_zone).date(), time_zone, day_count)
        query = ForecastQuery(lat=lat, lon=lon, elevation_m=elevation_m, period=period, now=now)
        series = self._store.load_series(query)
        return Forecast(
            period=period,
            columns=_build_columns(series.records, elevation_m),
            is_known=series.records["is_known"].tolist(),
            expires_at=min(series.expires_at, period.next_midnight),
        )

    def get_revision(self) -> Hashable:
        return self._store.get_revision()

    def get_latest_run_time(self) -> datetime | None:
        return self._store.get_latest_run_time()


def _build_columns(records: NDArray[np.void], elevation_m: float | None) -> dict[str, list[Any]]:
    # Hazards come from the rounded values, so that a row never contradicts its own hazards.
    temp_c = _round_temperature(_correct_temperature(records, elevation_m))
    gust_kph = np.maximum(records["gust_kph"], records["wind_kph"]).round(1)
    precip_mm = np.where(records["is_known"], records["precip_mm"], 0).round(2)
    return {
        "tempC": temp_c.tolist(),
        "windKph": records["wind_kph"].round(1).tolist(),
        "gustKph": gust_kph.tolist(),
        "windDeg": (records["wind_deg"].round().astype(int) % 360).tolist(),
        "precipMm": precip_mm.tolist(),
        "chanceRain": records["chance_rain"].round().astype(int).tolist(),
        "cloudPct": records["cloud_pct"].round().astype(int).tolist(),
        "isDay": records["is_day"].tolist(),
        "hazards": derive_hazards(temp_c=temp_c, gust_kph=gust_kph, precip_mm=precip_mm),
    }


def _correct_temperature(
    records: NDArray[np.void], elevation_m: float | None
) -> NDArray[np.float64]:
    """Move the temperature from the model's smoothed terrain to `elevation_m`."""
    if elevation_m is None:
        return records["temp_c"]
    return records["temp_c"] - (elevation_m - records["terrain_elevation_m"]) * LAPSE_RATE_C_PER_M


def _round_temperature(temp_c: NDArray[np.float64]) -> NDArray[np.float64]:
    # Adding zero turns -0.0 into 0.0.
    return temp_c.round(1) + 0.0
