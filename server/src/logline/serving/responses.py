from fastapi import Response
from pydantic_core import to_json


class ModelResponse(Response):
    """Pydantic models as JSON, serialized in the endpoint's own thread.

    For a returned model, FastAPI would enter the thread pool a second time to validate it again.
    A route that returns this declares its schema with `response_model`.
    """

    media_type = "application/json"

    def render(self, content: object) -> bytes:
        return to_json(content)
