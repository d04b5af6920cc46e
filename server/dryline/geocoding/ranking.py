"""The search keys of a place and their scores.

A score is the place's prominence plus a bonus for the quality of the match. 100 points equal a
factor of ten in population, so a better match wins unless the other place is far better known:
"rom" means Rome, not the French village of Rom.
"""

import math
import re
from collections.abc import Iterable, Mapping
from typing import NamedTuple

from dryline.geocoding.normalization import split_words


class MatchBonus(NamedTuple):
    """Points for a query that equals a key, and for one that is a prefix of the key."""

    exact: int
    prefix: int


class NameKind(NamedTuple):
    """Bonuses for a whole name and for one word of it. Without `word`, no words are indexed."""

    whole: MatchBonus
    word: MatchBonus | None


PRIMARY_NAME = NameKind(whole=MatchBonus(400, 0), word=MatchBonus(30, -250))
TRANSLATION = NameKind(whole=MatchBonus(330, -120), word=MatchBonus(-120, -300))
OTHER_NAME = NameKind(whole=MatchBonus(100, -250), word=None)

# For a query that is a name followed by further words, such as a region or country.
COMPLETE_QUALIFIER_BONUS = 0
PARTIAL_QUALIFIER_BONUS = -350

# Above that of the largest city, so that a road precedes every place that matches equally well.
ROAD_PROMINENCE = 740
# GeoNames gives 0 for an unknown population.
MIN_POPULATION = 100

_UMLAUT_DIGRAPHS = str.maketrans({"ä": "ae", "ö": "oe", "ü": "ue"})
_SAINT_PATTERN = re.compile(r"\b(?:st|saint|sankt)\b")


def compute_prominence(population: int) -> int:
    return round(100 * math.log10(max(population, MIN_POPULATION)))


def build_search_keys(names_by_kind: Mapping[NameKind, Iterable[str]]) -> dict[str, MatchBonus]:
    """Return each key under which a place is found, with the highest bonus that applies to it."""
    bonuses: dict[str, MatchBonus] = {}

    def add_key(key: str, bonus: MatchBonus) -> None:
        bonuses[key] = max(bonus, bonuses.get(key, bonus))

    for kind, names in names_by_kind.items():
        for spelling in _list_spellings(names):
            words = split_words(spelling)
            add_key("".join(words), kind.whole)
            if kind.word and len(words) > 1:
                for word in words:
                    add_key(word, kind.word)
    return bonuses


def _list_spellings(names: Iterable[str]) -> set[str]:
    """Return `names` with their variants: "fuessen" for Füssen, "sankt moritz" for St Moritz."""
    spellings = {name.lower() for name in names if name}
    spellings |= {name.translate(_UMLAUT_DIGRAPHS) for name in spellings if not name.isascii()}
    return spellings | {
        _SAINT_PATTERN.sub(title, name)
        for name in filter(_SAINT_PATTERN.search, spellings)
        for title in ("st", "saint", "sankt")
    }
