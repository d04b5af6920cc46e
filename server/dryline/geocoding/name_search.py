"""Finds and ranks places by name. `ranking` explains the scores."""

import sys
from collections.abc import Iterator, Sequence
from typing import NamedTuple

from sqlalchemy import Connection, bindparam, case, select

from dryline.geocoding.normalization import split_words
from dryline.geocoding.ranking import COMPLETE_QUALIFIER_BONUS, PARTIAL_QUALIFIER_BONUS
from dryline.geocoding.tables import places, search_keys

MAX_RESULT_COUNT = 10
# Far above MAX_RESULT_COUNT, because one city can match under dozens of spellings.
MAX_PREFIX_MATCH_COUNT = 100
# Bounds the work for a word such as "san", which is part of thousands of names.
MAX_NAMESAKE_COUNT = 200


class Match(NamedTuple):
    place_id: int
    score: int


_score = case(
    (search_keys.c.key == bindparam("key"), search_keys.c.exact_score),
    else_=search_keys.c.prefix_score,
).label("score")
_SELECT_BY_PREFIX = (
    select(search_keys.c.place_id, _score)
    .where(search_keys.c.key.between(bindparam("key"), bindparam("last_key")))
    .order_by(_score.desc())
    .limit(MAX_PREFIX_MATCH_COUNT)
)
_SELECT_NAMESAKES = (
    select(search_keys.c.place_id, search_keys.c.exact_score, places.c.keywords)
    .join_from(search_keys, places, search_keys.c.place_id == places.c.id)
    .where(search_keys.c.key == bindparam("key"))
    .order_by(search_keys.c.exact_score.desc())
    .limit(MAX_NAMESAKE_COUNT)
)


def find_place_ids(connection: Connection, query: str) -> list[int]:
    """Return the IDs of the places that match `query`, best first."""
    words = split_words(query)
    if not words:
        return []
    matches = _match_prefix(connection, "".join(words))
    for index in range(1, len(words)):
        matches += _match_qualified(connection, name_words=words[:index], qualifiers=words[index:])
    if not matches:
        # The less usual order: "Italy Bormio".
        for index in range(1, len(words)):
            matches += _match_qualified(
                connection, name_words=words[index:], qualifiers=words[:index]
            )
    matches.sort(key=lambda match: (-match.score, match.place_id))
    return list(dict.fromkeys(match.place_id for match in matches))[:MAX_RESULT_COUNT]


def _match_prefix(connection: Connection, key: str) -> list[Match]:
    parameters = {"key": key, "last_key": key + chr(sys.maxunicode)}
    return [Match(*row) for row in connection.execute(_SELECT_BY_PREFIX, parameters).all()]


def _match_qualified(
    connection: Connection, *, name_words: Sequence[str], qualifiers: Sequence[str]
) -> Iterator[Match]:
    """Match places called `name_words` for which each qualifier starts one of the keywords."""
    namesakes = connection.execute(_SELECT_NAMESAKES, {"key": "".join(name_words)}).all()
    for place_id, score, keywords in namesakes:
        padded_keywords = f" {keywords} "
        if all(f" {word}" in padded_keywords for word in qualifiers):
            is_complete = all(f" {word} " in padded_keywords for word in qualifiers)
            bonus = COMPLETE_QUALIFIER_BONUS if is_complete else PARTIAL_QUALIFIER_BONUS
            yield Match(place_id, score + bonus)
