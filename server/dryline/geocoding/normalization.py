"""Text normalization, applied alike to indexed names and to queries."""

import re
import unicodedata
from collections.abc import Iterable, Iterator
from itertools import product

from text_unidecode import unidecode  # type: ignore[import-untyped]  # It ships no type stubs.

# Okina and similar modifier letters count as letters in Unicode, but are typed as apostrophes.
_WORD_PATTERN = re.compile(r"[^\W_\u02b0-\u02ff]+")
_EXTENDED_LATIN_PATTERN = re.compile(r"[\u00df-\u02af]")
_UMLAUT_DIGRAPHS = str.maketrans({"ä": "ae", "ö": "oe", "ü": "ue"})
_SYNONYM_GROUPS = (("st", "saint", "sankt"), ("mt", "mount"), ("ft", "fort"))
_SYNONYMS_BY_WORD = {word: group for group in _SYNONYM_GROUPS for word in group}


def split_words(text: str) -> list[str]:
    """Return the words of `text` in lower case, without accents, punctuation or symbols.

    Latin letters without a decomposition (ø, ł, đ) become ASCII. Other scripts are not
    transliterated, because the results would collide with unrelated Latin names.
    """
    if not text.isascii():
        decomposed = unicodedata.normalize("NFKD", text).casefold()
        unaccented = "".join(
            character for character in decomposed if unicodedata.category(character)[0] != "M"
        )
        text = _EXTENDED_LATIN_PATTERN.sub(lambda match: unidecode(match[0]), unaccented)
    return _WORD_PATTERN.findall(text.lower())


def list_spellings(name: str) -> Iterator[tuple[str, ...]]:
    """Yield the words of each way to type `name`: "fuessen" for Füssen, "sankt" for "St"."""
    for spelling in {name.lower(), name.lower().translate(_UMLAUT_DIGRAPHS)}:
        yield from product(*[_SYNONYMS_BY_WORD.get(word, [word]) for word in split_words(spelling)])


def collect_words(names: Iterable[str]) -> frozenset[str]:
    """Return the words of every spelling of `names`."""
    return frozenset(word for name in names for words in list_spellings(name) for word in words)
