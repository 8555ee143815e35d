"""Reads a series name and volume number from Open Library's free-text series field."""

import re
from collections import Counter
from collections.abc import Sequence
from typing import NamedTuple

from foxleaf.catalogue.terms import build_series_term

# A series that fewer of a work's editions name is usually one publisher's numbered collection.
MIN_EDITION_SHARE = 0.1

_VOLUME_PATTERN = re.compile(
    r"(?P<name>\D{2,100}?)[\s,;:.(\[#-]{1,6}"
    r"(?:(?:book|bk|volume|vol|v|number|no|part|tome|band)[.\s#]{0,3})?"
    r"(?P<number>[0-9]{1,3}(?:\.[0-9])?)[\s.)\]]*",
    re.IGNORECASE,
)


class SeriesVolume(NamedTuple):
    name: str
    number: float


def parse_series_volume(entries: Sequence[str]) -> SeriesVolume | None:
    """Parse "Discworld (5)" or ["Discworld ;", "5"]. An unnumbered entry is mostly an imprint."""
    for text in (" ".join(entries[:2]), *entries):
        if match := _VOLUME_PATTERN.fullmatch(text):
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
