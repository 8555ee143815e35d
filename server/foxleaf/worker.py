"""Entry point of the Celery worker: `celery --app foxleaf.worker worker`."""

from celery import Celery

from foxleaf import create_app

celery: Celery = create_app().extensions["celery"]
