"""The health check."""

from typing import Literal

from apiflask import APIBlueprint
from flask import current_app
from redis import Redis, RedisError
from sqlalchemy import select

from foxleaf.config import REDIS_TIMEOUT_OPTIONS, get_settings
from foxleaf.errors import ApiError
from foxleaf.extensions import db
from foxleaf.schemas import ApiModel

blueprint = APIBlueprint("health", __name__)


class Health(ApiModel):
    status: Literal["ok"]


@blueprint.get("/health")
@blueprint.output(Health)
@blueprint.doc(operation_id="getHealth", responses={503: "service_unavailable"})
def get_health() -> Health:
    """Check that PostgreSQL and Redis respond."""
    db.session.execute(select(1))
    try:
        with Redis.from_url(get_settings().redis_url, **REDIS_TIMEOUT_OPTIONS) as redis:
            redis.ping()
    except RedisError as error:
        current_app.logger.error("Redis is unavailable: %s", error)
        raise ApiError(503, "service_unavailable", "Redis is unavailable.") from error
    return Health(status="ok")
