"""The production entry point, for gunicorn and the `flask` command."""

from outrider.app import create_app
from outrider.config import load_settings
from outrider.logs import configure_logging

settings = load_settings()
configure_logging(settings.log_level)
app = create_app(settings)
