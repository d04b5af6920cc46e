from typing import Annotated

from fastapi import APIRouter, Query, Request

from dryline.error_responses import describe_errors
from dryline.errors import CoordinatesOutOfRangeError, InvalidRequestError
from dryline.geocoding.schemas import Place
from dryline.geocoding.service import geocode_query

MAX_QUERY_LENGTH = 100

router = APIRouter(tags=["geocoding"])


# Async although it blocks: a search is a bounded, lock-free read, and too short to justify the two
# thread handoffs of a synchronous route.
@router.get("/geocode", responses=describe_errors(CoordinatesOutOfRangeError, InvalidRequestError))
async def search_places(
    request: Request, query: Annotated[str, Query(alias="q", max_length=MAX_QUERY_LENGTH)]
) -> list[Place]:
    """Find up to 10 places by name, best first, or the one point at the given coordinates."""
    return geocode_query(place_index=request.app.state.place_index, query=query)
