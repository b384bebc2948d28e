import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from starlette.types import ASGIApp

from instep_server.account.routes import router as account_router
from instep_server.auth.routes import router as auth_router
from instep_server.database import create_database_engine
from instep_server.errors import add_error_handlers
from instep_server.events.listener import NotificationListener
from instep_server.events.routes import router as events_router
from instep_server.health.routes import router as health_router
from instep_server.jobs.broker import create_celery
from instep_server.photos.routes import router as photos_router
from instep_server.settings import Settings

MAX_JSON_BODY_BYTES = 16 * 1024


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    app.state.engine = create_database_engine(settings)
    app.state.celery = create_celery(settings)
    app.state.listener = NotificationListener(settings)
    async with asyncio.TaskGroup() as task_group:
        listener_task = task_group.create_task(app.state.listener.listen_forever())
        yield
        listener_task.cancel()
    app.state.celery.close()
    await app.state.engine.dispose()


def create_unconfigured_app() -> FastAPI:
    """Return the routes without settings, which suffices for the OpenAPI document."""
    app = FastAPI(
        title="Instep",
        version="1.0.0",
        openapi_url=None,
        generate_unique_id_function=get_operation_id,
        max_body_size=MAX_JSON_BODY_BYTES,
        lifespan=manage_resources,
    )
    for router in (auth_router, account_router, photos_router, events_router, health_router):
        app.include_router(router)
    add_error_handlers(app)
    return app


def create_app(settings: Settings) -> ASGIApp:
    app = create_unconfigured_app()
    app.state.settings = settings
    # Wrapping the app, unlike `add_middleware`, also covers its 413 and 500 responses.
    return CORSMiddleware(
        app,
        allow_origins=settings.cors_origins,
        allow_methods=["GET", "POST", "PUT", "DELETE"],
        allow_headers=["Authorization"],
        expose_headers=["Retry-After"],
    )
