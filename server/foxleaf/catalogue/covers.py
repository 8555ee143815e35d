"""Cover image URLs."""

from foxleaf.catalogue.search.candidates import Candidate


def build_cover_url(work: Candidate, template: str | None) -> str | None:
    """Return the work's own cover URL, or else `template` if the work has the values it names."""
    if work.cover_url or not template:
        return work.cover_url
    url = template
    for placeholder, value in (("{isbn13}", work.isbn13), ("{cover_id}", work.cover_id)):
        if placeholder in template and value is None:
            return None
        url = url.replace(placeholder, str(value))
    return url
