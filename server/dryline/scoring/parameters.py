"""The entries of parameters.json that the server uses. `npm run codegen` copies it to the app.

They are dataclasses because reading a pydantic model's attribute is several times slower.
"""

from dataclasses import dataclass
from pathlib import Path

from pydantic import TypeAdapter, with_config
from pydantic.alias_generators import to_camel

from dryline.schemas import RidingStyle


@dataclass(frozen=True)
class RidingHours:
    first: int
    last: int


@dataclass(frozen=True)
class StyleParameters:
    rain_points_per_mm: float
    wetness_points_per_mm: float
    ideal_min_c: float
    ideal_max_c: float
    hot_points: float
    points_per_cloud_pct: float


@dataclass(frozen=True)
class RainParameters:
    points_per_chance_pct: float


@dataclass(frozen=True)
class WetnessParameters:
    hour_count: int
    decay_per_hour: float
    shaded_factor: float


@dataclass(frozen=True)
class GustParameters:
    threshold_kph: float
    points_per_kph: float


@dataclass(frozen=True)
class CrosswindParameters:
    no_bearing_factor: float
    threshold_kph: float
    points_per_kph: float


@dataclass(frozen=True)
class TemperatureParameters:
    points_per_degree: float
    cold_below_c: float
    cold_points: float
    hot_above_c: float


@with_config(alias_generator=to_camel)
@dataclass(frozen=True)
class ScoringParameters:
    max_score: int
    tolerance: float
    riding_hours: RidingHours
    window_hour_count: int
    styles: dict[RidingStyle, StyleParameters]
    rain: RainParameters
    wetness: WetnessParameters
    crosswind: CrosswindParameters
    gusts: GustParameters
    temperature: TemperatureParameters


PARAMETERS = TypeAdapter(ScoringParameters).validate_json(
    Path(__file__).with_suffix(".json").read_bytes()
)
