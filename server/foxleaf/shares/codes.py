"""Share codes."""

import re
import secrets

# Omits the look-alike characters 0, O, 1, I and L.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 8
CODE_PATTERN = f"^[{CODE_ALPHABET}]{{{CODE_LENGTH}}}$"


def generate_share_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def parse_share_code(text: str) -> str | None:
    """Return the code in `text`, ignoring case, spaces and hyphens, or None if it is malformed."""
    code = text.upper().replace(" ", "").replace("-", "")
    return code if re.fullmatch(CODE_PATTERN, code) else None
