"""The request body size limit."""

from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from cornerpost.api.errors import RequestTooLargeError

MAX_BODY_BYTES = 4096


class BodyLimitMiddleware:
    """Stops reading at MAX_BODY_BYTES, with or without a Content-Length header.

    Starlette's RequestBodyLimitMiddleware replaces the JSON error body with plain text.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > MAX_BODY_BYTES:
                # FastAPI's body parser converts any other exception type to status 400.
                raise HTTPException(RequestTooLargeError.status_code)
            return message

        await self.app(scope, receive_within_limit, send)
