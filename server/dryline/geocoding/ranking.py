"""The search keys of a place and their scores.

A score is the place's prominence plus a bonus for the quality of the match. 100 points equal a
factor of ten in population, so a better match wins unless the other place is far better known:
"rom" means Rome, not the French village of Rom.
"""

import math
from collections.abc import Iterable, Iterator, Mapping
from itertools import combinations
from typing import NamedTuple

from dryline.geocoding.normalization import list_spellings

Match = tuple[int, int]
"""A place ID and its score."""


class MatchBonus(NamedTuple):
    """Points for a query that equals a key, and for one that is a prefix of the key."""

    exact: int
    prefix: int


class NameKind(NamedTuple):
    """Bonuses for a whole name, and for consecutive words of it if those are indexed."""

    whole: MatchBonus
    phrase: MatchBonus | None


# The exact bonus lifts the smallest city above any translation of the largest: "puno" is not Pune.
ROAD_OR_CITY_NAME = NameKind(whole=MatchBonus(650, 0), phrase=MatchBonus(40, -250))
TOWN_NAME = NameKind(whole=MatchBonus(450, 0), phrase=MatchBonus(40, -250))
# An alias can be a town on the road, which "queenstown" should not rank below the road.
ROAD_ALIAS = NameKind(whole=MatchBonus(60, -120), phrase=MatchBonus(-120, -300))
CITY_TRANSLATION = NameKind(whole=MatchBonus(380, -150), phrase=MatchBonus(-200, -350))
# A smaller place's translations are mostly dialect forms: "lech" means Lech, not Lecco.
TOWN_TRANSLATION = NameKind(whole=MatchBonus(200, -200), phrase=None)
OTHER_NAME = NameKind(whole=MatchBonus(100, -300), phrase=None)
MIN_CITY_POPULATION = 50_000

# A qualifier is a word after the name. In "milan mi", it equals Michigan's code but is only the
# start of a keyword of Milan in Italy.
PARTIAL_QUALIFIER_PENALTY = 600

# Above that of the largest city, so that a road precedes every place that matches equally well.
ROAD_PROMINENCE = 740
# For a road named with other generic words. Just below the smallest settlement's exact name.
ROAD_VARIANT_SCORE = 640
# GeoNames gives 0 for an unknown population.
MIN_POPULATION = 100
# Excludes particles such as "de" and "la".
MIN_PHRASE_LENGTH = 3


def compute_prominence(population: int) -> int:
    return round(100 * math.log10(max(population, MIN_POPULATION)))


def build_search_keys(names_by_kind: Mapping[NameKind, Iterable[str]]) -> dict[str, MatchBonus]:
    """Return each key under which a place is found, with the highest bonus that applies to it."""
    bonuses: dict[str, MatchBonus] = {}
    for kind, names in names_by_kind.items():
        for name in filter(None, names):
            for key, bonus in _list_keys(name, kind):
                bonuses[key] = max(bonus, bonuses.get(key, bonus))
    return bonuses


def _list_keys(name: str, kind: NameKind) -> Iterator[tuple[str, MatchBonus]]:
    for words in list_spellings(name):
        yield " ".join(words), kind.whole
        if kind.phrase and len(words) > 1:
            # Without spaces, for "stilfserjoch".
            yield "".join(words), kind.phrase
            for start, end in combinations(range(len(words) + 1), 2):
                phrase = " ".join(words[start:end])
                if len(phrase) >= MIN_PHRASE_LENGTH:
                    yield phrase, kind.phrase
