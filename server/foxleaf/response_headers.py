"""The privacy headers of every response, and the security policy of web pages."""

from flask import Response

# Share and image URLs are secrets, so they must reach no search index and no Referer header.
PRIVACY_HEADERS = {
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow",
}
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; "
    "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
)


def add_privacy_headers(response: Response) -> Response:
    response.headers.extend(PRIVACY_HEADERS)
    response.headers.setdefault("Cache-Control", "no-store")
    return response


def add_content_security_policy(response: Response) -> Response:
    response.headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    return response
