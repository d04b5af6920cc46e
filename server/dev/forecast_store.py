"""A forecast store that needs no model files and covers every point."""

from dataclasses import fields
from datetime import datetime

import numpy as np

from dev.clock import get_current_hour
from dev.scenarios import Scenario, Weather, get_fixed_weather
from dev.varied_weather import generate_day
from dryline.errors import PointNotCoveredError
from dryline.forecasts.store import POINT_HOUR_DTYPE, ForecastQuery, PointSeries

DAYLIGHT_HOURS = range(6, 21)


class FakeForecastStore:
    def __init__(self, scenario: Scenario = Scenario.VARIED) -> None:
        self.scenario = scenario

    def load_series(self, query: ForecastQuery) -> PointSeries:
        if self.scenario == Scenario.NOT_COVERED:
            raise PointNotCoveredError

        local_times = query.period.local_times
        hours = [self._get_weather(query, local_time) for local_time in local_times]
        records = np.zeros(len(hours), POINT_HOUR_DTYPE)
        for field in fields(Weather):
            records[field.name] = [getattr(hour, field.name) for hour in hours]
        records["is_known"] = True
        records["is_day"] = [local_time.hour in DAYLIGHT_HOURS for local_time in local_times]
        # Terrain at the requested elevation makes the service's temperature correction zero.
        records["terrain_elevation_m"] = query.elevation_m or 0
        return PointSeries(records=records, expires_at=query.period.next_midnight)

    def get_revision(self) -> Scenario:
        return self.scenario

    def get_latest_run_time(self) -> datetime:
        return get_current_hour()

    def _get_weather(self, query: ForecastQuery, local_time: datetime) -> Weather:
        if self.scenario == Scenario.VARIED:
            return generate_day(query.lat, query.lon, local_time.date())[local_time.hour]
        day_index = (local_time.date() - query.period.today).days
        return get_fixed_weather(self.scenario, day_index=day_index, hour=local_time.hour)
