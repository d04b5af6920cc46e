"""The entries of parameters.json that the server uses. `npm run codegen` copies it to the app."""

from pathlib import Path

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from dryline.schemas import RidingStyle


class ParameterGroup(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, frozen=True)


class RidingHours(ParameterGroup):
    first: int
    last: int


class StyleParameters(ParameterGroup):
    rain_points_per_mm: float
    wetness_points_per_mm: float
    ideal_min_c: float
    ideal_max_c: float
    hot_points: float
    points_per_cloud_pct: float


class RainParameters(ParameterGroup):
    points_per_chance_pct: float


class WetnessParameters(ParameterGroup):
    hour_count: int
    decay_per_hour: float
    shaded_factor: float


class GustParameters(ParameterGroup):
    threshold_kph: float
    points_per_kph: float


class CrosswindParameters(ParameterGroup):
    no_bearing_factor: float
    threshold_kph: float
    points_per_kph: float


class TemperatureParameters(ParameterGroup):
    points_per_degree: float
    cold_below_c: float
    cold_points: float
    hot_above_c: float


class ScoringParameters(ParameterGroup):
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


PARAMETERS = ScoringParameters.model_validate_json(Path(__file__).with_suffix(".json").read_bytes())
