from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from http import HTTPStatus
from importlib.metadata import version

from fastapi import Depends, FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from logline.search.router import router as search_router
from logline.serving.allocator import configure_allocator
from logline.serving.catalog import create_serving_engine
from logline.serving.error_responses import CONTENT_TOO_LARGE, add_error_handlers, describe_errors
from logline.serving.health import router as health_router
from logline.serving.logs import RequestLogMiddleware, configure_logging
from logline.serving.posters import PosterFiles
from logline.serving.rate_limit import RateLimit
from logline.serving.watcher import CatalogWatcher
from logline.settings import Settings, get_settings
from logline.titles.router import router as titles_router

MAX_BODY_SIZE_BYTES = 64 * 1024


def create_app(settings: Settings | None = None) -> FastAPI:
    app_settings = settings or get_settings()

    @asynccontextmanager
    async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
        configure_logging()
        configure_allocator()
        app_settings.posters_directory.mkdir(parents=True, exist_ok=True)
        engine = create_serving_engine(app_settings.database_url)
        app.state.catalog_watcher = watcher = CatalogWatcher(app_settings, engine)
        with watcher.watch_versions():
            yield
        engine.dispose()

    app = FastAPI(
        title="Logline",
        version=version("logline-server"),
        lifespan=run_lifespan,
        generate_unique_id_function=lambda route: route.name,
        # The documentation pages load third-party files, and traces would contain queries.
        docs=None,
        telemetry={"tracing": False, "logs": False, "auto_configure": False},
    )
    add_error_handlers(app)
    # Innermost first. FastAPI's own `max_body_size` would answer outside the request log.
    app.add_middleware(GZipMiddleware, compresslevel=1)
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_SIZE_BYTES)
    app.add_middleware(RequestLogMiddleware)

    requests_per_minute = app_settings.rate_limit_per_minute
    dependencies = [Depends(RateLimit(requests_per_minute))] if requests_per_minute else []
    errors = describe_errors(
        CONTENT_TOO_LARGE,
        HTTPStatus.UNPROCESSABLE_ENTITY,
        HTTPStatus.TOO_MANY_REQUESTS,
        HTTPStatus.SERVICE_UNAVAILABLE,
    )
    for router in (search_router, titles_router):
        app.include_router(router, dependencies=dependencies, responses=errors)
    app.include_router(health_router)
    app.mount("/posters", PosterFiles(directory=app_settings.posters_directory, check_dir=False))
    return app
