"""Turns every failure into an `ErrorResponse`."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from starlette.exceptions import HTTPException

from nextbay.database import CONNECTION_ERRORS
from nextbay.errors import ApiError, ErrorCode
from nextbay.schemas.errors import ErrorResponse

logger = logging.getLogger(__name__)

ERROR_CODES_BY_HTTP_STATUS = {
    401: ErrorCode.INVALID_TOKEN,
    404: ErrorCode.ROUTE_NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
}
# Connection exception, transaction rollback, insufficient resources, operator intervention,
# lock timeout and idle transaction timeout.
TRANSIENT_SQLSTATE_PREFIXES = ("08", "40", "53", "57", "55P03", "25P03")


def install_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    app.exception_handler(DBAPIError)(handle_database_error)
    for error_type in CONNECTION_ERRORS:
        app.exception_handler(error_type)(handle_unavailable_database)
    app.exception_handler(Exception)(handle_unexpected_error)


def build_response(body: ErrorResponse) -> JSONResponse:
    headers = {}
    if body.details and body.details.retry_after_seconds:
        headers["Retry-After"] = str(body.details.retry_after_seconds)
    if body.code == ErrorCode.INVALID_TOKEN:
        headers["WWW-Authenticate"] = "Bearer"
    content = body.model_dump(mode="json", by_alias=True, exclude_none=True)
    return JSONResponse(content, body.code.status_code, headers)


async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    return build_response(
        ErrorResponse(
            code=error.code,
            message=error.message,
            field_errors={error.field: error.code} if error.field else None,
            details=error.details or None,
        )
    )


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    """Name each field and its fault. The input is left out, because it can be a password."""
    field_errors = {}
    messages = {}
    for item in error.errors():
        source, *path = item["loc"]
        field = path[0] if path and isinstance(path[0], str) else source
        field_errors[field] = item["type"]
        messages[field] = f"{field}: {item['msg']}"
    return build_response(
        ErrorResponse(
            code=ErrorCode.VALIDATION_FAILED,
            message="; ".join(messages.values()),
            field_errors=field_errors,
        )
    )


async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
    code = ERROR_CODES_BY_HTTP_STATUS.get(error.status_code, ErrorCode.VALIDATION_FAILED)
    response = build_response(ErrorResponse(code=code, message=error.detail))
    response.headers.update(error.headers or {})
    return response


async def handle_database_error(request: Request, error: DBAPIError) -> JSONResponse:
    sqlstate = getattr(error.orig, "sqlstate", None) or ""
    if error.connection_invalidated or sqlstate.startswith(TRANSIENT_SQLSTATE_PREFIXES):
        return await handle_unavailable_database(request, error)
    raise error


async def handle_unavailable_database(_request: Request, error: Exception) -> JSONResponse:
    logger.warning("database is unavailable: %r", error)
    return build_response(
        ErrorResponse(code=ErrorCode.SERVICE_UNAVAILABLE, message="database is unavailable")
    )


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    return build_response(ErrorResponse(code=ErrorCode.INTERNAL_ERROR, message="internal error"))
