"""Real servers on loopback."""

import re
import select
import socket
import socketserver
import subprocess
import sys
import threading
from contextlib import contextmanager, suppress
from pathlib import Path

import httpx2

from tests.processes import create_environment, run_process, wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]
SERVE_COMMAND = (Path(sys.executable).with_name("logline"), "serve", "--port", "0")
URL_PATTERN = re.compile(r"running on (http://\S+)")


@contextmanager
def run_api(settings, log_path, command=SERVE_COMMAND, **variables):
    """Run `command` with all of its output in `log_path`, and yield a client of its address."""
    environment = create_environment(settings) | {"PYTHONPATH": str(SERVER_DIRECTORY), **variables}
    with (
        log_path.open("w") as log_file,
        run_process(
            command, env=environment, cwd=log_path.parent, stdout=log_file, stderr=subprocess.STDOUT
        ) as process,
    ):
        wait_until(lambda: URL_PATTERN.search(log_path.read_text()) or process.poll() is not None)
        assert process.poll() is None, log_path.read_text()
        url = URL_PATTERN.search(log_path.read_text())[1]
        with httpx2.Client(base_url=url, trust_env=False, timeout=60) as client:
            yield client


class DatabaseProxy(socketserver.ThreadingTCPServer):
    """Forwards to the test database, and drops its connections as a restart of PostgreSQL does."""

    daemon_threads = True

    def __init__(self, engine):
        super().__init__(("127.0.0.1", 0), ForwardingHandler)
        with engine.connect() as connection:
            info = connection.connection.driver_connection.info
            self.database_host, self.database_port = info.host, info.port
        self.database_url = engine.url.set(
            host="127.0.0.1", port=self.server_address[1], query={}
        ).render_as_string(hide_password=False)
        self.is_available = True
        self.client_sockets = []
        threading.Thread(target=self.serve_forever, args=(0.02,), daemon=True).start()

    def __exit__(self, *_):
        self.shutdown()
        self.server_close()

    def verify_request(self, request, client_address):
        self.client_sockets.append(request)
        return self.is_available

    def drop_connections(self):
        for client_socket in self.client_sockets:
            with suppress(OSError):
                client_socket.shutdown(socket.SHUT_RDWR)

    def connect_to_database(self):
        if not self.database_host.startswith("/"):
            return socket.create_connection((self.database_host, self.database_port))
        unix_socket = socket.socket(socket.AF_UNIX)
        unix_socket.connect(f"{self.database_host}/.s.PGSQL.{self.database_port}")
        return unix_socket


class ForwardingHandler(socketserver.BaseRequestHandler):
    def handle(self):
        with self.server.connect_to_database() as database_socket, suppress(OSError):
            destinations = {self.request: database_socket, database_socket: self.request}
            while True:
                source = select.select(destinations, [], [])[0][0]
                if not (chunk := source.recv(65536)):
                    return
                destinations[source].sendall(chunk)
