"""The Foxleaf server's application factory."""

from apiflask import APIFlask
from werkzeug.middleware.proxy_fix import ProxyFix

from foxleaf import health, privacy_page
from foxleaf.auth import routes as auth_routes
from foxleaf.catalogue import routes as catalogue_routes
from foxleaf.config import Settings, build_flask_config, load_settings
from foxleaf.errors import register_error_handlers
from foxleaf.extensions import init_extensions
from foxleaf.json_provider import StrictJsonProvider
from foxleaf.media import routes as media_routes
from foxleaf.openapi import configure_openapi
from foxleaf.read_pool import init_read_pool
from foxleaf.request_body import SizeLimitedRequest
from foxleaf.response_headers import add_privacy_headers
from foxleaf.shares import page as share_page
from foxleaf.shares import routes as share_routes
from foxleaf.shares.events import init_socketio
from foxleaf.task_queue import init_celery

BLUEPRINTS = (
    health.blueprint,
    auth_routes.blueprint,
    catalogue_routes.blueprint,
    share_routes.blueprint,
    share_page.blueprint,
    media_routes.blueprint,
    privacy_page.blueprint,
)


def create_app(settings: Settings | None = None) -> APIFlask:
    """Build the application from `settings`, or from the environment when it is None."""
    settings = settings or load_settings()
    # docs_path is None because the documentation page loads scripts from a CDN.
    app = APIFlask(__name__, title="Foxleaf API", version="1.1.0", docs_path=None)
    app.config.from_mapping(build_flask_config(settings))
    app.json = StrictJsonProvider(app)
    app.request_class = SizeLimitedRequest

    init_extensions(app, settings)
    init_read_pool(app)
    init_celery(app, settings)
    init_socketio(app, settings)
    register_error_handlers(app)
    configure_openapi(app)
    app.after_request(add_privacy_headers)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)

    # Outermost middleware, so that Socket.IO connections also get the client's address.
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0
    )
    return app
