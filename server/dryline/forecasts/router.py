import gzip
import re
from datetime import UTC, datetime
from typing import Any

from fastapi import APIRouter, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError

from dryline.error_responses import describe_errors
from dryline.errors import ForecastStaleError, PointNotCoveredError
from dryline.forecasts.response_cache import ForecastResponseCache
from dryline.forecasts.schemas import ForecastParameters, HourWeather

# Matches "gzip" in an Accept-Encoding header, unless its weight is zero ("gzip;q=0").
ACCEPTS_GZIP_PATTERN = re.compile(r"gzip(?!\s*;\s*q=0[.0]*\s*(,|$))", re.IGNORECASE)

router = APIRouter(tags=["forecasts"])


def _parse_parameters(request: Request) -> ForecastParameters:
    """Validate the query with one pydantic call.

    FastAPI inspects the annotation of each declared parameter on every request, which for these
    three takes longer than the rest of a cache hit.
    """
    try:
        return ForecastParameters.model_validate(dict(request.query_params), by_name=False)
    except ValidationError as error:
        details = [{**detail, "loc": ("query", *detail["loc"])} for detail in error.errors()]
        raise RequestValidationError(details) from None


def _describe_parameters() -> list[dict[str, Any]]:
    schema = ForecastParameters.model_json_schema()
    return [
        {
            "name": name,
            "in": "query",
            "required": name in schema["required"],
            "schema": value_schema,
        }
        for name, value_schema in schema["properties"].items()
    ]


@router.get(
    "/forecast",
    response_model=list[HourWeather],
    responses=describe_errors(PointNotCoveredError, ForecastStaleError),
    openapi_extra={"parameters": _describe_parameters()},
)
async def get_forecast(request: Request) -> Response:
    """Hourly weather in the point's local time, from 48 hours before midnight through day 10.

    Hours with unknown weather are absent. With `elevationM`, temperatures are corrected from the
    model's terrain to that elevation.
    """
    parameters = _parse_parameters(request)
    cache: ForecastResponseCache = request.app.state.forecast_cache
    body = await cache.load_gzipped_body(
        lat=parameters.lat,
        lon=parameters.lon,
        elevation_m=parameters.elevation_m,
        now=datetime.now(UTC),
    )
    headers = {"Vary": "Accept-Encoding"}
    if ACCEPTS_GZIP_PATTERN.search(request.headers.get("Accept-Encoding", "")):
        headers["Content-Encoding"] = "gzip"
    else:
        body = gzip.decompress(body)
    return Response(body, media_type="application/json", headers=headers)
