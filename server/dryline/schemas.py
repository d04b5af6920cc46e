"""The base model and the value types that several features share."""

from typing import Annotated, Literal

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]
ElevationM = Annotated[int, Field(ge=-500, le=9000)]

Language = Literal["en", "de"]
Platform = Literal["ios", "android"]
RidingStyle = Literal["touring", "sport"]


class ApiModel(BaseModel):
    """A request or response body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
    )
