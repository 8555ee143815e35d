"""Text normalisation, shared by the index and by queries."""

import re
import unicodedata
from collections.abc import Sequence

# Both limits keep values below PostgreSQL's 2 KB limit for a lexeme or an index entry.
MAX_WORD_LENGTH = 100
MAX_KEY_LENGTH = 200
# Typos are not corrected in a longer word.
MAX_DICTIONARY_WORD_LENGTH = 30

ARTICLES = frozenset({"a", "an", "the"})

# Apostrophes join a word; the letters are those that NFKD does not decompose.
_REPLACEMENTS = {
    "&": " and ",
    "æ": "ae",
    "œ": "oe",
    "ø": "o",
    "ł": "l",
    "đ": "d",
    "ð": "d",
    "þ": "th",
    "ı": "i",
} | dict.fromkeys("'’‘ʼʻʹ`", "")
# Several times faster than str.translate on text with nothing to replace.
_REPLACED_CHARACTER_PATTERN = re.compile(f"[{''.join(_REPLACEMENTS)}]")
_MARK_AND_FORMAT_CATEGORIES = frozenset({"Mn", "Mc", "Me", "Cf"})

# Thai, Lao, Myanmar, Khmer, kana and Han are written without spaces: each letter is a word.
_UNSPACED = r"\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff"
_WORD_PATTERN = re.compile(rf"[^\W\d_{_UNSPACED}]+|\d+|[^\W_]")


def normalize_text(text: str) -> str:
    """Return `text` in lower case, without accents or apostrophes."""
    if not text.isascii():
        text = "".join(
            character
            for character in unicodedata.normalize("NFKD", text)
            if unicodedata.category(character) not in _MARK_AND_FORMAT_CATEGORIES
        )
    return _REPLACED_CHARACTER_PATTERN.sub(lambda match: _REPLACEMENTS[match[0]], text.casefold())


def split_words(text: str) -> list[str]:
    """Return the normalised words of `text`. Digits are a word of their own: "catch", "22"."""
    words = _WORD_PATTERN.findall(normalize_text(text))
    return [word[:MAX_WORD_LENGTH] for word in words]


def join_key(words: Sequence[str]) -> str:
    """Join `words` without spaces, so that "J. K. Rowling" and "JK Rowling" are equal."""
    return "".join(words)[:MAX_KEY_LENGTH]


def join_title_key(words: Sequence[str]) -> str:
    """Join the `words` of a title or series name, without the leading article."""
    has_article = len(words) > 1 and words[0] in ARTICLES
    return join_key(words[1:] if has_article else words)


def remove_subtitle(title: str) -> str:
    return title.partition(": ")[0].partition(" (")[0]
