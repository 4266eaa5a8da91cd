from flask import Flask

from outrider.config import get_settings
from outrider.console import api_views, auth_views, page_views
from outrider.console.cli import operators_group
from outrider.console.formatting import TEMPLATE_FILTERS
from outrider.console.schemas import MAX_NOTE_LENGTH
from outrider.incidents.models import MAX_CALL_ATTEMPTS
from outrider.incidents.movement import MOVEMENT_RADIUS_M
from outrider.incidents.schemas import UNKNOWN_ACCURACY_M


def init_console(app: Flask) -> None:
    is_https = get_settings().public_url.startswith("https:")
    app.config.update(
        SESSION_COOKIE_NAME="outrider_console",
        SESSION_COOKIE_HTTPONLY=True,
        SESSION_COOKIE_SAMESITE="Lax",
        SESSION_COOKIE_SECURE=is_https,
    )
    app.jinja_env.globals.update(
        MAX_CALL_ATTEMPTS=MAX_CALL_ATTEMPTS,
        MAX_NOTE_LENGTH=MAX_NOTE_LENGTH,
        MOVEMENT_RADIUS_M=MOVEMENT_RADIUS_M,
        UNKNOWN_ACCURACY_M=UNKNOWN_ACCURACY_M,
    )
    for template_filter in TEMPLATE_FILTERS:
        app.add_template_filter(template_filter)
    for views in (auth_views, page_views, api_views):
        app.register_blueprint(views.blueprint)
    app.cli.add_command(operators_group)
