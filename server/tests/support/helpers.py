import threading
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

import pytest
from PIL import Image
from websockets.exceptions import ConnectionClosed

from tests.support.api_client import receive_event


def create_wrong_code(code):
    return "111111" if code == "000000" else "000000"


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (40, 30), "navy")).save(output, image_format, **options)
    return output.getvalue()


def open_image(content):
    return Image.open(BytesIO(content))


def send_concurrently(request_count, send_request):
    """Call `send_request(index)` in `request_count` threads at once; count the status codes."""
    barrier = threading.Barrier(request_count)

    def send_after_barrier(index):
        barrier.wait()
        return send_request(index).status_code

    with ThreadPoolExecutor(request_count) as executor:
        return Counter(executor.map(send_after_barrier, range(request_count)))


def get_error(response):
    return response.status_code, response.json()["code"]


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as closed:
        receive_event(websocket)
    return closed.value.rcvd.code
