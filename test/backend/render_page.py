"""Print the HTML of a server template that takes no variables.

Usage, in server/ with PYTHONPATH=.: render_page.py TEMPLATE_NAME
"""

import sys

from flask import Flask, render_template

from foxleaf.shares import page

if __name__ == "__main__":
    app = Flask("foxleaf")
    app.register_blueprint(page.blueprint)
    with app.test_request_context():
        sys.stdout.write(render_template(sys.argv[1]))
