import asyncio
from contextlib import closing, contextmanager, suppress
from threading import Thread

from benchmarks.processes import find_free_port


async def copy_stream(reader, writer):
    with suppress(ConnectionError), closing(writer):
        while data := await reader.read(65536):
            writer.write(data)
            await writer.drain()


class TcpProxy:
    """A loopback proxy that simulates an outage without stopping the service behind it."""

    def __init__(self, open_upstream):
        self.port = find_free_port()
        self.open_upstream = open_upstream
        self.client_writers = {}
        self.loop = asyncio.new_event_loop()

    def __enter__(self):
        Thread(target=self.loop.run_forever, daemon=True).start()
        self.run_coroutine(self.start_listening())
        return self

    def __exit__(self, *_exception):
        self.run_coroutine(self.close_sockets())
        self.loop.call_soon_threadsafe(self.loop.stop)

    @contextmanager
    def simulate_outage(self):
        self.run_coroutine(self.close_sockets())
        try:
            yield
        finally:
            self.run_coroutine(self.start_listening())

    def simulate_restart(self):
        self.run_coroutine(self.close_sockets())
        self.run_coroutine(self.start_listening())

    def run_coroutine(self, coroutine):
        asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    async def start_listening(self):
        self.server = await asyncio.start_server(self.forward_connection, "127.0.0.1", self.port)

    async def close_sockets(self):
        self.server.close()
        for writer in self.client_writers.values():
            writer.transport.abort()
        await asyncio.gather(*self.client_writers)
        self.client_writers.clear()

    async def forward_connection(self, client_reader, client_writer):
        self.client_writers[asyncio.current_task()] = client_writer
        upstream_reader, upstream_writer = await self.open_upstream()
        await asyncio.gather(
            copy_stream(client_reader, upstream_writer), copy_stream(upstream_reader, client_writer)
        )
