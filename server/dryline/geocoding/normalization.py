"""Text normalization, applied alike to indexed names and to queries."""

import re
import unicodedata

from text_unidecode import unidecode  # type: ignore[import-untyped]  # It ships no type stubs.

# Okina and similar modifier letters count as letters in Unicode, but are typed as apostrophes.
_WORD_PATTERN = re.compile(r"[^\W_\u02b0-\u02ff]+")
_EXTENDED_LATIN_PATTERN = re.compile(r"[\u00df-\u02af]")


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
