"""The application factory."""

from importlib.metadata import version
from pathlib import Path

from apiflask import APIFlask
from flask import request
from flask_migrate import Migrate
from flask_wtf import CSRFProtect
from werkzeug.middleware.proxy_fix import ProxyFix

from outrider.auth.views import blueprint as auth_blueprint
from outrider.community.views import blueprint as community_blueprint
from outrider.config import SETTINGS_EXTENSION, Settings
from outrider.console.setup import init_console
from outrider.contacts.views import blueprint as contacts_blueprint
from outrider.database import db
from outrider.error_handlers import init_error_handlers
from outrider.geodata.cli import geodata
from outrider.geodata.region import init_region
from outrider.health.views import blueprint as health_blueprint
from outrider.http_headers import init_http_headers
from outrider.incidents.views import blueprint as incidents_blueprint
from outrider.jobs import init_jobs
from outrider.json_provider import JsonProvider
from outrider.live.setup import init_live_events
from outrider.logs import init_request_log
from outrider.mail import init_mail
from outrider.openapi import init_openapi
from outrider.places.views import blueprint as places_blueprint
from outrider.rate_limits import init_rate_limits
from outrider.riders.views import blueprint as riders_blueprint
from outrider.routing.views import blueprint as routing_blueprint
from outrider.sharing.views import blueprint as sharing_blueprint
from outrider.support.views import blueprint as support_blueprint
from outrider.tiles.views import blueprint as tiles_blueprint
from outrider.trips.views import blueprint as trips_blueprint

MAX_BODY_BYTES = 256 * 1024
MIGRATIONS_DIRECTORY = Path(__file__).parent / "migrations"
# None of these reads a cookie, so none needs CSRF protection.
API_BLUEPRINTS = (
    health_blueprint,
    auth_blueprint,
    riders_blueprint,
    contacts_blueprint,
    support_blueprint,
    trips_blueprint,
    sharing_blueprint,
    incidents_blueprint,
    community_blueprint,
    places_blueprint,
    routing_blueprint,
    tiles_blueprint,
)


def create_app(settings: Settings) -> APIFlask:
    # APIFlask's docs page would load scripts from a CDN.
    app = APIFlask("outrider", title="Outrider", version=version("outrider"), docs_path=None)
    app.extensions[SETTINGS_EXTENSION] = settings
    app.config.update(SECRET_KEY=settings.secret_key, MAX_CONTENT_LENGTH=MAX_BODY_BYTES)
    app.json = JsonProvider(app)

    init_request_log(app)
    app.before_request(buffer_request_body)
    init_http_headers(app)
    init_error_handlers(app)
    init_openapi(app)
    init_database(app, settings)
    init_mail(app, settings)
    init_rate_limits(app, settings)
    init_blueprints(app)
    with app.app_context():
        init_region(app)
        init_console(app)
        init_jobs(app)
        init_live_events(app)
    app.cli.add_command(geodata)

    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app


def buffer_request_body() -> None:
    """Read the body before the first query, so that a slow link holds no database connection."""
    request.get_data()


def init_database(app: APIFlask, settings: Settings) -> None:
    app.config.update(
        SQLALCHEMY_DATABASE_URI=settings.database_url,
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_size": settings.database_pool_size,
            "max_overflow": 0,
            "pool_timeout": 10,
            "pool_pre_ping": True,
            "hide_parameters": True,
            "connect_args": {
                "connect_timeout": 3,
                "tcp_user_timeout": 10_000,
                "options": "-c timezone=UTC",
            },
        },
    )
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))


def init_blueprints(app: APIFlask) -> None:
    # A token that expired after an hour would break Dispatch on a console left open.
    app.config["WTF_CSRF_TIME_LIMIT"] = None
    csrf = CSRFProtect(app)
    for blueprint in API_BLUEPRINTS:
        csrf.exempt(blueprint)
        app.register_blueprint(blueprint)
