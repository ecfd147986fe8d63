"""Runs the API under uvicorn."""

import copy
from collections.abc import Callable

import uvicorn
from fastapi import FastAPI
from uvicorn.config import LOGGING_CONFIG


def run_server(
    app_factory: str | Callable[[], FastAPI], host: str, port: int, worker_count: int = 1
) -> None:
    """Serve until interrupted. With several workers, `app_factory` must be an import string."""
    log_config = copy.deepcopy(LOGGING_CONFIG)
    log_config["loggers"]["cornerpost"] = {"handlers": ["default"], "level": "INFO"}
    uvicorn.run(
        app_factory,
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        log_config=log_config,
        # An access log line holds the client's IP address and any query string that it sent.
        access_log=False,
        # Above the usual 60 s of a proxy, which returns 502 if it reuses a closing connection.
        timeout_keep_alive=75,
        # Async psycopg cannot use the default event loop on Windows.
        loop="asyncio:SelectorEventLoop",
    )
