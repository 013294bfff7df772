"""The normalized forms of a name. Indexing and queries use the same functions."""

import re

from anyascii import anyascii
from text_to_num import alpha2digit

ARTICLE = re.compile(r"^(?:the|an?) (?=.)")
TRAILING_ARTICLE = re.compile(r"^(.+), *(the|an?)$")
SEPARATOR = re.compile(r"[^a-z0-9]+|(?<=[a-z])(?=\d)")
# A dollar sign that touches a letter stands for one, as in "Vega$".
DOLLAR_AS_LETTER = re.compile(r"(?<=[a-z])\$|\$(?=[a-z])")
INSTALLMENT_WORD = re.compile(r" (?:part|pt|chapter|episode|volume|vol)(?= \d)")
ROMAN_UNITS = ["", "i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix"]
ROMAN_NUMERALS = {
    "x" * (value // 10) + ROMAN_UNITS[value % 10]: str(value) for value in range(1, 30)
}

SOUND_SPELLINGS = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        (r"ph", "f"),
        (r"(?<=[aeiou])gh|(?<=w)h|\bk(?=n)|\bw(?=r)|(?<=\w[^aeiou ])e\b", ""),
        (r"c(?=[eiy])|z", "s"),
        (r"c(?!h)|q", "k"),
        (r"[aeiouy]+w?", "a"),
        (r" ", ""),
        (r"([a-z])\1+", r"\1"),
    ]
]


def normalize_title(name: str) -> str:
    """Return lower-case ASCII words, or the symbols themselves for a name such as "$"."""
    text = anyascii(name).lower().strip()
    text = TRAILING_ARTICLE.sub(r"\2 \1", text)
    text = DOLLAR_AS_LETTER.sub("s", text.replace("&", " and ").replace("'", ""))
    return SEPARATOR.sub(" ", text).strip() or " ".join(name.split())


def normalize_numbers(normalized_name: str) -> str:
    """Write number words and Roman numerals as digits: "rocky part ii" becomes "rocky 2"."""
    # A leading "i", "v" or "x" is nearly always a word or a letter.
    first_word, *other_words = alpha2digit(normalized_name, "en", threshold=0).split(" ")
    words = [first_word, *(ROMAN_NUMERALS.get(word, word) for word in other_words)]
    return INSTALLMENT_WORD.sub("", " ".join(words))


def has_article(normalized_name: str) -> bool:
    return ARTICLE.match(normalized_name) is not None


def remove_article(normalized_name: str) -> str:
    return ARTICLE.sub("", normalized_name)


def get_letter_key(normalized_name: str) -> str:
    """Return the name without its article and spaces, which people omit or add freely."""
    return remove_article(normalized_name).replace(" ", "")


def get_sound_key(normalized_name: str) -> str:
    """Return a rough English pronunciation, which most misspellings preserve."""
    key = remove_article(normalized_name)
    for pattern, replacement in SOUND_SPELLINGS:
        key = pattern.sub(replacement, key)
    return key


def get_word_key(normalized_name: str) -> str:
    """Return the name without its article, with a space on both sides of each word."""
    return f" {remove_article(normalized_name)} "


def get_trigrams(key: str) -> list[str]:
    return [key[start : start + 3] for start in range(len(key) - 2)]


def get_word_trigrams(normalized_name: str) -> list[str]:
    return get_trigrams(get_word_key(normalized_name))


def get_sound_trigrams(normalized_name: str) -> list[str]:
    """The padding gives the first and last sounds trigrams of their own."""
    return get_trigrams(f"  {get_sound_key(normalized_name)}  ")
