from fastapi import Response
from fastapi.staticfiles import StaticFiles
from starlette.types import Scope


class PosterFiles(StaticFiles):
    """Serves posters. A file's name contains the digest of its content, so it never changes."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers["Cache-Control"] = "public, max-age=31536000, immutable"
        return response
