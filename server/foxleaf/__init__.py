"""The Foxleaf server's application factory."""

from apiflask import APIFlask
from werkzeug.middleware.proxy_fix import ProxyFix

from foxleaf import health
from foxleaf.auth import models as auth_models
from foxleaf.catalogue import routes as catalogue_routes
from foxleaf.config import Settings, build_flask_config, load_settings
from foxleaf.errors import register_error_handlers
from foxleaf.extensions import init_extensions
from foxleaf.media import models as media_models
from foxleaf.openapi import configure_openapi
from foxleaf.shares import models as share_models

__all__ = ["auth_models", "create_app", "media_models", "share_models"]

BLUEPRINTS = (health.blueprint, catalogue_routes.blueprint)


def create_app(settings: Settings | None = None) -> APIFlask:
    """Build the application from `settings`, or from the environment when it is None."""
    settings = settings or load_settings()
    # docs_path is None because the documentation page loads scripts from a CDN.
    app = APIFlask(__name__, title="Foxleaf API", version="1.0.0", docs_path=None)
    app.config.from_mapping(build_flask_config(settings))

    init_extensions(app, settings)
    register_error_handlers(app)
    configure_openapi(app)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)

    # Outermost middleware, so that Socket.IO connections also get the client's address.
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0
    )
    return app
