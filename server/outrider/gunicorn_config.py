"""Production settings: `gunicorn -c python:outrider.gunicorn_config outrider.wsgi:app`."""

import os

from gunicorn.workers.base import Worker

bind = f"{os.environ.get('HOST', '127.0.0.1')}:{os.environ.get('PORT', '8000')}"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
worker_class = "gevent"
# Every riding phone holds one WebSocket, and gunicorn's default is 1,000 per worker.
worker_connections = 10_000
# An app loaded before gevent patches the standard library makes psycopg block every request.
preload_app = False
# Open WebSockets hold a stop for this long. Their clients reconnect and retry.
graceful_timeout = 3
# The control socket would be written to the home directory.
control_socket_disable = True
# An access log would hold share tokens and the coordinates of map requests.
accesslog = None


def post_worker_init(worker: Worker) -> None:
    """Load the place data and the templates, which would otherwise delay the first incident."""
    # Imported here: at the top, the master would import the app before gevent's patching.
    from outrider.places.coverage import is_covered
    from outrider.places.reverse import describe_position

    is_covered(0, 0)
    with worker.wsgi.app_context():
        describe_position(0, 0)
    templates = worker.wsgi.jinja_env
    for name in templates.list_templates():
        templates.get_template(name)
