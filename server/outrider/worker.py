"""The Celery entry point.

celery -A outrider.worker worker
celery -A outrider.worker beat --schedule PATH
"""

import logging

from celery import Celery

from outrider.wsgi import app as flask_app

celery: Celery = flask_app.extensions["celery"]

# At INFO, Celery logs three lines for each run of the one-second job.
logging.getLogger("celery").setLevel(logging.WARNING)
