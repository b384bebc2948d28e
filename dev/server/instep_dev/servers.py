"""Runs servers beside the caller, in a thread or a child process."""

import os
import socket
import subprocess
import sys
import threading
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from typing import Any, TypeVar

import uvicorn
from starlette.types import ASGIApp

from instep_dev.environment import LOOPBACK_HOST

POLL_INTERVAL_S = 0.05

ResultT = TypeVar("ResultT")


def wait_until(get_result: Callable[[], ResultT], timeout_s: float = 60) -> ResultT:
    """Return the first truthy result of `get_result`."""
    deadline = time.monotonic() + timeout_s
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was not met within timeout_s={timeout_s}")
        time.sleep(POLL_INTERVAL_S)
    return result


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


@contextmanager
def serve_in_thread(app: ASGIApp, **options: Any) -> Iterator[None]:
    """Serve `app` with the uvicorn `options` until the context exits."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, **options))
    thread = threading.Thread(target=server.run)
    thread.start()
    try:
        wait_until(lambda: server.started or not thread.is_alive())
        if not server.started:
            raise SystemExit(f"Cannot serve on port {server.config.port}")
        yield
    finally:
        server.should_exit = True
        thread.join()


@contextmanager
def run_module_in_process(arguments: list[str], environment: Mapping[str, str]) -> Iterator[None]:
    """Run `python -m arguments` until the context exits."""
    command = [sys.executable, "-m", *arguments]
    with subprocess.Popen(command, env={**os.environ, **environment}) as process:
        try:
            yield
        finally:
            process.terminate()
