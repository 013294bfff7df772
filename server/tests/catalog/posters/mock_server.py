"""A poster host on the loopback interface."""

import io
import threading
import time
from contextlib import contextmanager, suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

from PIL import Image


def create_image(color="teal", size=(100, 150), image_format="PNG"):
    buffer = io.BytesIO()
    Image.new("RGB", size, color).save(buffer, image_format)
    return buffer.getvalue()


class PosterHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.requested_paths.append(self.path)
        self.server.host_headers.append(self.headers["Host"])
        self.server.client_ports.append(self.client_address[1])
        with suppress(ConnectionError):
            match self.path:
                case "/poster.png":
                    self.send_content(create_image())
                case "/keep-alive.png":
                    self.send_with_keep_alive(create_image())
                case "/page.html":
                    self.send_content(b"<html></html>")
                case "/moved":
                    self.send_redirect("/poster.png")
                case "/moved-to-loopback":
                    self.send_redirect(f"{self.server.url}/poster.png")
                case "/loop":
                    self.send_redirect("/loop")
                case "/endless":
                    self.send_content(b"")
                    while True:
                        self.wfile.write(bytes(100_000))
                case "/slow":
                    self.send_content(b"")
                    while True:
                        self.wfile.write(b"x")
                        time.sleep(0.01)
                case _:
                    self.send_error(404)

    def send_content(self, content):
        self.send_response(200)
        self.end_headers()
        self.wfile.write(content)

    def send_with_keep_alive(self, content):
        self.protocol_version, self.close_connection = "HTTP/1.1", False
        self.send_response(200)
        self.send_header("Content-Length", str(len(content)))
        self.end_headers()
        self.wfile.write(content)

    def send_redirect(self, location):
        self.send_response(302)
        self.send_header("Location", location)
        self.end_headers()


@contextmanager
def serve_posters():
    with ThreadingHTTPServer(("127.0.0.1", 0), PosterHandler) as server:
        server.url = f"http://127.0.0.1:{server.server_port}"
        server.requested_paths, server.host_headers, server.client_ports = [], [], []
        threading.Thread(target=server.serve_forever, args=(0.01,)).start()
        try:
            yield server
        finally:
            server.shutdown()
