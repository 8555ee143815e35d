"""Celery configuration."""

from celery import Celery, Task
from flask import Flask

from foxleaf.config import REDIS_TIMEOUT_OPTIONS, Settings

CLEANUP_INTERVAL_SECONDS = 3600


def init_celery(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in its stubs.
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            **REDIS_TIMEOUT_OPTIONS,
        },
        # None means no limit: the worker outlasts a Redis outage of any length.
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_enable_remote_control=False,
        beat_schedule={
            "delete-expired-rows": {
                "task": "foxleaf.auth.tasks.delete_expired_rows",
                "schedule": CLEANUP_INTERVAL_SECONDS,
            }
        },
    )
    celery.set_default()
    app.extensions["celery"] = celery
