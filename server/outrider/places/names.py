"""Reduces names and queries to the same search words."""

import re
import unicodedata

from outrider.places.osm import Tags

_ALTERNATE_NAME_KEYS = (
    *("alt_name", "short_name", "official_name", "int_name", "loc_name"),
    *(f"name:{language}" for language in ("en", "fr", "de", "it", "es", "ca", "pt", "nl", "lb")),
)
# Letters that Unicode does not decompose.
_LETTER_REPLACEMENTS = str.maketrans({"œ": "oe", "æ": "ae", "ø": "o", "ł": "l", "đ": "d"})
# How a name is typed without umlauts or apostrophes: "Koeln", "Cap dAil".
_KEYBOARD_SPELLINGS = str.maketrans(
    {"ä": "ae", "ö": "oe", "ü": "ue", "Ä": "Ae", "Ö": "Oe", "Ü": "Ue", "'": "", "’": ""}
)
_ABBREVIATIONS = {
    **dict.fromkeys(["saint", "sainte", "ste", "sankt", "sint"], "st"),
    **dict.fromkeys(["avenue", "avenida", "avinguda", "ave", "avda"], "av"),
    **dict.fromkeys(["boulevard", "blvd", "bld", "bvd"], "bd"),
    **dict.fromkeys(["mont", "mount", "monte"], "mt"),
    "route": "rte",
    "santa": "sta",
}
_COMBINING_MARKS = re.compile("[\u0300-\u036f]")
_WORD = re.compile(r"\d+|[^\W\d_]+")


def split_words(text: str) -> list[str]:
    """Return runs of letters and runs of digits, without case or accents: "D2564" has two."""
    if text.isascii():
        return _WORD.findall(text.lower())
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    return _WORD.findall(_COMBINING_MARKS.sub("", decomposed).translate(_LETTER_REPLACEMENTS))


def normalize_name(text: str) -> str:
    return " ".join(split_words(text))


def get_name(tags: Tags, key: str = "name") -> str:
    """Return the tag's value on one line, or an empty string."""
    return " ".join((tags.get(key) or "").split())


def get_road_number(tags: Tags) -> str:
    return get_name(tags, "ref").partition(";")[0].strip()


def get_alternate_names(tags: Tags) -> list[str]:
    return [name for key in _ALTERNATE_NAME_KEYS for name in get_name(tags, key).split(";") if name]


def abbreviate_words(words: list[str]) -> list[str]:
    """Map each spelling of a commonly abbreviated word to the same short form."""
    return [_ABBREVIATIONS.get(word, word) for word in words]


def list_search_names(names: list[str]) -> list[str]:
    """Return `names` normalised, the first one first, with their abbreviated spellings."""
    spellings = [names[0], names[0].translate(_KEYBOARD_SPELLINGS), *names[1:]]
    word_lists = [split_words(name) for name in dict.fromkeys(spellings)]
    word_lists += map(abbreviate_words, word_lists.copy())
    return list(dict.fromkeys(" ".join(words) for words in word_lists))
