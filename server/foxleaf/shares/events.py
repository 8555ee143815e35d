"""Socket.IO events that tell open viewers of a change. Each share code is a room."""

from flask import Flask, current_app
from flask_limiter import RateLimitExceeded
from flask_socketio import SocketIO, join_room
from gevent.monkey import is_module_patched
from socketio import RedisManager
from socketio.exceptions import ConnectionRefusedError

from foxleaf.config import REDIS_TIMEOUT_OPTIONS, Settings
from foxleaf.errors import DATABASE_OUTAGE_ERRORS, ApiError, log_database_outage
from foxleaf.shares.lookup import get_stored_snapshot

# A client sends only its handshake and heartbeats.
MAX_MESSAGE_BYTES = 4096


def subscribe_viewer(auth: object = None) -> None:
    """Join the room of `auth["code"]`, or refuse the connection with an API error code."""
    code = str(auth.get("code")) if isinstance(auth, dict) else ""
    try:
        join_room(get_stored_snapshot(code).code)
    except ApiError as error:
        raise ConnectionRefusedError(error.code) from error
    except RateLimitExceeded as error:
        raise ConnectionRefusedError("rate_limited") from error
    except DATABASE_OUTAGE_ERRORS as error:
        log_database_outage(error)
        raise ConnectionRefusedError("service_unavailable") from error


def get_socketio() -> SocketIO:
    socketio: SocketIO = current_app.extensions["socketio"]
    return socketio


def emit_share_updated(code: str) -> None:
    get_socketio().emit("share_updated", {"code": code}, to=code)


def emit_share_revoked(code: str) -> None:
    get_socketio().emit("share_revoked", {"code": code}, to=code)


def init_socketio(app: Flask, settings: Settings) -> None:
    socketio = SocketIO(  # type: ignore[call-arg]  # The stubs omit the transports option.
        app,
        # gunicorn's gevent worker patches the socket module; Celery, the CLI and pytest do not.
        async_mode="gevent" if is_module_patched("socket") else "threading",
        client_manager=RedisManager(
            settings.redis_url,
            channel=f"{settings.redis_key_prefix}:share-events",
            redis_options=REDIS_TIMEOUT_OPTIONS,
        ),
        # Long polling would need sticky sessions across workers.
        transports=["websocket"],
        # Phones send an Origin of their own making. No cookie is used, so any origin is safe.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_MESSAGE_BYTES,
    )
    socketio.on_event("connect", subscribe_viewer)
