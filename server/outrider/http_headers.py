"""Security and CORS headers. A header that a view has set is kept."""

from flask import Flask, Response, request

from outrider.config import get_settings


def init_http_headers(app: Flask) -> None:
    app.after_request(add_security_headers)
    app.after_request(add_cors_headers)


def add_security_headers(response: Response) -> Response:
    public_url = get_settings().public_url
    # Older Safari versions do not match WebSocket URLs against 'self'.
    socket_url = public_url.replace("http", "ws", 1)
    headers = {
        "Content-Security-Policy": (
            f"default-src 'self'; connect-src 'self' {socket_url}; img-src 'self' data:; "
            "base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
        ),
        "Cache-Control": "no-store",
        # Not "no-referrer": over HTTPS, Flask-WTF checks the referrer of the console's forms.
        "Referrer-Policy": "same-origin",
        "X-Content-Type-Options": "nosniff",
        "X-Robots-Tag": "noindex, nofollow",
    }
    if public_url.startswith("https:"):
        headers["Strict-Transport-Security"] = "max-age=31536000"
    for name, value in headers.items():
        response.headers.setdefault(name, value)
    return response


def add_cors_headers(response: Response) -> Response:
    """Let `extra_origins` call the API with a bearer token. Cookies are not allowed."""
    extra_origins = get_settings().extra_origins
    if extra_origins:
        response.vary.add("Origin")
    if request.origin in extra_origins:
        response.access_control_allow_origin = request.origin
        if request.method == "OPTIONS":
            response.headers["Access-Control-Allow-Headers"] = "Authorization, Content-Type"
            response.headers["Access-Control-Allow-Methods"] = "GET, POST, PUT, PATCH, DELETE"
            response.access_control_max_age = 7200
    return response
