from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def count_concurrent_statuses(send_request, request_count):
    """Call `send_request` from `request_count` threads at once, and count the status codes."""
    barrier = Barrier(request_count)

    def get_status(_index):
        barrier.wait()
        return send_request().status_code

    with ThreadPoolExecutor(request_count) as executor:
        return Counter(executor.map(get_status, range(request_count)))
