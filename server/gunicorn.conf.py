"""gunicorn settings. Command-line options and GUNICORN_CMD_ARGS override them."""

import os

wsgi_app = "foxleaf:create_app()"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# Each open viewer holds a socket, and a worker at worker_connections stops answering HTTP.
worker_class = "gevent"
worker_connections = 4000
# Open sockets never finish, so a shutdown with viewers connected always takes this many seconds.
graceful_timeout = 5
# Its default path is in the home directory, where every instance would replace the others' socket.
control_socket_disable = True
