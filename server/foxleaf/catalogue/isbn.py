"""ISBN parsing."""

import re

from stdnum import isbn

# The check digit of an ISBN-13 is not verified: books are printed with wrong ones.
_ISBN13_PATTERN = re.compile(r"97[89][0-9]{10}")
_LABEL_PATTERN = re.compile(r"^\s*isbn(-?1[03]\b)?:?", re.IGNORECASE)


def parse_isbn13(text: str) -> str | None:
    """Return the 13 digits of an ISBN-10 or ISBN-13, or None if `text` is neither."""
    if _ISBN13_PATTERN.fullmatch(text):
        return text
    digits = isbn.compact(_LABEL_PATTERN.sub("", text))
    if len(digits) == 10 and isbn.is_valid(digits):
        return isbn.to_isbn13(digits)
    return digits if _ISBN13_PATTERN.fullmatch(digits) else None


def require_isbn13(text: str) -> str:
    isbn13 = parse_isbn13(text)
    if isbn13 is None:
        raise ValueError(f"{text!r} is not an ISBN-10, or 13 digits starting with 978 or 979")
    return isbn13
