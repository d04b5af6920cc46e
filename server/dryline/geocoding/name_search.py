"""Finds and ranks places by name. `ranking` explains the scores."""

import sys
from collections.abc import Iterator, Sequence
from typing import NamedTuple

from sqlalchemy import Connection, bindparam, select

from dryline.geocoding.normalization import split_words
from dryline.geocoding.ranking import PARTIAL_QUALIFIER_PENALTY, ROAD_PROMINENCE
from dryline.geocoding.tables import SCORE_BAND_WIDTH, places, search_keys

MAX_RESULT_COUNT = 10
# Far above MAX_RESULT_COUNT, because one city can match under dozens of spellings.
MAX_PREFIX_MATCH_COUNT = 100
# Bounds the work for a word such as "san", which is part of thousands of names.
MAX_EXACT_MATCH_COUNT = 200


class Match(NamedTuple):
    place_id: int
    score: int


_SELECT_BY_PREFIX = (
    select(search_keys.c.place_id, search_keys.c.prefix_score)
    # Naming every band lets SQLite seek to the range of keys within each.
    .where(search_keys.c.score_band.in_(range(ROAD_PROMINENCE // SCORE_BAND_WIDTH + 1)))
    .where(search_keys.c.key.between(bindparam("key"), bindparam("last_key")))
    .order_by(search_keys.c.score_band.desc(), search_keys.c.prefix_score.desc())
    .limit(MAX_PREFIX_MATCH_COUNT)
)
_SELECT_BY_KEY = (
    select(search_keys.c.place_id, search_keys.c.exact_score, places.c.keywords)
    .join_from(search_keys, places, search_keys.c.place_id == places.c.id)
    .where(search_keys.c.key == bindparam("key"))
    .order_by(search_keys.c.exact_score.desc())
    .limit(MAX_EXACT_MATCH_COUNT)
)


def find_place_ids(connection: Connection, query: str) -> list[int]:
    """Return the IDs of the places that match `query`, best first."""
    words = split_words(query)
    if not words:
        return []
    matches = list(_match_usual_forms(connection, words)) or list(
        _match_unusual_forms(connection, words)
    )
    matches.sort(key=lambda match: (-match.score, match.place_id))
    return list(dict.fromkeys(match.place_id for match in matches))[:MAX_RESULT_COUNT]


def _match_usual_forms(connection: Connection, words: Sequence[str]) -> Iterator[Match]:
    """Match the start of a name ("st mor"), or a name and any qualifiers ("bormio italy")."""
    yield from _match_prefix(connection, " ".join(words))
    for index in range(1, len(words) + 1):
        yield from _match_qualified(connection, name_words=words[:index], qualifiers=words[index:])


def _match_unusual_forms(connection: Connection, words: Sequence[str]) -> Iterator[Match]:
    """Match a name with other spacing ("val disere"), or after its qualifiers ("italy bormio")."""
    yield from _match_prefix(connection, "".join(words))
    for index in range(1, len(words)):
        yield from _match_qualified(connection, name_words=words[index:], qualifiers=words[:index])


def _match_prefix(connection: Connection, key: str) -> list[Match]:
    parameters = {"key": key, "last_key": key + chr(sys.maxunicode)}
    return [Match(*row) for row in connection.execute(_SELECT_BY_PREFIX, parameters).all()]


def _match_qualified(
    connection: Connection, *, name_words: Sequence[str], qualifiers: Sequence[str]
) -> Iterator[Match]:
    """Match places called `name_words` for which each qualifier starts one of the keywords."""
    rows = connection.execute(_SELECT_BY_KEY, {"key": " ".join(name_words)}).all()
    for place_id, score, keywords in rows:
        padded_keywords = f" {keywords} "
        if all(f" {word}" in padded_keywords for word in qualifiers):
            is_complete = all(f" {word} " in padded_keywords for word in qualifiers)
            yield Match(place_id, score if is_complete else score - PARTIAL_QUALIFIER_PENALTY)
