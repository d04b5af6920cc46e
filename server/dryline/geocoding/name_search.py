"""Finds and ranks places by name. `ranking` explains the scores."""

import sys
from collections.abc import Iterable, Iterator, Sequence

from sqlalchemy import Connection, bindparam, literal_column, select

from dryline.geocoding.normalization import split_words
from dryline.geocoding.ranking import PARTIAL_QUALIFIER_PENALTY, ROAD_PROMINENCE, Match
from dryline.geocoding.road_search import match_roads
from dryline.geocoding.tables import SCORE_BAND_WIDTH, places, search_keys

MAX_RESULT_COUNT = 10
# Each word of a query can cost two statements; the words after these are ignored.
MAX_WORD_COUNT = 16
# Well above MAX_RESULT_COUNT, because one city can match under many spellings.
MAX_PREFIX_ROW_COUNT = 60
# Bounds the work for a word such as "san", which is part of thousands of names.
MAX_CANDIDATE_COUNT = 200

_score_bands = range(ROAD_PROMINENCE // SCORE_BAND_WIDTH + 1)
_SELECT_BY_PREFIX = (
    select(search_keys.c.place_id, search_keys.c.prefix_score)
    # Naming every band lets SQLite seek to the range of keys within each.
    .where(search_keys.c.score_band.in_([literal_column(str(band)) for band in _score_bands]))
    .where(search_keys.c.key.between(bindparam("key"), bindparam("last_key")))
    .order_by(search_keys.c.score_band.desc(), search_keys.c.prefix_score.desc())
    .limit(MAX_PREFIX_ROW_COUNT)
)
_SELECT_BY_KEY = (
    select(search_keys.c.place_id, search_keys.c.exact_score)
    .where(search_keys.c.key == bindparam("key"))
    .order_by(search_keys.c.exact_score.desc())
    .limit(MAX_RESULT_COUNT)
)
_candidates = _SELECT_BY_KEY.limit(MAX_CANDIDATE_COUNT).subquery()
_SELECT_BY_KEY_AND_KEYWORD = (
    select(_candidates.c.place_id, _candidates.c.exact_score, places.c.keywords)
    .join_from(_candidates, places, _candidates.c.place_id == places.c.id)
    .where(places.c.keywords.contains(bindparam("keyword")))
)


def find_place_ids(connection: Connection, query: str) -> list[int]:
    """Return the IDs of the places that match `query`, best first."""
    words = split_words(query)[:MAX_WORD_COUNT]
    matches = _match_words(connection, words) if words else []
    if len(words) > 1:
        matches += match_roads(words)
    matches.sort(key=lambda match: match[1], reverse=True)
    return _list_distinct_ids(matches)[:MAX_RESULT_COUNT]


def _match_words(connection: Connection, words: Sequence[str]) -> list[Match]:
    """Try the interpretations of a query from the most to the least likely."""
    matches = _match_name(connection, " ".join(words))
    if len(_list_distinct_ids(matches)) < MAX_RESULT_COUNT:
        # A name, then qualifiers: "bormio italy".
        for index in range(1, len(words)):
            matches += _match_qualified_name(connection, " ".join(words[:index]), words[index:])
    if not matches:
        # Other spacing: "val disere", "timmels joch".
        matches = _match_name(connection, "".join(words))
    if not matches:
        # Qualifiers, then a name: "italy bormio".
        for index in range(1, len(words)):
            matches += _match_qualified_name(connection, " ".join(words[index:]), words[:index])
    return matches


def _match_name(connection: Connection, key: str) -> list[Match]:
    key_range = {"key": key, "last_key": key + chr(sys.maxunicode)}
    exact_rows = connection.execute(_SELECT_BY_KEY, {"key": key}).all()
    prefix_rows = connection.execute(_SELECT_BY_PREFIX, key_range).all()
    return [(place_id, score) for place_id, score in [*exact_rows, *prefix_rows]]


def _match_qualified_name(
    connection: Connection, key: str, qualifiers: Sequence[str]
) -> Iterator[Match]:
    """Match the places under `key` for which each qualifier starts one of the keywords."""
    # SQLite discards most candidates by the longest qualifier alone.
    parameters = {"key": key, "keyword": max(qualifiers, key=len)}
    rows = connection.execute(_SELECT_BY_KEY_AND_KEYWORD, parameters).all()
    for place_id, score, keywords in rows:
        padded_keywords = f" {keywords} "
        if all(f" {word}" in padded_keywords for word in qualifiers):
            is_complete = all(f" {word} " in padded_keywords for word in qualifiers)
            yield place_id, score if is_complete else score - PARTIAL_QUALIFIER_PENALTY


def _list_distinct_ids(matches: Iterable[Match]) -> list[int]:
    return list(dict.fromkeys(place_id for place_id, _ in matches))
