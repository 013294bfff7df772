from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from http import HTTPStatus
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.staticfiles import StaticFiles

from logline.database import create_database_engine
from logline.search.router import router as search_router
from logline.serving.catalog import CatalogWatcher
from logline.serving.error_responses import add_error_handlers, describe_errors
from logline.serving.health import router as health_router
from logline.settings import Settings, get_settings
from logline.titles.router import router as titles_router

MAX_BODY_SIZE_BYTES = 64 * 1024


def create_app(settings: Settings | None = None) -> FastAPI:
    app_settings = settings or get_settings()

    @asynccontextmanager
    async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
        app_settings.posters_directory.mkdir(parents=True, exist_ok=True)
        engine = create_database_engine(app_settings.database_url)
        app.state.catalog_watcher = watcher = CatalogWatcher(app_settings, engine)
        with watcher.watch_versions():
            yield
        engine.dispose()

    app = FastAPI(
        title="Logline",
        version=version("logline-server"),
        lifespan=run_lifespan,
        max_body_size=MAX_BODY_SIZE_BYTES,
        generate_unique_id_function=lambda route: route.name,
        # The documentation pages load third-party files, and traces would contain queries.
        docs=None,
        telemetry={"tracing": False, "logs": False, "auto_configure": False},
    )
    add_error_handlers(app)
    app.add_middleware(GZipMiddleware, compresslevel=1)

    errors = describe_errors(HTTPStatus.UNPROCESSABLE_ENTITY, HTTPStatus.SERVICE_UNAVAILABLE)
    app.include_router(search_router, responses=errors)
    app.include_router(titles_router, responses=errors)
    app.include_router(health_router)
    app.mount("/posters", StaticFiles(directory=app_settings.posters_directory, check_dir=False))
    return app
