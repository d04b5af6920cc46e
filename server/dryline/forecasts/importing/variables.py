"""The required weather variables, and how GFS, ECMWF and ICON encode them in GRIB2."""

from dataclasses import dataclass
from enum import StrEnum


class Variable(StrEnum):
    TEMPERATURE = "2 m temperature"
    WIND_U = "10 m u-wind"
    WIND_V = "10 m v-wind"
    GUST = "wind gust"
    PRECIPITATION = "accumulated precipitation"
    CLOUD = "total cloud cover"
    OROGRAPHY = "orography"


# Minimum, maximum and unit after conversion. The ranges are wide enough for any weather and for
# packing noise, so a value outside them means that the field's label or unit is wrong.
PLAUSIBLE_RANGES = {
    Variable.TEMPERATURE: (-120, 80, "°C"),
    Variable.WIND_U: (-200, 200, "m/s"),
    Variable.WIND_V: (-200, 200, "m/s"),
    Variable.GUST: (-5, 250, "m/s"),
    Variable.PRECIPITATION: (-5, 10_000, "mm"),
    Variable.CLOUD: (-10, 110, "%"),
    Variable.OROGRAPHY: (-1000, 9000, "m"),
}

# GRIB2 code table 4.0. The other templates hold ensemble members and their statistics.
INSTANT_TEMPLATE = 0
INTERVAL_TEMPLATE = 8

# GRIB2 code table 4.5.
GROUND = 1
ENTIRE_ATMOSPHERE = 10
HEIGHT_ABOVE_GROUND = 103
NCEP_ENTIRE_ATMOSPHERE = 200

ECMWF_CENTRE = 98
STANDARD_GRAVITY_MPS2 = 9.80665


@dataclass(frozen=True)
class GribParameter:
    """Selects messages by number, because short names change between ecCodes versions.

    A message's values times `scale`, plus `offset`, are in the unit of PLAUSIBLE_RANGES.
    """

    variable: Variable
    category: int
    number: int
    surface_types: tuple[int, ...] = (GROUND,)
    level: int | None = None
    templates: tuple[int, ...] = (INSTANT_TEMPLATE,)
    centre: int | None = None
    scale: float = 1
    offset: float = 0


GRIB_PARAMETERS = (
    GribParameter(Variable.TEMPERATURE, 0, 0, (HEIGHT_ABOVE_GROUND,), level=2, offset=-273.15),
    GribParameter(Variable.WIND_U, 2, 2, (HEIGHT_ABOVE_GROUND,), level=10),
    GribParameter(Variable.WIND_V, 2, 3, (HEIGHT_ABOVE_GROUND,), level=10),
    GribParameter(
        Variable.GUST,
        category=2,
        number=22,
        surface_types=(GROUND, HEIGHT_ABOVE_GROUND),
        templates=(INSTANT_TEMPLATE, INTERVAL_TEMPLATE),
    ),
    GribParameter(Variable.PRECIPITATION, 1, 8, templates=(INTERVAL_TEMPLATE,)),
    GribParameter(Variable.PRECIPITATION, 1, 52, templates=(INTERVAL_TEMPLATE,)),
    GribParameter(
        Variable.CLOUD,
        category=6,
        number=1,
        surface_types=(GROUND, ENTIRE_ATMOSPHERE, NCEP_ENTIRE_ATMOSPHERE),
        templates=(INSTANT_TEMPLATE, INTERVAL_TEMPLATE),
    ),
    GribParameter(Variable.OROGRAPHY, 3, 4, scale=1 / STANDARD_GRAVITY_MPS2),
    GribParameter(Variable.OROGRAPHY, 3, 5),
    GribParameter(Variable.OROGRAPHY, 3, 6),
    # Numbers from 192 are local to a centre: in GFS files, 1/193 is a freezing rain flag.
    GribParameter(Variable.CLOUD, 6, 192, centre=ECMWF_CENTRE, scale=100),
    GribParameter(
        Variable.PRECIPITATION,
        category=1,
        number=193,
        templates=(INTERVAL_TEMPLATE,),
        centre=ECMWF_CENTRE,
        scale=1000,
    ),
)


def describe_variable(variable: Variable) -> str:
    numbers = " or ".join(
        f"{parameter.category}/{parameter.number}"
        for parameter in GRIB_PARAMETERS
        if parameter.variable == variable
    )
    return f"{variable} (category/number {numbers})"
