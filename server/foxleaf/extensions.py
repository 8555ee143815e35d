"""Flask extension instances and their initialisation."""

from datetime import datetime
from pathlib import Path

from flask import Flask, request
from flask_cors import CORS
from flask_jwt_extended import JWTManager
from flask_limiter import Limiter
from flask_mail import Mail
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, registry

from foxleaf.client_address import get_client_key
from foxleaf.config import Settings

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
CONSTRAINT_NAMING_CONVENTION = {
    "ix": "ix_%(column_0_label)s",
    "uq": "uq_%(table_name)s_%(column_0_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "pk": "pk_%(table_name)s",
}


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=CONSTRAINT_NAMING_CONVENTION),
        type_annotation_map={str: Text, datetime: DateTime(timezone=True)},
    )


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})
jwt = JWTManager()
# Flask-Limiter exempts a request without an identifier, and a Socket.IO request has no endpoint.
limiter = Limiter(get_client_key, request_identifier=lambda: request.endpoint or "socket")
mail = Mail()
migrate = Migrate()


def init_extensions(app: Flask, settings: Settings) -> None:
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    jwt.init_app(app)
    limiter.init_app(app)
    mail.init_app(app)
    if settings.cors_origins:
        CORS(app, origins=settings.cors_origins, expose_headers=["ETag", "Retry-After"])
