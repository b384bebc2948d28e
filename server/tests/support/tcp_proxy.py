import asyncio
import threading
from contextlib import suppress

from instep_dev.servers import find_free_port


class TcpProxy:
    """A loopback proxy that simulates an outage of the service behind it."""

    def __init__(self, open_upstream):
        self.port = find_free_port()
        self._open_upstream = open_upstream
        self._writers = set()
        self._forwarding = asyncio.Event()
        self._forwarding.set()
        self._loop = asyncio.new_event_loop()
        self._thread = threading.Thread(target=self._loop.run_forever)

    def __enter__(self):
        self._thread.start()
        self.start()
        return self

    def __exit__(self, *_exception):
        self.stop()
        self._loop.call_soon_threadsafe(self._loop.stop)
        self._thread.join()
        self._loop.close()

    def start(self):
        self._server = self._run(asyncio.start_server(self._relay, "127.0.0.1", self.port))

    def stop(self):
        """Refuse new connections and cut the open ones."""
        self._run(self._close_sockets())

    def pause(self):
        """Keep accepting connections and data, but forward nothing until `stop`."""
        self._loop.call_soon_threadsafe(self._forwarding.clear)

    def _run(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self._loop).result()

    async def _close_sockets(self):
        self._server.close()
        self._forwarding.set()
        while relay_tasks := asyncio.all_tasks() - {asyncio.current_task()}:
            while self._writers:
                self._writers.pop().transport.abort()
            await asyncio.wait(relay_tasks, timeout=0.05)

    async def _relay(self, client_reader, client_writer):
        upstream_reader, upstream_writer = await self._open_upstream()
        self._writers |= {client_writer, upstream_writer}
        await asyncio.gather(
            self._copy_bytes(client_reader, upstream_writer),
            self._copy_bytes(upstream_reader, client_writer),
        )

    async def _copy_bytes(self, reader, writer):
        with suppress(ConnectionError):
            while chunk := await reader.read(65536):
                await self._forwarding.wait()
                writer.write(chunk)
        writer.close()
