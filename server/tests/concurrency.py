from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import requests


def post_concurrently(url, bodies, headers=None):
    """POST every body at the same moment, and return the responses in the order of `bodies`."""
    barrier = Barrier(len(bodies))

    def post(body):
        barrier.wait()
        return requests.post(url, json=body, headers=headers, timeout=30)

    with ThreadPoolExecutor(len(bodies)) as executor:
        return list(executor.map(post, bodies))
