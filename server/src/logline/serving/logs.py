"""The server's log. No record reveals what was searched, which title was read, or by whom."""

import logging
import time
import traceback
from http import HTTPMethod, HTTPStatus

from fastapi.responses import JSONResponse
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger("logline.requests")


def configure_logging() -> None:
    """Write to standard error, unless the host process has configured logging."""
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s %(message)s")
    logging.getLogger("logline").setLevel(logging.INFO)
    # Also when uvicorn is started directly: its access log contains addresses and URLs.
    logging.getLogger("uvicorn.access").disabled = True


def describe_exception(error: BaseException) -> str:
    """Return the type and the frames of `error`. Its message may contain request values."""
    frames = "".join(
        f"\n  {frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
        for frame, line_number in traceback.walk_tb(error.__traceback__)
    )
    return f"exception={type(error).__name__}{frames}"


def describe_request(scope: Scope, status: int, start_time: float) -> str:
    method = scope["method"] if scope["method"] in HTTPMethod.__members__ else "OTHER"
    # A mount, such as /posters, sets `root_path` and no route.
    route = scope["route"].path if "route" in scope else scope.get("root_path") or "unmatched"
    duration_ms = (time.perf_counter() - start_time) * 1000
    return f"method={method} route={route} status={status} duration_ms={duration_ms:.1f}"


class RequestLogMiddleware:
    """Logs one record per request, and answers an unhandled exception with status 500.

    The exception is not raised again, because uvicorn would log its message.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status = 0

        async def record_status_and_send(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
            await send(message)

        try:
            await self._app(scope, receive, record_status_and_send)
        except Exception as error:
            if not status:
                response = JSONResponse(
                    {"detail": "Internal server error."}, HTTPStatus.INTERNAL_SERVER_ERROR
                )
                await response(scope, receive, record_status_and_send)
            request_fields = describe_request(scope, status, start_time)
            logger.error("%s %s", request_fields, describe_exception(error))
        else:
            logger.info("%s", describe_request(scope, status, start_time))
