"""Finds catalogue roads despite added or exchanged generic words: "St Gotthard Pass"."""

from collections.abc import Iterator, Sequence
from functools import cache
from typing import NamedTuple

from dryline.catalog.service import CatalogRoad, load_roads
from dryline.geocoding.areas import collect_road_keywords
from dryline.geocoding.normalization import collect_words
from dryline.geocoding.ranking import (
    MIN_PHRASE_LENGTH,
    PARTIAL_QUALIFIER_PENALTY,
    ROAD_VARIANT_SCORE,
    Match,
)

GENERIC_WORDS = {
    *("pass", "passo", "paso", "col", "colle", "puerto", "joch"),
    *("road", "route", "highway", "strasse"),
    *("st", "saint", "sankt", "mt", "mount", "mont", "monte"),
    *("the", "d", "de", "del", "della", "dello", "des", "di", "du", "l", "la", "le"),
}


class _RoadWords(NamedTuple):
    specific_name_words: frozenset[str]
    accepted_words: frozenset[str]


def match_roads(words: Sequence[str]) -> Iterator[Match]:
    """Match the roads that accept all `words` and have one of them in a name.

    The last of `words` may be incomplete, which lowers the score.
    """
    leading_words, last_word = set(words[:-1]), words[-1]
    for place_id, (name_words, accepted_words) in enumerate(_list_road_words()):
        if leading_words <= accepted_words:
            candidate_words = accepted_words if leading_words & name_words else name_words
            if last_word in candidate_words:
                yield place_id, ROAD_VARIANT_SCORE
            elif any(word.startswith(last_word) for word in candidate_words):
                yield place_id, ROAD_VARIANT_SCORE - PARTIAL_QUALIFIER_PENALTY


@cache
def _list_road_words() -> list[_RoadWords]:
    return [_collect_road_words(road) for road in load_roads()]


def _collect_road_words(road: CatalogRoad) -> _RoadWords:
    words = collect_words([road.name, *road.aliases]) - GENERIC_WORDS
    return _RoadWords(
        specific_name_words=frozenset(word for word in words if len(word) >= MIN_PHRASE_LENGTH),
        accepted_words=collect_road_keywords(road) | GENERIC_WORDS,
    )
