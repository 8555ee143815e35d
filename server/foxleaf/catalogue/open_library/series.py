"""Reads a series name and volume number from Open Library's free-text series field."""

import re
from collections import Counter
from collections.abc import Sequence
from itertools import zip_longest
from typing import NamedTuple

from foxleaf.catalogue.terms import build_series_term

# A series that fewer of a work's editions name is usually one publisher's numbered collection.
MIN_EDITION_SHARE = 0.1

_NUMBER = (
    r"[(\[#]?(?:(?:book|bk|volume|vol|v|number|no|part|tome|band)[.\s#]{0,3})?"
    r"(?P<number>[0-9]{1,3}(?:\.[0-9])?)[\s.)\]]*"
)
_NUMBER_PATTERN = re.compile(_NUMBER, re.IGNORECASE)
_VOLUME_PATTERN = re.compile(rf"(?P<name>\D{{2,100}}?)[\s,;:.(-]{{1,6}}{_NUMBER}", re.IGNORECASE)


class SeriesVolume(NamedTuple):
    name: str
    number: float


def parse_series_volume(entries: Sequence[str]) -> SeriesVolume | None:
    """Parse "Discworld (5)" or ["Discworld ;", "5"]. An unnumbered entry is mostly an imprint."""
    for entry, next_entry in zip_longest(entries, entries[1:], fillvalue=""):
        text = f"{entry} {next_entry}" if _NUMBER_PATTERN.fullmatch(next_entry) else entry
        match = _VOLUME_PATTERN.fullmatch(text)
        if match and not _NUMBER_PATTERN.fullmatch(entry):
            return SeriesVolume(match["name"].strip(), float(match["number"]))
    return None


def choose_series_volume(edition_volumes: Sequence[SeriesVolume | None]) -> SeriesVolume | None:
    """Return the volume that most editions state, given one item per edition."""
    volumes = [volume for volume in edition_volumes if volume]
    if not volumes:
        return None
    keys = [(build_series_term(volume.name), volume.number) for volume in volumes]
    key, edition_count = Counter(keys).most_common(1)[0]
    if edition_count < MIN_EDITION_SHARE * len(edition_volumes):
        return None
    return volumes[keys.index(key)]
