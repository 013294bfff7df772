"""Base models and field types that the HTTP API and the import format share."""

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class CamelCaseModel(BaseModel):
    """A model whose JSON keys are camelCase."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )


class ResponseModel(CamelCaseModel):
    """A response body. Fields with defaults are always sent, so OpenAPI marks them required."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=True)


class ErrorResponse(ResponseModel):
    detail: str


class FieldError(ResponseModel):
    loc: list[str | int]
    msg: str
    type: str


class ValidationErrorResponse(ResponseModel):
    detail: list[FieldError]


def require_json_number(value: object) -> object:
    """Reject the booleans and strings that Pydantic's lax mode would convert to numbers."""
    if isinstance(value, bool | str):
        raise ValueError("Input should be a JSON number")
    return value
