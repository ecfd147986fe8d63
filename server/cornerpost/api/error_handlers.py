"""Converts every exception to an ErrorResponse, without echoing or logging request data."""

import logging
import traceback

from fastapi import FastAPI, Request, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Receive, Scope, Send

from cornerpost.api.errors import ApiError, InternalError, InvalidRequestError, RequestTooLargeError
from cornerpost.api.schemas import ErrorResponse

INVALID_JSON_MESSAGE = "The request body must be a JSON object, sent as application/json."

logger = logging.getLogger(__name__)


def create_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


def describe_validation_error(error: RequestValidationError) -> str:
    detail = error.errors()[0]
    if detail["type"] == "value_error":
        return str(detail["ctx"]["error"])
    if detail["type"] == "extra_forbidden":
        # The name of an unknown field is request data.
        return "The request has an unknown field."
    if detail["type"] == "json_invalid" or len(detail["loc"]) == 1:
        return INVALID_JSON_MESSAGE
    return f"{detail['loc'][1]}: {detail['msg']}."


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return create_error_response(InvalidRequestError(describe_validation_error(error)))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        """Handle an oversized or undecodable body, an unknown path and a wrong method."""
        if error.status_code == RequestTooLargeError.status_code:
            return create_error_response(RequestTooLargeError())
        if error.status_code == status.HTTP_400_BAD_REQUEST:
            return create_error_response(InvalidRequestError(INVALID_JSON_MESSAGE))
        body = ErrorResponse(code="invalid_request", message=f"{error.detail}.")
        return JSONResponse(body.model_dump(), error.status_code, error.headers)


def log_redacted_exception(error: Exception) -> None:
    """Log the type and stack of `error`. Its message and causes can quote an address."""
    stack = "".join(traceback.format_tb(error.__traceback__))
    logger.error("Unexpected %s\n%s", type(error).__name__, stack)


class UnexpectedErrorMiddleware:
    """Stops exceptions before uvicorn, which would log their messages.

    An exception handler cannot do this: Starlette re-raises after calling it.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        try:
            await self.app(scope, receive, send)
        except Exception as error:
            if scope["type"] != "http":
                raise
            log_redacted_exception(error)
            await create_error_response(InternalError())(scope, receive, send)
