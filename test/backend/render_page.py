"""Print the HTML of a server template that takes no variables.

Usage, in server/ with PYTHONPATH=.: render_page.py TEMPLATE_NAME
"""

import sys

from flask import Flask, render_template

if __name__ == "__main__":
    with Flask("foxleaf").test_request_context():
        sys.stdout.write(render_template(sys.argv[1]))
